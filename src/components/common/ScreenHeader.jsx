import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/spacing";
import { AppText } from "./AppText";

export function ScreenHeader({ title, subtitle, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingTop: 14,
    paddingBottom: CARD_GAP + 2,
  },
  titles: { maxWidth: "100%", gap: 1, paddingLeft: 4 },
});
