import { screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { openDetail, openStatusMenu, openTab, pressButton } from "../support/actions";
import { loadSchemaFixture, UNUSABLE_FILES } from "../support/databaseFixtures";
import { createFakeRepository } from "../support/fakeRepository";
import { getButton, getOption, getRowLabels, queryButton } from "../support/queries";
import { renderApp, renderAppOnFake, renderAppOnFile, renderAppWith } from "../support/renderApp";

const EMPTY_STATE_TITLES = /No machines|list is empty|Nothing waiting/;
const TAB_NAMES = ["Panel", "Machines", "Queue", "Search"];

function renderAppWithPendingReads() {
  const { repository } = createFakeRepository();
  return renderAppWith(async () => ({ ...repository, list: () => new Promise(() => {}) }));
}

describe("splash screen", () => {
  test("stays while Panel has no data", async () => {
    await renderAppWithPendingReads();

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test("hides once Panel has data", async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test.each(["open", "read"])("hides when the first %s fails", async (kind) => {
    await renderAppOnFake([], { [kind]: true });

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

test.each(TAB_NAMES)("%s shows no empty state while loading", async (name) => {
  await renderAppWithPendingReads();

  await openTab(name);

  expect(screen.queryByText(EMPTY_STATE_TITLES)).toBeNull();
});

describe("failed open", () => {
  test("shows the full-screen error", async () => {
    await renderAppOnFake([], { open: true });

    expect(screen.getByText("Couldn't open your machines")).toBeVisible();
    expect(screen.queryByText("Panel")).toBeNull();
  });

  test("Retry reopens the database", async () => {
    const { failures } = await renderAppOnFake([{ label: "W1" }], { open: true });
    failures.open = false;

    await pressButton("Retry");

    expect(getRowLabels()).toEqual(["W1"]);
  });

  test("Retry completes a migration that failed halfway", async () => {
    const file = loadSchemaFixture(1);
    file.execute("CREATE INDEX machinesBySpot ON machines (spot)");
    await renderAppOnFile(file);
    file.execute("DROP INDEX machinesBySpot");

    await pressButton("Retry");

    expect(getRowLabels()).toEqual(["Washer 02", "Sèche-linge 10", "Dryer"]);
  });

  test.each([
    ["an overwritten header", "Your saved machines are damaged"],
    ["an overwritten data page", "Your saved machines are damaged"],
    ["a truncated end", "Your saved machines are damaged"],
    ["a newer schema", "Washline needs an update"],
  ])("a file with %s shows %j", async (description, title) => {
    await renderAppOnFile(await UNUSABLE_FILES[description]());

    expect(screen.getByText(title)).toBeVisible();
  });
});

describe("failed read", () => {
  test.each(TAB_NAMES)("%s shows the error, and no empty state or counter", async (name) => {
    await renderAppOnFake([], { read: true });

    await openTab(name);

    expect(screen.getByText("Couldn't load your machines")).toBeVisible();
    expect(screen.queryByText(EMPTY_STATE_TITLES)).toBeNull();
    expect(queryButton("Free 0")).toBeNull();
  });

  test("Detail shows the error", async () => {
    const { failures } = await renderAppOnFake([{ label: "W1" }]);
    failures.read = true;

    await openDetail("W1");

    expect(screen.getByText("Couldn't load your machines")).toBeVisible();
  });

  test("the status menu shows the error, and its Retry shows the statuses", async () => {
    const { failures } = await renderAppOnFake([{ label: "W1" }]);
    failures.read = true;
    await openStatusMenu("W1");
    failures.read = false;

    await pressButton("Retry");

    expect(getOption("Free")).toBeChecked();
  });

  test("a list shows the error instead of rows that a write has outdated", async () => {
    const { failures } = await renderAppOnFake([{ label: "W1", status: "waiting" }]);
    await openTab("Queue");
    failures.read = true;

    await pressButton("Mark Free");

    expect(screen.getByText("Couldn't load your machines")).toBeVisible();
  });

  test("Retry reads again", async () => {
    const { failures } = await renderAppOnFake([{ label: "W1" }], { read: true });
    failures.read = false;

    await pressButton("Retry");

    expect(getRowLabels()).toEqual(["W1"]);
  });
});

describe("render error", () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = createFakeRepository());
    await repository.create({ label: "W1" });
    jest.spyOn(repository, "listSpots").mockResolvedValueOnce(null);
    await renderAppWith(async () => repository);
    // React logs the error that the boundary catches.
    console.error.mockClear();
  });

  test("shows a screen with Retry", () => {
    expect(screen.getByText("Something went wrong")).toBeVisible();
    expect(getButton("Retry")).toBeVisible();
  });

  test("Retry restores the app", async () => {
    await pressButton("Retry");

    expect(getRowLabels()).toEqual(["W1"]);
  });
});
