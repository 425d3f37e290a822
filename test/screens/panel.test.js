import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  openDetail,
  openTab,
  pressButton,
  resumeAppAfter,
  searchFor,
  selectOption,
} from "../support/actions";
import { HOUR, MINUTE } from "../support/clock";
import {
  getButton,
  getField,
  getOption,
  getRowLabels,
  getTab,
  queryButton,
} from "../support/queries";
import { renderApp } from "../support/renderApp";

const ONE_OF_EACH = [
  { label: "W1", status: "free" },
  { label: "W2", status: "busy" },
  { label: "W3", status: "waiting" },
];

describe("counters", () => {
  test("a counter opens Search filtered by its status", async () => {
    await renderApp(ONE_OF_EACH);

    await pressButton("Busy 1");

    expect(getOption("Busy")).toBeChecked();
    expect(getRowLabels()).toEqual(["W2"]);
  });

  test("a counter clears the text typed earlier", async () => {
    await renderApp(ONE_OF_EACH);
    await searchFor("attic");
    await openTab("Panel");

    await pressButton("Busy 1");

    expect(getField("Search")).toHaveDisplayValue("");
    expect(getRowLabels()).toEqual(["W2"]);
  });

  test("the same counter applies its filter a second time", async () => {
    await renderApp(ONE_OF_EACH);
    await pressButton("Busy 1");
    await selectOption("All");
    await searchFor("W1");
    await openTab("Panel");

    await pressButton("Busy 1");

    expect(getRowLabels()).toEqual(["W2"]);
  });
});

describe("recent machines", () => {
  test("a row opens Detail", async () => {
    await renderApp(ONE_OF_EACH);

    await openDetail("W2");

    expect(screen.getByRole("heading", { name: "W2" })).toBeVisible();
  });

  test("relative times advance while the screen stays open", async () => {
    await renderApp([{ label: "W1" }]);

    await advanceTime(3 * MINUTE);

    expect(screen.getByText("3 min ago", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("relative times are current after a resume", async () => {
    await renderApp([{ label: "W1" }]);

    await resumeAppAfter(10 * HOUR);

    expect(getButton("W1, Free, 10 h ago")).toBeVisible();
  });
});

describe("Queue badge", () => {
  test("shows the Waiting count", async () => {
    await renderApp(ONE_OF_EACH);

    expect(getTab("Queue")).toHaveTextContent(/Queue1$/);
  });

  test("is hidden at 0", async () => {
    await renderApp([{ label: "W1" }]);

    expect(getTab("Queue")).toHaveTextContent(/Queue$/);
  });
});

describe("By spot", () => {
  const FLOORS = [
    { label: "W1", spot: "Floor 1" },
    { label: "W2", spot: "floor 1", status: "busy" },
    { label: "W3", spot: "Floor 10" },
  ];

  test("is hidden with one named spot", async () => {
    await renderApp([{ label: "W1", spot: "Attic" }, { label: "W2" }]);

    expect(screen.queryByText("By spot")).toBeNull();
  });

  test("shows the 4 most recently updated spots in name order", async () => {
    const spots = ["E", "C", "D", "B", "A"];
    await renderApp(spots.map((spot, ageMinutes) => ({ label: "W", spot, ageMinutes })));

    const rows = screen.getAllByRole("button", { name: /, 1 of 1 free$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(
      ["B", "C", "D", "E"].map((spot) => `${spot}, 1 of 1 free`),
    );
  });

  test("shows the next finish of a spot with none free", async () => {
    const busy = { label: "D", spot: "Attic", status: "busy", ageMinutes: 33 };
    await renderApp([
      ...FLOORS,
      ...[30, 45, 60].map((timerMinutes) => ({ ...busy, timerMinutes })),
    ]);

    expect(screen.getByText("None free · next in 12 min")).toBeVisible();
  });

  test("a spot opens Search for exactly that spot", async () => {
    await renderApp(FLOORS);

    await pressButton("Floor 1, 1 of 2 free");

    expect(getRowLabels()).toEqual(["W2", "W1"]);
  });

  test("the spot chip removes the filter", async () => {
    await renderApp(FLOORS);
    await pressButton("Floor 1, 1 of 2 free");

    await pressButton("Remove filter Floor 1");

    expect(getRowLabels()).toHaveLength(3);
  });

  test("Clear filters removes the spot", async () => {
    await renderApp(FLOORS);
    await pressButton("Floor 1, 1 of 2 free");
    await selectOption("Waiting");

    await pressButton("Clear filters");

    expect(queryButton("Remove filter Floor 1")).toBeNull();
  });

  test("a counter removes the spot", async () => {
    await renderApp(FLOORS);
    await pressButton("Floor 1, 1 of 2 free");
    await openTab("Panel");

    await pressButton("Free 2");

    expect(getRowLabels()).toEqual(["W3", "W1"]);
  });
});
