import {
  createTimer,
  getElapsedPercent,
  getMinutesLeft,
  getMinutesToNextFinish,
  isStaleBusy,
  NO_TIMER,
  shiftTimer,
} from "@/utils/cycleTimer";
import { HOUR, MINUTE } from "../support/clock";

const timer = createTimer(45, 0);

test.each([
  ["at the start", 0, 45],
  ["rounded up", 7 * MINUTE + 1, 38],
  ["in the last millisecond", 45 * MINUTE - 1, 1],
  ["at the end", 45 * MINUTE, 0],
  ["long after the end", 9 * HOUR, 0],
  ["with the clock before the start", -9 * HOUR, 45],
])("minutes left %s", (_description, now, expected) => {
  expect(getMinutesLeft(timer, now)).toBe(expected);
});

test.each([
  [-HOUR, 0],
  [9 * MINUTE, 20],
  [HOUR, 100],
])("at %i ms, %i percent have elapsed", (now, expected) => {
  expect(getElapsedPercent(timer, now)).toBe(expected);
});

test("a timer of zero duration has fully elapsed", () => {
  expect(getElapsedPercent(createTimer(0, 0), 0)).toBe(100);
});

test("the next finish ignores finished timers", () => {
  const timers = [createTimer(60, 0), createTimer(30, 0), timer];

  expect(getMinutesToNextFinish(timers, 33 * MINUTE)).toBe(12);
});

describe("shiftTimer", () => {
  test.each([
    ["adds to the end", timer, 5, 0, 50 * MINUTE],
    ["subtracts from the end", timer, -5, 0, 40 * MINUTE],
    ["stops at the present", timer, -5, 43 * MINUTE, 43 * MINUTE],
    ["stops at the start when the clock is behind it", createTimer(3, 0), -5, -HOUR, 0],
    ["stops at a duration of 4 hours", createTimer(238, 0), 5, 0, 4 * HOUR],
  ])("%s", (_description, machine, deltaMinutes, now, timerEndsAt) => {
    expect(shiftTimer(machine, deltaMinutes, now)).toEqual({ timerEndsAt });
  });

  test("restarts a finished timer with the added time", () => {
    expect(shiftTimer(timer, 5, 9 * HOUR)).toEqual(createTimer(5, 9 * HOUR));
  });

  test("does not shorten a finished timer", () => {
    expect(shiftTimer(timer, -5, HOUR)).toEqual({});
  });

  test("does not restore a cleared timer", () => {
    expect(shiftTimer(NO_TIMER, 5, 0)).toEqual({});
  });
});

test.each([
  ["Busy for 3 hours", { status: "busy", ...NO_TIMER }, 3 * HOUR, true],
  ["Busy for less", { status: "busy", ...NO_TIMER }, 3 * HOUR - 1, false],
  ["Busy with a timer", { status: "busy", ...timer }, 9 * HOUR, false],
  ["Waiting", { status: "waiting", ...NO_TIMER }, 9 * HOUR, false],
])("staleness of a machine that is %s", (_description, fields, now, expected) => {
  expect(isStaleBusy({ ...fields, updatedAt: 0 }, now)).toBe(expected);
});
