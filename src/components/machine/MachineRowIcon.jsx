import { ROW_ICON_SIZE } from "@/constants/spacing";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { getDoorSymbol } from "@/utils/doorSymbol";
import { MachineIcon } from "./MachineIcon";

/** The icon beside a machine's label. It yields its width to the text at large font scales. */
export function MachineRowIcon({ machine }) {
  if (useIsLargeText()) return null;
  return (
    <MachineIcon symbol={getDoorSymbol(machine)} accent={machine.status} size={ROW_ICON_SIZE} />
  );
}
