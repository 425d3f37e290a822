import { findMatchRanges } from "./matchRanges";

const PREVIEW_LENGTH = 60;
const MATCH_CONTEXT_LENGTH = 20;

const collapseWhitespace = (text) => text.replace(/\s+/g, " ");

function truncateEnd(text, maxLength) {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join("")}…` : text;
}

function truncateStart(text, maxLength) {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const suffix = codePoints.slice(-maxLength).join("");
  const firstWordOffset = suffix.indexOf(" ") + 1;
  return `…${suffix.slice(firstWordOffset)}`;
}

/** Returns `text` on one line, cut after `PREVIEW_LENGTH` code points. */
export function getTextPreview(text) {
  return truncateEnd(collapseWhitespace(text), PREVIEW_LENGTH);
}

/** Returns the first match of `query` in `text` with its context, or null without a match. */
export function getMatchExcerpt(text, query) {
  const line = collapseWhitespace(text);
  const [range] = findMatchRanges(line, query);
  if (!range) return null;
  return (
    truncateStart(line.slice(0, range.start), MATCH_CONTEXT_LENGTH) +
    line.slice(range.start, range.end) +
    truncateEnd(line.slice(range.end), 2 * MATCH_CONTEXT_LENGTH)
  );
}
