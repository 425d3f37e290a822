import { openMachineRepository } from "@/repositories/machineRepository";
import { seedMachines } from "../../dev/data/seedMachines";
import { createDatabaseFile } from "./databaseFile";

/** Returns a migrated database file that holds `seeds`, and a repository on it. */
export async function createSeededDatabase(seeds = []) {
  const file = createDatabaseFile();
  const repository = await openMachineRepository(file.connect());
  await seedMachines(file.connect(), seeds);
  return { file, repository };
}
