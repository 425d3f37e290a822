import { useNavigation } from "@react-navigation/native";
import { ActionButton } from "@/components/common/ActionButton";
import { useLocalization } from "@/contexts/LocalizationContext";

export function AddMachineButton() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <ActionButton
      label={translate("actions.addMachine")}
      icon="plus"
      onPress={() => navigation.navigate("MachineForm")}
    />
  );
}
