import { screen } from "@testing-library/react-native";
import {
  openStatusMenu,
  openTab,
  pressButton,
  pressHardwareBack,
  selectOption,
} from "../support/actions";
import { getButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

const SEEDS = [{ label: "W1", ageMinutes: 9 }];

test.each(["Panel", "Machines", "Search"])("two taps change a status on %s", async (tabName) => {
  await renderApp(SEEDS);
  await openTab(tabName);

  await openStatusMenu("W1");
  await selectOption("Busy");

  expect(getButton("W1, Busy, just now")).toBeVisible();
});

test("a status change triggers one haptic", async () => {
  const { triggerHaptic } = await renderApp(SEEDS);

  await openStatusMenu("W1");
  await selectOption("Busy");

  expect(triggerHaptic).toHaveBeenCalledTimes(1);
});

test("selecting the current status causes no write and no haptic", async () => {
  const { triggerHaptic } = await renderApp(SEEDS);

  await openStatusMenu("W1");
  await selectOption("Free");

  expect(getButton("W1, Free, 9 min ago")).toBeVisible();
  expect(triggerHaptic).not.toHaveBeenCalled();
});

test("a preset sets Busy and the timer in one write", async () => {
  const { file } = await renderApp(SEEDS);
  const getWriteCount = () => file.select("SELECT total_changes() AS count")[0].count;
  const initialWriteCount = getWriteCount();

  await openStatusMenu("W1");
  await pressButton("45 min");

  expect(getButton("W1, Busy, 45 min left, just now")).toBeVisible();
  expect(getWriteCount()).toBe(initialWriteCount + 1);
});

test("Android Back closes the menu and stays on the tab", async () => {
  await renderApp(SEEDS);
  await openTab("Machines");
  await openStatusMenu("W1");

  await pressHardwareBack();

  expect(screen.getByRole("heading", { name: "Machines" })).toBeVisible();
});
