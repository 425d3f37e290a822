import { createFakeRepository } from "./fakeRepository";
import { createSeededDatabase } from "./seededDatabase";

/** `describe.each` table of the implementations that the contract tests run against. */
export const REPOSITORY_IMPLEMENTATIONS = [
  ["SQLite", async () => (await createSeededDatabase()).repository],
  ["fake", () => createFakeRepository().openRepository()],
];

/** Creates one machine per entry of `fieldsList`, one second apart. */
export async function createMachines(repository, fieldsList) {
  const machines = [];
  for (const fields of fieldsList) {
    machines.push(await repository.create({ label: `W${machines.length + 1}`, ...fields }));
    jest.advanceTimersByTime(1000);
  }
  return machines;
}
