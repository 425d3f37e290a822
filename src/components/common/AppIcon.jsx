import { Text } from "react-native";
import { ICON_GLYPHS } from "@/constants/iconGlyphs";
import { FONT_FAMILIES } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

/** A decorative icon. `name` is a key of `ICON_GLYPHS`, and `color` is a palette key. */
export function AppIcon({ name, size = 20, color = "secondaryText", style }) {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[{ fontFamily: FONT_FAMILIES.icons, fontSize: size, color: palette[color] }, style]}
    >
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </Text>
  );
}
