// An interval is `{start, end}`: two instants, with an exclusive end. A list of busy intervals is sorted and disjoint.
import sortBy from 'lodash/sortBy.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import {DAY_MS, isValidInstant, toInstant} from '../../functions/shared/dates.js';
import {MAX_BUSY_INTERVALS} from '../../functions/shared/limits.js';
import {isBusy} from './recurrence.js';
import {getSpanInstants} from './timeSpans.js';

export const AVAILABILITY_DAYS = 56;

const MAX_CURRENT_AGE_MS = 7 * DAY_MS;

/** Sorts `intervals` and joins those that overlap or touch. Empty ones are dropped. */
export function mergeIntervals(intervals) {
  const merged = [];
  for (const {start, end} of sortBy(intervals, 'start')) {
    const last = merged.at(-1);
    if (last && start <= last.end) {
      last.end = end > last.end ? end : last.end;
    } else if (start < end) {
      merged.push({start, end});
    }
  }
  return merged;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(intervals, bounds) {
  return intervals
    .filter(({start, end}) => start < bounds.end && end > bounds.start)
    .map(({start, end}) => ({
      start: start > bounds.start ? start : bounds.start,
      end: end < bounds.end ? end : bounds.end,
    }));
}

export function hasOverlap(busyIntervals, {start, end}) {
  const nextInterval = busyIntervals[sortedLastIndexBy(busyIntervals, {end: start}, 'end')];
  return Boolean(nextInterval) && nextInterval.start < end;
}

export function listBusyIntervals(occurrences, timeZone) {
  return mergeIntervals(
    occurrences.filter(isBusy).map(occurrence => getSpanInstants(occurrence, timeZone)),
  );
}

/**
 * Returns the fields that a user publishes for their `occurrences`. The range is whole UTC days from `utcDate`, so it
 * reveals neither the user's zone nor the time of an edit. It ends early if `MAX_BUSY_INTERVALS` is reached.
 */
export function buildAvailabilityFields(occurrences, {utcDate, timeZone}) {
  const startMs = Date.parse(utcDate);
  const range = {start: toInstant(startMs), end: toInstant(startMs + AVAILABILITY_DAYS * DAY_MS)};
  const intervals = clipIntervals(listBusyIntervals(occurrences, timeZone), range);
  return {
    busyIntervals: intervals.slice(0, MAX_BUSY_INTERVALS),
    computedAt: range.start,
    rangeEnd: intervals[MAX_BUSY_INTERVALS]?.start ?? range.end,
  };
}

function isValidInterval(interval) {
  return [interval?.start, interval?.end].every(
    value => typeof value === 'string' && isValidInstant(value),
  );
}

/**
 * Returns the `{busyIntervals, knownRange}` of a stored availability, or null if it has no range yet or is malformed.
 * The rules cannot check the intervals.
 */
export function parseAvailability({busyIntervals, computedAt, rangeEnd}) {
  const knownRange = {start: computedAt, end: rangeEnd};
  return [knownRange, ...busyIntervals].every(isValidInterval) ? {busyIntervals, knownRange} : null;
}

/** Returns `current`, `stale` or `unknown` for a member whose published times cover `knownRange`, which can be null. */
export function getAvailabilityStatus(knownRange, utcDate) {
  if (!knownRange) {
    return 'unknown';
  }
  const ageMs = Date.parse(utcDate) - Date.parse(knownRange.start);
  return ageMs > MAX_CURRENT_AGE_MS ? 'stale' : 'current';
}

/** Returns the parts of `bounds` in which a gap between a schedule's busy intervals does not mean free. */
export function listUnknownIntervals({status, knownRange}, bounds) {
  if (status !== 'current') {
    return [bounds];
  }
  return clipIntervals(
    [
      {start: bounds.start, end: knownRange.start},
      {start: knownRange.end, end: bounds.end},
    ],
    bounds,
  );
}
