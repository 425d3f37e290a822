import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { HighlightedText } from "@/components/common/HighlightedText";
import { Touchable } from "@/components/common/Touchable";
import { STATUS_ICONS } from "@/constants/machine";
import { RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/hooks/usePalette";

export function StatusChip({ machine: { label, status }, isMatch, onPress }) {
  const palette = usePalette();
  const { translate } = useLocalization();
  const statusName = translate(`status.${status}`);
  return (
    <Touchable
      label={`${statusName}, ${translate("machines.changeStatusOf", { label })}`}
      onPress={onPress}
    >
      <View style={[styles.pill, { backgroundColor: palette[`${status}Container`] }]}>
        <AppIcon name={STATUS_ICONS[status]} size={14} color={status} />
        <AppText variant="captionStrong" color={status}>
          <HighlightedText text={statusName} query={isMatch ? statusName : ""} />
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
});
