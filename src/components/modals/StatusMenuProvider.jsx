import { useState } from "react";
import { StatusMenuContext } from "@/contexts/StatusMenuContext";
import { useMachine } from "@/hooks/queries/useMachineQueries";
import { StatusMenu } from "./StatusMenu";

/** Hosts the one status menu that all rows share. */
export function StatusMenuProvider({ children }) {
  const [machineId, setMachineId] = useState(null);
  const { data: machine, isError } = useMachine(machineId);
  return (
    <StatusMenuContext value={setMachineId}>
      {children}
      {(machine || isError) && (
        <StatusMenu
          key={machineId}
          machine={machine}
          hasReadError={isError}
          onClosed={() => setMachineId(null)}
        />
      )}
    </StatusMenuContext>
  );
}
