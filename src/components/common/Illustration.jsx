import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { MachineIcon } from "@/components/machine/MachineIcon";
import { RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { AppIcon } from "./AppIcon";

const WIDTH = 216;
const HEIGHT = 176;

export function Illustration({ symbol = "water", badgeIcon }) {
  const palette = usePalette();
  const badgeColors = { backgroundColor: palette.primary, borderColor: palette.surface };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={108} cy={88} r={88} fill={palette.surface} />
        <G fill="none" stroke={palette.primary} strokeOpacity={0.4} strokeWidth={2}>
          <Circle cx={34} cy={42} r={7} />
          <Circle cx={180} cy={28} r={11} />
          <Circle cx={199} cy={61} r={4} />
        </G>
      </Svg>
      <MachineIcon symbol={symbol} accent="primary" size={112} />
      {badgeIcon && (
        <View style={[styles.badge, badgeColors]}>
          <AppIcon name={badgeIcon} size={22} color="onFilled" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    left: 135,
    top: 118,
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
});
