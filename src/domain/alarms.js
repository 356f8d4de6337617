// An alarm is one firing of a reminder: `{id, reminder, target, fireAtMs, expiresAtMs, occurrence?}`. It is due from
// `fireAtMs` until it is dismissed or expires. Alarms are computed from the target's current state and never stored, so
// they follow an event whoever moves it. An entry is `{reminder, target}`.
import sortBy from 'lodash-es/sortBy.js';
import {addDays, countDaysBetween, DAY_MS} from '../../functions/shared/dates.js';
import {fromWallClock, toWallClock} from '../../functions/shared/timeZones.js';
import {expandOccurrences} from './recurrence.js';
import {
  countOffsetDays,
  getRelativeFireAt,
  getReminderWallClock,
  isRelativeReminder,
} from './reminders.js';
import {getSpanInstants} from './timeSpans.js';

const REPEAT_INTERVAL_DAYS = {daily: 1, weekly: 7};

/** The lengths of the ranges in which `listUpcomingAlarms` looks, so that a daily series is not expanded for years. */
const SEARCH_DAY_COUNTS = [7, 60, 5 * 366];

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

function listAbsoluteAlarms({reminder}, {firstDate, lastDate, timeZone}) {
  if (reminder.repeat === 'none') {
    return [{fireAtMs: Date.parse(reminder.fireAt), expiresAtMs: Infinity}];
  }
  const intervalDays = REPEAT_INTERVAL_DAYS[reminder.repeat];
  const {date, time} = getReminderWallClock(reminder, timeZone);
  const getIndex = otherDate => Math.floor(countDaysBetween(date, otherDate) / intervalDays);
  const getFireAtMs = index =>
    Date.parse(fromWallClock({date: addDays(date, index * intervalDays), time}, timeZone));

  const alarms = [];
  // The alarm before the one of `firstDate` is due until that one fires.
  for (let index = Math.max(getIndex(firstDate) - 1, 0); index <= getIndex(lastDate); index += 1) {
    alarms.push({fireAtMs: getFireAtMs(index), expiresAtMs: getFireAtMs(index + 1)});
  }
  return alarms;
}

function buildAlarm(entry, fields) {
  return {...entry, ...fields, id: `${entry.reminder.id}-${fields.fireAtMs}`};
}

/** Returns the undismissed alarms of `entry` that are due at any time from `startMs` to `endMs`, earliest first. */
function listAlarms(entry, {startMs, endMs, timeZone}) {
  const {reminder} = entry;
  const dismissedUntilMs = reminder.dismissedUntil ? Date.parse(reminder.dismissedUntil) : 0;
  const dates = {
    firstDate: toWallClock(startMs, timeZone).date,
    lastDate: toWallClock(endMs, timeZone).date,
    timeZone,
  };
  const alarms = isRelativeReminder(reminder)
    ? listRelativeAlarms(entry, dates)
    : listAbsoluteAlarms(entry, dates);
  return alarms
    .filter(({fireAtMs}) => fireAtMs > dismissedUntilMs && fireAtMs <= endMs)
    .filter(({expiresAtMs}) => expiresAtMs > startMs)
    .map(fields => buildAlarm(entry, fields));
}

/** Returns the latest alarm of `entry` that has fired and not expired at `timeMs`, snoozed or not, or null. */
export function findAlarmAt(entry, timeMs, timeZone) {
  return listAlarms(entry, {startMs: timeMs, endMs: timeMs, timeZone}).at(-1) ?? null;
}

/** Returns the alarm that ends the snooze of `entry`, or null. A snooze is void once its event has moved away. */
function findSnoozedAlarm(entry, timeZone) {
  const {snoozedUntil} = entry.reminder;
  const alarm = snoozedUntil ? findAlarmAt(entry, Date.parse(snoozedUntil), timeZone) : null;
  return alarm && buildAlarm(alarm, {fireAtMs: Date.parse(snoozedUntil)});
}

function findDueAlarm(entry, {nowMs, timeZone}) {
  const alarm = findAlarmAt(entry, nowMs, timeZone);
  const snoozedAlarm = alarm && findSnoozedAlarm(entry, timeZone);
  if (!snoozedAlarm || snoozedAlarm.fireAtMs < alarm.fireAtMs) {
    return alarm;
  }
  return snoozedAlarm.fireAtMs <= nowMs ? snoozedAlarm : null;
}

/** Returns at most one due alarm per entry, latest first. */
export function listDueAlarms(entries, clock) {
  const alarms = entries.map(entry => findDueAlarm(entry, clock)).filter(Boolean);
  return sortBy(alarms, [alarm => -alarm.fireAtMs, 'id']);
}

function listFutureAlarms(entry, {nowMs, endMs, timeZone}) {
  const snoozedAlarm = findSnoozedAlarm(entry, timeZone);
  const alarms = listAlarms(entry, {startMs: nowMs, endMs, timeZone}).filter(
    alarm => alarm.id !== snoozedAlarm?.id,
  );
  return [snoozedAlarm, ...alarms].filter(alarm => alarm?.fireAtMs > nowMs);
}

/** Returns the nearest `maxCount` alarms after `nowMs`, earliest first. */
export function listUpcomingAlarms(entries, {nowMs, timeZone, maxCount}) {
  let alarms = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const range = {nowMs, endMs: nowMs + dayCount * DAY_MS, timeZone};
    alarms = entries.flatMap(entry => listFutureAlarms(entry, range));
    if (alarms.length >= maxCount) {
      break;
    }
  }
  return sortBy(alarms, ['fireAtMs', 'id']).slice(0, maxCount);
}
