import AwaitLock from "await-lock";
import { getColumnValues } from "./machineColumns";
import { createMachineReads } from "./machineReads";
import { createMachineRecord, getChangedFields } from "./machineRecord";
import { prepareDatabase } from "./prepareDatabase";

function createMachineRepository(database) {
  const reads = createMachineReads(database);
  const listeners = new Set();
  const writeLock = new AwaitLock();

  // expo-sqlite does not order overlapping calls, so writes run one at a time, in request order.
  async function enqueueWrite(runTask) {
    await writeLock.acquireAsync();
    return runTask().finally(() => writeLock.release());
  }

  async function runWrite(sql, parameters) {
    const { changes: changedRowCount } = await database.runAsync(sql, parameters);
    if (changedRowCount > 0) listeners.forEach((listener) => listener());
  }

  async function insertMachine(fields) {
    const machine = createMachineRecord(fields, Date.now());
    const columnValues = getColumnValues(machine);
    const columnNames = Object.keys(columnValues);
    const placeholders = columnNames.map(() => "?");
    await runWrite(
      `INSERT INTO machines (${columnNames.join(", ")}) VALUES (${placeholders.join(", ")})`,
      Object.values(columnValues),
    );
    return machine;
  }

  async function updateMachine(id, changes) {
    const machine = await reads.get(id);
    const changedFields = machine && getChangedFields(machine, changes, Date.now());
    if (!changedFields) return null;

    const columnValues = getColumnValues(changedFields);
    const assignments = Object.keys(columnValues).map((columnName) => `${columnName} = ?`);
    await runWrite(`UPDATE machines SET ${assignments.join(", ")} WHERE id = ?`, [
      ...Object.values(columnValues),
      id,
    ]);
    return changedFields;
  }

  return {
    ...reads,

    /** Resolves to the stored machine. */
    create: (fields) => enqueueWrite(() => insertMachine(fields)),

    /** Resolves to the changed fields, or to null if none differs or `id` does not exist. */
    update: (id, changes) => enqueueWrite(() => updateMachine(id, changes)),

    remove: (id) => enqueueWrite(() => runWrite("DELETE FROM machines WHERE id = ?", [id])),

    /** Calls `listener` after each write that changes a row. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Takes ownership of the expo-sqlite connection `database`, and closes it if it is unusable. */
export async function openMachineRepository(database) {
  try {
    await prepareDatabase(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return createMachineRepository(database);
}
