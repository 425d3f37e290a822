import { useRecyclingState } from "@shopify/flash-list";
import noop from "lodash/noop";
import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useOpenStatusMenu } from "@/contexts/StatusMenuContext";
import { usePalette } from "@/hooks/usePalette";
import { MachineRow } from "./MachineRow";
import { RowSegment } from "./RowSegment";

function DeleteAction({ isRevealed, onPress }) {
  const palette = usePalette();
  const label = useLocalization().translate("actions.delete");
  return (
    <Touchable
      label={label}
      aria-hidden={!isRevealed}
      focusable={isRevealed}
      onPress={onPress}
      style={[styles.deleteAction, { backgroundColor: palette.error }]}
    >
      <AppIcon name="trash-can-outline" size={22} color="onFilled" />
      <AppText variant="captionStrong" color="onFilled">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of the Machines list. `onSwipeStart` receives the ref of the row's swipeable. */
export const SwipeableMachineRow = memo(function SwipeableMachineRow({
  machine,
  isFirst,
  isLast,
  onSwipeStart,
  onDelete,
}) {
  const openStatusMenu = useOpenStatusMenu();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [machine.id]);

  // When FlashList reuses this instance for another machine, the swipeable would stay open.
  // `reset` skips the animation, and only `close` disables the gesture that swallows taps.
  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable.reset();
      swipeable.close();
    };
  }, [isSwiped]);

  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${machine.id}`)
    .runOnJS(true)
    .onStart(() => openStatusMenu(machine.id));

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef);
  }

  function requestDelete() {
    swipeableRef.current.close();
    onDelete(machine);
  }

  return (
    <RowSegment isFirst={isFirst} isLast={isLast}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => <DeleteAction isRevealed={isSwiped} onPress={requestDelete} />}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <GestureDetector gesture={longPress} touchAction="pan-y">
          <View collapsable={false}>
            {/* With an `onLongPress` handler, releasing a long press does not count as a press. */}
            <MachineRow
              machine={machine}
              showsNote
              ignoresPress={isSwiped}
              onLongPress={noop}
              onDelete={requestDelete}
            />
          </View>
        </GestureDetector>
      </ReanimatedSwipeable>
    </RowSegment>
  );
});

const styles = StyleSheet.create({
  deleteAction: { minWidth: 88, alignItems: "center", gap: 3, paddingHorizontal: 12 },
});
