import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";
import { DoorSymbol, MachineIcon } from "@/components/machine/MachineIcon";
import { usePalette } from "@/hooks/usePalette";
import { getDoorSymbol } from "@/utils/doorSymbol";

const ICON_SIZE = 104;
const MAX_TILT_DEGREES = 12;
const PERIOD_MS = 3200;

function AnimatedWater() {
  const palette = usePalette();
  const phase = useSharedValue(0);
  useEffect(() => {
    // Under reduced motion, Reanimated jumps to the final phase, where the water is level.
    const timing = { duration: PERIOD_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(2 * Math.PI, timing), -1));
  }, [phase]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${MAX_TILT_DEGREES * Math.sin(phase.get())}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.water, animatedStyle]}>
      {/* The view box is shifted so that the door's centre is the centre of rotation. */}
      <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 4 48 48">
        <DoorSymbol symbol="water" color={palette.busy} />
      </Svg>
    </Animated.View>
  );
}

export function DetailIcon({ machine }) {
  const symbol = getDoorSymbol(machine);
  const isWater = symbol === "water";
  return (
    <View>
      <MachineIcon symbol={isWater ? null : symbol} accent={machine.status} size={ICON_SIZE} />
      {isWater && <AnimatedWater />}
    </View>
  );
}

const styles = StyleSheet.create({
  water: { position: "absolute", left: 0, top: (ICON_SIZE * 4) / 48 },
});
