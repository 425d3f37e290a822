import { OPEN_ERROR_CODES } from "@/constants/storage";
import { MIGRATIONS } from "./migrations";

// expo-sqlite exposes the SQLITE_NOTADB and SQLITE_CORRUPT results only as message text.
const CORRUPTION_MESSAGE = /file is not a database|malformed/;

function createOpenError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Resolves to "ok", or to SQLite's description of the first defect in the file. */
async function runIntegrityCheck(database) {
  try {
    const row = await database.getFirstAsync("PRAGMA quick_check(1)");
    return row.quick_check;
  } catch (error) {
    if (CORRUPTION_MESSAGE.test(error.message)) return error.message;
    throw error;
  }
}

async function getSchemaVersion(database) {
  const metaTable = await database.getFirstAsync("SELECT 1 FROM sqlite_master WHERE name = 'meta'");
  if (!metaTable) return 0;
  const row = await database.getFirstAsync("SELECT value FROM meta WHERE key = 'schemaVersion'");
  return row.value;
}

function applyMigration(database, fromVersion) {
  return database.withTransactionAsync(async () => {
    await database.execAsync(MIGRATIONS[fromVersion]);
    await database.runAsync("INSERT OR REPLACE INTO meta VALUES ('schemaVersion', ?)", [
      fromVersion + 1,
    ]);
  });
}

/** Migrates `database` to the current schema. Rejects without writing if it is corrupt or newer. */
export async function prepareDatabase(database) {
  const integrityResult = await runIntegrityCheck(database);
  if (integrityResult !== "ok") {
    throw createOpenError(OPEN_ERROR_CODES.corrupt, `Integrity check failed: ${integrityResult}`);
  }

  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw createOpenError(
      OPEN_ERROR_CODES.tooNew,
      `Stored schemaVersion ${storedVersion} exceeds supported schemaVersion ${MIGRATIONS.length}`,
    );
  }

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await applyMigration(database, version);
  }
}
