import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { HighlightedText } from "@/components/common/HighlightedText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useClockValue } from "@/hooks/useClockValue";
import { hasTimer } from "@/utils/cycleTimer";
import { formatCycleState, formatRowDescription } from "@/utils/machineText";
import { formatRelativeTime } from "@/utils/timeFormat";

// The parts of a row that depend on the clock. A tick re-renders these, and not the row.

export function RelativeTimeLabel({ timestamp }) {
  const localization = useLocalization();
  const text = useClockValue((now) => formatRelativeTime(timestamp, now, localization));
  return (
    <AppText aria-hidden variant="caption" color="secondaryText">
      {text}
    </AppText>
  );
}

export function SpotAndCycleLabel({ machine, query }) {
  const localization = useLocalization();
  const cycleState = useClockValue((now) => formatCycleState(machine, now, localization));
  const hasSpot = machine.spot !== "";
  const hasCycleState = cycleState !== "";
  if (!hasSpot && !hasCycleState) return null;
  return (
    <AppText variant="secondary" color="secondaryText">
      <HighlightedText text={machine.spot} query={query} />
      {hasSpot && hasCycleState && " · "}
      {hasCycleState && (
        <AppText variant="secondaryStrong" color={hasTimer(machine) ? "busy" : "waiting"}>
          {cycleState}
        </AppText>
      )}
    </AppText>
  );
}

/** Groups its children into one screen reader button that describes `machine`. */
export function AccessibleRowButton({ machine, ...viewProps }) {
  const localization = useLocalization();
  const description = useClockValue((now) => formatRowDescription(machine, now, localization));
  return <View accessible role="button" aria-label={description} {...viewProps} />;
}
