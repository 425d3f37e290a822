import { screen } from "@testing-library/react-native";
import {
  longPressRow,
  openDetail,
  openTab,
  pressButton,
  scrollList,
  selectOption,
  swipeRow,
} from "../support/actions";
import { getButton, getRow, getRowLabels, queryButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

async function renderMachines(seeds) {
  const app = await renderApp(seeds);
  await openTab("Machines");
  return app;
}

test("lists the machines in natural label order", async () => {
  await renderMachines(["Washer 10", "washer 2", "Étage"].map((label) => ({ label })));

  expect(getRowLabels()).toEqual(["Étage", "washer 2", "Washer 10"]);
});

test("previews 60 characters of a note", async () => {
  await renderMachines([{ label: "W1", note: "x".repeat(61) }]);

  expect(screen.getByText(`${"x".repeat(60)}…`)).toBeVisible();
});

test("a row without spot or note holds only the label", async () => {
  await renderMachines([{ label: "W1" }]);

  expect(getRow("W1")).toHaveTextContent("W1");
});

test("a timer without a spot has no separator", async () => {
  await renderMachines([{ label: "W1", status: "busy", timerMinutes: 30 }]);

  expect(screen.getByText("30 min left")).toBeVisible();
  expect(getRow("W1")).not.toHaveTextContent(/·/);
});

test("the floating button opens the form", async () => {
  await renderMachines([{ label: "W1" }]);

  await pressButton("Add machine");

  expect(screen.getByText("New machine")).toBeVisible();
});

test("a long press opens the status menu, which saves at once", async () => {
  const { repository } = await renderMachines([{ label: "W1", ageMinutes: 9 }]);
  const [{ id }] = await repository.list();

  await longPressRow(id);
  await selectOption("Waiting");

  expect(getButton("W1, Waiting, just now")).toBeVisible();
});

test("scrolling reaches the last of 200 machines", async () => {
  await renderMachines(Array.from({ length: 200 }, (_, index) => ({ label: `W${index + 1}` })));

  for (let offset = 1000; offset <= 14_000; offset += 1000) await scrollList(offset);

  expect(getRowLabels()).toContain("W200");
});

describe("swipe", () => {
  test("Delete is hidden until the row is swiped", async () => {
    await renderMachines([{ label: "W1" }]);

    expect(queryButton("Delete")).toBeNull();
  });

  test("a press after the drag starts does not open Detail", async () => {
    await renderMachines([{ label: "W1" }]);
    await swipeRow("W1");

    await openDetail("W1");

    expect(queryButton("Edit")).toBeNull();
  });

  test("Cancel keeps the machine", async () => {
    await renderMachines([{ label: "W1" }]);
    await swipeRow("W1");
    await pressButton("Delete");

    await pressButton("Cancel");

    expect(getRowLabels()).toEqual(["W1"]);
  });
});
