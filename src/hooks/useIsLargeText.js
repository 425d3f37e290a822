import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.35;

/** Returns true at font scales where side-by-side layouts must stack to fit their text. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
