import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function triggerHaptic() {
  // On Android, `selectionAsync` needs the VIBRATE permission and `Context_Click` does not.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : selectionAsync();
  // A phone without a haptic engine rejects; the write that caused the call has still succeeded.
  return feedback.catch(() => {});
}
