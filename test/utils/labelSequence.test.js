import { getNextLabel } from "@/utils/labelSequence";

test.each([
  ["Washer 2", "Washer 3"],
  ["W09", "W10"],
  ["W007", "W008"],
  ["W99", "W100"],
  ["B2 dryer 19", "B2 dryer 20"],
  ["9007199254740993", "9007199254740994"],
  ["Washer", ""],
  ["2nd washer", ""],
])("%j is followed by %j", (label, expected) => {
  expect(getNextLabel(label)).toBe(expected);
});
