import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { GUTTER } from "@/constants/spacing";

// Points drawn beyond the viewport. Most visits never scroll, and would pay for those rows on
// every keystroke and write.
const RESTING_DRAW_DISTANCE = 20;
const SCROLLING_DRAW_DISTANCE = 250;
const LOAD_AHEAD_SCREENS = 0.7;

const getMachineId = (machine) => machine.id;

// The default keeps the first visible row in position, which scrolls a list that is re-sorted.
const NO_POSITION_ANCHOR = { disabled: true };

/**
 * A virtualized list of the result of `useMachineList`.
 * `renderRow` receives `{ machine, isFirst, isLast }`.
 */
export function MachineList({ ref, list, header, renderRow, bottomPadding = GUTTER }) {
  const { machines, totalCount } = list.page;
  const [hasScrolled, setHasScrolled] = useState(false);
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
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : RESTING_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={LOAD_AHEAD_SCREENS}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
