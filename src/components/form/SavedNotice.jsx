import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

export function SavedNotice({ label }) {
  const palette = usePalette();
  const message = useLocalization().translate("form.saved", { label });
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.notice, { backgroundColor: palette.freeContainer }]}>
      <AppIcon name="check-circle" size={18} color="free" />
      <AppText variant="secondaryStrong" color="free" numberOfLines={2} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: 36,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
