import { de as germanDates } from "date-fns/locale/de";
import { enGB as britishDates } from "date-fns/locale/en-GB";
import { enUS as americanDates } from "date-fns/locale/en-US";
import { es as spanishDates } from "date-fns/locale/es";
import { fr as frenchDates } from "date-fns/locale/fr";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";

export const FALLBACK_LANGUAGE = "en";

export const TRANSLATIONS = { en, es, de, fr };

export const DATE_LOCALES = {
  en: britishDates,
  es: spanishDates,
  de: germanDates,
  fr: frenchDates,
};

/** Replaces the English date locale in the regions that write the month before the day. */
export const MONTH_FIRST_DATES = { locale: americanDates, regionCodes: ["US", "CA", "PH"] };
