import { useWindowDimensions } from "react-native";

// In font-scaled points.
const MIN_REGULAR_HEIGHT = 620;

export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
