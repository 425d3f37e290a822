import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useLocalization } from "@/contexts/LocalizationContext";
import { ConfirmDialog } from "./ConfirmDialog";

/** While `isEnabled`, asks before Cancel, iOS swipe-down or Android Back removes the screen. */
export function DiscardChangesGuard({ isEnabled }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      icon="pencil-off-outline"
      title={translate("discardDialog.title")}
      message={translate("discardDialog.message")}
      cancelLabel={translate("discardDialog.cancel")}
      confirmLabel={translate("discardDialog.confirm")}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
