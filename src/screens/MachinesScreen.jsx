import { useCallback, useRef, useState } from "react";
import { MessageView } from "@/components/common/MessageView";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { AddMachineButton } from "@/components/machine/AddMachineButton";
import { AddMachineFab, FAB_CLEARANCE } from "@/components/machine/AddMachineFab";
import { MachineListBody } from "@/components/machine/MachineListBody";
import { SwipeableMachineRow } from "@/components/machine/SwipeableMachineRow";
import { DeleteMachineDialog } from "@/components/modals/DeleteMachineDialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useMachineList } from "@/hooks/queries/useMachineList";

export function MachinesScreen() {
  const { translate } = useLocalization();
  const list = useMachineList({ order: "label" });
  // The machine outlives `isOpen`, so that the dialog keeps its title while it fades out.
  const [deleteRequest, setDeleteRequest] = useState({ machine: null, isOpen: false });
  const lastSwipedRef = useRef(null);

  const requestDelete = useCallback((machine) => setDeleteRequest({ machine, isOpen: true }), []);

  const closePreviousRow = useCallback((swipeableRef) => {
    if (lastSwipedRef.current !== swipeableRef) lastSwipedRef.current?.current?.close();
    lastSwipedRef.current = swipeableRef;
  }, []);

  const machineCount = translate("machines.count", { count: list.page?.totalCount ?? 0 });

  return (
    <ScreenFrame>
      <MachineListBody
        list={list}
        title={translate("tabs.machines")}
        subtitle={`${machineCount} · ${translate("machines.hint")}`}
        emptyView={
          <MessageView title={translate("machines.emptyTitle")} action={<AddMachineButton />} />
        }
        renderRow={(rowProps) => (
          <SwipeableMachineRow
            {...rowProps}
            onSwipeStart={closePreviousRow}
            onDelete={requestDelete}
          />
        )}
        bottomPadding={FAB_CLEARANCE}
      />
      {list.hasRows && <AddMachineFab />}
      <DeleteMachineDialog
        {...deleteRequest}
        onClose={() => setDeleteRequest({ ...deleteRequest, isOpen: false })}
      />
    </ScreenFrame>
  );
}
