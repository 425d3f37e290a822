import { IconSet } from "@/constants/iconSet";
import { usePalette } from "@/hooks/usePalette";

/** A decorative icon. `color` is a palette key. */
export function AppIcon({ name, size = 20, color = "secondaryText", style }) {
  const palette = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
