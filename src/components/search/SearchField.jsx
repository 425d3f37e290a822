import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { Touchable } from "@/components/common/Touchable";
import { OutlinedInput } from "@/components/input/OutlinedInput";
import { useLocalization } from "@/contexts/LocalizationContext";

export function SearchField({ value, onChangeText }) {
  const { translate } = useLocalization();
  return (
    <View style={styles.field}>
      <OutlinedInput
        role="searchbox"
        label={translate("tabs.search")}
        placeholder={translate("search.placeholder")}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        idleBorderColor="divider"
        style={styles.text}
      />
      <AppIcon name="magnify" size={22} style={styles.searchIcon} />
      {value !== "" && (
        <Touchable
          label={translate("search.clearText")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <AppIcon name="close-circle" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  text: { paddingHorizontal: 46 },
  searchIcon: { position: "absolute", left: 14, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 2, alignItems: "center" },
});
