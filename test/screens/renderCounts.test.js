import { screen } from "@testing-library/react-native";
import { MachineRow } from "@/components/machine/MachineRow";
import { advanceTime, openStatusMenu, openTab, selectOption } from "../support/actions";
import { MINUTE } from "../support/clock";
import { renderApp } from "../support/renderApp";

jest.mock("@/components/machine/MachineRow", () => {
  const actualModule = jest.requireActual("@/components/machine/MachineRow");
  return { ...actualModule, MachineRow: jest.fn(actualModule.MachineRow) };
});

const getRenderedLabels = () =>
  new Set(MachineRow.mock.calls.map(([{ machine }]) => machine.label));

beforeEach(async () => {
  const busy = { status: "busy", timerMinutes: 45 };
  await renderApp([1, 2, 3, 4].map((number) => ({ ...busy, label: `W${number}` })));
  await openTab("Machines");
  MachineRow.mockClear();
});

test("a status change re-renders only the rows of the changed machine", async () => {
  await openStatusMenu("W2");
  await selectOption("Free");

  expect(getRenderedLabels()).toEqual(new Set(["W2"]));
});

test("a clock tick updates the time labels and re-renders no row", async () => {
  await advanceTime(MINUTE);

  expect(screen.getAllByText("44 min left")).toHaveLength(4);
  expect(getRenderedLabels()).toEqual(new Set());
});
