import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillField,
  openCreateForm,
  openDetail,
  openEditForm,
  openTab,
  pressButton,
  searchFor,
  selectOption,
  swipeRow,
} from "./support/actions";
import { MINUTE } from "./support/clock";
import { createDatabaseFile } from "./support/databaseFile";
import { getButton, getHighlights, getRowLabels, getTimestampText } from "./support/queries";
import { renderApp, renderAppOnFile } from "./support/renderApp";

function expectCounters({ free = 0, busy = 0, waiting = 0 }) {
  expect(getButton(`Free ${free}`)).toBeVisible();
  expect(getButton(`Busy ${busy}`)).toBeVisible();
  expect(getButton(`Waiting ${waiting}`)).toBeVisible();
}

function expectNoMachinesState() {
  expect(screen.getByText("No machines yet.")).toBeVisible();
  expect(screen.getByText("Add the first machine in your laundry room.")).toBeVisible();
  expect(getButton("Add machine")).toBeVisible();
}

function expectEmptyQueue() {
  expect(screen.getByText("Nothing waiting.")).toBeVisible();
  expect(screen.getByText("All machines are free or running.")).toBeVisible();
}

async function expectEveryTabEmpty() {
  await openTab("Panel");
  expectCounters({});
  expectNoMachinesState();
  await openTab("Machines");
  expect(screen.getByText("Your machine list is empty.")).toBeVisible();
  expect(getButton("Add machine")).toBeVisible();
  await openTab("Queue");
  expectEmptyQueue();
  await openTab("Search");
  expectNoMachinesState();
}

test("1. a fresh install shows counts of 0 and every empty state", async () => {
  await renderApp();

  await expectEveryTabEmpty();
});

test("2. a created machine is counted and listed, with Created equal to Updated", async () => {
  await renderApp();

  await openCreateForm({ Label: "Washer 2", Spot: "Basement B" });
  await selectOption("Busy");
  await pressButton("Save");

  expectCounters({ busy: 1 });
  expect(getRowLabels()).toEqual(["Washer 2"]);
  await openTab("Machines");
  expect(getRowLabels()).toEqual(["Washer 2"]);
  await openDetail("Washer 2");
  expect(getTimestampText("created")).toBe("Jan 10, 2027, 3:05 PM");
  expect(getTimestampText("updated")).toBe("Jan 10, 2027, 3:05 PM");
});

test("3. a label of spaces shows the error and saves nothing", async () => {
  const { repository } = await renderApp();

  await openCreateForm({ Label: "   " });
  await pressButton("Save");

  expect(screen.getByText("Label is required")).toBeVisible();
  expect(await repository.list()).toEqual([]);
});

test("4. a status change in Detail updates the counters, Queue and Updated", async () => {
  await renderApp([{ label: "Washer 2", status: "busy", note: "next: room 4", ageMinutes: 5 }]);

  await openDetail("Washer 2");
  await selectOption("Waiting");

  expect(getTimestampText("created")).toBe("Jan 10, 2027, 3:00 PM");
  expect(getTimestampText("updated")).toBe("Jan 10, 2027, 3:05 PM");
  await pressButton("Back");
  expectCounters({ waiting: 1 });
  await openTab("Queue");
  expect(screen.getByText("Washer 2")).toBeVisible();
  expect(screen.getByText("next: room 4")).toBeVisible();
});

test("5. Mark Free empties Queue and raises the Free count", async () => {
  await renderApp([{ label: "Washer 2", status: "waiting" }]);

  await openTab("Queue");
  await pressButton("Mark Free");

  expectEmptyQueue();
  await openTab("Panel");
  expectCounters({ free: 1 });
});

test("6. a note search lists only the match, highlighted", async () => {
  await renderApp([
    { label: "Washer 1", note: "coin slot jams" },
    { label: "Washer 2", note: "next: room 4" },
  ]);

  await searchFor("coin");

  expect(getRowLabels()).toEqual(["Washer 1"]);
  expect(getHighlights()).toEqual(["coin"]);
});

test("7. Clear filters restores all machines after a combined filter matches none", async () => {
  await renderApp([
    { label: "Washer 1", status: "free" },
    { label: "Washer 2", status: "busy" },
    { label: "Washer 3", status: "waiting" },
  ]);
  await searchFor("attic");
  await selectOption("Waiting");
  expect(screen.getByText("No machines match 'attic'.")).toBeVisible();

  await pressButton("Clear filters");

  expect(getRowLabels()).toEqual(["Washer 3", "Washer 2", "Washer 1"]);
});

test("8. a swiped and confirmed Delete removes the machine from every tab", async () => {
  await renderApp([{ label: "Washer 1", status: "waiting" }]);
  for (const name of ["Queue", "Search", "Machines"]) await openTab(name);

  await swipeRow("Washer 1");
  await pressButton("Delete");
  expect(screen.getByText("Delete Washer 1?")).toBeOnTheScreen();
  await pressButton("Delete");

  await expectEveryTabEmpty();
});

test("9. machines are unchanged after a restart", async () => {
  const { file, repository } = await renderApp();
  for (const label of ["Washer 1", "Dryer 1"]) {
    await openCreateForm({ Label: label, Spot: "Basement", Note: "Runs hot" });
    await pressButton("Save");
  }
  const machinesBeforeRestart = await repository.list();

  screen.unmount();
  await advanceTime(MINUTE);
  const { openRepository } = await renderAppOnFile(createDatabaseFile(file.readBytes()));

  expect(getRowLabels()).toEqual(["Dryer 1", "Washer 1"]);
  expect(await (await openRepository()).list()).toEqual(machinesBeforeRestart);
});

test("10. Recently updated holds 5 of 7 machines, the edited one first", async () => {
  const numbers = [1, 2, 3, 4, 5, 6, 7];
  await renderApp(numbers.map((number) => ({ label: `W${number}`, ageMinutes: number })));
  await openTab("Machines");

  await openEditForm("W7");
  await fillField("Note", "Door sticks");
  await pressButton("Save");
  await pressButton("Back");
  await openTab("Panel");

  expect(getRowLabels()).toEqual(["W7", "W1", "W2", "W3", "W4"]);
});

test("11. a 300-character note blocks Save until it is cut to 280", async () => {
  await renderApp();

  await openCreateForm({ Label: "Washer 1", Note: "x".repeat(300) });
  expect(screen.getByText("300/280")).toBeVisible();
  expect(screen.getByText("Note is 20 characters too long")).toBeVisible();
  expect(getButton("Save")).toBeDisabled();

  await fillField("Note", "x".repeat(280));
  await pressButton("Save");
  expect(getRowLabels()).toEqual(["Washer 1"]);
});
