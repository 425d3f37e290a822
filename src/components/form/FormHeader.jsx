import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { SavedNotice } from "./SavedNotice";

export function FormHeader({ title, lastSavedLabel, isSaveBlocked, onCancel, onSave }) {
  const { translate } = useLocalization();
  const isStacked = useIsNarrowScreen();
  // The notice replaces the title, so that "Save and add another" stays under the finger.
  const heading = (
    <View style={[styles.heading, isStacked ? styles.ownLine : styles.inline]}>
      {lastSavedLabel === null ? (
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
      ) : (
        <SavedNotice label={lastSavedLabel} />
      )}
    </View>
  );
  return (
    <View style={styles.header}>
      <ActionButton
        label={translate("actions.cancel")}
        variant="text"
        onPress={onCancel}
        style={styles.cancel}
      />
      {!isStacked && heading}
      <ActionButton label={translate("actions.save")} disabled={isSaveBlocked} onPress={onSave} />
      {isStacked && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  cancel: { paddingHorizontal: 2 },
  heading: { minHeight: 36, alignItems: "center", justifyContent: "center" },
  inline: { flex: 1 },
  ownLine: { width: "100%" },
  title: { textAlign: "center" },
});
