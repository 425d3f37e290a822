const NOTE = "The coin slot jams if you push too fast. Tap the side once and try again. ";

/** One machine per status with every field at its limit, without spaces in label and spot. */
export const LONG_TEXT_MACHINES = ["busy", "waiting", "free"].map((status, index) => ({
  label: `Hochleistungswaschmaschinentrommelnumme${index}`,
  spot: `Gemeinschaftswaschraumuntergeschossflur${index}`,
  note: NOTE.repeat(4).slice(0, 280),
  status,
  // Places the Waiting machine first in Queue.
  ageMinutes: status === "waiting" ? 20_000 : 0,
  timerMinutes: status === "busy" ? 240 : undefined,
}));
