import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getButton, getField, getOption, getRow, getStatusChip, getTab } from "./queries";

const STEP_COUNT = 6;

/**
 * Advances the fake clock by `milliseconds`; the default outlasts the debounce and transitions.
 * React renders between steps, and each render can start the next read.
 */
export async function advanceTime(milliseconds = 360) {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / STEP_COUNT));
  }
}

export async function performAction(action) {
  await act(async () => action());
  await advanceTime();
}

/** Presses all `elements` before React or the database can respond to the first. */
export const pressElements = (...elements) =>
  performAction(() => elements.forEach((element) => fireEvent.press(element)));

export const pressButton = (name) => pressElements(getButton(name));

export const selectOption = (name) => pressElements(getOption(name));

export const openTab = (name) => pressElements(getTab(name));

export const openDetail = (label) => pressElements(getRow(label));

export const openStatusMenu = (label) => pressElements(getStatusChip(label));

export const fillField = (name, text) =>
  performAction(() => fireEvent.changeText(getField(name), text));

export async function searchFor(text) {
  await openTab("Search");
  await fillField("Search", text);
}

export async function openEditForm(label) {
  await openDetail(label);
  await pressButton("Edit");
}

export async function openCreateForm(values = {}) {
  await pressButton("Add machine");
  for (const [name, text] of Object.entries(values)) await fillField(name, text);
}

export const performRowAction = (label, actionName) =>
  performAction(() =>
    fireEvent(getRow(label), "accessibilityAction", { nativeEvent: { actionName } }),
  );

/** Reports the start of a swipe. The drag itself needs a layout, and runs in the browser tests. */
export const swipeRow = (label) =>
  performAction(() => fireEvent(getRow(label), "swipeableOpenStartDrag"));

export const longPressRow = (machineId) =>
  performAction(() => fireGestureHandler(getByGestureTestId(`long-press-${machineId}`)));

export const scrollList = (offset) =>
  performAction(() =>
    fireEvent.scroll(screen.getByTestId("machine-list"), {
      nativeEvent: { contentOffset: { x: 0, y: offset } },
    }),
  );

/** Moves the wall clock without running timers, as a suspended app experiences it, and resumes. */
export function resumeAppAfter(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
  return performAction(() => [...appStateListeners].forEach((listener) => listener("active")));
}

/** Sends the event with which iOS reports a prevented swipe-down on the modal form. */
export const dismissModal = () =>
  performAction(() =>
    fireEvent(getField("Label"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } }),
  );

/** Calls the Android Back listeners from the newest until one handles the event. */
export const pressHardwareBack = () =>
  performAction(() => [...backListeners].reverse().some((listener) => listener()));

function trackListeners(emitter, trackedEvent) {
  const listeners = new Set();
  emitter.addEventListener = (eventName, listener) => {
    if (eventName === trackedEvent) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = trackListeners(AppState, "change");
const backListeners = trackListeners(BackHandler, "hardwareBackPress");
