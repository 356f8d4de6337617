// An alarm is one firing of a reminder: `{id, reminder, target, fireAtMs, expiresAtMs, occurrence?}`. It is due from
// `fireAtMs` until it is dismissed or expires. Alarms are computed from the target's current state and never stored, so
// they follow an event whoever moves it. An entry is `{reminder, target, skippedDates?}`; a repeating reminder does not
// fire on `skippedDates`.
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {addDays, countDaysBetween, DAY_MS} from '../../functions/shared/dates.js';
import {fromWallClock, toWallClock} from '../../functions/shared/timeZones.js';
import {expandOccurrences} from './recurrence.js';
import {
  countOffsetDays,
  getRelativeFireAt,
  getReminderWallClock,
  isRelativeReminder,
} from './reminders.js';
import {getSpanDates, getSpanInstants} from './timeSpans.js';

export const REPEAT_INTERVAL_DAYS = {daily: 1, weekly: 7};

/** The lengths of the ranges in which `listUpcomingAlarms` looks, so that a daily series is not expanded for years. */
const SEARCH_DAY_COUNTS = [7, 60, 5 * 366];

function createRange(startMs, endMs, timeZone) {
  const [firstDate, lastDate] = [startMs, endMs].map(timeMs => toWallClock(timeMs, timeZone).date);
  return {startMs, endMs, firstDate, lastDate, timeZone};
}

function listRelativeAlarms({reminder, target}, {firstDate, lastDate, timeZone}) {
  const rangeEnd = addDays(lastDate, countOffsetDays(reminder.offsetMinutes) + 2);
  return expandOccurrences([target], {rangeStart: firstDate, rangeEnd, timeZone}).map(
    occurrence => ({
      occurrence,
      fireAtMs: Date.parse(getRelativeFireAt(occurrence, reminder.offsetMinutes, timeZone)),
      expiresAtMs: Date.parse(getSpanInstants(occurrence, timeZone).end),
    }),
  );
}

/** A repeating reminder of an event stops after the event's last day. */
function getLastRepeatDate({reminder, target}, {lastDate, timeZone}) {
  // The rules check another member's `lastEnd` only by pattern.
  if (reminder.targetType !== 'event' || Number.isNaN(Date.parse(target.lastEnd))) {
    return lastDate;
  }
  const lastSpan = {allDay: target.allDay, start: target.lastEnd, end: target.lastEnd};
  return min([lastDate, getSpanDates(lastSpan, timeZone).lastDate]);
}

function isSkippedDate({reminder, skippedDates = []}, date) {
  return reminder.repeat !== 'none' && skippedDates.includes(date);
}

function listAbsoluteAlarms(entry, range) {
  const {reminder} = entry;
  if (reminder.repeat === 'none') {
    return [{fireAtMs: Date.parse(reminder.fireAt), expiresAtMs: Infinity}];
  }
  const intervalDays = REPEAT_INTERVAL_DAYS[reminder.repeat];
  const {date, time} = getReminderWallClock(reminder, range.timeZone);
  const getIndex = otherDate => Math.floor(countDaysBetween(date, otherDate) / intervalDays);
  const getDate = index => addDays(date, index * intervalDays);
  const getFireAtMs = index =>
    Date.parse(fromWallClock({date: getDate(index), time}, range.timeZone));

  // An alarm is due until the next one fires, so the one before `firstDate` can still be due.
  const firstIndex = Math.max(getIndex(range.firstDate) - 1, 0);
  const lastIndex = getIndex(getLastRepeatDate(entry, range));
  const alarms = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    if (!isSkippedDate(entry, getDate(index))) {
      alarms.push({fireAtMs: getFireAtMs(index), expiresAtMs: getFireAtMs(index + 1)});
    }
  }
  return alarms;
}

function buildAlarm(entry, fields) {
  return {...entry, ...fields, id: `${entry.reminder.id}-${entry.target.id}-${fields.fireAtMs}`};
}

/** Returns the undismissed alarms of `entry` that are due at any time in `range`, earliest first. */
function listAlarms(entry, range) {
  const {reminder} = entry;
  const dismissedUntilMs = reminder.dismissedUntil ? Date.parse(reminder.dismissedUntil) : 0;
  const alarms = isRelativeReminder(reminder)
    ? listRelativeAlarms(entry, range)
    : listAbsoluteAlarms(entry, range);
  return alarms
    .filter(({fireAtMs}) => fireAtMs > dismissedUntilMs && fireAtMs <= range.endMs)
    .filter(({expiresAtMs}) => expiresAtMs > range.startMs)
    .map(fields => buildAlarm(entry, fields));
}

/** Returns the alarm that ends the snooze of `entry`, or null. A snooze is void once its event has moved away. */
function findSnoozedAlarm(entry, timeZone) {
  const {snoozedUntil} = entry.reminder;
  if (!snoozedUntil || isSkippedDate(entry, toWallClock(snoozedUntil, timeZone).date)) {
    return null;
  }
  const fireAtMs = Date.parse(snoozedUntil);
  const alarm = listAlarms(entry, createRange(fireAtMs, fireAtMs, timeZone)).at(-1);
  return alarm ? buildAlarm(alarm, {fireAtMs}) : null;
}

function findDueAlarm(entry, range) {
  const alarm = listAlarms(entry, range).at(-1);
  const snoozedAlarm = alarm && findSnoozedAlarm(entry, range.timeZone);
  if (!snoozedAlarm || snoozedAlarm.fireAtMs < alarm.fireAtMs) {
    return alarm;
  }
  return snoozedAlarm.fireAtMs <= range.startMs ? snoozedAlarm : null;
}

/** Returns at most one due alarm per entry, latest first. */
export function listDueAlarms(entries, {nowMs, timeZone}) {
  const range = createRange(nowMs, nowMs, timeZone);
  const alarms = entries.map(entry => findDueAlarm(entry, range)).filter(Boolean);
  return sortBy(alarms, [alarm => -alarm.fireAtMs, 'id']);
}

function listFutureAlarms(entry, range) {
  const alarms = [...listAlarms(entry, range), findSnoozedAlarm(entry, range.timeZone)];
  return uniqBy(
    alarms.filter(alarm => alarm && alarm.fireAtMs > range.startMs),
    'id',
  );
}

/** Returns the nearest `maxCount` alarms after `nowMs`, earliest first. */
export function listUpcomingAlarms(entries, {nowMs, timeZone, maxCount}) {
  let alarms = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const range = createRange(nowMs, nowMs + dayCount * DAY_MS, timeZone);
    alarms = entries.flatMap(entry => listFutureAlarms(entry, range));
    if (alarms.length >= maxCount) {
      break;
    }
  }
  return sortBy(alarms, ['fireAtMs', 'id']).slice(0, maxCount);
}
