import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { STATUS_ICONS, STATUSES } from "@/constants/machine";
import { RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePalette } from "@/hooks/usePalette";

const SEGMENT_PERCENT = 100 / STATUSES.length;
const SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

function Thumb({ status, isVertical }) {
  const backgroundColor = usePalette()[status];
  const offset = `${STATUSES.indexOf(status) * SEGMENT_PERCENT}%`;
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(isVertical ? "0%" : offset, SLIDE_TIMING),
    top: withTiming(isVertical ? offset : "0%", SLIDE_TIMING),
    backgroundColor: withTiming(backgroundColor, SLIDE_TIMING),
  }));
  const size = { [isVertical ? "height" : "width"]: `${SEGMENT_PERCENT}%` };
  return <Animated.View style={[styles.thumb, size, animatedStyle]} />;
}

/** The three-way status control. `onSelect` also fires for the current `value`. */
export function StatusSwitch({ value, isCompact, onSelect }) {
  const palette = usePalette();
  const isVertical = useIsLargeText();
  const { translate } = useLocalization();
  const isInline = isCompact || isVertical;
  return (
    <View
      role="radiogroup"
      aria-label={translate("fields.status")}
      style={[styles.track, { backgroundColor: palette.surfaceVariant }]}
    >
      <View style={!isVertical && styles.horizontal}>
        <Thumb status={value} isVertical={isVertical} />
        {STATUSES.map((status) => {
          const name = translate(`status.${status}`);
          const color = status === value ? "onFilled" : "secondaryText";
          return (
            <Touchable
              key={status}
              role="radio"
              label={name}
              aria-checked={status === value}
              onPress={() => onSelect(status)}
              style={[
                styles.segment,
                isInline ? styles.horizontal : styles.tallSegment,
                !isVertical && styles.equalWidth,
              ]}
            >
              <AppIcon name={STATUS_ICONS[status]} size={isInline ? 17 : 24} color={color} />
              <AppText variant="control" color={color} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, borderRadius: RADII.card },
  horizontal: { flexDirection: "row" },
  thumb: { position: "absolute", width: "100%", height: "100%", borderRadius: RADII.control },
  segment: { alignItems: "center", gap: 3, paddingVertical: 6 },
  tallSegment: { minHeight: 68 },
  equalWidth: { flex: 1 },
  name: { flexShrink: 1, textAlign: "center" },
});
