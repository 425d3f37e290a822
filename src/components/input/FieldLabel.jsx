import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SplitLine } from "@/components/common/SplitLine";
import { useLocalization } from "@/contexts/LocalizationContext";

/** The visible name of a field. Screen readers get the name from the field's own control. */
export function FieldLabel({ text, isOptional }) {
  const { translate } = useLocalization();
  return (
    <SplitLine aria-hidden style={styles.line}>
      <AppText variant="control">{text}</AppText>
      {isOptional && (
        <AppText variant="caption" color="secondaryText">
          {translate("form.optional")}
        </AppText>
      )}
    </SplitLine>
  );
}

const styles = StyleSheet.create({ line: { marginBottom: 8, paddingHorizontal: 2 } });
