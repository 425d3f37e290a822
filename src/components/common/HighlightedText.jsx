import { StyleSheet, Text } from "react-native";
import { FONT_FAMILIES } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";
import { splitByMatches } from "@/utils/matchRanges";

/** Inline spans of `text`, with the matches of `query` highlighted. Render it inside a text. */
export function HighlightedText({ text, query }) {
  const palette = usePalette();
  const colors = { color: palette.text, backgroundColor: palette.highlight };
  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="highlight" style={[styles.match, colors]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({ match: { fontFamily: FONT_FAMILIES.bold } });
