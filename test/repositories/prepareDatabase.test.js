import { openMachineRepository } from "@/repositories/machineRepository";
import { MIGRATIONS } from "@/repositories/migrations";
import { NO_TIMER } from "@/utils/cycleTimer";
import { loadSchemaFixture, UNUSABLE_FILES } from "../support/databaseFixtures";
import { createSeededDatabase } from "../support/seededDatabase";

const SCHEMA_VERSIONS = MIGRATIONS.map((_script, index) => index + 1);

const getSchemaVersion = (file) => file.select("SELECT value FROM meta")[0].value;
const selectRows = (file) => file.select("SELECT * FROM machines ORDER BY rowid");
const selectSchema = (file) =>
  file
    .select("SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name")
    .map(({ sql }) => sql.replace(/\s+/g, " "));

describe.each(SCHEMA_VERSIONS)("the fixture of schema version %i", (version) => {
  test("opens with every field unchanged", async () => {
    const file = loadSchemaFixture(version);
    const expectedRows = selectRows(file).map((row) => ({ ...NO_TIMER, ...row }));

    await openMachineRepository(file.connect());

    expect(expectedRows).toHaveLength(3);
    expect(selectRows(file)).toEqual(expectedRows);
  });

  test("ends in the schema of a fresh install", async () => {
    const file = loadSchemaFixture(version);

    await openMachineRepository(file.connect());

    expect(selectSchema(file)).toEqual(selectSchema((await createSeededDatabase()).file));
    expect(getSchemaVersion(file)).toBe(MIGRATIONS.length);
  });

  test("holds the search and sort keys that the app computes today", async () => {
    const file = loadSchemaFixture(version);
    const repository = await openMachineRepository(file.connect());
    const machines = await repository.list({ order: "oldest" });
    const { file: freshFile } = await createSeededDatabase(machines);

    const selectKeys = "SELECT labelSortKey, foldedLabel, foldedSpot, foldedNote FROM machines";
    expect(file.select(`${selectKeys} ORDER BY 1`)).toEqual(
      freshFile.select(`${selectKeys} ORDER BY 1`),
    );
  });
});

describe("a migration that fails at its last statement", () => {
  let file;

  beforeEach(() => {
    file = loadSchemaFixture(1);
    file.execute("CREATE INDEX machinesBySpot ON machines (spot)");
  });

  test("leaves the previous version whole", async () => {
    const bytesBeforeOpen = file.readBytes();

    await expect(openMachineRepository(file.connect())).rejects.toThrow("already exists");

    expect(file.readBytes().equals(bytesBeforeOpen)).toBe(true);
  });

  test("completes at the next attempt", async () => {
    await expect(openMachineRepository(file.connect())).rejects.toThrow();
    file.execute("DROP INDEX machinesBySpot");

    await openMachineRepository(file.connect());

    expect(getSchemaVersion(file)).toBe(MIGRATIONS.length);
  });
});

describe.each(Object.entries(UNUSABLE_FILES))("a file with %s", (_description, createFile) => {
  test("is not written to", async () => {
    const file = await createFile();
    const bytesBeforeOpen = file.readBytes();

    await expect(openMachineRepository(file.connect())).rejects.toThrow();

    expect(file.readBytes().equals(bytesBeforeOpen)).toBe(true);
  });

  test("has its connection closed", async () => {
    const connection = (await createFile()).connect();

    await expect(openMachineRepository(connection)).rejects.toThrow();

    expect(connection.isClosed).toBe(true);
  });
});

test("the error for a newer schema names both versions", async () => {
  const file = await UNUSABLE_FILES["a newer schema"]();

  await expect(openMachineRepository(file.connect())).rejects.toThrow(
    `Stored schemaVersion 99 exceeds supported schemaVersion ${MIGRATIONS.length}`,
  );
});
