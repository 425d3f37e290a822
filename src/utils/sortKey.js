import { foldText } from "./textFolding";

/**
 * Returns a key whose binary order is the natural order of `text`. Each number is prefixed with
 * its digit count, so "washer 2" ("washer 012") precedes "washer 10" ("washer 0210").
 * The database stores this key: a change to it needs a migration.
 */
export function getSortKey(text) {
  return foldText(text).replace(
    /0*(\d+)/g,
    (_match, digits) => String(digits.length).padStart(2, "0") + digits,
  );
}
