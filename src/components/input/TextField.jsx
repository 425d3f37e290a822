import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { FIELD_LIMITS } from "@/constants/machine";
import { useLocalization } from "@/contexts/LocalizationContext";
import { getFieldLength } from "@/validation/machineFields";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";
import { OutlinedInput } from "./OutlinedInput";

/**
 * The text field `name` of `form`, the result of `useMachineForm`. It sets no `maxLength`, which
 * would cut a pasted text silently.
 */
export function TextField({ form, name, isOptional, hasCounter, warning, ...inputProps }) {
  const { translate } = useLocalization();
  const label = translate(`fields.${name}`);
  const value = form.values[name];
  const error = form.errors[name];
  const message = error
    ? translate(`form.errors.${name}.${error.code}`, { count: error.count })
    : warning;
  return (
    <View>
      <FieldLabel text={label} isOptional={isOptional} />
      <OutlinedInput
        label={label}
        accessibilityHint={isOptional ? translate("form.optional") : undefined}
        placeholder={translate(`form.placeholders.${name}`)}
        value={value}
        hasError={Boolean(error)}
        onChangeText={(text) => form.setValue(name, text)}
        {...inputProps}
      />
      {(message || hasCounter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {message && <FieldMessage text={message} isError={Boolean(error)} />}
          </View>
          {hasCounter && (
            <AppText
              variant={error ? "captionStrong" : "caption"}
              color={error ? "error" : "secondaryText"}
            >
              {getFieldLength(name, value)}/{FIELD_LIMITS[name]}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: 8, marginTop: 8, paddingHorizontal: 2 },
  message: { flex: 1 },
});
