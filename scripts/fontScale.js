import { MAX_FONT_SCALES, TEXT_VARIANTS } from "@/constants/typography";

function scaleTextElements({ fontScale, maxScaleByFontSize }) {
  const scaledElements = new WeakSet();
  const scaleNewElements = () => {
    const elements = [...document.querySelectorAll("div[dir], h1, span, input, textarea")];
    const measurements = elements
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, size: parseFloat(fontSize), line: parseFloat(lineHeight) };
      });
    for (const { element, fontFamily, size, line } of measurements) {
      const inheritsScale = element.tagName === "SPAN" && size > 20;
      if (!fontFamily.includes("Figtree") || inheritsScale) continue;
      const scale = Math.min(fontScale, maxScaleByFontSize[size] ?? Infinity);
      element.style.fontSize = `${size * scale}px`;
      element.style.lineHeight = `${line * scale}px`;
      scaledElements.add(element);
    }
  };
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/**
 * Emulates the phone's text size setting, which browsers lack: react-native-web reports the given
 * `fontScale`, and each text element grows by it, up to the limit of its variant.
 */
export async function emulateFontScale(page, fontScale) {
  await page.route("**/index-*.js", async (route) => {
    const source = await (await route.fetch()).text();
    if (!source.includes("fontScale:1,")) throw new Error("The bundle has no fontScale to replace");
    const body = source.replaceAll("fontScale:1,", `fontScale:${fontScale},`);
    await route.fulfill({ body, contentType: "text/javascript; charset=utf-8" });
  });
  const maxScaleByFontSize = Object.fromEntries(
    Object.entries(MAX_FONT_SCALES).map(([name, scale]) => [TEXT_VARIANTS[name].fontSize, scale]),
  );
  await page.addInitScript(scaleTextElements, { fontScale, maxScaleByFontSize });
}
