import { expect, test } from "@playwright/test";
import {
  addMachine,
  getButton,
  getOption,
  getRow,
  getStatusChip,
  getTab,
  openApp,
} from "./support/actions";

async function runFullUse(page) {
  await openApp(page);
  await addMachine(page, { label: "Washer 1", spot: "Attic", note: "https://example.com/manual" });
  await getStatusChip(page, "Washer 1").tap();
  await getOption(page, "Waiting").tap();
  await getTab(page, "Queue").tap();
  await getButton(page, "Mark Busy").tap();
  await getTab(page, "Search").tap();
  await page.getByRole("searchbox").fill("attic");
  await getTab(page, "Machines").tap();
  await getRow(page, "Washer 1").tap();
  await getButton(page, "30 min").tap();
  await getButton(page, "Edit").tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Delete").tap();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).tap();
  await expect(page.getByText("Your machine list is empty.")).toBeVisible();
}

test("a full use of the app requests only its own files", async ({ page, context, baseURL }) => {
  const requests = [];
  context.on("request", (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on("websocket", (socket) => requests.push(`WebSocket ${socket.url()}`));

  await runFullUse(page);

  const ownFile = new RegExp(`^GET ${baseURL}/([^?]+\\.(js|ttf|wasm|png|ico))?$`);
  expect(requests).toContain(`GET ${baseURL}/`);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});

test("a full use of the app raises no uncaught error", async ({ page }) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));

  await runFullUse(page);

  expect(errors).toEqual([]);
});
