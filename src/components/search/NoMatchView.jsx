import { useIsFocused } from "@react-navigation/native";
import { ActionButton } from "@/components/common/ActionButton";
import { MessageView } from "@/components/common/MessageView";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getTextPreview } from "@/utils/textExcerpt";
import { foldText } from "@/utils/textFolding";

function getTitle({ text, status }, translate) {
  if (foldText(text) !== "") {
    return translate("search.noMatch", { query: getTextPreview(text.trim()) });
  }
  return translate(status ? `search.noneInStatus.${status}` : "search.noneInSpot");
}

export function NoMatchView({ filter, onClearFilters }) {
  const { translate } = useLocalization();
  const title = getTitle(filter, translate);
  useAnnouncement(useIsFocused() && title);
  return (
    <MessageView
      title={title}
      message={filter.spot && translate("search.spotScope", { spot: filter.spot })}
      badgeIcon="magnify"
      action={
        <ActionButton
          label={translate("search.clearFilters")}
          variant="tonal"
          onPress={onClearFilters}
        />
      }
    />
  );
}
