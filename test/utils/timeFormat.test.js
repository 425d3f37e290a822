import { createLocalization } from "@/utils/localization";
import { formatClockTime, formatDateTime, formatRelativeTime } from "@/utils/timeFormat";
import { HOUR, MINUTE, START_TIME } from "../support/clock";

function getLocalization(languageTag, uses24hourClock = false) {
  const [languageCode, regionCode] = languageTag.split("-");
  return createLocalization([{ languageCode, regionCode }], uses24hourClock);
}

const english = getLocalization("en-US");

test.each([
  [59_000, "just now"],
  [MINUTE, "1 min ago"],
  [2 * MINUTE - 1, "1 min ago"],
  [HOUR - 1, "59 min ago"],
  [HOUR, "1 h ago"],
  [24 * HOUR - 1, "23 h ago"],
  [24 * HOUR, "Jan 9, 2027"],
  [-48 * HOUR, "just now"],
])("an age of %i ms reads %j", (age, expected) => {
  expect(formatRelativeTime(START_TIME - age, START_TIME, english)).toBe(expected);
});

test.each(["en-US", "es-ES", "de-DE", "fr-FR"])("a 24-hour phone shows 15:05 in %s", (tag) => {
  expect(formatClockTime(START_TIME, START_TIME, getLocalization(tag, true))).toBe("15:05");
});

test("a 12-hour phone shows the day period", () => {
  expect(formatClockTime(START_TIME, START_TIME, english)).toBe("3:05 PM");
});

test.each([
  ["en-US", "3:05 PM"],
  ["de-DE", "15:05"],
])("an unreported clock setting follows the convention of %s", (tag, expected) => {
  expect(formatClockTime(START_TIME, START_TIME, getLocalization(tag, null))).toBe(expected);
});

test("a time on another day includes the date", () => {
  expect(formatClockTime(START_TIME - 16 * HOUR, START_TIME, english)).toBe(
    "Jan 9, 2027, 11:05 PM",
  );
});

test.each([
  ["en-US", "Jan 10, 2027, 15:05"],
  ["en-GB", "10 Jan 2027, 15:05"],
  ["es-ES", "10 ene 2027, 15:05"],
  ["de-DE", "10. Jan. 2027, 15:05"],
  ["fr-FR", "10 janv. 2027, 15:05"],
  ["cs-CZ", "10 Jan 2027, 15:05"],
])("the date follows %s", (tag, expected) => {
  expect(formatDateTime(START_TIME, getLocalization(tag, true))).toBe(expected);
});
