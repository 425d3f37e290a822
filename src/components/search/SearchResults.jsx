import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { SectionTitle } from "@/components/common/SectionTitle";
import { MachineCardRow } from "@/components/machine/MachineCardRow";
import { MachineList } from "@/components/machine/MachineList";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function SearchResults({ list }) {
  const { translate } = useLocalization();
  const { text, textStatus } = list.page.filter;
  const resultCount = translate("machines.count", { count: list.page.totalCount });
  useAnnouncement(useIsFocused() && resultCount);
  return (
    <MachineList
      list={list}
      header={<SectionTitle style={styles.count}>{resultCount}</SectionTitle>}
      renderRow={(rowProps) => (
        <MachineCardRow {...rowProps} showsNote query={text} matchedStatus={textStatus} />
      )}
    />
  );
}

const styles = StyleSheet.create({ count: { marginTop: 6 } });
