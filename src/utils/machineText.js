import { getMinutesLeft, hasTimer, isStaleBusy } from "./cycleTimer";
import { formatRelativeTime } from "./timeFormat";

/** Returns the remaining time or the stale warning of `machine`, or "" if neither applies. */
export function formatCycleState(machine, now, { translate }) {
  if (!hasTimer(machine)) return isStaleBusy(machine, now) ? translate("timer.stale") : "";
  const count = getMinutesLeft(machine, now);
  return count > 0 ? translate("timer.minutesLeft", { count }) : translate("timer.finished");
}

/** Returns the sentence that a screen reader speaks for the row of `machine`. */
export function formatRowDescription(machine, now, localization) {
  return [
    machine.label,
    localization.translate(`status.${machine.status}`),
    machine.spot,
    formatCycleState(machine, now, localization),
    formatRelativeTime(machine.updatedAt, now, localization),
  ]
    .filter(Boolean)
    .join(", ");
}
