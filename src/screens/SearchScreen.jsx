import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { FilterChips } from "@/components/search/FilterChips";
import { SearchField } from "@/components/search/SearchField";
import { SearchOutcome } from "@/components/search/SearchOutcome";
import { GUTTER } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useMachineList } from "@/hooks/queries/useMachineList";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { findStatusByName } from "@/utils/statusName";

const DEBOUNCE_MS = 150;

/** The route params `{ text, status, spot }` are the only state of the filters. */
export function SearchScreen({ navigation, route }) {
  const { translate } = useLocalization();
  const { text = "", status, spot } = route.params ?? {};
  const [debouncedText, { flush: flushDebounce }] = useDebounce(text, DEBOUNCE_MS);

  // Cleared text applies at once, together with the filters that changed in the same action.
  useEffect(() => {
    if (text === "") flushDebounce();
  }, [text, flushDebounce]);

  const textStatus = findStatusByName(debouncedText, translate);
  const list = useMachineList({
    filter: { text: debouncedText, textStatus, status, spot },
    order: "newest",
  });

  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasRoomForTitle = !(useIsShortScreen() && isKeyboardVisible);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame>
        <View style={styles.controls}>
          {hasRoomForTitle && <ScreenHeader title={translate("tabs.search")} />}
          <SearchField
            value={text}
            onChangeText={(value) => navigation.setParams({ text: value })}
          />
          <View style={styles.chips}>
            <FilterChips status={status} spot={spot} onChange={navigation.setParams} />
          </View>
        </View>
        <SearchOutcome list={list} onClearFilters={() => navigation.replaceParams({})} />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { paddingHorizontal: GUTTER },
  chips: { paddingTop: 8, paddingBottom: 4 },
});
