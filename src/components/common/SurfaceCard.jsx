import { StyleSheet, View } from "react-native";
import { CARD_SHADOW, RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

export function SurfaceCard({ style, ...viewProps }) {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: CARD_SHADOW },
});
