import { getMachineErrors } from "@/validation/machineSchema";

const getErrors = (values) =>
  getMachineErrors({ label: "Washer", status: "free", spot: "", note: "", ...values });

test.each(["", "   ", " \u00A0\u3000", "\n", "\0", "\u200B"])(
  "the label %j is missing",
  (label) => {
    expect(getErrors({ label })).toEqual({ label: { code: "required" } });
  },
);

test.each([
  ["40 emoji", "🧺".repeat(40)],
  ["40 decomposed letters", "e\u0301".repeat(40)],
  ["40 letters between spaces", `  ${"x".repeat(40)}  `],
])("a label of %s is valid", (_description, label) => {
  expect(getErrors({ label })).toEqual({});
});

test.each([
  ["label", 41, 1],
  ["spot", 41, 1],
  ["note", 281, 1],
  ["note", 100_000, 99_720],
])("a %s of %i characters has an excess of %i", (fieldName, length, count) => {
  expect(getErrors({ [fieldName]: "x".repeat(length) })).toEqual({
    [fieldName]: { code: "tooLong", count },
  });
});

test("reports every invalid field", () => {
  expect(Object.keys(getErrors({ label: "", note: "x".repeat(300) }))).toEqual(["label", "note"]);
});
