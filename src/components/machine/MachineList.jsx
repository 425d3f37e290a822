import { FlashList } from "@shopify/flash-list";
import { GUTTER } from "@/constants/spacing";

const getMachineId = (machine) => machine.id;

// The default keeps the first visible row in position, which scrolls a list that is re-sorted.
const NO_POSITION_ANCHOR = { disabled: true };

/**
 * A virtualized list of the result of `useMachineList`.
 * `renderRow` receives `{ machine, isFirst, isLast }`.
 */
export function MachineList({ ref, list, header, renderRow, bottomPadding = GUTTER }) {
  const { machines, totalCount } = list.page;
  return (
    <FlashList
      ref={ref}
      testID="machine-list"
      data={machines}
      keyExtractor={getMachineId}
      renderItem={({ item, index }) =>
        renderRow({ machine: item, isFirst: index === 0, isLast: index === totalCount - 1 })
      }
      ListHeaderComponent={header}
      onEndReached={list.loadMore}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
