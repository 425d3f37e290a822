import { Platform, StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { MAX_CONTENT_WIDTH, RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStatusCounts } from "@/hooks/queries/useMachineQueries";
import { usePalette } from "@/hooks/usePalette";

const TABS = {
  Panel: { titleKey: "tabs.panel", icon: "view-dashboard" },
  Machines: { titleKey: "tabs.machines", icon: "washing-machine" },
  Queue: { titleKey: "tabs.queue", icon: "timer-sand" },
  Search: { titleKey: "tabs.search", icon: "magnify" },
};

// iOS has no accessibility trait for a single tab.
const TAB_ROLE = Platform.select({ ios: "button", default: "tab" });

const getWaitingCount = (counts) => counts.waiting;

function TabButton({ name, isSelected, waitingCount, onPress }) {
  const palette = usePalette();
  const { translate } = useLocalization();
  const title = translate(TABS[name].titleKey);
  const color = isSelected ? "primary" : "secondaryText";
  const hasBadge = waitingCount > 0;
  return (
    <Touchable
      role={TAB_ROLE}
      label={hasBadge ? `${title}, ${translate("queue.count", { count: waitingCount })}` : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        {isSelected && (
          <View style={[styles.indicator, { backgroundColor: palette.primaryContainer }]} />
        )}
        <AppIcon name={TABS[name].icon} size={24} color={color} />
      </View>
      <AppText variant="tabLabel" color={color} numberOfLines={1}>
        {title}
      </AppText>
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: palette.waiting }]}>
          <AppText variant="tabLabel" color="onFilled" numberOfLines={1}>
            {waitingCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const palette = usePalette();
  const { data: waitingCount, isSuccess } = useStatusCounts(getWaitingCount);
  const colors = { backgroundColor: palette.surface, borderTopColor: palette.divider };
  return (
    <View style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => (
          <TabButton
            key={key}
            name={name}
            isSelected={index === state.index}
            waitingCount={name === "Queue" && isSuccess ? waitingCount : 0}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: "tabPress", target: key });
              navigation.navigate(name, params);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingTop: 7, paddingBottom: 5 },
  iconFrame: { width: 58, height: 31, alignItems: "center", justifyContent: "center" },
  indicator: { position: "absolute", inset: 0, borderRadius: RADII.pill },
  badge: {
    position: "absolute",
    top: 5,
    left: "54%",
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
});
