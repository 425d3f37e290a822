import { StyleSheet } from "react-native";
import { AppText } from "./AppText";

export function SectionTitle({ style, children }) {
  return (
    <AppText role="heading" variant="sectionTitle" style={[styles.title, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 18, marginBottom: 8, paddingHorizontal: 4 },
});
