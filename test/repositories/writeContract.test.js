import { createTimer, NO_TIMER } from "@/utils/cycleTimer";
import { START_TIME } from "../support/clock";
import { createMachines, REPOSITORY_IMPLEMENTATIONS } from "../support/repositoryImplementations";

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const TIMER = createTimer(45, START_TIME);

describe.each(REPOSITORY_IMPLEMENTATIONS)("%s repository", (_name, openRepository) => {
  let repository;
  let machine;
  let listener;

  beforeEach(async () => {
    repository = await openRepository();
    [machine] = await createMachines(repository, [{ label: "Washer", status: "busy" }]);
    listener = jest.fn();
    repository.subscribe(listener);
  });

  const getStoredMachine = () => repository.get(machine.id);

  test("create stores the machine with an id, defaults and equal times", async () => {
    expect(await getStoredMachine()).toEqual({
      id: expect.stringMatching(UUID_V4),
      label: "Washer",
      status: "busy",
      spot: "",
      note: "",
      ...NO_TIMER,
      createdAt: START_TIME,
      updatedAt: START_TIME,
    });
  });

  test.each([
    ["label", "  Washer\r\n2 ", "Washer 2"],
    ["spot", "Floor\u20281", "Floor 1"],
    ["note", " one\r\ntwo\n", "one\ntwo"],
    ["note", "co\0in", "coin"],
    ["label", "Cafe\u0301", "Café"],
    ["label", "🧺".repeat(40), "🧺".repeat(40)],
    ["note", "'); DROP TABLE machines; --", "'); DROP TABLE machines; --"],
    ["spot", "007", "007"],
  ])("create stores the %s %j as %j", async (fieldName, text, expected) => {
    const { id } = await repository.create({ label: "Dryer", [fieldName]: text });

    expect((await repository.get(id))[fieldName]).toBe(expected);
  });

  test("update changes the given fields and updatedAt only", async () => {
    await repository.update(machine.id, { note: "Runs hot", createdAt: 1 });

    expect(await getStoredMachine()).toEqual({
      ...machine,
      note: "Runs hot",
      updatedAt: Date.now(),
    });
  });

  test("update makes the new text searchable instead of the old", async () => {
    await repository.update(machine.id, { label: "Dryer" });

    expect(await repository.count({ text: "dryer" })).toBe(1);
    expect(await repository.count({ text: "washer" })).toBe(0);
  });

  test.each([{}, { status: "busy" }, { label: " Washer " }])(
    "update with %j writes nothing",
    async (changes) => {
      expect(await repository.update(machine.id, changes)).toBeNull();
      expect(await getStoredMachine()).toEqual(machine);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  test("update passes the stored machine to a function of changes", async () => {
    await repository.update(machine.id, ({ label }) => ({ label: `${label} 2` }));

    expect((await getStoredMachine()).label).toBe("Washer 2");
  });

  test("setting a timer sets updatedAt", async () => {
    await repository.update(machine.id, TIMER);

    expect(await getStoredMachine()).toMatchObject({ ...TIMER, updatedAt: Date.now() });
  });

  test.each(["free", "waiting"])("a change to %s clears the timer", async (status) => {
    await repository.update(machine.id, TIMER);

    await repository.update(machine.id, { status });

    expect(await getStoredMachine()).toMatchObject(NO_TIMER);
  });

  test("a change to another field keeps the timer", async () => {
    await repository.update(machine.id, TIMER);

    await repository.update(machine.id, { spot: "Attic" });

    expect(await getStoredMachine()).toMatchObject(TIMER);
  });

  test("remove deletes only the given machine", async () => {
    const otherMachine = await repository.create({ label: "Dryer" });

    await repository.remove(machine.id);

    expect(await repository.list()).toEqual([otherMachine]);
  });

  test("update does not restore a removed machine", async () => {
    await repository.remove(machine.id);

    await repository.update(machine.id, { status: "free" });

    expect(await getStoredMachine()).toBeNull();
  });

  test("each write notifies a subscriber once", async () => {
    await repository.create({ label: "Dryer" });
    await repository.update(machine.id, { status: "free" });
    await repository.remove(machine.id);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  test("an unsubscribed listener is not notified", async () => {
    const removedListener = jest.fn();
    const unsubscribe = repository.subscribe(removedListener);
    unsubscribe();

    await repository.remove(machine.id);

    expect(removedListener).not.toHaveBeenCalled();
  });
});
