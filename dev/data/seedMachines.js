import { millisecondsInMinute } from "date-fns/constants";
import { getColumnValues } from "@/repositories/machineColumns";
import { createMachineRecord } from "@/repositories/machineRecord";
import { createTimer } from "@/utils/cycleTimer";

function createRow({ ageMinutes = 0, lifetimeMinutes = 0, timerMinutes, ...fields }, now) {
  const updatedAt = now - ageMinutes * millisecondsInMinute;
  return getColumnValues({
    ...createMachineRecord(fields, updatedAt - lifetimeMinutes * millisecondsInMinute),
    ...(timerMinutes && createTimer(timerMinutes, updatedAt)),
    updatedAt,
  });
}

/**
 * Inserts `seeds` into a migrated `database` in one statement. A seed holds machine fields and
 * optionally `ageMinutes` (time since its last update), `lifetimeMinutes` (time from its creation
 * to that update) and `timerMinutes` (duration of a timer started at that update).
 */
export async function seedMachines(database, seeds) {
  if (seeds.length === 0) return;
  const now = Date.now();
  const rows = seeds.map((seed) => createRow(seed, now));
  const columnNames = Object.keys(rows[0]);
  const selectedValues = columnNames.map((name) => `value ->> '${name}'`);
  await database.runAsync(
    `INSERT INTO machines (${columnNames}) SELECT ${selectedValues} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
