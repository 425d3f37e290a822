import { chromium, test } from "@playwright/test";

/** Starts Chromium on the current test's on-disk profile, which outlives the process. */
export async function launchPersistentPage() {
  const testInfo = test.info();
  const { launchOptions, ...contextOptions } = testInfo.project.use;
  const context = await chromium.launchPersistentContext(testInfo.outputPath("profile"), {
    ...launchOptions,
    ...contextOptions,
  });
  return context.pages()[0];
}
