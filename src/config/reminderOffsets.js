/** The choices of how long before an event its reminder fires. Null is no reminder. */
export const REMINDER_OFFSETS_MINUTES = [null, 0, 10, 30, 60, 120, 1440];
