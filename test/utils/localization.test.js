import { createLocalization } from "@/utils/localization";

function getTranslator(...languageCodes) {
  const deviceLocales = languageCodes.map((languageCode) => ({ languageCode }));
  return createLocalization(deviceLocales, null).translate;
}

test("uses the first supported language of the phone", () => {
  expect(getTranslator("cs", "de", "fr")("status.free")).toBe("Frei");
});

test("falls back to English", () => {
  expect(getTranslator("cs")("status.free")).toBe("Free");
});

test.each([
  ["en", 0, "0 machines"],
  ["en", 1, "1 machine"],
  ["de", 2, "2 Maschinen"],
  ["es", 1, "1 máquina"],
  ["fr", 0, "0 machine"],
  ["fr", 2, "2 machines"],
])("%s pluralizes a count of %i as %j", (language, count, expected) => {
  expect(getTranslator(language)("machines.count", { count })).toBe(expected);
});

test("inserts a label literally", () => {
  const label = "$& %{label} <b>";

  expect(getTranslator("en")("deleteDialog.title", { label })).toBe(`Delete ${label}?`);
});
