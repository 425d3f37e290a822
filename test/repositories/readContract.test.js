import { createTimer } from "@/utils/cycleTimer";
import { HOUR, START_TIME } from "../support/clock";
import { createMachines, REPOSITORY_IMPLEMENTATIONS } from "../support/repositoryImplementations";

describe.each(REPOSITORY_IMPLEMENTATIONS)("%s repository", (_name, openRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  const addMachines = (...fieldsList) => createMachines(repository, fieldsList);
  const listLabels = async (options) => (await repository.list(options)).map(({ label }) => label);
  const listSpotNames = async (options) =>
    (await repository.listSpots(options)).map(({ spot }) => spot);

  describe("order", () => {
    test.each([
      [
        ["Washer 10", "washer 2", "Washer 1"],
        ["Washer 1", "washer 2", "Washer 10"],
      ],
      [
        ["Zanussi", "Étage", "dryer"],
        ["dryer", "Étage", "Zanussi"],
      ],
      [
        ["W10", "W009", "W0"],
        ["W0", "W009", "W10"],
      ],
    ])("labels %j sort as %j", async (labels, expected) => {
      await addMachines(...labels.map((label) => ({ label })));

      expect(await listLabels({ order: "label" })).toEqual(expected);
    });

    test("equal labels keep their creation order after an update", async () => {
      const [first] = await addMachines({ label: "washer" }, { label: "Washer" });

      await repository.update(first.id, { status: "busy" });

      expect(await listLabels({ order: "label" })).toEqual(["washer", "Washer"]);
    });

    test("equal update times sort by creation order", async () => {
      for (const label of ["B", "C", "A"]) await repository.create({ label });

      expect(await listLabels({ order: "oldest" })).toEqual(["B", "C", "A"]);
      expect(await listLabels({ order: "newest" })).toEqual(["A", "C", "B"]);
    });

    test("the stored times decide after the clock moves backwards", async () => {
      await addMachines({ label: "Before" });
      jest.setSystemTime(START_TIME - HOUR);
      await addMachines({ label: "After" });

      expect(await listLabels({ order: "newest" })).toEqual(["Before", "After"]);
    });

    test("the limit applies after sorting", async () => {
      await addMachines({}, {}, {});

      expect(await listLabels({ order: "newest", limit: 2 })).toEqual(["W3", "W2"]);
    });
  });

  describe("filter", () => {
    test.each([
      [{ label: "Café" }, "cafe"],
      [{ label: "Cafe\u0301" }, "CAFÉ"],
      [{ spot: "Café" }, " café "],
      [{ spot: "Pralnia Łąka" }, "laka"],
      [{ spot: "Straße 4" }, "strasse"],
      [{ note: "Sam’s load" }, "sam's"],
      [{ note: "Sam's load" }, "sam’s"],
      [{ label: "Прачечная" }, "прач"],
      [{ label: "洗衣机 2" }, "洗衣"],
      [{ note: "next:\nroom 4" }, "next:  room"],
      ...["%", "_", "\\", "(", ".*", "'", '"'].map((text) => [{ note: `50${text} full` }, text]),
    ])("only %j matches the text %j", async (fields, text) => {
      const [machine] = await addMachines(fields, { label: "Washer 1" });

      expect(await repository.list({ filter: { text } })).toEqual([machine]);
    });

    test("a match never spans two fields", async () => {
      await addMachines({ label: "Washer 2", spot: "Basement" });

      expect(await listLabels({ filter: { text: "2 base" } })).toEqual([]);
    });

    test("textStatus adds the machines in that status to the text matches", async () => {
      await addMachines({}, { status: "busy", note: "freezes" }, { status: "busy" });

      const filter = { text: "free", textStatus: "free" };
      expect(await listLabels({ filter })).toEqual(["W1", "W2"]);
    });

    test("blank text matches every machine", async () => {
      await addMachines({}, {});

      expect(await repository.count({ text: "  " })).toBe(2);
    });

    test("spot compares the whole folded name", async () => {
      await addMachines({ spot: "Floor 1" }, { spot: "Floor 10" }, { spot: "FLÓOR 1" });

      expect(await listLabels({ filter: { spot: "floor 1" } })).toEqual(["W1", "W3"]);
    });

    test("text, status and spot combine with AND", async () => {
      const match = { status: "busy", spot: "Attic", note: "coin" };
      await addMachines(
        match,
        { ...match, status: "free" },
        { ...match, spot: "" },
        { ...match, note: "" },
      );

      const filter = { text: "coin", status: "busy", spot: "Attic" };
      expect(await listLabels({ filter })).toEqual(["W1"]);
    });

    test("excludedId leaves out that machine", async () => {
      const [machine] = await addMachines({ label: "Washer" }, { label: "washer" });

      expect(await repository.count({ label: "WASHER", excludedId: machine.id })).toBe(1);
    });
  });

  test("countByStatus includes the statuses without machines", async () => {
    await addMachines({ status: "busy" }, { status: "busy" }, { status: "waiting" });

    expect(await repository.countByStatus()).toEqual({ free: 0, busy: 2, waiting: 1 });
  });

  describe("listSpots", () => {
    test("merges spots that differ in case or accents, under the first spelling", async () => {
      await addMachines({ spot: "Étage 1" }, { spot: "etage  1", status: "waiting" }, { spot: "" });

      expect(await repository.listSpots()).toEqual([
        { spot: "Étage 1", counts: { free: 1, busy: 0, waiting: 1 }, timers: [] },
      ]);
    });

    test("returns the most recently updated spots, in name order", async () => {
      await addMachines({ spot: "Attic" }, { spot: "Floor 2" }, { spot: "Floor 10" });

      expect(await listSpotNames({ limit: 2 })).toEqual(["Floor 2", "Floor 10"]);
    });

    test("narrows by text", async () => {
      await addMachines({ spot: "Attic" }, { spot: "Sótano B" });

      expect(await listSpotNames({ text: "sota" })).toEqual(["Sótano B"]);
    });

    test("includes the timers of the spot", async () => {
      const [machine] = await addMachines({ spot: "Attic" }, { spot: "Basement" });
      const timer = createTimer(30, START_TIME);
      await repository.update(machine.id, { status: "busy", ...timer });

      expect((await repository.listSpots()).map(({ timers }) => timers)).toEqual([[timer], []]);
    });
  });
});
