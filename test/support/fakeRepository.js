import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { createMachineRecord, getChangedFields } from "@/repositories/machineRecord";
import { hasTimer } from "@/utils/cycleTimer";
import { getSortKey } from "@/utils/sortKey";
import { foldText } from "@/utils/textFolding";

// Hexadecimal UTF-8 sorts like SQLite's BINARY collation.
const getBinarySortKey = (text) => Buffer.from(getSortKey(text)).toString("hex");

const SORT_FUNCTIONS = {
  label: (machines) => orderBy(machines, ({ label }) => getBinarySortKey(label)),
  oldest: (machines) => orderBy(machines, "updatedAt"),
  newest: (machines) => orderBy(machines, "updatedAt").reverse(),
};

const containsText = (value, text) => foldText(value).includes(foldText(text));

function matchesFilter(machine, { status, label, spot, excludedId, text = "", textStatus }) {
  return (
    (status === undefined || machine.status === status) &&
    (label === undefined || foldText(machine.label) === foldText(label)) &&
    (spot === undefined || foldText(machine.spot) === foldText(spot)) &&
    machine.id !== excludedId &&
    (machine.status === textStatus ||
      [machine.label, machine.spot, machine.note].some((value) => containsText(value, text)))
  );
}

const countStatuses = (machines) => ({
  free: 0,
  busy: 0,
  waiting: 0,
  ...countBy(machines, "status"),
});

function summarizeSpot(machines) {
  return {
    spot: machines[0].spot,
    counts: countStatuses(machines),
    timers: SORT_FUNCTIONS.oldest(machines.filter(hasTimer)).map(
      ({ timerStartedAt, timerEndsAt }) => ({ timerStartedAt, timerEndsAt }),
    ),
  };
}

function listSpots(machines, { text = "", limit } = {}) {
  const named = machines.filter(({ spot }) => foldText(spot) !== "" && containsText(spot, text));
  // The prefix keeps numeric spots in insertion order among the object's keys.
  const groups = Object.values(groupBy(named, ({ spot }) => `spot ${foldText(spot)}`));
  const getLastUpdate = (group) => Math.max(...group.map(({ updatedAt }) => updatedAt));
  const recentGroups = orderBy(groups, getLastUpdate).reverse().slice(0, limit);
  return orderBy(recentGroups.map(summarizeSpot), ({ spot }) => getSortKey(spot));
}

/** An in-memory repository. While a flag of `failures` is true, that kind of call rejects. */
export function createFakeRepository() {
  const machinesById = new Map();
  const listeners = new Set();
  const failures = { open: false, read: false, write: false };

  function throwIfFailing(kind) {
    if (failures[kind]) throw new Error(`Simulated ${kind} failure`);
  }

  function readMachines(filter = {}) {
    throwIfFailing("read");
    return [...machinesById.values()].filter((machine) => matchesFilter(machine, filter));
  }

  function writeMachine(id, machine) {
    throwIfFailing("write");
    if (machine) machinesById.set(id, machine);
    else machinesById.delete(id);
    listeners.forEach((listener) => listener());
  }

  const repository = {
    get: async (id) => readMachines().find((machine) => machine.id === id) ?? null,
    list: async ({ filter, order = "label", limit } = {}) =>
      SORT_FUNCTIONS[order](readMachines(filter)).slice(0, limit),
    count: async (filter) => readMachines(filter).length,
    countByStatus: async () => countStatuses(readMachines()),
    listSpots: async (options) => listSpots(readMachines(), options),
    async create(fields) {
      const machine = createMachineRecord(fields, Date.now());
      writeMachine(machine.id, machine);
      return machine;
    },
    async update(id, changes) {
      const machine = machinesById.get(id);
      const changedFields = machine ? getChangedFields(machine, changes, Date.now()) : null;
      if (changedFields) writeMachine(id, { ...machine, ...changedFields });
      return changedFields;
    },
    async remove(id) {
      if (machinesById.has(id)) writeMachine(id, null);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function openRepository() {
    throwIfFailing("open");
    return repository;
  }

  return { repository, openRepository, failures };
}
