import { Text } from "react-native";
import { MAX_FONT_SCALES, TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

/** `variant` is a key of `TEXT_VARIANTS`, and `color` is a palette key. */
export function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
