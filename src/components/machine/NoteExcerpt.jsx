import { AppText } from "@/components/common/AppText";
import { HighlightedText } from "@/components/common/HighlightedText";
import { getMatchExcerpt, getTextPreview } from "@/utils/textExcerpt";

/** One line of `note`, or as many lines as it takes to show the first match of `query`. */
export function NoteExcerpt({ note, query }) {
  const excerpt = getMatchExcerpt(note, query);
  return (
    <AppText variant="secondary" color="secondaryText" numberOfLines={excerpt ? undefined : 1}>
      {excerpt ? <HighlightedText text={excerpt} query={query} /> : getTextPreview(note)}
    </AppText>
  );
}
