import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { TRANSLATIONS } from "@/constants/languages";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";
import { openScreenState, SCREEN_STATES, waitForTransitions } from "./support/screenStates";

const CONTROL_ROLES = ["button", "radio", "tab", "textbox", "searchbox"];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallControls(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel),
    MIN_TOUCH_SIZE,
  );
}

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(`${stateName} has no serious axe violation in either theme`, async ({ page }) => {
    await openScreenState(page, stateName, TRANSLATIONS.en);

    expect(await findSeriousViolations(page)).toEqual([]);
    await switchToDarkTheme(page);
    expect(await findSeriousViolations(page)).toEqual([]);
  });

  test(`${stateName} has no touch target under 48 points`, async ({ page }) => {
    await openScreenState(page, stateName, TRANSLATIONS.en);

    expect(await findSmallControls(page)).toEqual([]);
  });
}

async function switchToDarkTheme(page) {
  await page.emulateMedia({ colorScheme: "dark" });
  await waitForTransitions(page);
}

for (const [stateName, title] of [
  ["status-menu", "Dryer 1"],
  ["delete-dialog", "Delete Washer 2?"],
  ["discard-dialog", "Discard changes?"],
]) {
  test(`${stateName} takes the focus`, async ({ page }) => {
    await openScreenState(page, stateName, TRANSLATIONS.en);

    await expect(page.getByRole("heading", { name: title })).toBeFocused();
  });
}

for (const [reducedMotion, isStill] of [
  ["no-preference", false],
  ["reduce", true],
]) {
  test(`the water is ${isStill ? "still" : "moving"} with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openScreenState(page, "detail-timer-running", TRANSLATIONS.en);

    const firstFrame = await page.screenshot();
    await waitForTransitions(page);

    expect(firstFrame.equals(await page.screenshot())).toBe(isStill);
  });
}
