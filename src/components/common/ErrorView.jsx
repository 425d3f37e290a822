import { StyleSheet } from "react-native";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { ActionButton } from "./ActionButton";
import { MessageView } from "./MessageView";

/** `kind` is a key under `errors` in the locale files. */
export function ErrorView({ kind, onRetry }) {
  const { translate } = useLocalization();
  const title = translate(`errors.${kind}.title`);
  useAnnouncement(title);
  return (
    <MessageView
      title={title}
      message={translate(`errors.${kind}.message`)}
      badgeIcon="alert-outline"
      action={
        <ActionButton label={translate("actions.retry")} onPress={onRetry} style={styles.button} />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 120 } });
