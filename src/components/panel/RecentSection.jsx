import { View } from "react-native";
import { SectionTitle } from "@/components/common/SectionTitle";
import { MachineCardRow } from "@/components/machine/MachineCardRow";
import { useLocalization } from "@/contexts/LocalizationContext";

export function RecentSection({ machines }) {
  const { translate } = useLocalization();
  return (
    <View>
      <SectionTitle>{translate("panel.recent")}</SectionTitle>
      {machines.map((machine, index) => (
        <MachineCardRow
          key={machine.id}
          machine={machine}
          isFirst={index === 0}
          isLast={index === machines.length - 1}
        />
      ))}
    </View>
  );
}
