import { readFileSync } from "node:fs";
import { ICON_GLYPHS } from "@/constants/iconGlyphs";

const stylesheet = readFileSync(
  require.resolve("@mdi/font/css/materialdesignicons.min.css"),
  "utf8",
);

test.each(Object.entries(ICON_GLYPHS))("%s has the font's code point", (name, codePoint) => {
  const rule = `.mdi-${name}::before{content:"\\${codePoint.toString(16).toUpperCase()}"}`;

  expect(stylesheet.includes(rule)).toBe(true);
});
