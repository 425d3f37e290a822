import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "@/constants/spacing";

/** The scrolling content of a screen, inside the gutter and at least as tall as the screen. */
export function ScrollBody({ ref, style, children }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
