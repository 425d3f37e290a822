import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { Touchable } from "@/components/common/Touchable";
import { GUTTER, RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/hooks/usePalette";

const FAB_SIZE = 58;

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * GUTTER;

export function AddMachineFab() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { translate } = useLocalization();
  return (
    <Touchable
      label={translate("actions.addMachine")}
      onPress={() => navigation.navigate("MachineForm")}
      style={[styles.fab, { backgroundColor: palette.primary }]}
    >
      <AppIcon name="plus" size={28} color="onFilled" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: "absolute",
    right: GUTTER + 4,
    bottom: GUTTER,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: "center",
    borderRadius: RADII.card,
    boxShadow: "0 4px 12px rgba(5, 34, 46, 0.3)",
  },
});
