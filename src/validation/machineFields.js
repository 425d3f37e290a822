import mapValues from "lodash/mapValues";
import { FIELD_LIMITS } from "@/constants/machine";

const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

function normalizeField(fieldName, text) {
  const lineSeparator = fieldName === "note" ? "\n" : " ";
  // iOS truncates bound SQL text at NUL.
  return text.replaceAll("\0", "").replace(LINE_BREAKS, lineSeparator).normalize("NFC").trim();
}

/** Returns `values` with each text field in its stored form. Other properties are unchanged. */
export function normalizeMachineFields(values) {
  return mapValues(values, (value, fieldName) =>
    fieldName in FIELD_LIMITS ? normalizeField(fieldName, value) : value,
  );
}

/** Returns the stored length of `text` in code points, the unit of SQLite's `length()`. */
export function getFieldLength(fieldName, text) {
  return [...normalizeField(fieldName, text)].length;
}
