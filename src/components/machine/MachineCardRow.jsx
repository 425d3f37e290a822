import { memo } from "react";
import { MachineRow } from "./MachineRow";
import { RowSegment } from "./RowSegment";

/** A row of the Panel and Search lists. */
export const MachineCardRow = memo(function MachineCardRow({ isFirst, isLast, ...rowProps }) {
  return (
    <RowSegment isFirst={isFirst} isLast={isLast}>
      <MachineRow showsUpdateTime {...rowProps} />
    </RowSegment>
  );
});
