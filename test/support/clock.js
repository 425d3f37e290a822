export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** The fake time at the start of each test: 10 January 2027, 15:05 local time. */
export const START_TIME = new Date(2027, 0, 10, 15, 5).getTime();
