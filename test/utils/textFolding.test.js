import { foldText } from "@/utils/textFolding";

test.each([
  ["case", "WASHER", "washer"],
  ["a composed accent", "Café", "cafe"],
  ["a decomposed accent", "Cafe\u0301", "cafe"],
  ["a stroke", "Łąka", "laka"],
  ["sharp s", "Straße STRAẞE", "strasse strasse"],
  ["a ligature", "Sœur ﬁlter", "soeur filter"],
  ["Turkish i", "İkinci ılık", "ikinci ilik"],
  ["final sigma", "ΌΡΟΦΟΣ όροφος", "οροφοσ οροφοσ"],
  ["full-width forms", "Ｗ２", "w2"],
  ["apostrophes", "Sam’s Sam´s", "sam's sam's"],
  ["quotation marks", "„big“", '"big"'],
  ["dashes", "B–2", "b-2"],
  ["whitespace runs", " Floor\u00A0 \n1 ", "floor 1"],
  ["invisible characters", "Wash\u00ADer\u200B", "washer"],
  ["emoji variants", "❤️👍🏽", "❤👍"],
])("ignores %s", (_kind, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ["が", "か"],
  ["की", "का"],
])("keeps %s distinct from %s, where the mark makes another letter", (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});
