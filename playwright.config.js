import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/chromium";

const PORT = 4173;

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.task.js" },
    { name: "icons", testDir: "scripts", testMatch: "icons.task.js" },
    { name: "bench", testDir: "bench", testMatch: "*.bench.js", timeout: 0 },
  ],
});
