import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { STATUS_ICONS } from "@/constants/machine";
import { RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { usePalette } from "@/hooks/usePalette";

const WAVE_PATH = "M0 8Q14 -4 28 6T56 6T84 6T112 6V22H0z";

// Longer numbers step down in size to stay on one line of a third of the screen.
function getCountVariant(count) {
  if (count < 100) return "counter";
  return count < 10_000 ? "screenTitle" : "dialogTitle";
}

/** `maxCount`, the largest of the three counts, selects one layout for all tiles. */
export function CounterTile({ status, count, maxCount, isWide, onPress }) {
  const palette = usePalette();
  const { translate } = useLocalization();
  const name = translate(`status.${status}`);
  const isNarrowScreen = useIsNarrowScreen();
  // The icon moves to the wave when the number needs the whole line.
  const hasCornerIcon = isWide || maxCount < (isNarrowScreen ? 10 : 100);
  return (
    <Touchable
      label={`${name} ${count}`}
      accessibilityHint={translate("panel.counterHint")}
      onPress={onPress}
      style={[
        styles.tile,
        !isWide && styles.equalWidth,
        { backgroundColor: palette[`${status}Container`] },
      ]}
    >
      <View aria-hidden style={styles.wave}>
        <Svg width="100%" height="100%" viewBox="0 0 112 22" preserveAspectRatio="none">
          <Path d={WAVE_PATH} fill={palette[status]} fillOpacity={0.14} />
        </Svg>
      </View>
      <View
        style={[
          styles.iconCircle,
          hasCornerIcon ? styles.cornerIcon : styles.waveIcon,
          { backgroundColor: palette.surface },
        ]}
      >
        <AppIcon name={STATUS_ICONS[status]} size={hasCornerIcon ? 18 : 14} color={status} />
      </View>
      <View style={styles.count}>
        <AppText
          variant={getCountVariant(maxCount)}
          color={status}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {count}
        </AppText>
      </View>
      <AppText variant="control" color={status}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: "flex-start",
    overflow: "hidden",
    paddingTop: 10,
    paddingLeft: 11,
    paddingBottom: 30,
    borderRadius: RADII.tile,
  },
  equalWidth: { flex: 1 },
  wave: { position: "absolute", left: 0, right: 0, bottom: 0, height: 22 },
  iconCircle: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  cornerIcon: { top: 12, right: 10, width: 30, height: 30 },
  waveIcon: { bottom: 7, right: 9, width: 22, height: 22 },
  count: { minHeight: 48, justifyContent: "center" },
});
