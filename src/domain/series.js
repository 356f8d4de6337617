// Reads the repeat fields of an event. The security rules check only their types and sizes, so another member's event
// can hold anything in them, and whatever is malformed is left out here.
import pickBy from 'lodash/pickBy.js';
import {isValidBound, toInstant, toUtcDate} from '../../functions/shared/dates.js';
import {
  fromWallClock,
  getSupportedTimeZone,
  toWallClock,
} from '../../functions/shared/timeZones.js';
import {parseRule} from './recurrenceRules.js';

/** The `lastEnd` of a series without an end. */
const ENDLESS_LAST_END = '9999-12-31';

const OVERRIDE_FIELD_TYPES = {
  title: 'string',
  place: 'string',
  lat: 'number',
  lng: 'number',
  note: 'string',
  isFree: 'boolean',
};

const seriesCache = new WeakMap();

export function isRepeating(event) {
  return Boolean(event.rrule) || event.rdates?.length > 0;
}

/** Returns the ID that reminders of `event` target. The parts of a split series share the original event's ID. */
export function getSeriesId(event) {
  return event.seriesId ?? event.id;
}

export function isValidSpan({start, end, allDay}) {
  return isValidBound(start, allDay) && isValidBound(end, allDay) && end >= start;
}

/** Returns the `start` and `end` of the occurrence of `event` that begins at `start`. */
export function getOccurrenceBounds(event, start) {
  const endMs = Date.parse(start) + Date.parse(event.end) - Date.parse(event.start);
  return {start, end: event.allDay ? toUtcDate(endMs) : toInstant(endMs)};
}

function readOverrideSpan(event, originalStart, exception) {
  const allDay = Boolean(exception.allDay ?? event.allDay);
  const start = exception.start ?? originalStart;
  if (!(exception.start || exception.end) || !isValidBound(start, allDay)) {
    return null;
  }
  const span = {allDay, start, end: exception.end ?? getOccurrenceBounds(event, start).end};
  return isValidSpan(span) ? span : null;
}

function readException(event, originalStart, exception) {
  if (exception.cancelled) {
    return {cancelled: true};
  }
  const fields = pickBy(
    exception,
    (value, name) =>
      typeof value === OVERRIDE_FIELD_TYPES[name] ||
      (value === null && name !== 'title' && Object.hasOwn(OVERRIDE_FIELD_TYPES, name)),
  );
  return {...fields, ...readOverrideSpan(event, originalStart, exception)};
}

function buildSeries(event) {
  const timeZone = getSupportedTimeZone(event.timeZone);
  const wallClock = event.allDay ? {date: event.start} : toWallClock(event.start, timeZone);
  const exceptionEntries = Object.entries((isRepeating(event) && event.exceptions) || {})
    .filter(([originalStart, exception]) => exception && isValidBound(originalStart, event.allDay))
    .map(([originalStart, exception]) => [
      originalStart,
      readException(event, originalStart, exception),
    ]);
  return {
    timeZone,
    wallClock,
    rule: event.rrule ? parseRule(event.rrule, wallClock, timeZone) : null,
    rdates: Array.from(event.rdates ?? []).filter(start => isValidBound(start, event.allDay)),
    exceptions: Object.fromEntries(exceptionEntries),
  };
}

/**
 * Returns the valid `{timeZone, wallClock, rule, rdates, exceptions}` of `event`, or null if its own time span is
 * invalid. `rule` is null without a usable rule. An exception that moves its occurrence has `start`, `end` and `allDay`.
 */
export function readSeries(event) {
  if (!seriesCache.has(event)) {
    seriesCache.set(event, isValidSpan(event) ? buildSeries(event) : null);
  }
  return seriesCache.get(event);
}

/** Returns the start of an occurrence of `event` on `date`, a date in the event's own zone. */
export function getStartOnDate(event, date) {
  if (event.allDay) {
    return date;
  }
  const {wallClock, timeZone} = readSeries(event);
  if (date === wallClock.date) {
    return event.start;
  }
  const start = fromWallClock({date, time: wallClock.time}, timeZone);
  // A wall-clock time has no seconds, but an imported start can, and the keys of its exceptions then have them too.
  return start.slice(0, 17) + event.start.slice(17);
}

/** Returns the date of `start`, an occurrence's original start, in the zone of `event`. */
export function getDateOfStart(event, start) {
  return event.allDay ? start : toWallClock(start, readSeries(event).timeZone).date;
}

/** Returns the `lastEnd` to store with `event`: no occurrence, moved ones included, ends after it. */
export function computeLastEnd(event) {
  const {rule, rdates, exceptions} = readSeries(event);
  if (rule && !rule.lastDate) {
    return ENDLESS_LAST_END;
  }
  const starts = rule ? [...rdates, getStartOnDate(event, rule.lastDate)] : rdates;
  const ends = [
    event.end,
    ...starts.map(start => getOccurrenceBounds(event, start).end),
    ...Object.values(exceptions).map(exception => exception.end),
  ];
  return ends.filter(Boolean).sort().at(-1);
}
