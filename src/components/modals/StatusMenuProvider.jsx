import { useState } from "react";
import { StatusMenuContext } from "@/contexts/StatusMenuContext";
import { useMachine } from "@/hooks/queries/useMachineQueries";
import { StatusMenu } from "./StatusMenu";

/** Hosts the one status menu that all rows share. */
export function StatusMenuProvider({ children }) {
  const [machineId, setMachineId] = useState(null);
  const { data: machine } = useMachine(machineId);
  return (
    <StatusMenuContext value={setMachineId}>
      {children}
      {machine && (
        <StatusMenu key={machine.id} machine={machine} onClosed={() => setMachineId(null)} />
      )}
    </StatusMenuContext>
  );
}
