import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function ChipButton({ text, label = text, isSelected, trailingIcon, ...touchableProps }) {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.primary : palette.surfaceVariant;
  const color = isSelected ? "onFilled" : "text";
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, { backgroundColor }]}>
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
  text: { flexShrink: 1, minWidth: 0 },
});
