import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SurfaceCard } from "@/components/common/SurfaceCard";
import { CyclePresets } from "@/components/status/CyclePresets";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useClockValue } from "@/hooks/useClockValue";
import { hasTimer, isStaleBusy } from "@/utils/cycleTimer";
import { TimerControls } from "./TimerControls";

export function CycleCard({ machine, onChange }) {
  const { translate } = useLocalization();
  const isStale = useClockValue((now) => isStaleBusy(machine, now));
  return (
    <SurfaceCard style={styles.card}>
      {isStale && (
        <AppText variant="dialogTitle" color="waiting">
          {translate("timer.stale")}
        </AppText>
      )}
      {hasTimer(machine) ? (
        <TimerControls machine={machine} onChange={onChange} />
      ) : (
        <CyclePresets onSelect={onChange} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 10 },
});
