import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { HighlightedText } from "@/components/common/HighlightedText";
import { StatusChip } from "@/components/status/StatusChip";
import { GUTTER, MIN_TOUCH_SIZE, ROW_ICON_SIZE } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useOpenStatusMenu } from "@/contexts/StatusMenuContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePalette } from "@/hooks/usePalette";
import { MachineRowIcon } from "./MachineRowIcon";
import { NoteExcerpt } from "./NoteExcerpt";
import { RelativeTimeLabel, AccessibleRowButton, SpotAndCycleLabel } from "./RowClockParts";

const ROW_PADDING = 12;
const ICON_GAP = 12;

/** Distance from the left edge of a row to its text. */
export const ROW_TEXT_INSET = ROW_PADDING + ROW_ICON_SIZE + ICON_GAP;

export function MachineRow({
  machine,
  query = "",
  matchedStatus,
  showsNote,
  showsUpdateTime,
  ignoresPress,
  onLongPress,
  onDelete,
}) {
  const navigation = useNavigation();
  const openStatusMenu = useOpenStatusMenu();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { translate } = useLocalization();

  const actionHandlers = {
    activate: () => navigation.navigate("MachineDetail", { id: machine.id }),
    changeStatus: () => openStatusMenu(machine.id),
    delete: onDelete,
  };
  const accessibilityActions = [
    { name: "activate", label: translate("actions.open") },
    { name: "changeStatus", label: translate("actions.changeStatus") },
    ...(onDelete ? [{ name: "delete", label: translate("actions.delete") }] : []),
  ];
  const hasNote = showsNote && machine.note !== "";

  // The whole row takes the press, but is not an accessibility element: it would hide the chip.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={ignoresPress ? undefined : actionHandlers.activate}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.row,
        isLargeText && styles.stackedRow,
        { backgroundColor: pressed ? palette.surfaceVariant : palette.surface },
      ]}
    >
      <AccessibleRowButton
        machine={machine}
        accessibilityHint={hasNote ? machine.note : undefined}
        accessibilityActions={accessibilityActions}
        onAccessibilityTap={actionHandlers.activate}
        onAccessibilityAction={(event) => actionHandlers[event.nativeEvent.actionName]()}
        style={[styles.summary, !isLargeText && styles.fill]}
      >
        <MachineRowIcon machine={machine} />
        <View style={styles.fill}>
          <AppText variant="rowTitle">
            <HighlightedText text={machine.label} query={query} />
          </AppText>
          <SpotAndCycleLabel machine={machine} query={query} />
          {hasNote && <NoteExcerpt note={machine.note} query={query} />}
        </View>
      </AccessibleRowButton>
      <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>
        <StatusChip
          isMatch={machine.status === matchedStatus}
          machine={machine}
          onPress={ignoresPress ? undefined : actionHandlers.changeStatus}
        />
        {showsUpdateTime && (
          <View style={!isLargeText && styles.updateTime}>
            <RelativeTimeLabel timestamp={machine.updatedAt} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 8,
    minHeight: 66,
    paddingLeft: ROW_PADDING,
    paddingRight: 14,
  },
  stackedRow: { flexDirection: "column", alignItems: "stretch", paddingLeft: GUTTER },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: ICON_GAP,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  trailing: { alignItems: "flex-end" },
  stackedTrailing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingBottom: 10,
  },
  // Overlaps the invisible lower part of the chip's touch target.
  updateTime: { marginTop: -8, marginBottom: 9, pointerEvents: "none" },
});
