import {
  openCreateForm,
  openDetail,
  openStatusMenu,
  openTab,
  pressButton,
  selectOption,
} from "../support/actions";
import { getButton, getField, getOption, getRow, getRowLabels } from "../support/queries";
import { renderApp, renderAppOnFake } from "../support/renderApp";

const TOAST_CALLS = [["Couldn't save. Try again."]];

describe("with a repository that rejects writes", () => {
  let app;

  beforeEach(async () => {
    app = await renderAppOnFake([{ label: "W1", status: "waiting" }], { write: true });
  });

  test.each(["Save", "Save and add another"])(
    "%s shows the toast and keeps the input",
    async (name) => {
      await openCreateForm({ Label: "W2" });

      await pressButton(name);

      expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
      expect(getField("Label")).toHaveDisplayValue("W2");
    },
  );

  test("Detail shows the toast and the stored status", async () => {
    await openDetail("W1");

    await selectOption("Free");

    expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
    expect(getOption("Waiting")).toBeChecked();
  });

  test("Queue shows the toast and keeps the card", async () => {
    await openTab("Queue");

    await pressButton("Mark Free");

    expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
    expect(getRow("W1")).toBeVisible();
  });

  test("the status menu shows the toast and the stored status", async () => {
    await openStatusMenu("W1");

    await selectOption("Free");

    expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
    expect(getButton("W1, Waiting, just now")).toBeVisible();
  });

  test("Delete shows the toast and stays on Detail", async () => {
    await openDetail("W1");

    await pressButton("Delete");
    await pressButton("Delete");

    expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
    expect(getButton("Edit")).toBeVisible();
  });

  test("a failed status change triggers no haptic", async () => {
    await openDetail("W1");

    await selectOption("Free");

    expect(app.triggerHaptic).not.toHaveBeenCalled();
  });
});

describe("with a full disk", () => {
  // Stored twice, as typed and folded, this note does not fit the free space of the table's page.
  const LARGE_NOTE = "🧺".repeat(280);
  let app;
  let initialMachines;

  beforeEach(async () => {
    app = await renderApp([{ label: "W1", note: LARGE_NOTE }]);
    initialMachines = await app.repository.list();
    app.file.execute("PRAGMA max_page_count = 1");
    await openCreateForm({ Label: "W2", Note: LARGE_NOTE });
    await pressButton("Save");
  });

  test("Save shows the toast and keeps the input", () => {
    expect(app.showToast.mock.calls).toEqual(TOAST_CALLS);
    expect(getField("Note")).toHaveDisplayValue(LARGE_NOTE);
  });

  test("earlier machines stay intact", async () => {
    expect(await app.repository.list()).toEqual(initialMachines);
  });

  test("the same Save succeeds once there is space", async () => {
    app.file.execute("PRAGMA max_page_count = 1000");

    await pressButton("Save");

    expect(getRowLabels()).toEqual(["W2", "W1"]);
  });
});
