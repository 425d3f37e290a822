import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { FieldLabel } from "@/components/input/FieldLabel";
import { TextField } from "@/components/input/TextField";
import { StatusSwitch } from "@/components/status/StatusSwitch";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useHasDuplicate } from "@/hooks/queries/useMachineQueries";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { appendNoteShortcut } from "@/utils/noteShortcut";
import { NoteShortcuts } from "./NoteShortcuts";
import { SpotSuggestions } from "./SpotSuggestions";

/** `form` is the result of `useMachineForm`. `machineId` is undefined in create mode. */
export function FormFields({ form, machineId, labelRef }) {
  const { translate } = useLocalization();
  const { label, status, spot, note } = form.values;
  const isNarrowScreen = useIsNarrowScreen();
  const spotRef = useRef(null);
  const noteRef = useRef(null);
  // While saving, the new machine would be reported as its own duplicate.
  const hasDuplicate = useHasDuplicate({ label, spot, excludedId: machineId }) && !form.isSaving;

  function addShortcut(shortcut) {
    form.setValue("note", appendNoteShortcut(note, shortcut));
    const expectsMoreText = shortcut.endsWith(" ");
    if (expectsMoreText) noteRef.current.focus();
  }

  return (
    <>
      <TextField
        ref={labelRef}
        form={form}
        name="label"
        warning={hasDuplicate && translate("form.duplicate")}
        autoFocus={machineId === undefined}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => spotRef.current.focus()}
      />
      <View>
        <FieldLabel text={translate("fields.status")} />
        <StatusSwitch
          isCompact={!isNarrowScreen}
          value={status}
          onSelect={(value) => form.setValue("status", value)}
        />
      </View>
      <View style={styles.fieldWithChips}>
        <TextField
          ref={spotRef}
          form={form}
          name="spot"
          isOptional
          autoCorrect={false}
          returnKeyType="done"
        />
        <SpotSuggestions text={spot} onSelect={(value) => form.setValue("spot", value)} />
      </View>
      <View style={styles.fieldWithChips}>
        <TextField
          ref={noteRef}
          form={form}
          name="note"
          isOptional
          hasCounter
          multiline
          style={styles.noteInput}
        />
        <NoteShortcuts onSelect={addShortcut} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fieldWithChips: { gap: 4 },
  noteInput: { minHeight: 132, maxHeight: 220, textAlignVertical: "top" },
});
