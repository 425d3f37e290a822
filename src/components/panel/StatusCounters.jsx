import { StyleSheet, View } from "react-native";
import { STATUSES } from "@/constants/machine";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { CounterTile } from "./CounterTile";

export function StatusCounters({ counts, onSelect }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {STATUSES.map((status) => (
        <CounterTile
          key={status}
          status={status}
          count={counts[status]}
          maxCount={Math.max(...Object.values(counts))}
          isWide={isLargeText}
          onPress={() => onSelect(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: 10 }, row: { flexDirection: "row" } });
