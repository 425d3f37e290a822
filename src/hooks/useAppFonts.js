import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import iconFontFile from "@mdi/font/fonts/materialdesignicons-webfont.ttf";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "@/constants/typography";

const FONT_FILES = {
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.bold]: Figtree_700Bold,
  [FONT_FAMILIES.icons]: iconFontFile,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
