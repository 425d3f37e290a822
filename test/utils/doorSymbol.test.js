import { getDoorSymbol } from "@/utils/doorSymbol";

test.each(["Dryer 1", "big DRYER", "Secadora 2", "Wäschetrockner", "Sèche-linge", "Séchoir"])(
  "the Busy machine %j shows heat",
  (label) => {
    expect(getDoorSymbol({ label, status: "busy" })).toBe("heat");
  },
);

test.each(["Washer 1", "Laundry 2", "Lavadora"])("the Busy machine %j shows water", (label) => {
  expect(getDoorSymbol({ label, status: "busy" })).toBe("water");
});

test.each([
  ["free", "check"],
  ["waiting", "hourglass"],
])("a %s dryer shows the %s", (status, expected) => {
  expect(getDoorSymbol({ label: "Dryer", status })).toBe(expected);
});
