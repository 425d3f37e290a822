import { AccessibilityInfo, Keyboard } from "react-native";
import { Snackbar } from "react-native-snackbar";
import { TOAST_COLORS } from "@/constants/palette";

export function showToast(text) {
  // On iOS the snackbar appears behind the keyboard, and VoiceOver does not read it.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(text);
  Snackbar.show({
    text,
    duration: Snackbar.LENGTH_LONG,
    numberOfLines: 4,
    textColor: TOAST_COLORS.text,
    backgroundColor: TOAST_COLORS.background,
  });
}
