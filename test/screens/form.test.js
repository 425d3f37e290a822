import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  dismissModal,
  fillField,
  openCreateForm,
  openEditForm,
  openTab,
  pressButton,
  pressElements,
  pressHardwareBack,
} from "../support/actions";
import { getButton, getField, getOption, getRowLabels, queryButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

const DUPLICATE_WARNING = "A machine with this label and spot already exists";
const WASHER = { label: "Washer 2", spot: "Basement B", ageMinutes: 9 };

describe("create", () => {
  test("opens with Free selected and no error", async () => {
    await renderApp();

    await openCreateForm();

    expect(getOption("Free")).toBeChecked();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("Save returns to the tab that opened the form", async () => {
    await renderApp();
    await openTab("Machines");

    await openCreateForm({ Label: "W1" });
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Machines" })).toBeVisible();
  });

  test("two fast taps on Save create one machine", async () => {
    await renderApp();
    await openCreateForm({ Label: "W1" });

    await pressElements(getButton("Save"), getButton("Save"));

    expect(getRowLabels()).toEqual(["W1"]);
  });

  test("Save works after a missing label is supplied", async () => {
    await renderApp();
    await openCreateForm({ Label: " \u00A0" });
    await pressButton("Save");

    await fillField("Label", "W1");
    await pressButton("Save");

    expect(getRowLabels()).toEqual(["W1"]);
  });

  test.each([
    ["Label", 41],
    ["Spot", 41],
    ["Note", 281],
  ])("one character too many in %s is kept, reported and blocks Save", async (name, length) => {
    await renderApp();

    await openCreateForm({ [name]: "x".repeat(length) });

    expect(getField(name)).toHaveDisplayValue("x".repeat(length));
    expect(screen.getByText(`${name} is 1 character too long`)).toBeVisible();
    expect(getButton("Save")).toBeDisabled();
  });

  test("the note counter counts code points", async () => {
    await renderApp();

    await openCreateForm({ Note: "🧺🧺e\u0301" });

    expect(screen.getByText("3/280")).toBeVisible();
  });
});

describe("edit", () => {
  test("Save returns to Detail with the new values", async () => {
    await renderApp([WASHER]);
    await openEditForm("Washer 2");

    await fillField("Label", "Washer 3");
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Washer 3" })).toBeVisible();
  });

  test.each(["Washer 2", "  Washer 2 "])("saving the label %j writes nothing", async (label) => {
    const { repository } = await renderApp([WASHER]);
    const initialMachines = await repository.list();
    await openEditForm("Washer 2");

    await fillField("Label", label);
    await pressButton("Save");

    expect(queryButton("Save")).toBeNull();
    expect(await repository.list()).toEqual(initialMachines);
  });

  test("Save keeps a status that was stored after the form opened", async () => {
    const { file, repository } = await renderApp([WASHER]);
    await openEditForm("Washer 2");
    await fillField("Note", "Runs hot");
    file.execute("UPDATE machines SET status = 'busy'");

    await pressButton("Save");

    expect(await repository.list()).toMatchObject([{ status: "busy", note: "Runs hot" }]);
  });
});

describe("duplicate warning", () => {
  test("appears while typing, regardless of case", async () => {
    await renderApp([WASHER]);

    await openCreateForm({ Label: "washer 2", Spot: "basement b" });

    expect(screen.getByText(DUPLICATE_WARNING)).toBeVisible();
  });

  test("does not block Save", async () => {
    await renderApp([WASHER]);
    await openCreateForm({ Label: "Washer 2", Spot: "Basement B" });

    await pressButton("Save");

    expect(getRowLabels()).toEqual(["Washer 2", "Washer 2"]);
  });

  test("is absent for the same label in another spot", async () => {
    await renderApp([WASHER]);

    await openCreateForm({ Label: "Washer 2", Spot: "Basement" });

    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });

  test("is absent for the edited machine itself", async () => {
    await renderApp([WASHER]);

    await openEditForm("Washer 2");

    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });
});

describe("leaving", () => {
  test("Cancel closes an untouched form at once", async () => {
    await renderApp();
    await openCreateForm();

    await pressButton("Cancel");

    expect(screen.getByText("No machines yet.")).toBeVisible();
  });

  test.each([
    ["Cancel", () => pressButton("Cancel")],
    ["the system gesture", Platform.select({ ios: dismissModal, android: pressHardwareBack })],
  ])("%s asks before discarding changes", async (_description, leaveForm) => {
    await renderApp();
    await openCreateForm({ Label: "W1" });

    await leaveForm();

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test.each([
    ["Keep editing", () => pressButton("Keep editing")],
    ["Android Back", pressHardwareBack],
  ])("%s closes the dialog and keeps the input", async (_description, closeDialog) => {
    await renderApp();
    await openCreateForm({ Label: "W1" });
    await pressButton("Cancel");

    await closeDialog();

    expect(getField("Label")).toHaveDisplayValue("W1");
  });

  test("Discard closes the form without saving", async () => {
    await renderApp();
    await openCreateForm({ Label: "W1" });
    await pressButton("Cancel");

    await pressButton("Discard");

    expect(screen.getByText("No machines yet.")).toBeVisible();
  });
});
