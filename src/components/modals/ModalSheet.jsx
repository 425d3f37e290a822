import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect } from "react";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MAX_CONTENT_WIDTH, RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/hooks/usePalette";

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const MIN_BACKDROP_HEIGHT = 56;

// The library's backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props) {
  const palette = usePalette();
  const label = useLocalization().translate("actions.close");
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={label}
      accessibilityHint={label}
      style={{ backgroundColor: palette.backdrop }}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background, { backgroundColor: usePalette().surface }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().divider }]} />;
}

/** A bottom sheet that opens on mount. `onClosed` fires after `sheetRef.current.close()` ends. */
export function ModalSheet({ sheetRef, label, onClosed, children }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      sheetRef.current.close();
      return true;
    });
    return () => subscription.remove();
  }, [sheetRef]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={SLIDE_TIMING}
      maxDynamicContentSize={height - insets.top - MIN_BACKDROP_HEIGHT}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClosed}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={() => sheetRef.current.close()}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.overlay, borderTopRightRadius: RADII.overlay },
  handle: { width: 36, height: 4, alignSelf: "center", marginVertical: 10, borderRadius: 2 },
  content: { gap: GUTTER, paddingTop: 8, paddingHorizontal: 20 },
});
