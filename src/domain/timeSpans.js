// A time span is `{start, end, allDay, timeZone}`: two instants, or two dates with an exclusive end.
import {
  addDays,
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  HOUR_MS,
} from '../../functions/shared/dates.js';
import {fromWallClock, getDayStartInstant, toWallClock} from '../../functions/shared/timeZones.js';

export const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const MAX_SHORT_SPAN_MINUTES = 12 * 60;

export function pickTimeSpan({start, end, allDay, timeZone}) {
  return {start, end, allDay, timeZone};
}

/** Returns the first and last date on which `span` shows in `timeZone`. An end at midnight adds no day. */
export function getSpanDates(span, timeZone) {
  if (span.allDay) {
    return {firstDate: span.start, lastDate: addDays(span.end, -1)};
  }
  return {
    firstDate: toWallClock(span.start, timeZone).date,
    lastDate: toWallClock(Date.parse(span.end) - 1, timeZone).date,
  };
}

/** Returns `{start, end}` as instants. An all-day span covers whole days of `timeZone`. */
export function getSpanInstants(span, timeZone) {
  if (span.allDay) {
    return {
      start: getDayStartInstant(span.start, timeZone),
      end: getDayStartInstant(span.end, timeZone),
    };
  }
  return {start: span.start, end: span.end};
}

export function createTimedSpan({date, time, durationMinutes, timeZone}) {
  const start = fromWallClock({date, time}, timeZone);
  return {allDay: false, start, end: addMinutes(start, durationMinutes), timeZone};
}

/** Returns the `{date, time}` of the next full hour after `nowMs`. */
export function getNextFullHour(nowMs, timeZone) {
  const {date, time} = toWallClock(nowMs + HOUR_MS, timeZone);
  return {date, time: `${time.slice(0, 2)}:00`};
}

/** Returns the `{date, time}` that a form shows for each end of `span`. An all-day end shows as its last day. */
export function getSpanWallClocks(span, timeZone) {
  if (span.allDay) {
    return {start: {date: span.start}, end: {date: addDays(span.end, -1)}};
  }
  return {start: toWallClock(span.start, timeZone), end: toWallClock(span.end, timeZone)};
}

/** Moves the start of `span` to `wallClock` and keeps its length. */
export function moveSpanStart(span, wallClock, timeZone) {
  if (span.allDay) {
    return {
      ...span,
      start: wallClock.date,
      end: addDays(wallClock.date, countDaysBetween(span.start, span.end)),
    };
  }
  const start = fromWallClock(wallClock, timeZone);
  return {...span, start, end: addMinutes(start, countMinutesBetween(span.start, span.end))};
}

/** Sets the start of `span`. A valid span keeps its length; an inverted one keeps its end, so that this can repair it. */
export function setSpanStart(span, wallClock, timeZone) {
  const movedSpan = moveSpanStart(span, wallClock, timeZone);
  return span.end > span.start ? movedSpan : {...movedSpan, end: span.end};
}

function isShortSpan({start, end}) {
  return countMinutesBetween(start, end) <= MAX_SHORT_SPAN_MINUTES;
}

/** Returns the first instant after `instant` at which the clock shows `time`. */
function findNextInstantAt(time, instant, timeZone) {
  const wallClock = toWallClock(instant, timeZone);
  const date = time > wallClock.time ? wallClock.date : addDays(wallClock.date, 1);
  return fromWallClock({date, time}, timeZone);
}

/** Sets the end of `span`. A new time alone moves the end across midnight if that keeps a short span short. */
export function setSpanEnd(span, wallClock, timeZone) {
  if (span.allDay) {
    return {...span, end: addDays(wallClock.date, 1)};
  }
  const isDateUnchanged = wallClock.date === toWallClock(span.end, timeZone).date;
  const shortestSpan = {...span, end: findNextInstantAt(wallClock.time, span.start, timeZone)};
  return isDateUnchanged && isShortSpan(span) && isShortSpan(shortestSpan)
    ? shortestSpan
    : {...span, end: fromWallClock(wallClock, timeZone)};
}

/** Converts `span` between timed and all-day, on the same dates. */
export function setSpanAllDay(span, allDay, timeZone) {
  const {firstDate, lastDate} = getSpanDates(span, timeZone);
  if (allDay) {
    return {...span, allDay, start: firstDate, end: addDays(lastDate, 1)};
  }
  return {
    allDay,
    start: fromWallClock({date: firstDate, time: DEFAULT_START_TIME}, timeZone),
    end: fromWallClock({date: lastDate, time: DEFAULT_END_TIME}, timeZone),
    timeZone,
  };
}
