/**
 * On a phone, a screen under Detail or the form keeps its layout. In a browser React Navigation
 * gives it `display: none`, where FlashList measures every row as 0 high and mounts them all.
 */
export function preserveCoveredScreenLayout() {
  const styleElement = document.createElement("style");
  styleElement.textContent = `
    [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(styleElement);
}
