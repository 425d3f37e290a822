import * as fc from "fast-check";
import omit from "lodash/omit";
import { STATUSES } from "@/constants/machine";
import { createTimer, NO_TIMER, shiftTimer } from "@/utils/cycleTimer";
import { splitByMatches } from "@/utils/matchRanges";
import { getTotalCount } from "@/utils/statusCounts";
import { getMatchExcerpt } from "@/utils/textExcerpt";
import { foldText } from "@/utils/textFolding";
import { normalizeMachineFields } from "@/validation/machineFields";
import { getMachineErrors } from "@/validation/machineSchema";
import { HOUR, START_TIME } from "../support/clock";
import { createFakeRepository } from "../support/fakeRepository";
import { createSeededDatabase } from "../support/seededDatabase";

fc.configureGlobal({ seed: 20270110, numRuns: 60 });

const typedUnit = fc.constantFrom(..."aAéÉßsS İıΣς'’%_\n10ﬁ가👍🏽\u0301\u200B");
const anyUnit = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
const createText = (maxLength) =>
  fc.string({ unit: fc.oneof(typedUnit, anyUnit), maxLength, size: "max" });

const status = fc.constantFrom(...STATUSES);
const validFields = fc
  .record({ label: createText(40), status, spot: createText(40), note: createText(280) })
  .filter((fields) => Object.keys(getMachineErrors(fields)).length === 0);

// Few distinct values, so that equal labels, shared spots and ties occur.
const label = fc.constantFrom("Washer 2", "washer 2", "Washer 10", "Étage", "🧺", "ｚ");
const spot = fc.constantFrom("", "Café", "cafe", "Floor 1", "Floor 10", "7", "3");
const changes = fc.oneof(
  fc.record({ label, status, spot, note: createText(20) }, { requiredKeys: [] }),
  fc.constant(() => ({ status: "busy", ...createTimer(240, Date.now()) })),
  fc.constantFrom(-5, 5).map((minutes) => (machine) => shiftTimer(machine, minutes, Date.now())),
  fc.constant(NO_TIMER),
);
const operations = fc.array(
  fc.record({
    type: fc.constantFrom("create", "create", "update", "update", "remove"),
    fields: fc.record({ label, status, spot }),
    changes,
    index: fc.nat(),
    clockOffset: fc.constantFrom(-HOUR, 0, 1, HOUR, 9 * HOUR),
  }),
  { maxLength: 30, size: "max" },
);

/** Runs `operationList` and returns every machine that it created, as it was created. */
async function runOperations(repository, operationList) {
  const createdMachines = [];
  for (const operation of operationList) {
    jest.setSystemTime(START_TIME + operation.clockOffset);
    const id = createdMachines[operation.index % createdMachines.length]?.id ?? "missing";
    if (operation.type === "create")
      createdMachines.push(await repository.create(operation.fields));
    if (operation.type === "update") await repository.update(id, operation.changes);
    if (operation.type === "remove") await repository.remove(id);
  }
  return createdMachines;
}

async function readSnapshot(repository) {
  const listWithoutIds = async (options) =>
    (await repository.list(options)).map((machine) => omit(machine, "id"));
  return Promise.all([
    listWithoutIds({ order: "label" }),
    listWithoutIds({ order: "newest", limit: 5 }),
    listWithoutIds({ order: "oldest", filter: { status: "waiting" } }),
    listWithoutIds({ filter: { text: "e", textStatus: "busy", spot: "café" } }),
    repository.countByStatus(),
    repository.listSpots({ limit: 3 }),
  ]);
}

function checkProperty(arbitraries, checkRepository) {
  return fc.assert(
    fc.asyncProperty(...arbitraries, async (...values) => {
      const { repository } = await createSeededDatabase();
      await checkRepository(repository, ...values);
    }),
  );
}

test("the SQLite repository and the fake agree after any operations", () =>
  checkProperty([operations], async (repository, operationList) => {
    const fake = createFakeRepository().repository;
    await runOperations(repository, operationList);
    await runOperations(fake, operationList);

    expect(await readSnapshot(repository)).toEqual(await readSnapshot(fake));
  }));

test("the status counts sum to the number of machines", () =>
  checkProperty([operations], async (repository, operationList) => {
    await runOperations(repository, operationList);

    expect(await repository.list()).toHaveLength(getTotalCount(await repository.countByStatus()));
  }));

test("createdAt never changes", () =>
  checkProperty([operations], async (repository, operationList) => {
    const createdMachines = await runOperations(repository, operationList);

    for (const { id, createdAt } of await repository.list()) {
      expect(createdAt).toBe(createdMachines.find((machine) => machine.id === id).createdAt);
    }
  }));

test("any valid text is read back as it was saved", () =>
  checkProperty([validFields], async (repository, fields) => {
    const { id } = await repository.create(fields);

    expect(await repository.get(id)).toMatchObject(normalizeMachineFields(fields));
  }));

test("a machine matches a text exactly when its row has a highlight", () =>
  checkProperty(
    [validFields, fc.array(createText(2), { minLength: 20 })],
    async (repository, fields, queries) => {
      const machine = await repository.create(fields);

      for (const text of queries.filter((query) => foldText(query) !== "")) {
        const rowTexts = [machine.label, machine.spot, getMatchExcerpt(machine.note, text) ?? ""];
        const segments = rowTexts.flatMap((rowText) => splitByMatches(rowText, text));
        const matchCount = await repository.count({ text });
        expect(segments.some(({ isMatch }) => isMatch)).toBe(matchCount === 1);
      }
    },
  ));

test("the highlighted and plain segments join to the original text", () => {
  const property = fc.property(createText(60), createText(2), (text, query) => {
    const segments = splitByMatches(text, query);

    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });

  fc.assert(property, { numRuns: 1000 });
});
