import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function FieldMessage({ text, isError }) {
  useAnnouncement(text);
  const color = isError ? "error" : "waiting";
  return (
    <View accessible role="alert" style={styles.message}>
      <AppIcon name={isError ? "alert-circle-outline" : "alert-outline"} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", gap: 5 },
  text: { flexShrink: 1 },
});
