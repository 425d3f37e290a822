import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillField,
  openEditForm,
  openTab,
  performAction,
  pressButton,
} from "../support/actions";
import { getButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

const WAITING = { label: "W1", status: "waiting" };

async function renderQueue(seeds) {
  const app = await renderApp(seeds);
  await openTab("Queue");
  return app;
}

test("lists only Waiting machines, oldest first", async () => {
  await renderQueue([
    { ...WAITING, label: "W1", ageMinutes: 5 },
    { label: "W2", status: "busy" },
    { ...WAITING, label: "W3", spot: "Attic", ageMinutes: 65 },
  ]);

  const cards = screen.getAllByRole("button", { name: /^W\d,/ });
  expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
    "W3, Attic, waiting since 2:00 PM",
    "W1, waiting since 3:00 PM",
  ]);
});

test("shows the full note", async () => {
  const note = "x".repeat(280);
  await renderQueue([{ ...WAITING, note }]);

  expect(screen.getByText(note)).not.toHaveProp("numberOfLines");
});

test("shows the date of a wait since an earlier day", async () => {
  await renderQueue([{ ...WAITING, ageMinutes: 24 * 60 }]);

  expect(screen.getByText("Jan 9, 2027, 3:05 PM")).toBeVisible();
});

test("Mark Busy makes the machine Busy and removes its card", async () => {
  const { repository } = await renderQueue([WAITING]);

  await pressButton("Mark Busy");

  expect(screen.getByText("Nothing waiting.")).toBeVisible();
  expect(await repository.count({ status: "busy" })).toBe(1);
});

test("a double tap marks only the first machine", async () => {
  const { repository } = await renderQueue([WAITING, { ...WAITING, label: "W2" }]);
  const pressFirstButton = () => fireEvent.press(screen.getAllByText("Mark Free")[0]);

  pressFirstButton();
  await advanceTime(180);
  await performAction(pressFirstButton);

  expect(await repository.count({ status: "waiting" })).toBe(1);
});

test("editing the note restarts the wait", async () => {
  await renderQueue([{ ...WAITING, ageMinutes: 65 }]);

  await openEditForm("W1");
  await fillField("Note", "Next: room 4");
  await pressButton("Save");
  await pressButton("Back");

  expect(getButton("W1, waiting since 3:05 PM")).toBeVisible();
});
