import { splitByMatches } from "@/utils/matchRanges";

const getMatches = (text, query) =>
  splitByMatches(text, query)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);

test.each([
  ["Le Café bleu", "cafe", ["Café"]],
  ["Le Café bleu", "CAFÉ", ["Café"]],
  ["Le Café bleu", " café ", ["Café"]],
  ["Le Cafe\u0301 bleu", "café", ["Cafe\u0301"]],
  ["Pralnia Łąka", "laka", ["Łąka"]],
  ["Straße 4", "strasse", ["Straße"]],
  ["Straße 4", "e 4", ["e 4"]],
  ["Fuß", "s", ["ß"]],
  ["Sam’s load", "sam's", ["Sam’s"]],
  ["Прачечная", "прач", ["Прач"]],
  ["洗衣机 2", "洗衣", ["洗衣"]],
  ["🧺 basket 👍🏽", "👍", ["👍🏽"]],
  ["room\n 4", "room 4", ["room\n 4"]],
  ["coin, Coin", "coin", ["coin", "Coin"]],
  ["a.*b", ".*", [".*"]],
  ["Washer", ".*", []],
  ["Washer", " ", []],
])("in %j, the query %j highlights %j", (text, query, expected) => {
  expect(getMatches(text, query)).toEqual(expected);
});
