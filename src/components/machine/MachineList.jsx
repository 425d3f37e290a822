import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { GUTTER } from "@/constants/spacing";

// Points drawn beyond the viewport. Most visits never scroll, and would pay for those rows on
// every keystroke and write.
const IDLE_DRAW_DISTANCE = 20;
const SCROLLING_DRAW_DISTANCE = 250;
const LOAD_AHEAD_SCREENS = 0.7;

// The default keeps the first visible row in position, which scrolls a list that is re-sorted.
const NO_POSITION_ANCHOR = { disabled: true };

const getMachineId = (machine) => machine.id;

/**
 * A virtualized list of the result of `useMachineList`, which returns to the top when its filter
 * changes. `renderRow` receives `{ machine, isFirst, isLast }`.
 */
export function MachineList({ list, header, renderRow, bottomPadding = GUTTER }) {
  const { machines, totalCount, filter } = list.page;
  const [hasScrolled, setHasScrolled] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter.text, filter.status, filter.spot]);

  return (
    <FlashList
      ref={listRef}
      testID="machine-list"
      data={machines}
      keyExtractor={getMachineId}
      renderItem={({ item, index }) =>
        renderRow({ machine: item, isFirst: index === 0, isLast: index === totalCount - 1 })
      }
      ListHeaderComponent={header}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : IDLE_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={LOAD_AHEAD_SCREENS}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
