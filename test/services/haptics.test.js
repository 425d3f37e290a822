import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import { triggerHaptic } from "@/services/haptics";

jest.mock("expo-haptics", () => ({
  AndroidHaptics: { Context_Click: "context-click" },
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const [expectedCall, otherCall] =
  Platform.OS === "android"
    ? [performAndroidHapticsAsync, selectionAsync]
    : [selectionAsync, performAndroidHapticsAsync];

test("uses the haptic call that needs no permission", async () => {
  await triggerHaptic();

  expect(expectedCall).toHaveBeenCalledTimes(1);
  expect(otherCall).not.toHaveBeenCalled();
});

test("resolves when the phone rejects the haptic call", async () => {
  expectedCall.mockRejectedValueOnce(new Error("No haptic engine"));

  await expect(triggerHaptic()).resolves.toBeUndefined();
});
