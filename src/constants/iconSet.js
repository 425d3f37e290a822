import createIconSet from "@expo/vector-icons/createIconSet";
import iconFontFile from "@mdi/font/fonts/materialdesignicons-webfont.ttf";

/**
 * Code points of the Material Design Icons in use, as listed in `@mdi/font`. The complete map of
 * `@expo/vector-icons/MaterialCommunityIcons` would add 7,000 unused names to the bundle.
 */
const GLYPHS = {
  "alert-circle-outline": 0xf05d6,
  "alert-outline": 0xf002a,
  autorenew: 0xf006a,
  check: 0xf012c,
  "check-circle": 0xf05e0,
  "chevron-left": 0xf0141,
  "chevron-right": 0xf0142,
  close: 0xf0156,
  "close-circle": 0xf0159,
  magnify: 0xf0349,
  "map-marker-off-outline": 0xf12fd,
  "map-marker-outline": 0xf07d9,
  "pencil-off-outline": 0xf0dea,
  plus: 0xf0415,
  "timer-sand": 0xf051f,
  "trash-can-outline": 0xf0a7a,
  "view-dashboard": 0xf056e,
  "washing-machine": 0xf072a,
};

export const IconSet = createIconSet(GLYPHS, "material-design-icons", iconFontFile);
