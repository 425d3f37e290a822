import which from "which";

/** Playwright launch options for the Chromium in `CHROMIUM_PATH`, or else on the PATH. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: ["--disable-gpu", "--disable-quic"],
};
