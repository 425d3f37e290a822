import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ChipButton } from "@/components/common/ChipButton";
import { ChipGroup } from "@/components/common/ChipGroup";
import { SplitLine } from "@/components/common/SplitLine";
import { CYCLE_PRESET_MINUTES } from "@/constants/machine";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { createTimer } from "@/utils/cycleTimer";

const getCycleChanges = (minutes) => ({ status: "busy", ...createTimer(minutes, Date.now()) });

/** `onSelect` receives the field changes that set Busy and start the chosen timer. */
export function CyclePresets({ warning, onSelect }) {
  const { translate } = useLocalization();
  const isLargeText = useIsLargeText();
  const title = translate("timer.start");
  return (
    <View style={styles.section}>
      <SplitLine>
        <AppText role="heading" variant="control">
          {title}
        </AppText>
        {warning && (
          <AppText variant="control" color="waiting">
            {warning}
          </AppText>
        )}
      </SplitLine>
      <ChipGroup>
        {CYCLE_PRESET_MINUTES.map((minutes) => (
          <ChipButton
            key={minutes}
            text={translate("timer.preset", { count: minutes })}
            accessibilityHint={title}
            isStretched={!isLargeText}
            onPress={() => onSelect(getCycleChanges(minutes))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
