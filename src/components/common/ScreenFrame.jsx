import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

/** The background and the centred column of a screen. Content handles the bottom inset itself. */
export function ScreenFrame({ children }) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, padding, { backgroundColor: palette.background }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
