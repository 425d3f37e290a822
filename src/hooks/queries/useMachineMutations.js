import { useMutation } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useRepository } from "@/contexts/RepositoryContext";
import { useServices } from "@/contexts/ServicesContext";

/** Returns React Query's `mutate` for `mutationFn`. A failure shows the toast. */
function useWrite(mutationFn, onSuccess) {
  const { showToast } = useServices();
  const { translate } = useLocalization();
  const onError = () => showToast(translate("errors.write"));
  return useMutation({ mutationFn, onSuccess, onError }).mutate;
}

export function useCreateMachine() {
  const repository = useRepository();
  return useWrite((fields) => repository.create(fields));
}

/**
 * Returns a mutation that takes the `changes` argument of the repository's `update`.
 * The repository, not the rendered `machine`, decides whether anything changes: during fast taps
 * the rendered value is behind the stored one.
 */
export function useUpdateMachine(machine) {
  const repository = useRepository();
  const { triggerHaptic } = useServices();
  const { translate } = useLocalization();

  function confirmStatusChange(changedFields) {
    if (!changedFields?.status) return;
    triggerHaptic();
    const statusName = translate(`status.${changedFields.status}`);
    AccessibilityInfo.announceForAccessibility(`${machine.label}, ${statusName}`);
  }

  return useWrite((changes) => repository.update(machine.id, changes), confirmStatusChange);
}

export function useDeleteMachine() {
  const repository = useRepository();
  return useWrite((id) => repository.remove(id));
}
