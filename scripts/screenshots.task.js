import { test } from "@playwright/test";
import { TRANSLATIONS } from "@/constants/languages";
import { openScreenState, SCREEN_STATES } from "../e2e/support/screenStates";
import { emulateFontScale } from "./fontScale";

const SMALL_PHONE = { width: 320, height: 568 };

const CONFIGURATIONS = {
  light: {},
  dark: { colorScheme: "dark" },
  "small-german": { viewport: SMALL_PHONE, locale: "de-DE" },
  "small-french": { viewport: SMALL_PHONE, locale: "fr-FR", colorScheme: "dark" },
  "large-text": { locale: "de-DE", fontScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, locale: "es-ES" },
};

for (const [name, { fontScale, locale = "en-US", ...options }] of Object.entries(CONFIGURATIONS)) {
  test.describe(name, () => {
    test.use({ deviceScaleFactor: 2, locale, ...options });

    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        if (fontScale) await emulateFontScale(page, fontScale);
        await openScreenState(page, stateName, TRANSLATIONS[locale.slice(0, 2)]);
        await page.screenshot({ path: `screenshots/${name}/${stateName}.png` });
      });
    }
  });
}
