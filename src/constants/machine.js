export const STATUSES = ["free", "busy", "waiting"];

export const STATUS_ICONS = { free: "check", busy: "autorenew", waiting: "timer-sand" };

/** Maximum length of each text field, in code points. */
export const FIELD_LIMITS = { label: 40, spot: 40, note: 280 };

export const CYCLE_PRESET_MINUTES = [30, 45, 60, 90];
export const TIMER_STEP_MINUTES = 5;
export const MAX_TIMER_MINUTES = 240;

/** Age at which a Busy machine without a timer is reported as stale. */
export const STALE_BUSY_MINUTES = 180;
