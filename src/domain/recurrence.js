// An occurrence is an event's fields with one occurrence's `start`, `end` and overrides, plus `originalStart`, the
// start that the series gives it and the key of its exception.
import sortBy from 'lodash/sortBy.js';
import {addDays, DAY_MS, isValidDate, toUtcDate} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {listRuleDates} from './recurrenceRules.js';
import {
  getDateOfStart,
  getOccurrenceBounds,
  getStartOnDate,
  isRepeating,
  readSeries,
} from './series.js';
import {getSpanInstants} from './timeSpans.js';

/** Bounds the occurrences of one series that can overlap a date, however long each one is. */
const MAX_LOOKBACK_MS = 366 * DAY_MS;

/** The lengths of the ranges in which `findNextOccurrence` looks. The last one reaches the next 29 February. */
const SEARCH_DAY_COUNTS = [31, 366, 8 * 366];

/** Both arguments have a `start` and an exclusive `end`, all of them dates or all of them instants. */
export function isOverlapping({start, end}, bounds) {
  return start < bounds.end && (end > bounds.start || start === bounds.start);
}

/** Returns the starts that the rule of `event` gives on the dates from which an occurrence can overlap `bounds`. */
function listRuleStarts(event, bounds) {
  const {rule, timeZone} = readSeries(event);
  if (!rule) {
    return [];
  }
  const durationMs = Math.min(Date.parse(event.end) - Date.parse(event.start), MAX_LOOKBACK_MS);
  const [firstDate, lastDate] = [
    Date.parse(bounds.start) - durationMs,
    Date.parse(bounds.end) - 1,
  ].map(epochMs => (event.allDay ? toUtcDate(epochMs) : toWallClock(epochMs, timeZone).date));
  return listRuleDates(rule, firstDate, lastDate).map(date => getStartOnDate(event, date));
}

function buildOccurrence(event, originalStart) {
  const {exceptions, timeZone} = readSeries(event);
  return {
    ...event,
    ...getOccurrenceBounds(event, originalStart),
    ...exceptions[originalStart],
    timeZone,
    originalStart,
  };
}

/** Returns the original starts that need no rule: the event's own, its `rdates` and those of moved occurrences. */
function listStoredStarts(event) {
  const {rdates, exceptions} = readSeries(event);
  const movedStarts = Object.keys(exceptions).filter(start => exceptions[start].start);
  return [event.start, ...rdates, ...movedStarts];
}

/**
 * Returns the occurrences of `events` that overlap the dates from `rangeStart` to the exclusive `rangeEnd` in
 * `timeZone`, in order of start with all-day ones first. A series repeats in its own zone.
 */
export function expandOccurrences(events, {rangeStart, rangeEnd, timeZone}) {
  const dateBounds = {allDay: true, start: rangeStart, end: rangeEnd};
  const instantBounds = getSpanInstants(dateBounds, timeZone);
  const getBounds = span => (span.allDay ? dateBounds : instantBounds);

  const occurrences = events.filter(readSeries).flatMap(event => {
    const starts = new Set([
      ...listStoredStarts(event),
      ...listRuleStarts(event, getBounds(event)),
    ]);
    return [...starts]
      .map(originalStart => buildOccurrence(event, originalStart))
      .filter(
        occurrence => !occurrence.cancelled && isOverlapping(occurrence, getBounds(occurrence)),
      );
  });
  return sortSpans(occurrences, timeZone);
}

/** Sorts titled time spans by their start in `timeZone`, with all-day ones first. */
export function sortSpans(spans, timeZone) {
  return sortBy(spans, [
    span => getSpanInstants(span, timeZone).start,
    span => !span.allDay,
    'title',
  ]);
}

/** Returns whether the rule of `event` gives an occurrence at `start`. */
export function isRuleStart(event, start) {
  const {rule} = readSeries(event);
  if (!rule || start.length !== event.start.length) {
    return false;
  }
  const date = getDateOfStart(event, start);
  return getStartOnDate(event, date) === start && listRuleDates(rule, date, date).length > 0;
}

/** Returns the occurrence of `event` with `originalStart`, or null if it is cancelled or the event has none. */
export function findOccurrence(event, originalStart) {
  const isInSeries =
    readSeries(event) &&
    (listStoredStarts(event).includes(originalStart) || isRuleStart(event, originalStart));
  const occurrence = isInSeries ? buildOccurrence(event, originalStart) : null;
  return occurrence?.cancelled ? null : occurrence;
}

/** Returns the first occurrence of `event` on or after `date` in `timeZone`, or null. */
function findNextOccurrence(event, date, timeZone) {
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const range = {rangeStart: date, rangeEnd: addDays(date, dayCount), timeZone};
    const [occurrence] = expandOccurrences([event], range);
    if (occurrence) {
      return occurrence;
    }
  }
  return null;
}

/**
 * Returns the occurrence that a link to `originalStart` means after `event` may have moved: that one, or else the next
 * from its date. Returns null if it was cancelled or the series now ends before it.
 */
export function findClosestOccurrence(event, originalStart) {
  const series = readSeries(event);
  if (!series || series.exceptions[originalStart]?.cancelled) {
    return null;
  }
  if (!isRepeating(event)) {
    return findOccurrence(event, event.start);
  }
  const date = isValidDate(originalStart)
    ? originalStart
    : toWallClock(originalStart, series.timeZone).date;
  return findOccurrence(event, originalStart) ?? findNextOccurrence(event, date, series.timeZone);
}

/** Returns the occurrence closest to `occurrenceStart`; without it, the next from `today` or else the first. Can be null. */
export function findShownOccurrence(event, occurrenceStart, today) {
  if (occurrenceStart) {
    return findClosestOccurrence(event, occurrenceStart);
  }
  const series = readSeries(event);
  return (
    series &&
    (findNextOccurrence(event, today, series.timeZone) ??
      findNextOccurrence(event, series.wallClock.date, series.timeZone))
  );
}

/** Returns false for a series that ends and whose every occurrence is cancelled. */
export function hasOccurrences(event) {
  const {rule, exceptions} = readSeries(event);
  const isLive = start => !exceptions[start]?.cancelled;
  if (listStoredStarts(event).some(isLive)) {
    return true;
  }
  if (!rule) {
    return false;
  }
  // Listing every date comes last, because the end can be decades away.
  return (
    !rule.lastDate ||
    Boolean(findNextOccurrence(event, rule.startDate, 'UTC')) ||
    listRuleDates(rule, rule.startDate, rule.lastDate).some(date =>
      isLive(getStartOnDate(event, date)),
    )
  );
}

/** Returns whether `occurrence` blocks its time. Without `isFree`, an all-day event is free and a timed one busy. */
export function isBusy(occurrence) {
  return !(occurrence.isFree ?? occurrence.allDay);
}
