import { useTheme } from "react-native-paper";

/** Returns the semantic colours of the active theme. */
export const usePalette = () => useTheme().colors;
