import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { AppIcon } from "@/components/common/AppIcon";
import { MessageView } from "@/components/common/MessageView";
import { ReadErrorView } from "@/components/common/ReadErrorView";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { ScrollBody } from "@/components/common/ScrollBody";
import { Touchable } from "@/components/common/Touchable";
import { CycleCard } from "@/components/detail/CycleCard";
import { DetailHeading } from "@/components/detail/DetailHeading";
import { NoteCard } from "@/components/detail/NoteCard";
import { TimestampsCard } from "@/components/detail/TimestampsCard";
import { DeleteMachineDialog } from "@/components/modals/DeleteMachineDialog";
import { StatusSwitch } from "@/components/status/StatusSwitch";
import { CARD_GAP, GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useUpdateMachine } from "@/hooks/queries/useMachineMutations";
import { useMachine } from "@/hooks/queries/useMachineQueries";

function DetailContent({ machine, onDeleted }) {
  const { translate } = useLocalization();
  const updateMachine = useUpdateMachine(machine);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  return (
    <>
      <DetailHeading machine={machine} />
      <StatusSwitch value={machine.status} onSelect={(status) => updateMachine({ status })} />
      <CycleCard machine={machine} onChange={updateMachine} />
      <NoteCard note={machine.note} />
      <TimestampsCard machine={machine} />
      <ActionButton
        label={translate("actions.delete")}
        icon="trash-can-outline"
        variant="text"
        accent="error"
        onPress={() => setIsDeleteOpen(true)}
        style={styles.deleteButton}
      />
      <DeleteMachineDialog
        machine={machine}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}

export function MachineDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const { data, isError } = useMachine(id);
  const machine = isError ? undefined : data;
  const goBack = () => navigation.goBack();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <Touchable label={translate("actions.back")} onPress={goBack} style={styles.backButton}>
          <AppIcon name="chevron-left" size={30} color="text" />
        </Touchable>
        {machine && (
          <ActionButton
            label={translate("actions.edit")}
            variant="text"
            onPress={() => navigation.navigate("MachineForm", { id })}
          />
        )}
      </View>
      <ScrollBody style={{ gap: CARD_GAP, paddingBottom: insets.bottom + GUTTER }}>
        {isError && <ReadErrorView />}
        {machine === null && <MessageView title={translate("detail.deleted")} />}
        {machine && <DetailContent machine={machine} onDeleted={goBack} />}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 4,
    paddingTop: 8,
  },
  backButton: { alignItems: "center" },
  deleteButton: { alignSelf: "center" },
});
