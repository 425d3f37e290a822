import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";

const STROKED_SYMBOLS = {
  check: "M18.8 28.2l3.7 3.7 6.9-7.4",
  heat: "M19.4 22.8c-2.2 3.4 2.2 7 0 10.4M24 22.8c-2.2 3.4 2.2 7 0 10.4M28.6 22.8c-2.2 3.4 2.2 7 0 10.4",
};
const FILLED_SYMBOLS = {
  hourglass: "M19.8 22h8.4v2.6L25.2 28l3 3.4V34h-8.4v-2.6l3-3.4-3-3.4z",
  water:
    "M15.7 27.6c2.7-2.2 5.4-1.4 8.3.4s5.6 1.9 8.3-.4a8.31 8.31 0 1 1-16.6 0z" +
    "M21.4 30.5a1.4 1.4 0 1 0 .01 0zM26.2 32.4a1 1 0 1 0 .01 0z",
};

/** The drawing inside the door, on the 48-unit grid of the icon. */
export function DoorSymbol({ symbol, color }) {
  return symbol in FILLED_SYMBOLS ? (
    <Path d={FILLED_SYMBOLS[symbol]} fill={color} fillRule="evenodd" />
  ) : (
    <Path
      d={STROKED_SYMBOLS[symbol]}
      fill="none"
      stroke={color}
      strokeWidth={symbol === "check" ? 2.4 : 1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** `accent` is a palette key. Without a `symbol` the door is empty. */
export function MachineIcon({ symbol, accent, size }) {
  const palette = usePalette();
  const color = palette[accent];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect x={4} y={2} width={40} height={44} rx={10} fill={palette[`${accent}Container`]} />
        <Circle cx={12.5} cy={9.8} r={1.7} fill={color} />
        <Path
          d="M18 9.8h.01M29.6 9.8h6"
          stroke={color}
          strokeOpacity={0.45}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
        <Circle cx={24} cy={28} r={11.4} fill={palette.surface} stroke={color} strokeWidth={2.2} />
        {symbol && <DoorSymbol symbol={symbol} color={color} />}
      </Svg>
    </View>
  );
}
