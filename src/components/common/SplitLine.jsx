import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Puts two texts at opposite ends of a line, and the second below the first if they do not fit. */
export function SplitLine({ style, children, ...viewProps }) {
  return (
    <View style={[styles.line, style]} {...viewProps}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  cell: { maxWidth: "100%" },
});
