// Arithmetic on `YYYY-MM-DD` dates. It uses only the UTC methods of Date, so no result depends on the device's zone,
// which Hermes caches and does not refresh.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = DAY_MS / MINUTE_MS;

// Dates compare as text, so arithmetic on one must not leave the four-digit years.
const MIN_YEAR = '1000';
export const MAX_YEAR = '5000';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export function toInstant(epochMs) {
  return new Date(epochMs).toISOString();
}

export function toUtcDate(epochMs) {
  return toInstant(epochMs).slice(0, 10);
}

export function isValidInstant(text) {
  return INSTANT_PATTERN.test(text) && new Date(text).toJSON() === text;
}

export function isValidDate(text) {
  return DATE_PATTERN.test(text) && isValidInstant(`${text}T00:00:00.000Z`);
}

/** Returns whether `value` is a date, if `allDay`, or else an instant, in a year that the calendar can show. */
export function isValidBound(value, allDay) {
  const hasUsableYear = typeof value === 'string' && value >= MIN_YEAR && value < MAX_YEAR;
  return hasUsableYear && (allDay ? isValidDate(value) : isValidInstant(value));
}

export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMinutes(instant, minuteCount) {
  return toInstant(Date.parse(instant) + minuteCount * MINUTE_MS);
}

/** Adds `monthCount` months, and clamps the day to the length of the resulting month. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return toUtcDate(Math.min(sameDayMs, lastDayMs));
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countMinutesBetween(startInstant, endInstant) {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}

export function getWeekStart(date, weekStartsOn) {
  return addDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function listDates(startDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) => addDays(startDate, index));
}
