/** Stand-in for screen reader focus, which react-native-web does not implement. */
export function moveBrowserFocus(element) {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}
