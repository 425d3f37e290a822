import { Portal } from "@gorhom/portal";
import { useRef } from "react";
import { ReadErrorView } from "@/components/common/ReadErrorView";
import { MachineIdentity } from "@/components/machine/MachineIdentity";
import { CyclePresets } from "@/components/status/CyclePresets";
import { StatusSwitch } from "@/components/status/StatusSwitch";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useUpdateMachine } from "@/hooks/queries/useMachineMutations";
import { useModalFocus } from "@/hooks/useModalFocus";
import { ModalSheet } from "./ModalSheet";

export function StatusMenu({ machine, hasReadError, onClosed }) {
  const { translate } = useLocalization();
  const updateMachine = useUpdateMachine(machine);
  const titleProps = { variant: "dialogTitle", ...useModalFocus(true) };
  const sheetRef = useRef(null);

  function applyChanges(changes) {
    updateMachine(changes);
    sheetRef.current.close();
  }

  return (
    <Portal>
      <ModalSheet sheetRef={sheetRef} label={translate("actions.changeStatus")} onClosed={onClosed}>
        {hasReadError ? (
          <ReadErrorView />
        ) : (
          <>
            <MachineIdentity machine={machine} titleProps={titleProps} />
            <StatusSwitch value={machine.status} onSelect={(status) => applyChanges({ status })} />
            <CyclePresets onSelect={applyChanges} />
          </>
        )}
      </ModalSheet>
    </Portal>
  );
}
