import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  advanceTime,
  openCreateForm,
  openDetail,
  openStatusMenu,
  openTab,
  performRowAction,
  pressButton,
  searchFor,
  selectOption,
} from "../support/actions";
import { getButton, getOption, getRowLabels, getTab } from "../support/queries";
import { renderApp } from "../support/renderApp";

const SEEDS = [{ label: "W1", spot: "Attic", status: "busy", timerMinutes: 45, ageMinutes: 7 }];

const expectAnnouncement = (message) =>
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);

let app;

beforeEach(async () => {
  app = await renderApp(SEEDS);
});

test("a row reads as one sentence", () => {
  expect(getButton("W1, Busy, Attic, 38 min left, 7 min ago")).toBeVisible();
});

test("the current tab is selected", async () => {
  await openTab("Queue");

  expect(getTab("Queue")).toBeSelected();
  expect(getTab("Panel")).not.toBeSelected();
});

describe("row actions", () => {
  beforeEach(() => openTab("Machines"));

  test("activate opens Detail", async () => {
    await performRowAction("W1", "activate");

    expect(getButton("Edit")).toBeVisible();
  });

  test("changeStatus opens the status menu", async () => {
    await performRowAction("W1", "changeStatus");

    expect(getOption("Busy")).toBeChecked();
  });

  test("delete asks for confirmation", async () => {
    await performRowAction("W1", "delete");

    expect(screen.getByText("Delete W1?")).toBeOnTheScreen();
  });
});

describe("announcements", () => {
  test("a status change", async () => {
    await openDetail("W1");

    await selectOption("Waiting");

    expectAnnouncement("W1, Waiting");
  });

  test("a timer change", async () => {
    await openDetail("W1");

    await pressButton("+ 5 min");

    expectAnnouncement("Done around 3:48 PM");
  });

  test("a form error", async () => {
    await openCreateForm();

    await pressButton("Save");

    expectAnnouncement("Label is required");
  });

  test.each([
    ["attic", "1 machine"],
    ["garage", "No machines match 'garage'."],
  ])("the outcome of a search for %j", async (text, expected) => {
    await searchFor(text);

    expectAnnouncement(expected);
  });
});

describe("overlays", () => {
  test("the status menu hides the screen behind it", async () => {
    await openStatusMenu("W1");

    expect(getRowLabels()).toEqual([]);
  });

  test("the discard dialog hides the form behind it", async () => {
    await openCreateForm({ Label: "W2" });

    await pressButton("Cancel");

    expect(screen.queryByLabelText("Label")).toBeNull();
  });

  test("the title of a dialog takes the focus", async () => {
    await openDetail("W1");
    await pressButton("Delete");

    await advanceTime();

    const [element] = app.moveAccessibilityFocus.mock.lastCall;
    expect(element.props.children).toBe("Delete W1?");
  });
});
