import { readFileSync } from "node:fs";
import path from "node:path";
import { createDatabaseFile } from "./databaseFile";
import { createSeededDatabase } from "./seededDatabase";

const PAGE_SIZE = 4096;

export function loadSchemaFixture(version) {
  const file = createDatabaseFile();
  file.execute(readFileSync(path.join(__dirname, `../fixtures/schema-${version}.sql`), "utf8"));
  return file;
}

async function createDamagedFile(damageBytes) {
  const { file } = await createSeededDatabase([{ label: "Washer" }]);
  return createDatabaseFile(damageBytes(file.readBytes()));
}

/** Factories of database files that the app must refuse, by description. */
export const UNUSABLE_FILES = {
  "an overwritten header": () => createDamagedFile((bytes) => bytes.fill("x", 0, 100)),
  "an overwritten data page": () =>
    createDamagedFile((bytes) => bytes.fill("x", 3 * PAGE_SIZE, 4 * PAGE_SIZE)),
  "a truncated end": () => createDamagedFile((bytes) => bytes.subarray(0, 3 * PAGE_SIZE)),
  "a newer schema": async () => {
    const { file } = await createSeededDatabase([{ label: "Washer" }]);
    file.execute("UPDATE meta SET value = 99");
    return file;
  },
};
