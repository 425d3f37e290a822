import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";

/** The base of every control: accessible name, role, minimum size, pressed and disabled states. */
export function Touchable({ label, role = "button", disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
