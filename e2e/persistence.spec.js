import { expect, test } from "@playwright/test";
import { addMachine, getRow, openApp } from "./support/actions";
import { launchPersistentPage } from "./support/persistentProfile";

async function launchApp() {
  const page = await launchPersistentPage();
  await openApp(page);
  return page;
}

/** Returns a function that sends SIGKILL to every process of the browser of `page`. */
async function createBrowserKiller(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const browserProcess = processInfo.find(({ type }) => type === "browser");
  return async () => {
    const closed = page.context().waitForEvent("close");
    // Playwright starts the browser as the leader of a process group.
    process.kill(-browserProcess.id, "SIGKILL");
    await closed;
  };
}

async function readDetailText(page, label) {
  await getRow(page, label).tap();
  await expect(page.getByTestId("updated")).toBeVisible();
  const text = await page.locator("body").ariaSnapshot();
  await page.getByRole("button", { name: "Back" }).tap();
  return text;
}

test("9. two machines are unchanged after a restart, read offline", async () => {
  const firstPage = await launchApp();
  await addMachine(firstPage, { label: "Washer 1", spot: "Étage 2", note: "Runs hot 🔥" });
  await addMachine(firstPage, { label: "Dryer 1", status: "Waiting" });
  const washerText = await readDetailText(firstPage, "Washer 1");
  const dryerText = await readDetailText(firstPage, "Dryer 1");
  await firstPage.context().close();

  const secondPage = await launchApp();
  await secondPage.context().setOffline(true);

  expect(await readDetailText(secondPage, "Washer 1")).toBe(washerText);
  expect(await readDetailText(secondPage, "Dryer 1")).toBe(dryerText);
  await secondPage.context().close();
});

test("a machine survives killing the browser right after its save", async () => {
  const firstPage = await launchApp();
  const killBrowser = await createBrowserKiller(firstPage);
  await addMachine(firstPage, { label: "Washer 1" });

  await killBrowser();
  const secondPage = await launchApp();

  await expect(getRow(secondPage, "Washer 1")).toBeVisible();
  await secondPage.context().close();
});
