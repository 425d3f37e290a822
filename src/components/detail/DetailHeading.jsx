import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { DetailIcon } from "./DetailIcon";

export function DetailHeading({ machine }) {
  const { translate } = useLocalization();
  return (
    <View style={styles.heading}>
      <DetailIcon machine={machine} />
      <AppText role="heading" variant="screenTitle" style={styles.text}>
        {machine.label}
      </AppText>
      <View style={styles.spot}>
        <AppIcon name={machine.spot ? "map-marker-outline" : "map-marker-off-outline"} size={17} />
        <AppText color="secondaryText" style={styles.text}>
          {machine.spot || translate("detail.noSpot")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: 2, paddingBottom: 4 },
  spot: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%", textAlign: "center" },
});
