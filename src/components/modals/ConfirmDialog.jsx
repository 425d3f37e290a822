import { Portal } from "@gorhom/portal";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { ButtonRow } from "@/components/common/ButtonRow";
import { RADII } from "@/constants/spacing";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useModalFocus } from "@/hooks/useModalFocus";
import { usePalette } from "@/hooks/usePalette";

const MAX_WIDTH = 330;
const SCREEN_MARGIN = 20;

/** Asks before a destructive action. Android Back and a tap outside call `onCancel`. */
export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}) {
  const palette = usePalette();
  const { translate } = useLocalization();
  const titleProps = useModalFocus(isOpen);
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // In points, because on iOS Paper applies `width` and `maxWidth` to different views.
  const size = {
    width: Math.min(MAX_WIDTH, width - 2 * SCREEN_MARGIN),
    maxHeight: height - insets.top - insets.bottom - 2 * SCREEN_MARGIN,
  };
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onCancel}
        overlayAccessibilityLabel={translate("actions.close")}
        theme={{ animation }}
        style={styles.wrapper}
        contentContainerStyle={[styles.dialog, size, { backgroundColor: palette.surface }]}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={[styles.iconCircle, { backgroundColor: palette.errorContainer }]}>
              <AppIcon name={icon} size={28} color="error" />
            </View>
            <AppText variant="dialogTitle" style={styles.title} {...titleProps}>
              {title}
            </AppText>
            <AppText variant="secondary" color="secondaryText" style={styles.message}>
              {message}
            </AppText>
            <ButtonRow>
              <ActionButton label={cancelLabel} variant="neutral" onPress={onCancel} />
              <ActionButton label={confirmLabel} accent="error" onPress={onConfirm} />
            </ButtonRow>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: "center" },
  dialog: { borderRadius: RADII.overlay },
  body: { flexShrink: 1 },
  content: { padding: 20, paddingTop: 24 },
  iconCircle: {
    width: 60,
    height: 60,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  title: { marginTop: 14, textAlign: "center" },
  message: { marginTop: 8, marginBottom: 20, textAlign: "center" },
});
