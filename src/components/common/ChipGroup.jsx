import { StyleSheet, View } from "react-native";
import { CHIP_GAP } from "@/constants/spacing";

export function ChipGroup(viewProps) {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: CHIP_GAP },
});
