import deburr from "lodash/deburr";
import memoize from "lodash/memoize";

const APOSTROPHES = /[‘’‚ʼ´`]/g;
const QUOTATION_MARKS = /[“”„«»]/g;
const DASHES = /[‐‑‒–—−]/g;
// NUL, soft hyphen, zero-width and direction characters, and emoji variation selectors.
const INVISIBLE_CHARACTERS = /[\0\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0E\uFE0F]/g;
// Optional Hebrew and Arabic vowel points, and emoji skin tones.
const OPTIONAL_MARKS = /[\u05B0-\u05BC\u064B-\u0652\u{1F3FB}-\u{1F3FF}]/gu;

// Memoized because each `normalize` call crosses into Java on Android.
const foldCharacter = memoize((character) => {
  const decomposed = character.replace(APOSTROPHES, "'").normalize("NFKD");
  return deburr(decomposed.toLowerCase())
    .replace(/ς/g, "σ")
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, "-")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(OPTIONAL_MARKS, "")
    .replace(/\s/g, " ");
});

/**
 * Folds `text` one code point at a time and collapses each whitespace run to one space.
 * `sourceOffsets[i]` is the offset in `text` of the code point that produced `foldedText[i]`.
 */
export function foldTextWithOffsets(text) {
  const codeUnits = [];
  const sourceOffsets = [];
  let offset = 0;
  for (const character of text) {
    for (const codeUnit of foldCharacter(character).split("")) {
      if (codeUnit === " " && codeUnits.at(-1) === " ") continue;
      codeUnits.push(codeUnit);
      sourceOffsets.push(offset);
    }
    offset += character.length;
  }
  return { foldedText: codeUnits.join(""), sourceOffsets };
}

/**
 * Returns the comparison form of `text`, which ignores case, accents, spacing and typographic
 * punctuation. The database stores this form: a change to it needs a migration.
 */
export function foldText(text) {
  return foldTextWithOffsets(text.normalize("NFC")).foldedText.trim();
}
