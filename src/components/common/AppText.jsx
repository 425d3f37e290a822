import { Text } from "react-native-paper";
import { MAX_FONT_SCALES } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

/** `variant` is a key of `TEXT_VARIANTS`, and `color` is a palette key. */
export function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[{ color: palette[color] }, style]}
      {...textProps}
    />
  );
}
