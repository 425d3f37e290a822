import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Database } from "node-sqlite3-wasm";

const openFiles = [];

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
function createConnection(database) {
  return {
    isClosed: false,
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    async withTransactionAsync(runTask) {
      try {
        database.exec("BEGIN");
        await runTask();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    async closeAsync() {
      this.isClosed = true;
    },
  };
}

/**
 * Creates a temporary SQLite file that holds `bytes`. Its connections share one handle, so a
 * pragma set through `execute` also applies to the app.
 */
export function createDatabaseFile(bytes = "") {
  const directory = mkdtempSync(path.join(tmpdir(), "washline-"));
  const filePath = path.join(directory, "test.db");
  writeFileSync(filePath, bytes);
  const database = new Database(filePath);
  openFiles.push({ database, directory });
  return {
    connect: () => createConnection(database),
    execute: (sql) => database.exec(sql),
    select: (sql) => database.all(sql),
    readBytes: () => readFileSync(filePath),
  };
}

export function deleteDatabaseFiles() {
  for (const { database, directory } of openFiles.splice(0)) {
    database.close();
    rmSync(directory, { recursive: true });
  }
}
