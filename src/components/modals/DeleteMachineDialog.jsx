import { useLocalization } from "@/contexts/LocalizationContext";
import { useDeleteMachine } from "@/hooks/queries/useMachineMutations";
import { ConfirmDialog } from "./ConfirmDialog";

export function DeleteMachineDialog({ machine, isOpen, onClose, onDeleted }) {
  const { translate } = useLocalization();
  const deleteMachine = useDeleteMachine();

  function confirmDelete() {
    onClose();
    deleteMachine(machine.id, { onSuccess: onDeleted });
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon="trash-can-outline"
      title={machine && translate("deleteDialog.title", { label: machine.label })}
      message={translate("deleteDialog.message")}
      cancelLabel={translate("actions.cancel")}
      confirmLabel={translate("actions.delete")}
      onCancel={onClose}
      onConfirm={confirmDelete}
    />
  );
}
