import { I18n } from "i18n-js";
import {
  DATE_LOCALES,
  FALLBACK_LANGUAGE,
  MONTH_FIRST_DATES,
  TRANSLATIONS,
} from "@/constants/languages";

// French also uses the singular for 0. The other languages follow the default rule of i18n-js.
const getFrenchPluralKeys = (_i18n, count) => [count <= 1 ? "one" : "other"];

function getDateLocale(language, regionCode) {
  const isMonthFirst =
    language === "en" && (!regionCode || MONTH_FIRST_DATES.regionCodes.includes(regionCode));
  return isMonthFirst ? MONTH_FIRST_DATES.locale : DATE_LOCALES[language];
}

function getTimePattern(uses24hourClock) {
  if (uses24hourClock === null) return "p";
  return uses24hourClock ? "HH:mm" : "h:mm a";
}

/**
 * Selects the first supported language in `deviceLocales`, the result of expo-localization's
 * `getLocales`. `uses24hourClock` is null when the phone does not report it.
 */
export function createLocalization(deviceLocales, uses24hourClock) {
  const language =
    deviceLocales.map((locale) => locale.languageCode).find((code) => code in TRANSLATIONS) ??
    FALLBACK_LANGUAGE;
  const i18n = new I18n(TRANSLATIONS, {
    locale: language,
    defaultLocale: FALLBACK_LANGUAGE,
    enableFallback: true,
  });
  i18n.pluralization.register("fr", getFrenchPluralKeys);

  return {
    translate: (key, options) => i18n.translate(key, options),
    dateLocale: getDateLocale(language, deviceLocales[0].regionCode),
    timePattern: getTimePattern(uses24hourClock),
  };
}
