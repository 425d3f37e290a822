import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { ButtonRow } from "@/components/common/ButtonRow";
import { SurfaceCard } from "@/components/common/SurfaceCard";
import { Touchable } from "@/components/common/Touchable";
import { STATUS_ICONS } from "@/constants/machine";
import { CARD_GAP, RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useUpdateMachine } from "@/hooks/queries/useMachineMutations";
import { useClockValue } from "@/hooks/useClockValue";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePalette } from "@/hooks/usePalette";
import { formatClockTime } from "@/utils/timeFormat";
import { MachineIdentity } from "./MachineIdentity";

const TARGET_STATUSES = ["free", "busy"];

function QueueCardHeader({ machine, guardTap }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const time = useClockValue((now) => formatClockTime(machine.updatedAt, now, localization));
  const caption = localization.translate("queue.waitingSince");
  const description = [machine.label, machine.spot, `${caption} ${time}`].filter(Boolean);
  const alignment = !isLargeText && styles.alignEnd;
  return (
    <Touchable
      label={description.join(", ")}
      onPress={() => guardTap(() => navigation.navigate("MachineDetail", { id: machine.id }))}
      style={[styles.header, !isLargeText && styles.inlineHeader]}
    >
      <MachineIdentity machine={machine} style={!isLargeText && styles.fill} />
      <View style={!isLargeText && styles.inlineTime}>
        <AppText variant="caption" color="secondaryText" style={alignment}>
          {caption}
        </AppText>
        <AppText variant="button" color="waiting" style={alignment}>
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

/** `guardTap` is the result of `useDoubleTapGuard`, shared by all cards of the list. */
export const QueueCard = memo(function QueueCard({ machine, guardTap }) {
  const palette = usePalette();
  const { translate } = useLocalization();
  const updateMachine = useUpdateMachine(machine);
  return (
    <SurfaceCard style={styles.card}>
      <QueueCardHeader machine={machine} guardTap={guardTap} />
      {machine.note !== "" && (
        <View style={[styles.note, { backgroundColor: palette.background }]}>
          <AppText>{machine.note}</AppText>
        </View>
      )}
      <ButtonRow>
        {TARGET_STATUSES.map((status) => (
          <ActionButton
            key={status}
            label={translate(`queue.mark.${status}`)}
            accessibilityHint={machine.label}
            icon={STATUS_ICONS[status]}
            variant="tonal"
            accent={status}
            onPress={() => guardTap(() => updateMachine({ status }))}
          />
        ))}
      </ButtonRow>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: CARD_GAP, marginBottom: CARD_GAP, padding: 14 },
  header: { gap: 8 },
  inlineHeader: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  inlineTime: { maxWidth: "38%", gap: 2 },
  alignEnd: { textAlign: "right" },
  note: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADII.control },
});
