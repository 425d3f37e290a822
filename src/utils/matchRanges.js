import { foldText, foldTextWithOffsets } from "./textFolding";

/** Returns the non-overlapping `{ start, end }` offsets in `text` that match `query` when folded. */
export function findMatchRanges(text, query) {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return [];

  const { foldedText, sourceOffsets } = foldTextWithOffsets(text);
  const ranges = [];
  let matchIndex = foldedText.indexOf(foldedQuery);
  while (matchIndex !== -1) {
    // A match that ends inside one source character ("s" in "ß") extends to the end of it.
    let endIndex = matchIndex + foldedQuery.length;
    while (sourceOffsets[endIndex] === sourceOffsets[endIndex - 1]) endIndex += 1;
    ranges.push({ start: sourceOffsets[matchIndex], end: sourceOffsets[endIndex] ?? text.length });
    matchIndex = foldedText.indexOf(foldedQuery, endIndex);
  }
  return ranges;
}

/** Splits `text` into `{ text, isMatch }` segments that concatenate to `text`. */
export function splitByMatches(text, query) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, query)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}
