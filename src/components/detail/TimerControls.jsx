import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ChipButton } from "@/components/common/ChipButton";
import { ChipGroup } from "@/components/common/ChipGroup";
import { TIMER_STEP_MINUTES } from "@/constants/machine";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useClockValue } from "@/hooks/useClockValue";
import { usePalette } from "@/hooks/usePalette";
import {
  getElapsedPercent,
  getMinutesLeft,
  isAtMaxDuration,
  NO_TIMER,
  shiftTimer,
} from "@/utils/cycleTimer";
import { formatCycleState } from "@/utils/machineText";
import { formatClockTime } from "@/utils/timeFormat";

export function TimerControls({ machine, onChange }) {
  const palette = usePalette();
  const localization = useLocalization();
  const { translate } = localization;
  const cycleState = useClockValue((now) => formatCycleState(machine, now, localization));
  const time = useClockValue((now) => formatClockTime(machine.timerEndsAt, now, localization));
  const percent = useClockValue((now) => getElapsedPercent(machine, now));
  const isFinished = useClockValue((now) => getMinutesLeft(machine, now) === 0);
  const finishTime = translate("timer.finishTime", { time });
  useAnnouncement(finishTime);

  // Each step applies to the stored timer, so that fast repeated taps all count.
  const shiftEnd = (minutes) => onChange((stored) => shiftTimer(stored, minutes, Date.now()));

  return (
    <>
      <AppText variant="dialogTitle" color="busy">
        {cycleState}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={translate("timer.progress")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.busyContainer }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.busy }]} />
      </View>
      {/* This line also keeps the buttons below the presets, out of reach of a double tap. */}
      <AppText variant="secondary" color="secondaryText">
        {finishTime}
      </AppText>
      <ChipGroup>
        <ChipButton
          text={translate("timer.decrease", { count: TIMER_STEP_MINUTES })}
          disabled={isFinished}
          onPress={() => shiftEnd(-TIMER_STEP_MINUTES)}
        />
        <ChipButton
          text={translate("timer.increase", { count: TIMER_STEP_MINUTES })}
          disabled={!isFinished && isAtMaxDuration(machine)}
          onPress={() => shiftEnd(TIMER_STEP_MINUTES)}
        />
        <ChipButton text={translate("timer.clear")} onPress={() => onChange(NO_TIMER)} />
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 7, marginTop: 2, borderRadius: 4 },
  fill: { minWidth: 7, height: 7, borderRadius: 4 },
});
