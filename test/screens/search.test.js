import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, openTab, pressButton, searchFor, selectOption } from "../support/actions";
import { getField, getHighlights, getRowLabels } from "../support/queries";
import { renderApp } from "../support/renderApp";

const SEEDS = [
  { label: "Washer", spot: "Café", ageMinutes: 2 },
  { label: "Dryer", status: "busy", note: "freezes", ageMinutes: 1 },
];

test("an empty query lists every machine, newest first", async () => {
  await renderApp(SEEDS);

  await openTab("Search");

  expect(getRowLabels()).toEqual(["Dryer", "Washer"]);
});

describe("debounce", () => {
  beforeEach(async () => {
    await renderApp(SEEDS);
    await openTab("Search");
    fireEvent.changeText(getField("Search"), "wash");
  });

  test("the field updates at once", async () => {
    await advanceTime(0);

    expect(getField("Search")).toHaveDisplayValue("wash");
  });

  test("the previous results stay for 150 ms", async () => {
    await advanceTime(144);

    expect(getRowLabels()).toEqual(["Dryer", "Washer"]);
  });

  test("the results follow after 150 ms", async () => {
    await advanceTime(150);
    await advanceTime(6);

    expect(getRowLabels()).toEqual(["Washer"]);
  });
});

test("highlights the original letters of an accented match", async () => {
  await renderApp(SEEDS);

  await searchFor(" CAFE ");

  expect(getHighlights()).toEqual(["Café"]);
});

test.each([
  ["free", ["Dryer", "Washer"]],
  [" FREE ", ["Dryer", "Washer"]],
  ["fre", ["Dryer"]],
])("the query %j finds %j: only a whole status name matches the status", async (text, expected) => {
  await renderApp(SEEDS);

  await searchFor(text);

  expect(getRowLabels()).toEqual(expected);
});

test("highlights the status that the query names", async () => {
  await renderApp(SEEDS);

  await searchFor("busy");

  expect(getHighlights()).toEqual(["Busy"]);
});

test("shows an excerpt around a match at character 200 of a note", async () => {
  await renderApp([{ label: "Washer", note: `${"word ".repeat(40)}coin slot` }]);

  await searchFor("coin");

  expect(screen.getByText("…word word word coin slot")).toBeVisible();
});

test("a status chip without matches or text names the status", async () => {
  await renderApp(SEEDS);
  await openTab("Search");

  await selectOption("Waiting");

  expect(screen.getByText("No machines are waiting.")).toBeVisible();
  expect(screen.getByText("Clear filters")).toBeVisible();
});

test("the clear button empties the field", async () => {
  await renderApp(SEEDS);
  await searchFor("wash");

  await pressButton("Clear search");

  expect(getField("Search")).toHaveDisplayValue("");
});

test("the filters survive a visit to another tab", async () => {
  await renderApp(SEEDS);
  await searchFor("wash");

  await openTab("Queue");
  await openTab("Search");

  expect(getRowLabels()).toEqual(["Washer"]);
});

test("the result count includes the rows that are not loaded yet", async () => {
  await renderApp(Array.from({ length: 120 }, (_, index) => ({ label: `Washer ${index}` })));

  await searchFor("washer");

  expect(screen.getByText("120 machines")).toBeVisible();
});
