import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const TICK_INTERVAL_MS = 10_000;

const listeners = new Set();
let stopClock;

function startClock() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const intervalId = setInterval(notifyListeners, TICK_INTERVAL_MS);
  // Intervals do not run in the background, so a resume also counts as a tick.
  const subscription = AppState.addEventListener("change", notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock();
  };
}

/**
 * Returns `selectValue(now)` and re-renders the caller only when that result changes.
 * `selectValue` must return a primitive that changes no more often than a displayed minute does.
 */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
