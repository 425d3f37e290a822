import { Fragment, useEffect, useState } from "react";
import { DeviceEventEmitter, Keyboard, Platform, StyleSheet, Text, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { TOAST_COLORS } from "@/constants/palette";
import { TEXT_VARIANTS } from "@/constants/typography";

const TOAST_EVENT = "devToast";
const TOAST_DURATION_MS = 3500;

// On iOS only a window-level overlay appears above the modal form.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

/** Stand-in for react-native-snackbar, whose native module Expo Go and browsers lack. */
export function showDevToast(text) {
  Keyboard.dismiss();
  DeviceEventEmitter.emit(TOAST_EVENT, { text });
}

export function DevToast() {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(TOAST_EVENT, setToast);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  return (
    <Overlay>
      <View role="alert" style={styles.toast}>
        <Text style={styles.text}>{toast.text}</Text>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 24,
    paddingTop: 16,
    paddingBottom: 36,
    backgroundColor: TOAST_COLORS.background,
    pointerEvents: "none",
  },
  text: { ...TEXT_VARIANTS.body, color: TOAST_COLORS.text },
});
