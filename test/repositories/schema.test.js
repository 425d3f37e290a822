import { FIELD_LIMITS, MAX_TIMER_MINUTES } from "@/constants/machine";
import { MINUTE } from "../support/clock";
import { createSeededDatabase } from "../support/seededDatabase";

const getTextOfLength = (length) => `'${"🧺".repeat(length)}'`;
const getTimerAssignment = (duration) => `timerStartedAt = 0, timerEndsAt = ${duration}`;

let file;

beforeEach(async () => {
  ({ file } = await createSeededDatabase([{ label: "Washer", status: "busy" }]));
});

test.each([
  ["an empty label", "label = ''"],
  ["an untrimmed label", "label = ' Washer'"],
  ["an unknown status", "status = 'broken'"],
  ...Object.entries(FIELD_LIMITS).map(([name, limit]) => [
    `an overlong ${name}`,
    `${name} = ${getTextOfLength(limit + 1)}`,
  ]),
  ["a timer without an end", "timerStartedAt = 0"],
  ["a timer that ends before its start", getTimerAssignment(-1)],
  ["an overlong timer", getTimerAssignment(MAX_TIMER_MINUTES * MINUTE + 1)],
  ["a timer on a Free machine", `status = 'free', ${getTimerAssignment(MINUTE)}`],
])("the table rejects %s", (_description, assignments) => {
  expect(() => file.execute(`UPDATE machines SET ${assignments}`)).toThrow("CHECK constraint");
});

test.each([
  ...Object.entries(FIELD_LIMITS).map(([name, limit]) => [
    name,
    `${name} = ${getTextOfLength(limit)}`,
  ]),
  ["timer", getTimerAssignment(MAX_TIMER_MINUTES * MINUTE)],
])("the table accepts the longest %s that the app allows", (_description, assignments) => {
  expect(() => file.execute(`UPDATE machines SET ${assignments}`)).not.toThrow();
});

test.each([
  ["WHERE status = 'waiting' ORDER BY updatedAt, rowid", "machinesByStatus"],
  ["ORDER BY updatedAt DESC, rowid DESC", "machinesByUpdatedAt"],
  ["WHERE lower(label) = 'washer'", "machinesByLowerLabel"],
  ["ORDER BY labelSortKey, rowid", "machinesByLabelSortKey"],
  ["WHERE foldedSpot = 'attic'", "machinesBySpot"],
])("a read with %s needs only the index %s", (clauses, indexName) => {
  const plan = file.select(`EXPLAIN QUERY PLAN SELECT * FROM machines ${clauses}`);

  expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining(indexName)]);
});
