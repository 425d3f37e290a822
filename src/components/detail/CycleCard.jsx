import { StyleSheet } from "react-native";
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
      {hasTimer(machine) ? (
        <TimerControls machine={machine} onChange={onChange} />
      ) : (
        <CyclePresets warning={isStale && translate("timer.stale")} onSelect={onChange} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 10 },
});
