import { AccessibilityInfo } from "react-native";

export function moveAccessibilityFocus(element) {
  AccessibilityInfo.sendAccessibilityEvent(element, "focus");
}
