// A reminder with `offsetMinutes` is relative: it follows each occurrence of its event. Any other is absolute: it fires
// at `fireAt` and then by `repeat`.
import sortBy from 'lodash/sortBy.js';
import {
  addDays,
  addMinutes,
  DAY_MINUTES,
  MINUTE_MS,
  toInstant,
} from '../../functions/shared/dates.js';
import {fromWallClock, isValidTimeZone, toWallClock} from '../../functions/shared/timeZones.js';
import {DEFAULT_REMINDER_TIME, SNOOZE_DURATIONS_MINUTES} from '../config/reminderOffsets.js';

export const REPEAT_VALUES = ['none', 'daily', 'weekly'];

export function isRelativeReminder(reminder) {
  return Number.isInteger(reminder.offsetMinutes);
}

/**
 * Returns those of `parts`, the events of one series, for which `reminder` fires. An absolute reminder fires for only
 * one: the part that is current at its time or, if it repeats, the part that ends last.
 */
export function listRemindedParts(reminder, parts) {
  if (isRelativeReminder(reminder) || parts.length <= 1) {
    return parts;
  }
  const sortedParts = sortBy(parts, 'lastEnd');
  const currentPart =
    reminder.repeat === 'none' && sortedParts.find(part => part.lastEnd > reminder.fireAt);
  return [currentPart || sortedParts.at(-1)];
}

/** An all-day event has no start time, so only the whole days of `offsetMinutes` count. */
export function countOffsetDays(offsetMinutes) {
  return Math.floor(offsetMinutes / DAY_MINUTES);
}

/** Returns the instant at which a relative reminder fires for the time span `span`, on a phone in `timeZone`. */
export function getRelativeFireAt(span, offsetMinutes, timeZone) {
  if (!span.allDay) {
    return addMinutes(span.start, -offsetMinutes);
  }
  const date = addDays(span.start, -countOffsetDays(offsetMinutes));
  return fromWallClock({date, time: DEFAULT_REMINDER_TIME}, timeZone);
}

/**
 * Returns the `{date, time}` at which an absolute reminder first fires on a phone in `timeZone`. A repeating reminder
 * keeps its clock time in every zone, and a one-time reminder keeps its instant.
 */
export function getReminderWallClock(reminder, timeZone) {
  const isFloating = reminder.repeat !== 'none' && isValidTimeZone(reminder.timeZone);
  return toWallClock(reminder.fireAt, isFloating ? reminder.timeZone : timeZone);
}

/**
 * Returns the `{kind, until, minutes?}` choices for snoozing `alarm`, earliest first. `kind` is `duration`, `start` or
 * `tomorrow`. None ends after the alarm expires.
 */
export function listSnoozeOptions({occurrence, expiresAtMs}, {nowMs, timeZone}) {
  const currentMinute = toInstant(nowMs - (nowMs % MINUTE_MS));
  const tomorrow = addDays(toWallClock(nowMs, timeZone).date, 1);
  const options = [
    ...SNOOZE_DURATIONS_MINUTES.map(minutes => ({
      kind: 'duration',
      minutes,
      until: addMinutes(currentMinute, minutes),
    })),
    ...(occurrence && !occurrence.allDay ? [{kind: 'start', until: occurrence.start}] : []),
    {
      kind: 'tomorrow',
      until: fromWallClock({date: tomorrow, time: DEFAULT_REMINDER_TIME}, timeZone),
    },
  ];
  return sortBy(
    options.filter(({until}) => until > currentMinute && Date.parse(until) < expiresAtMs),
    'until',
  );
}
