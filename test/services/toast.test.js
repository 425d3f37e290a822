import { AccessibilityInfo, Keyboard } from "react-native";
import { Snackbar } from "react-native-snackbar";
import { showToast } from "@/services/toast";

jest.mock("react-native-snackbar", () => ({ Snackbar: { show: jest.fn(), LENGTH_LONG: 0 } }));

test("shows the text for the long duration", () => {
  showToast("Failed");

  expect(Snackbar.show).toHaveBeenCalledWith(
    expect.objectContaining({ text: "Failed", duration: Snackbar.LENGTH_LONG }),
  );
});

test("dismisses the keyboard, which would cover the toast", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  showToast("Failed");

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("announces the text", () => {
  showToast("Failed");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Failed");
});
