import { DarkTheme, DefaultTheme as LightTheme } from "@react-navigation/native";
// Importing `MD3LightTheme` or `MD3DarkTheme` would bundle every Paper component: the Babel
// plugin of react-native-paper has no mapping for them.
import { DefaultTheme as PaperTheme } from "react-native-paper";
import { PALETTES } from "./palette";

function createThemes(palette, navigationTheme) {
  return {
    paper: {
      ...PaperTheme,
      dark: navigationTheme.dark,
      colors: { ...PaperTheme.colors, ...palette },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background: palette.background },
    },
  };
}

export const THEMES = {
  light: createThemes(PALETTES.light, LightTheme),
  dark: createThemes(PALETTES.dark, DarkTheme),
};
