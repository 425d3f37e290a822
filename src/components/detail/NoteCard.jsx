import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SurfaceCard } from "@/components/common/SurfaceCard";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";

export function NoteCard({ note }) {
  const { translate } = useLocalization();
  return (
    <SurfaceCard accessible style={styles.card}>
      <AppText variant="caption" color="secondaryText">
        {translate("fields.note")}
      </AppText>
      <AppText color={note ? "text" : "secondaryText"}>
        {note || translate("detail.noNote")}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 14 },
});
