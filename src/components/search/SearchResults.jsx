import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { SectionTitle } from "@/components/common/SectionTitle";
import { MachineCardRow } from "@/components/machine/MachineCardRow";
import { MachineList } from "@/components/machine/MachineList";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function SearchResults({ list }) {
  const { translate } = useLocalization();
  const listRef = useRef(null);
  const { text, status, spot } = list.page.filter;
  const resultCount = translate("machines.count", { count: list.page.totalCount });
  useAnnouncement(useIsFocused() && resultCount);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, status, spot]);

  return (
    <MachineList
      ref={listRef}
      list={list}
      header={<SectionTitle style={styles.count}>{resultCount}</SectionTitle>}
      renderRow={(rowProps) => <MachineCardRow {...rowProps} showsNote query={text} />}
    />
  );
}

const styles = StyleSheet.create({ count: { marginTop: 6 } });
