import { screen } from "@testing-library/react-native";
import {
  fillField,
  openCreateForm,
  openEditForm,
  pressButton,
  selectOption,
} from "../support/actions";
import { getField, getOption, getRowLabels, queryButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

describe("Save and add another", () => {
  beforeEach(async () => {
    await renderApp();
    await openCreateForm({ Label: "Washer 2 ", Spot: "Attic", Note: "Runs hot" });
    await selectOption("Busy");
    await pressButton("Save and add another");
  });

  test("confirms the save", () => {
    expect(screen.getByText("Washer 2 saved")).toBeVisible();
  });

  test("proposes the next label in the same spot", () => {
    expect(getField("Label")).toHaveDisplayValue("Washer 3");
    expect(getField("Spot")).toHaveDisplayValue("Attic");
  });

  test("resets the status and the note", () => {
    expect(getOption("Free")).toBeChecked();
    expect(getField("Note")).toHaveDisplayValue("");
  });

  test("leaves the untouched proposal without a question", async () => {
    await pressButton("Cancel");

    expect(getRowLabels()).toEqual(["Washer 2"]);
  });

  test("Save stores the untouched proposal", async () => {
    await pressButton("Save");

    expect(getRowLabels()).toEqual(["Washer 3", "Washer 2"]);
  });

  test("proposes an empty label, without an error, after one that has no number", async () => {
    await fillField("Label", "Big dryer");

    await pressButton("Save and add another");

    expect(getField("Label")).toHaveDisplayValue("");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("edit mode has no Save and add another", async () => {
  await renderApp([{ label: "W1" }]);

  await openEditForm("W1");

  expect(queryButton("Save and add another")).toBeNull();
});

describe("spot suggestions", () => {
  beforeEach(async () => {
    await renderApp(["Attic", "Sótano"].map((spot) => ({ label: "W1", spot })));
    await openCreateForm();
  });

  test("a suggestion fills the field", async () => {
    await selectOption("Sótano");

    expect(getField("Spot")).toHaveDisplayValue("Sótano");
  });

  test("typing narrows them", async () => {
    await fillField("Spot", "sot");

    expect(getOption("Sótano")).toBeVisible();
    expect(screen.queryByText("Attic")).toBeNull();
  });
});

test.each([
  ["", "Next:", "Next: "],
  ["", "Out of order", "Out of order"],
  ["Runs hot ", "Coin slot jams", "Runs hot\nCoin slot jams"],
])("on the note %j, the shortcut %j gives %j", async (note, shortcut, expected) => {
  await renderApp();
  await openCreateForm({ Note: note });

  await pressButton(shortcut);

  expect(getField("Note").props.value).toBe(expected);
});
