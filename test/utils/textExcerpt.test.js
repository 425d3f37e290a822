import { getMatchExcerpt, getTextPreview } from "@/utils/textExcerpt";

describe("getTextPreview", () => {
  test("keeps 60 characters without an ellipsis", () => {
    expect(getTextPreview("x".repeat(60))).toBe("x".repeat(60));
  });

  test("cuts 61 characters to 60 and an ellipsis", () => {
    expect(getTextPreview("x".repeat(61))).toBe(`${"x".repeat(60)}…`);
  });

  test("replaces line breaks with spaces", () => {
    expect(getTextPreview("one\ntwo")).toBe("one two");
  });

  test("never splits a surrogate pair", () => {
    expect(getTextPreview(`x${"🧺".repeat(60)}`)).toBe(`x${"🧺".repeat(59)}…`);
  });
});

describe("getMatchExcerpt", () => {
  test("starts at a word shortly before a late match", () => {
    const note = `${"lorem ipsum ".repeat(17)}coin slot`;

    expect(getMatchExcerpt(note, "coin")).toBe("…ipsum lorem ipsum coin slot");
  });

  test("keeps the start of the text before an early match", () => {
    expect(getMatchExcerpt("The coin slot", "coin")).toBe("The coin slot");
  });

  test("returns null without a match", () => {
    expect(getMatchExcerpt("The coin slot", "door")).toBeNull();
  });
});
