import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ChipButton } from "@/components/common/ChipButton";
import { ChipGroup } from "@/components/common/ChipGroup";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useSpotSuggestions } from "@/hooks/queries/useMachineQueries";
import { foldText } from "@/utils/textFolding";

export function SpotSuggestions({ text, onSelect }) {
  const spots = useSpotSuggestions(text);
  const { translate } = useLocalization();
  if (spots.length === 0) {
    return (
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {translate("form.spotHint")}
      </AppText>
    );
  }
  const foldedText = foldText(text);
  return (
    <ChipGroup>
      {spots.map((spot) => {
        const isSelected = foldText(spot) === foldedText;
        return (
          <ChipButton
            key={spot}
            role="radio"
            text={spot}
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(spot)}
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  // As tall as a line of chips, so that the fields below do not move as suggestions come and go.
  hint: { minHeight: MIN_TOUCH_SIZE, paddingTop: 4, paddingHorizontal: 2 },
});
