import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

// `localization` is the result of `createLocalization`. Timestamps are epoch milliseconds.

export function formatDateTime(timestamp, { dateLocale, timePattern }) {
  return format(timestamp, `PP, ${timePattern}`, { locale: dateLocale });
}

/** Formats the time of day, preceded by the date unless it is the date of `now`. */
export function formatClockTime(timestamp, now, localization) {
  return isSameDay(timestamp, now)
    ? format(timestamp, localization.timePattern, { locale: localization.dateLocale })
    : formatDateTime(timestamp, localization);
}

export function formatRelativeTime(timestamp, now, { translate, dateLocale }) {
  const minutes = Math.floor((now - timestamp) / millisecondsInMinute);
  const hours = Math.floor((now - timestamp) / millisecondsInHour);
  if (minutes < 1) return translate("time.justNow");
  if (hours < 1) return translate("time.minutesAgo", { count: minutes });
  if (hours < 24) return translate("time.hoursAgo", { count: hours });
  return format(timestamp, "PP", { locale: dateLocale });
}
