import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { MachineRowIcon } from "./MachineRowIcon";

/** The icon, label and spot that head a queue card and the status menu. */
export function MachineIdentity({ machine, titleProps, style }) {
  return (
    <View style={[styles.row, style]}>
      <MachineRowIcon machine={machine} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" {...titleProps}>
          {machine.label}
        </AppText>
        {machine.spot !== "" && (
          <AppText variant="secondary" color="secondaryText">
            {machine.spot}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});
