import { StyleSheet, View } from "react-native";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { AppText } from "./AppText";
import { Illustration } from "./Illustration";

/** An empty or error state, centred in the remaining space of a scroll view. */
export function MessageView({ title, message, symbol, badgeIcon, action }) {
  // On a short screen the illustration would push the action out of view.
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      {!isShortScreen && <Illustration symbol={symbol} badgeIcon={badgeIcon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="dialogTitle" style={styles.text}>
          {title}
        </AppText>
        {message && (
          <AppText variant="secondary" color="secondaryText" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  texts: { alignSelf: "stretch", gap: 6 },
  text: { textAlign: "center" },
});
