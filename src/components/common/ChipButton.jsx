import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** Chips that are `isStretched` share one line of their group equally instead of wrapping. */
export function ChipButton({
  text,
  label = text,
  isSelected,
  isStretched,
  trailingIcon,
  ...touchableProps
}) {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.primary : palette.surfaceVariant;
  const color = isSelected ? "onFilled" : "text";
  return (
    <Touchable
      label={label}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      {...touchableProps}
    >
      <View style={[styles.pill, isStretched && styles.stretchedPill, { backgroundColor }]}>
        <AppText variant="secondaryStrong" color={color} style={styles.text}>
          {text}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: 4 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 15,
    paddingVertical: 6,
    borderRadius: RADII.overlay,
  },
  stretchedTarget: { flex: 1 },
  stretchedPill: { paddingHorizontal: 2 },
  text: { flexShrink: 1, minWidth: 0, textAlign: "center" },
});
