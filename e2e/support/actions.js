import { expect } from "@playwright/test";

const SWIPE_STEP = 20;
const SWIPE_STEP_COUNT = 8;
const RELEASE_DELAY_MS = 200;

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

export const getOption = (page, name) => page.getByRole("radio", { name, exact: true });

export const getTab = (page, name) => page.getByRole("tab", { name });

export const getRow = (page, label) => page.getByRole("button", { name: new RegExp(`^${label},`) });

/** The status chip of the row of `label`, in any language. */
export const getStatusChip = (page, label) =>
  getRow(page, label).locator("xpath=following-sibling::*").getByRole("button");

export async function openApp(page, scenario) {
  await page.goto(scenario ? `/?scenario=${scenario}` : "/");
  await expect(page.getByRole("heading").first()).toBeVisible();
}

export async function addMachine(page, { label, spot = "", note = "", status = "Free" }) {
  await getButton(page, "Add machine").tap();
  await getField(page, "Label").fill(label);
  await getOption(page, status).tap();
  await getField(page, "Spot").fill(spot);
  await getField(page, "Note").fill(note);
  await getButton(page, "Save").tap();
  await expect(getRow(page, label)).toBeVisible();
}

/** Drags one finger from the right half of `locator` to the left, as real touch events. */
export async function swipeLeft(page, locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width - 10, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  await sendTouch("touchStart", [start]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await sendTouch("touchMove", [{ ...start, x: start.x - step * SWIPE_STEP }]);
  }
  // Releasing a moving finger starts a fling, and Chromium would spend the next tap on ending it.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await sendTouch("touchEnd", []);
}

export async function pasteText(page, field, text) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await field.focus();
  await page.keyboard.press("ControlOrMeta+V");
}
