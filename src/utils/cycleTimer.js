import { millisecondsInMinute } from "date-fns/constants";
import clamp from "lodash/clamp";
import { MAX_TIMER_MINUTES, STALE_BUSY_MINUTES } from "@/constants/machine";

// A timer is any object with `timerStartedAt` and `timerEndsAt` in epoch milliseconds.
export const NO_TIMER = { timerStartedAt: null, timerEndsAt: null };

export const hasTimer = (machine) => machine.timerEndsAt !== null;

export function createTimer(minutes, now) {
  return { timerStartedAt: now, timerEndsAt: now + minutes * millisecondsInMinute };
}

/** Returns the minutes left, rounded up: at least 0 and at most the duration of the timer. */
export function getMinutesLeft({ timerStartedAt, timerEndsAt }, now) {
  return Math.ceil((timerEndsAt - clamp(now, timerStartedAt, timerEndsAt)) / millisecondsInMinute);
}

/** Returns the elapsed percentage of the timer, an integer that advances once per minute. */
export function getElapsedPercent(timer, now) {
  const minutesLeft = getMinutesLeft(timer, now);
  if (minutesLeft === 0) return 100;
  return Math.round(100 * (1 - minutesLeft / getMinutesLeft(timer, timer.timerStartedAt)));
}

/** Returns the minutes until the first running timer in `timers` ends, or null if none runs. */
export function getMinutesToNextFinish(timers, now) {
  const runningMinutes = timers.map((timer) => getMinutesLeft(timer, now)).filter(Boolean);
  return runningMinutes.length > 0 ? Math.min(...runningMinutes) : null;
}

export function isAtMaxDuration({ timerStartedAt, timerEndsAt }) {
  return timerEndsAt - timerStartedAt >= MAX_TIMER_MINUTES * millisecondsInMinute;
}

/**
 * Returns the field changes that move the end of the machine's timer by `deltaMinutes`.
 * Adding time to a finished timer starts a new one, so that the added time is the time left.
 */
export function shiftTimer(machine, deltaMinutes, now) {
  if (!hasTimer(machine)) return {};
  const { timerStartedAt, timerEndsAt } = machine;
  if (now >= timerEndsAt) return deltaMinutes > 0 ? createTimer(deltaMinutes, now) : {};

  const earliestEnd = Math.max(now, timerStartedAt);
  const latestEnd = timerStartedAt + MAX_TIMER_MINUTES * millisecondsInMinute;
  const requestedEnd = timerEndsAt + deltaMinutes * millisecondsInMinute;
  return { timerEndsAt: clamp(requestedEnd, earliestEnd, latestEnd) };
}

export function isStaleBusy(machine, now) {
  return (
    machine.status === "busy" &&
    !hasTimer(machine) &&
    now - machine.updatedAt >= STALE_BUSY_MINUTES * millisecondsInMinute
  );
}
