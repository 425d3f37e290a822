import { ReadErrorView } from "@/components/common/ReadErrorView";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ScrollBody } from "@/components/common/ScrollBody";
import { MachineList } from "./MachineList";

/** A titled `MachineList` with its loading, empty and error states. */
export function MachineListBody({ list, title, subtitle, emptyView, ...listProps }) {
  if (list.hasRows) {
    const header = <ScreenHeader title={title} subtitle={subtitle} />;
    return <MachineList list={list} header={header} {...listProps} />;
  }
  return (
    <ScrollBody>
      <ScreenHeader title={title} />
      {list.isError ? <ReadErrorView /> : list.page && emptyView}
    </ScrollBody>
  );
}
