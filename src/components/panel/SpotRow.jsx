import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SplitLine } from "@/components/common/SplitLine";
import { Touchable } from "@/components/common/Touchable";
import { STATUSES } from "@/constants/machine";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useClockValue } from "@/hooks/useClockValue";
import { usePalette } from "@/hooks/usePalette";
import { getMinutesToNextFinish } from "@/utils/cycleTimer";
import { getTotalCount } from "@/utils/statusCounts";

function SegmentedBar({ counts }) {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      {STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={[styles.segment, { flex: counts[status], backgroundColor: palette[status] }]}
        />
      ))}
    </View>
  );
}

export function SpotRow({ summary: { spot, counts, timers }, onPress }) {
  const { translate } = useLocalization();
  const hasFree = counts.free > 0;
  const nextMinutes = useClockValue((now) =>
    hasFree ? null : getMinutesToNextFinish(timers, now),
  );

  const availability = nextMinutes
    ? translate("panel.noneFree")
    : translate("panel.spotFree", { count: counts.free, total: getTotalCount(counts) });
  const nextFree = nextMinutes && translate("panel.nextFree", { count: nextMinutes });

  return (
    <Touchable
      label={[spot, availability, nextFree].filter(Boolean).join(", ")}
      accessibilityHint={translate("panel.counterHint")}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.body}>
        <SplitLine>
          <AppText variant="rowTitle">{spot}</AppText>
          <AppText
            variant={hasFree ? "secondaryStrong" : "secondary"}
            color={hasFree ? "free" : "secondaryText"}
          >
            {availability}
            {nextFree && " · "}
            {nextFree && (
              <AppText variant="secondaryStrong" color="busy">
                {nextFree}
              </AppText>
            )}
          </AppText>
        </SplitLine>
        <SegmentedBar counts={counts} />
      </View>
      <AppIcon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: GUTTER,
    paddingRight: 12,
    paddingVertical: 14,
  },
  body: { flex: 1, gap: 8 },
  bar: { flexDirection: "row", gap: 3 },
  segment: { minWidth: 7, height: 7, borderRadius: 4 },
});
