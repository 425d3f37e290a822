import { expect, test } from "@playwright/test";
import { getButton, getField, getRow, getStatusChip, getTab, openApp } from "./support/actions";

test("six washers in one room take one label, one spot and 7 taps", async ({ page }) => {
  await openApp(page);

  await getButton(page, "Add machine").tap();
  await getField(page, "Label").pressSequentially("Washer 1");
  await getField(page, "Spot").pressSequentially("Basement");
  for (const number of [1, 2, 3, 4, 5]) {
    await getButton(page, "Save and add another").tap();
    await expect(page.getByText(`Washer ${number} saved`)).toBeInViewport();
  }
  await getButton(page, "Save").tap();

  await expect(getButton(page, "Free 6")).toBeVisible();
  await getTab(page, "Machines").tap();
  await expect(getRow(page, "Washer \\d, Free, Basement")).toHaveText(
    [1, 2, 3, 4, 5, 6].map((number) => `Washer ${number}Basement`),
  );
});

test("Save and add another stays in position for the next tap", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Add machine").tap();
  await getField(page, "Label").fill("Washer 1");
  await getField(page, "Spot").fill("Basement");
  const button = getButton(page, "Save and add another");
  const initialBox = await button.boundingBox();

  await button.tap();

  await expect(page.getByRole("radio", { name: "Basement" })).toBeVisible();
  expect(await button.boundingBox()).toEqual(initialBox);
});

test("a 45-minute cycle takes 2 taps from Panel", async ({ page }) => {
  await openApp(page, "sample");

  await getStatusChip(page, "Dryer 1").tap();
  await getButton(page, "45 min").tap();

  await expect(getRow(page, "Dryer 1")).toHaveAccessibleName(
    "Dryer 1, Busy, Basement B, 45 min left, just now",
  );
});
