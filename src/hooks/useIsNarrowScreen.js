import { useWindowDimensions } from "react-native";

// In font-scaled points.
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
