import { expect, test } from "@playwright/test";
import {
  addMachine,
  getButton,
  getOption,
  getRow,
  getStatusChip,
  getTab,
  openApp,
  swipeLeft,
} from "./support/actions";

const getList = (page) => page.getByTestId("machine-list");

async function openMachines(page, scenario) {
  await openApp(page, scenario);
  await getTab(page, "Machines").tap();
}

test("8. a swiped and confirmed Delete removes the machine", async ({ page }) => {
  await openApp(page);
  await addMachine(page, { label: "Washer 1" });
  await getTab(page, "Machines").tap();

  await swipeLeft(page, getRow(page, "Washer 1"));
  await getButton(page, "Delete").tap();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).tap();

  await expect(page.getByText("Your machine list is empty.")).toBeVisible();
  await getTab(page, "Panel").tap();
  await expect(getButton(page, "Free 0")).toBeVisible();
});

test("Cancel closes the swiped row", async ({ page }) => {
  await openMachines(page, "sample");
  const { x } = await getRow(page, "Dryer 1").boundingBox();
  await swipeLeft(page, getRow(page, "Dryer 1"));
  await getButton(page, "Delete").tap();

  await getButton(page, "Cancel").tap();

  await expect.poll(async () => (await getRow(page, "Dryer 1").boundingBox()).x).toBe(x);
});

test("swiping a second row closes the first", async ({ page }) => {
  await openMachines(page, "sample");
  await swipeLeft(page, getRow(page, "Dryer 1"));

  await swipeLeft(page, getRow(page, "Dryer 3"));

  await expect(getButton(page, "Delete")).toHaveCount(1);
});

test("a recycled row is not left swiped", async ({ page }) => {
  await openMachines(page, "large");
  const rows = getRow(page, "Dryer \\d+");
  const { x } = await rows.first().boundingBox();
  await swipeLeft(page, rows.first());
  await expect(getButton(page, "Delete")).toBeVisible();

  await getList(page).evaluate((element) => (element.scrollTop = 1500));

  await expect(getButton(page, "Delete")).toHaveCount(0);
  const getOffsets = () =>
    rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().x));
  await expect.poll(async () => [...new Set(await getOffsets())]).toEqual([x]);
});

test("a long press opens the status menu and not Detail", async ({ page }) => {
  await openMachines(page, "sample");

  await getRow(page, "Dryer 1").click({ delay: 800 });
  await getOption(page, "Waiting").tap();

  await expect(getRow(page, "Dryer 1, Waiting")).toBeVisible();
});

test("a tap outside closes the status menu", async ({ page }) => {
  await openMachines(page, "sample");
  await getStatusChip(page, "Dryer 1").tap();
  await getOption(page, "Free").click({ trial: true });

  await page.touchscreen.tap(195, 100);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getRow(page, "Dryer 1, Free")).toBeVisible();
});

test("the last row scrolls clear of the floating button", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMachines(page, "sample");
  const buttonBox = await getButton(page, "Add machine").boundingBox();

  await expect(async () => {
    await getList(page).evaluate((element) => (element.scrollTop = element.scrollHeight));
    const rowBox = await getRow(page, "Washer 10").boundingBox({ timeout: 1000 });
    expect(rowBox.y + rowBox.height).toBeLessThan(buttonBox.y);
  }).toPass();
});

test("a changed filter scrolls the results to the top", async ({ page }) => {
  await openApp(page, "large");
  await getTab(page, "Search").tap();
  await getList(page).evaluate((element) => (element.scrollTop = 900));

  await getOption(page, "Busy").tap();

  await expect(page.getByText("333 machines", { exact: true })).toBeInViewport();
});

test("tapping the current tab scrolls to the top", async ({ page }) => {
  await openMachines(page, "large");
  await getList(page).evaluate((element) => (element.scrollTop = 900));
  await expect(page.getByRole("heading", { name: "Machines" })).not.toBeInViewport();

  await getTab(page, "Machines").tap();

  await expect(page.getByRole("heading", { name: "Machines" })).toBeInViewport();
});

for (const width of [320, 360, 390]) {
  test(`at ${width} points, no timer button appears where a preset was`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, "sample");
    await getRow(page, "Dryer 1").tap();
    const lastPresetBox = await getButton(page, "90 min").boundingBox();

    await getButton(page, "90 min").tap();

    const firstButtonBox = await getButton(page, "− 5 min").boundingBox();
    expect(firstButtonBox.y).toBeGreaterThanOrEqual(lastPresetBox.y + lastPresetBox.height);
  });
}
