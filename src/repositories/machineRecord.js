import pickBy from "lodash/pickBy";
import { v4 as generateUuid } from "uuid";
import { NO_TIMER } from "@/utils/cycleTimer";
import { normalizeMachineFields } from "@/validation/machineFields";

const WRITABLE_FIELDS = ["label", "status", "spot", "note", "timerStartedAt", "timerEndsAt"];

export const MACHINE_FIELDS = ["id", ...WRITABLE_FIELDS, "createdAt", "updatedAt"];

export function createMachineRecord({ label, status = "free", spot = "", note = "" }, now) {
  return {
    id: generateUuid(),
    ...normalizeMachineFields({ label, status, spot, note }),
    ...NO_TIMER,
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Returns the writable fields of `machine` that `changes` alters, or null if there is none.
 * `changes` is an object of fields, or a function that returns one for the stored machine.
 */
export function getChangedFields(machine, changes, now) {
  const requestedFields = typeof changes === "function" ? changes(machine) : changes;
  const nextMachine = { ...machine, ...normalizeMachineFields(requestedFields) };
  if (nextMachine.status !== "busy") Object.assign(nextMachine, NO_TIMER);

  const changedFields = pickBy(
    nextMachine,
    (value, fieldName) => WRITABLE_FIELDS.includes(fieldName) && value !== machine[fieldName],
  );
  return Object.keys(changedFields).length > 0 ? { ...changedFields, updatedAt: now } : null;
}
