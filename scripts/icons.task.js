import { readFileSync } from "node:fs";
import { test } from "@playwright/test";
import { PALETTES } from "@/constants/palette";

const { light, dark } = PALETTES;
const machineSvg = readFileSync("assets/source/machine.svg", "utf8");

const getThemeColors = (palette) => ({
  body: palette.primaryContainer,
  door: palette.surface,
  accent: palette.primary,
});
const LAUNCHER_COLORS = { body: light.surface, door: light.surface, accent: light.primary };

// `scale` is the share of the image that the drawing fills. Android crops adaptive icons and
// splash images to a circle, so those stay inside the central two thirds.
const IMAGES = {
  icon: { scale: 0.72, colors: LAUNCHER_COLORS, background: light.primary },
  "adaptive-icon": { scale: 0.5, colors: LAUNCHER_COLORS },
  "monochrome-icon": { scale: 0.5, colors: { body: "none", door: "none", accent: "black" } },
  "splash-light": { scale: 0.7, colors: getThemeColors(light) },
  "splash-dark": { scale: 0.7, colors: getThemeColors(dark) },
};

test.use({ viewport: { width: 1024, height: 1024 }, deviceScaleFactor: 1 });

for (const [name, { scale, colors, background = "none" }] of Object.entries(IMAGES)) {
  test(`renders assets/${name}.png`, async ({ page }) => {
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; }
        body { background: ${background}; }
        svg { width: ${scale * 100}vw; --body: ${colors.body}; --door: ${colors.door}; }
        svg { --accent: ${colors.accent}; }
        rect { stroke: ${colors.body === "none" ? colors.accent : "none"}; stroke-width: 2.2; }
      </style>
      ${machineSvg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  });
}
