import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillField,
  openDetail,
  openTab,
  pressButton,
  pressElements,
  resumeAppAfter,
  selectOption,
} from "../support/actions";
import { HOUR, MINUTE } from "../support/clock";
import { getButton, getOption } from "../support/queries";
import { renderApp, renderAppOnFile } from "../support/renderApp";

const RUNNING = { status: "busy", timerMinutes: 45, ageMinutes: 7 };

async function renderDetail(fields) {
  const app = await renderApp([{ label: "W1", ...fields }]);
  await openDetail("W1");
  return app;
}

test("shows every field", async () => {
  await renderDetail({ spot: "Attic", note: "Runs hot", status: "waiting" });

  expect(screen.getByText("Attic")).toBeVisible();
  expect(screen.getByText("Runs hot")).toBeVisible();
  expect(getOption("Waiting")).toBeChecked();
});

test("shows placeholders for an empty spot and note", async () => {
  await renderDetail();

  expect(screen.getByText("No spot")).toBeVisible();
  expect(screen.getByText("No note")).toBeVisible();
});

test("fast taps end in the last status, also when it is the displayed one", async () => {
  await renderDetail({ status: "free" });

  await pressElements(getOption("Busy"), getOption("Waiting"), getOption("Free"));

  expect(getOption("Free")).toBeChecked();
});

test("a confirmed Delete returns to the previous screen", async () => {
  await renderApp([{ label: "W1" }]);
  await openTab("Machines");
  await openDetail("W1");

  await pressButton("Delete");
  await pressButton("Delete");

  expect(screen.getByText("Your machine list is empty.")).toBeVisible();
});

describe("cycle timer", () => {
  test("a preset sets Busy and starts the timer", async () => {
    await renderDetail();

    await pressButton("60 min");

    expect(getOption("Busy")).toBeChecked();
    expect(screen.getByText("60 min left")).toBeVisible();
  });

  test("shows the finish time and the progress", async () => {
    await renderDetail(RUNNING);

    expect(screen.getByText("Done around 3:43 PM")).toBeVisible();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 16 });
  });

  test.each([
    ["+ 5 min", "53 min left"],
    ["− 5 min", "23 min left"],
  ])("three fast taps on %s all count", async (name, expected) => {
    await renderDetail(RUNNING);

    await pressElements(getButton(name), getButton(name), getButton(name));

    expect(screen.getByText(expected)).toBeVisible();
  });

  test("+ 5 min is disabled at 4 hours", async () => {
    await renderDetail({ status: "busy", timerMinutes: 240 });

    expect(getButton("+ 5 min")).toBeDisabled();
  });

  test("Clear timer keeps the machine Busy", async () => {
    await renderDetail(RUNNING);

    await pressButton("Clear timer");

    expect(screen.getByText("Start a cycle")).toBeVisible();
    expect(getOption("Busy")).toBeChecked();
  });

  test("a finished timer does not change the status", async () => {
    await renderDetail(RUNNING);

    await advanceTime(39 * MINUTE);

    expect(screen.getByText("Should be done")).toBeVisible();
    expect(getOption("Busy")).toBeChecked();
  });

  test.each([
    ["after a resume", 30 * MINUTE, "8 min left"],
    ["capped at its duration after the clock moves backwards", -5 * HOUR, "45 min left"],
  ])("the time left is right %s", async (_description, clockChange, expected) => {
    await renderDetail(RUNNING);

    await resumeAppAfter(clockChange);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test("the time left is right after a restart", async () => {
    const { file } = await renderDetail();
    await pressButton("45 min");
    screen.unmount();
    await advanceTime(20 * MINUTE);

    await renderAppOnFile(file);

    expect(screen.getByText("25 min left")).toBeVisible();
  });

  test("leaving Busy in the form clears the timer", async () => {
    const { repository } = await renderDetail(RUNNING);

    await pressButton("Edit");
    await selectOption("Free");
    await pressButton("Save");

    expect(await repository.list()).toMatchObject([{ status: "free", timerEndsAt: null }]);
  });

  test("editing another field keeps the timer", async () => {
    await renderDetail(RUNNING);

    await pressButton("Edit");
    await fillField("Spot", "Attic");
    await pressButton("Save");

    expect(screen.getByText("38 min left")).toBeVisible();
  });

  test("a Busy machine without a timer is questioned after 3 hours", async () => {
    await renderApp([{ label: "W1", status: "busy" }]);

    await resumeAppAfter(3 * HOUR);

    expect(screen.getByText("Still busy?")).toBeVisible();
  });
});
