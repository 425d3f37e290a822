import { useFormik } from "formik";
import pickBy from "lodash/pickBy";
import { useRef, useState } from "react";
import { getNextLabel } from "@/utils/labelSequence";
import { getMachineErrors } from "@/validation/machineSchema";
import { useCreateMachine, useUpdateMachine } from "./queries/useMachineMutations";

const EMPTY_VALUES = { label: "", status: "free", spot: "", note: "" };

const getFormValues = ({ label, status, spot, note }) => ({ label, status, spot, note });

/** State and actions of the form that edits `machine`, or creates one if it is undefined. */
export function useMachineForm(machine) {
  const createMachine = useCreateMachine();
  const updateMachine = useUpdateMachine(machine);
  const [isComplete, setIsComplete] = useState(false);
  const [lastSavedLabel, setLastSavedLabel] = useState(null);
  // Formik's `isSubmitting` changes one render too late to reject the second of two fast taps.
  const isSubmittingRef = useRef(false);

  const formik = useFormik({
    initialValues: getFormValues(machine ?? EMPTY_VALUES),
    validate: getMachineErrors,
    onSubmit: (values) => writeValues(values),
  });

  /** Resolves to the `{ data, error }` of the write. */
  function writeValues(values) {
    // Sending only the edited fields keeps a concurrent change to another field.
    const editedValues = pickBy(values, (value, name) => value !== formik.initialValues[name]);
    return new Promise((resolve) => {
      const callbacks = { onSettled: (data, error) => resolve({ data, error }) };
      if (machine) updateMachine(editedValues, callbacks);
      else createMachine(values, callbacks);
    });
  }

  async function submitForm(onSuccess) {
    if (isSubmittingRef.current || isComplete) return;
    isSubmittingRef.current = true;
    // Formik resolves to undefined when validation rejects the values.
    const result = await formik.submitForm();
    if (result && !result.error) onSuccess(result.data);
    isSubmittingRef.current = false;
  }

  function startNextMachine({ label, spot }) {
    setLastSavedLabel(label);
    formik.resetForm({ values: { ...EMPTY_VALUES, label: getNextLabel(label), spot } });
  }

  // A missing value is reported only after an attempt to save; excess length, while typing.
  const errors = pickBy(formik.errors, ({ code }) => code === "tooLong" || formik.submitCount > 0);

  return {
    values: formik.values,
    errors,
    isDirty: formik.dirty,
    isSaving: formik.isSubmitting || isComplete,
    isSaveBlocked: Object.values(errors).some(({ code }) => code === "tooLong"),
    isComplete,
    submitCount: formik.submitCount,
    lastSavedLabel,
    setValue: formik.setFieldValue,
    saveMachine: () => submitForm(() => setIsComplete(true)),
    saveAndAddAnother: () => submitForm(startNextMachine),
  };
}
