import { chromium, test } from "@playwright/test";

/** Starts Chromium on an on-disk profile of the current test, which outlives the process. */
export async function launchPersistentPage(profileName = "profile") {
  const testInfo = test.info();
  const { launchOptions, ...contextOptions } = testInfo.project.use;
  const context = await chromium.launchPersistentContext(testInfo.outputPath(profileName), {
    ...launchOptions,
    ...contextOptions,
  });
  return context.pages()[0];
}
