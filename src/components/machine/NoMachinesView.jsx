import { MessageView } from "@/components/common/MessageView";
import { useLocalization } from "@/contexts/LocalizationContext";
import { AddMachineButton } from "./AddMachineButton";

export function NoMachinesView() {
  const { translate } = useLocalization();
  return (
    <MessageView
      title={translate("panel.emptyTitle")}
      message={translate("panel.emptyMessage")}
      action={<AddMachineButton />}
    />
  );
}
