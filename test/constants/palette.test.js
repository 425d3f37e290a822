import { hex as getContrastRatio } from "wcag-contrast";
import { PALETTES, TOAST_COLORS } from "@/constants/palette";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const ACCENTS = ["primary", "free", "busy", "waiting", "error"];
const NEUTRAL_BACKGROUNDS = ["background", "surface", "surfaceVariant"];

const TEXT_PAIRS = [
  ...["text", "secondaryText", ...ACCENTS].flatMap((text) =>
    NEUTRAL_BACKGROUNDS.map((background) => [text, background]),
  ),
  ...ACCENTS.map((accent) => [accent, `${accent}Container`]),
  ...ACCENTS.map((accent) => ["onFilled", accent]),
  ["text", "highlight"],
];

test("both themes define the same colours", () => {
  expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light));
});

describe.each(Object.entries(PALETTES))("%s theme", (_name, palette) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of 4.5:1", (text, background) => {
    const ratio = getContrastRatio(palette[text], palette[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("the input outline has a contrast of 3:1", () => {
    const ratio = getContrastRatio(palette.outline, palette.surface);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

test("the toast text has a contrast of 4.5:1", () => {
  const ratio = getContrastRatio(TOAST_COLORS.text, TOAST_COLORS.background);

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
