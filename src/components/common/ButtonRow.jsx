import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  cell: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
