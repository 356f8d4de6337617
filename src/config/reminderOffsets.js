/** The choices of how long before an event its reminder fires. Null is no reminder. */
export const REMINDER_OFFSETS_MINUTES = [null, 0, 10, 30, 60, 120, 1440];

/** The choices for an all-day event, which are whole days. */
export const ALL_DAY_REMINDER_OFFSETS_MINUTES = [null, 0, 1440, 2880, 10_080];

/** When a reminder fires that has only a date: one for an all-day event, or one snoozed until tomorrow. */
export const DEFAULT_REMINDER_TIME = '09:00';

export const SNOOZE_DURATIONS_MINUTES = [5, 15, 60, 180];
