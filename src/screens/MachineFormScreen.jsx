import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { FormFields } from "@/components/form/FormFields";
import { FormHeader } from "@/components/form/FormHeader";
import { DiscardChangesGuard } from "@/components/modals/DiscardChangesGuard";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useMachine } from "@/hooks/queries/useMachineQueries";
import { useMachineForm } from "@/hooks/useMachineForm";

// Keeps the message and the chips below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 96;

/** Edits the machine `route.params.id`, which Detail has loaded, or creates one without an id. */
export function MachineFormScreen({ navigation, route }) {
  const machineId = route.params?.id;
  const isCreating = machineId === undefined;
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const form = useMachineForm(useMachine(machineId).data);
  const labelRef = useRef(null);

  // An effect, because the discard guard must be disabled before the screen can be removed.
  useEffect(() => {
    if (form.isComplete) navigation.goBack();
  }, [form.isComplete, navigation]);

  // After a save attempt, a missing label takes the focus, which also scrolls it into view.
  const hasEmptyProposal = form.lastSavedLabel !== null && form.values.label === "";
  const isLabelMissing = hasEmptyProposal || form.errors.label?.code === "required";
  useEffect(() => {
    if (isLabelMissing) labelRef.current.focus();
  }, [isLabelMissing, form.submitCount]);

  return (
    <ScreenFrame>
      <FormHeader
        title={translate(isCreating ? "form.createTitle" : "form.editTitle")}
        lastSavedLabel={form.lastSavedLabel}
        isSaveBlocked={form.isSaveBlocked}
        onCancel={() => navigation.goBack()}
        onSave={form.saveMachine}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      >
        <FormFields form={form} machineId={machineId} labelRef={labelRef} />
        {isCreating && (
          <ActionButton
            label={translate("form.saveAndAdd")}
            variant="tonal"
            disabled={form.isSaveBlocked}
            onPress={form.saveAndAddAnother}
          />
        )}
      </KeyboardAwareScrollView>
      <DiscardChangesGuard isEnabled={form.isDirty && !form.isComplete} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 8 },
});
