import { StyleSheet } from "react-native";
import { RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

function getColorKeys(variant, accent) {
  return {
    filled: { background: accent, foreground: "onFilled" },
    tonal: { background: `${accent}Container`, foreground: accent },
    neutral: { background: "surfaceVariant", foreground: "text" },
    text: { foreground: accent },
  }[variant];
}

/** Unlike Paper's `Button`, which truncates its label, this one wraps it at large font scales. */
export function ActionButton({
  label,
  icon,
  variant = "filled",
  accent = "primary",
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { background, foreground } = getColorKeys(variant, accent);
  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
      {...touchableProps}
    >
      {icon && <AppIcon name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
