import { openMachineRepository } from "@/repositories/machineRepository";
import { createTimer, shiftTimer } from "@/utils/cycleTimer";
import { MINUTE, START_TIME } from "../support/clock";
import { createSeededDatabase } from "../support/seededDatabase";

let repository;
let id;

/** Delays each write less than the one before, so that unordered writes would finish reversed. */
function addReversingLatency(connection) {
  let latency = 100;
  const runAsync = async (...callArguments) => {
    latency -= 10;
    await new Promise((resolve) => setTimeout(resolve, latency));
    return connection.runAsync(...callArguments);
  };
  return { ...connection, runAsync };
}

async function settleWrites(...writes) {
  const results = Promise.allSettled(writes);
  await jest.runAllTimersAsync();
  return results;
}

beforeEach(async () => {
  const { file } = await createSeededDatabase([{ label: "Washer", note: "Old" }]);
  repository = await openMachineRepository(addReversingLatency(file.connect()));
  [{ id }] = await repository.list();
});

test("fast status changes end in the last one, also when it is the initial status", async () => {
  await settleWrites(
    ...["busy", "waiting", "free"].map((status) => repository.update(id, { status })),
  );

  expect((await repository.get(id)).status).toBe("free");
});

test("a status change during a save keeps both changes", async () => {
  await settleWrites(
    repository.update(id, { note: "New" }),
    repository.update(id, { status: "busy" }),
  );

  expect(await repository.get(id)).toMatchObject({ note: "New", status: "busy" });
});

test("an update during a delete does not restore the machine", async () => {
  await settleWrites(repository.remove(id), repository.update(id, { note: "New" }));

  expect(await repository.list()).toEqual([]);
});

test("overlapping timer steps all count", async () => {
  const addStep = () => repository.update(id, (machine) => shiftTimer(machine, 5, Date.now()));

  await settleWrites(
    repository.update(id, { status: "busy", ...createTimer(30, START_TIME) }),
    addStep(),
    addStep(),
  );

  expect((await repository.get(id)).timerEndsAt).toBe(START_TIME + 40 * MINUTE);
});

test("a failed write does not block the next", async () => {
  const results = await settleWrites(
    repository.update(id, { label: "" }),
    repository.update(id, { note: "New" }),
  );

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});
