import { CardSegment } from "@/components/common/CardSegment";
import { GUTTER } from "@/constants/spacing";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { ROW_TEXT_INSET } from "./MachineRow";

/** A `CardSegment` whose divider starts under the text of a `MachineRow`. */
export function RowSegment(props) {
  return <CardSegment dividerInset={useIsLargeText() ? GUTTER : ROW_TEXT_INSET} {...props} />;
}
