import { openMachineRepository } from "@/repositories/machineRepository";
import { openConnection } from "@/services/database";
import { generateMachines } from "./data/generateMachines";
import { LONG_TEXT_MACHINES } from "./data/longTextMachines";
import { REJECT_WRITES_SQL } from "./data/rejectWrites";
import { SAMPLE_BUILDING } from "./data/sampleBuilding";
import { seedMachines } from "./data/seedMachines";

async function openSeededRepository(getSeeds, { databaseName = ":memory:", finalSql } = {}) {
  const database = await openConnection(databaseName);
  const repository = await openMachineRepository(database);
  const storedMachines = await repository.list({ limit: 1 });
  if (storedMachines.length === 0) await seedMachines(database, getSeeds());
  if (finalSql) await database.execAsync(finalSql);
  return repository;
}

const getSampleSeeds = () => SAMPLE_BUILDING;

const SCENARIOS = {
  sample: () => openSeededRepository(getSampleSeeds),
  large: () => openSeededRepository(() => generateMachines(1000)),
  "long-text": () => openSeededRepository(() => [...generateMachines(3600), ...LONG_TEXT_MACHINES]),
  "write-error": () => openSeededRepository(getSampleSeeds, { finalSql: REJECT_WRITES_SQL }),
  "open-error": async ({ attemptCount }) => {
    if (attemptCount === 1) throw new Error("Simulated failure of the first open attempt");
    return openSeededRepository(getSampleSeeds);
  },
  // Stored in a file of its own, so that a measured launch reads from disk and does not seed.
  benchmark: ({ urlParameters }) => {
    const count = Number(urlParameters.get("count"));
    const randomSeed = Number(urlParameters.get("seed"));
    const databaseName = `benchmark-${count}-${randomSeed}.db`;
    return openSeededRepository(() => generateMachines(count, randomSeed), { databaseName });
  },
};

/** Returns the `openRepository` service of scenario `name`. It never opens the app's database. */
export function createScenarioOpener(name, urlParameters) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(", ")}`);
  }
  let attemptCount = 0;
  return () => {
    attemptCount += 1;
    return SCENARIOS[name]({ attemptCount, urlParameters });
  };
}
