import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { CardSegment } from "@/components/common/CardSegment";
import { SplitLine } from "@/components/common/SplitLine";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { formatDateTime } from "@/utils/timeFormat";

function TimestampLine({ name, timestamp }) {
  const localization = useLocalization();
  return (
    <SplitLine accessible testID={name} style={styles.line}>
      <AppText color="secondaryText">{localization.translate(`detail.${name}`)}</AppText>
      <AppText>{formatDateTime(timestamp, localization)}</AppText>
    </SplitLine>
  );
}

export function TimestampsCard({ machine }) {
  return (
    <View>
      <CardSegment isFirst>
        <TimestampLine name="created" timestamp={machine.createdAt} />
      </CardSegment>
      <CardSegment isLast>
        <TimestampLine name="updated" timestamp={machine.updatedAt} />
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
