import { memo } from "react";
import { MachineRow } from "./MachineRow";
import { RowSegment } from "./RowSegment";

// Memoized separately, so that losing the first or last position re-renders only the segment.
const MemoizedMachineRow = memo(MachineRow);

/** A row of the Panel and Search lists. */
export const MachineCardRow = memo(function MachineCardRow({ isFirst, isLast, ...rowProps }) {
  return (
    <RowSegment isFirst={isFirst} isLast={isLast}>
      <MemoizedMachineRow showsUpdateTime {...rowProps} />
    </RowSegment>
  );
});
