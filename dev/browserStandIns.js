import { BackHandler } from "react-native";

/** Stand-in for screen reader focus, which react-native-web does not implement. */
export function moveBrowserFocus(element) {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}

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

/** Makes the Escape key the Back button of overlays. react-native-web logs an error instead. */
export function mapEscapeToBackButton() {
  BackHandler.addEventListener = (_eventName, listener) => {
    const handleKeyUp = (event) => event.key === "Escape" && listener();
    document.addEventListener("keyup", handleKeyUp);
    return { remove: () => document.removeEventListener("keyup", handleKeyUp) };
  };
}
