import { StyleSheet, View } from "react-native";
import { CARD_SHADOW, GUTTER, RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

/** One row of a card. Each row draws its own part, so that a virtualized list can form a card. */
export function CardSegment({ isFirst, isLast, dividerInset = GUTTER, children }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: palette.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && (
        <View style={[styles.divider, { left: dividerInset, backgroundColor: palette.divider }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
  divider: { position: "absolute", right: 0, bottom: 0, height: 1 },
});
