import { openDatabaseAsync } from "expo-sqlite";
import { openMachineRepository } from "@/repositories/machineRepository";

const DATABASE_NAME = "washline.db";

export function openConnection(databaseName) {
  // A cached connection can be a closed handle on Android (expo/expo#48999), which breaks Retry.
  return openDatabaseAsync(databaseName, { useNewConnection: true });
}

export async function openRepository() {
  return openMachineRepository(await openConnection(DATABASE_NAME));
}
