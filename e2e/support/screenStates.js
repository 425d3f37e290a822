import { expect } from "@playwright/test";
import {
  getButton,
  getField,
  getOption,
  getRow,
  getStatusChip,
  getTab,
  openApp,
  swipeLeft,
} from "./actions";

// Longer than every transition of the app.
const TRANSITION_TIMEOUT_MS = 600;
const LONG_LABEL = "Hochleistungswaschmaschinentrommelnumme0";

// A step receives the page and the locale file of the displayed language.
const openTab = (name) => (page, strings) => getTab(page, strings.tabs[name]).tap();
const tapRow = (label) => (page) => getRow(page, label).tap();
const openMenu = (label) => (page) => getStatusChip(page, label).tap();
const fillSearchField = (text) => (page) => page.getByRole("searchbox").fill(text);
const tapAction = (name) => (page, strings) => getButton(page, strings.actions[name]).tap();
const fillField = (name, text) => (page, strings) =>
  getField(page, strings.fields[name]).fill(text);
const openForm = tapAction("addMachine");
const fillDuplicate = [openForm, fillField("label", "Washer 2"), fillField("spot", "Basement B")];

/** Every screen and state of the app: a scenario, then the steps that lead to the state. */
export const SCREEN_STATES = {
  panel: ["sample"],
  machines: ["sample", openTab("machines")],
  "machines-swiped": [
    "sample",
    openTab("machines"),
    (page) => swipeLeft(page, getRow(page, "Dryer 2")),
  ],
  queue: ["sample", openTab("queue")],
  search: ["sample", openTab("search"), fillSearchField("coin")],
  "search-spot": ["sample", tapRow("3rd floor")],
  "search-no-match": [
    "sample",
    openTab("search"),
    (page, strings) => getOption(page, strings.status.waiting).tap(),
    fillSearchField("attic"),
  ],
  "status-menu": ["sample", openMenu("Dryer 1")],
  detail: ["sample", tapRow("Dryer 1")],
  "detail-timer-running": ["sample", tapRow("Washer 2")],
  "detail-timer-finished": [
    "sample",
    openTab("search"),
    fillSearchField("dryer 4"),
    tapRow("Dryer 4"),
  ],
  "detail-stale": ["sample", openTab("search"), fillSearchField("washer 10"), tapRow("Washer 10")],
  "delete-dialog": ["sample", tapRow("Washer 2"), tapAction("delete")],
  form: ["sample", openForm],
  "form-edit": ["sample", tapRow("Washer 2"), tapAction("edit")],
  "form-duplicate": ["sample", ...fillDuplicate],
  "form-errors": ["sample", openForm, tapAction("save"), fillField("note", "It jams. ".repeat(34))],
  "form-saved": [
    "sample",
    openForm,
    fillField("label", "Washer 11"),
    (page, strings) => getButton(page, strings.form.saveAndAdd).tap(),
  ],
  "discard-dialog": ["sample", ...fillDuplicate, tapAction("cancel")],
  "write-error": ["write-error", ...fillDuplicate, tapAction("save")],
  "open-error": ["open-error"],
  "empty-panel": [null],
  "empty-machines": [null, openTab("machines")],
  "empty-queue": [null, openTab("queue")],
  "empty-search": [null, openTab("search")],
  "long-panel": ["long-text"],
  "long-search": ["long-text", openTab("search"), fillSearchField("nentrommel")],
  "long-queue": ["long-text", openTab("queue")],
  "long-menu": ["long-text", openMenu(LONG_LABEL)],
  "long-detail": ["long-text", tapRow(LONG_LABEL)],
  "long-dialog": ["long-text", tapRow(LONG_LABEL), tapAction("delete")],
};

export const waitForTransitions = (page) => page.waitForTimeout(TRANSITION_TIMEOUT_MS);

export async function openScreenState(page, stateName, strings) {
  const [scenario, ...steps] = SCREEN_STATES[stateName];
  await openApp(page, scenario);
  for (const runStep of steps) await runStep(page, strings);
  await waitForTransitions(page);
  await expect(page.getByText(strings.errors.render.title)).toBeHidden();
}
