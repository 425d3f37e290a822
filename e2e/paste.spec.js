import { expect, test } from "@playwright/test";
import { getButton, getField, getRow, getTab, openApp, pasteText } from "./support/actions";

const HUGE_TEXT = "é🧺xy ".repeat(20_000).replace(/ $/, "z");

// Every test of this file writes to the clipboard.
test.describe.configure({ mode: "default" });

test.beforeEach(({ page }) => openApp(page, "sample"));

test("11. a pasted 300-character note blocks Save until it is cut to 280", async ({ page }) => {
  await getButton(page, "Add machine").tap();
  await getField(page, "Label").fill("Washer 11");

  await pasteText(page, getField(page, "Note"), "x".repeat(300));

  await expect(page.getByText("300/280")).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();
  for (let index = 0; index < 20; index += 1) await page.keyboard.press("Backspace");
  await getButton(page, "Save").tap();
  await expect(getRow(page, "Washer 11")).toBeVisible();
});

for (const [name, excess] of [
  ["Label", 99_960],
  ["Spot", 99_960],
  ["Note", 99_720],
]) {
  test(`100,000 characters in ${name} give the error and keep the layout`, async ({ page }) => {
    await getButton(page, "Add machine").tap();
    const initialBox = await getField(page, name).boundingBox();

    await pasteText(page, getField(page, name), HUGE_TEXT);

    await expect(page.getByText(`${name} is ${excess} characters too long`)).toBeInViewport();
    expect(await getField(page, name).boundingBox()).toEqual(initialBox);
  });
}

test("100,000 characters in Search give the no-match state and keep the layout", async ({
  page,
}) => {
  await getTab(page, "Search").tap();

  await pasteText(page, page.getByRole("searchbox"), HUGE_TEXT);

  await expect(page.getByText(/^No machines match '.+…'\.$/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Clear filters")).toBeInViewport({ ratio: 1 });
});
