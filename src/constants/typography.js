export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  icons: "MaterialDesignIcons",
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  counter: { fontFamily: bold, fontSize: 42, lineHeight: 48 },
  screenTitle: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  dialogTitle: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  sectionTitle: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 16 },
  tabLabel: { fontFamily: semibold, fontSize: 12, lineHeight: 18 },
};

/** Font scale limits of the variants that are already large or share one line with the tab bar. */
export const MAX_FONT_SCALES = { counter: 1.3, screenTitle: 1.4, tabLabel: 1.2 };
