import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/spacing";
import { TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

/** `idleBorderColor` is the palette key of the border while valid and not focused. */
export function OutlinedInput({
  label,
  hasError,
  idleBorderColor = "outline",
  style,
  ...inputProps
}) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = hasError ? palette.error : palette.primary;
  const isActive = hasError || isFocused;
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: isActive ? activeColor : palette[idleBorderColor],
    // An outline thickens the border without moving the text.
    outlineColor: activeColor,
    outlineWidth: isActive ? 1 : 0,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, colors, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    // No line height: it moves the text of a single-line input off centre on iOS.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    outlineStyle: "solid",
  },
});
