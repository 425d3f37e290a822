import mapValues from "lodash/mapValues";
import { DATE_LOCALES, TRANSLATIONS } from "@/constants/languages";

/** Replaces each message in `messages` with the sorted list of its placeholders. */
function getPlaceholderTree(messages) {
  return typeof messages === "string"
    ? (messages.match(/%\{\w+\}/g) ?? []).sort()
    : mapValues(messages, getPlaceholderTree);
}

test.each(["es", "de", "fr"])("%s has every English key and placeholder", (language) => {
  expect(getPlaceholderTree(TRANSLATIONS[language])).toEqual(getPlaceholderTree(TRANSLATIONS.en));
});

test("every language has a date locale", () => {
  expect(Object.keys(DATE_LOCALES)).toEqual(Object.keys(TRANSLATIONS));
});
