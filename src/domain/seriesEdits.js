// Each function returns the fields to store for one kind of edit. An edit's scope is `occurrence`, `following` (that
// occurrence and the later ones) or `series`.
import pickBy from 'lodash/pickBy.js';
import {addDays, countDaysBetween} from '../../functions/shared/dates.js';
import {MAX_SERIES_EXCEPTIONS} from '../../functions/shared/limits.js';
import {findOccurrence, isRuleStart} from './recurrence.js';
import {listRuleDates} from './recurrenceRules.js';
import {formatUntilPart} from './repeatSettings.js';
import {
  getDateOfStart,
  getOccurrenceBounds,
  getStartOnDate,
  isRepeating,
  readSeries,
} from './series.js';

/** Returns the scopes in which the occurrence of the repeating `event` at `originalStart` can be edited or deleted. */
export function listEditScopes(event, originalStart) {
  const exceptionStarts = new Set([...Object.keys(event.exceptions ?? {}), originalStart]);
  return [
    exceptionStarts.size <= MAX_SERIES_EXCEPTIONS && 'occurrence',
    originalStart !== event.start && isRuleStart(event, originalStart) && 'following',
    'series',
  ].filter(Boolean);
}

export function overrideOccurrence({exceptions}, originalStart, fields) {
  return {
    exceptions: {...exceptions, [originalStart]: {...exceptions?.[originalStart], ...fields}},
  };
}

export function cancelOccurrence({exceptions}, originalStart) {
  return {exceptions: {...exceptions, [originalStart]: {cancelled: true}}};
}

function replaceRuleEnd(rrule, endPart) {
  const otherParts = rrule.split(';').filter(part => part && !/^(COUNT|UNTIL)=/i.test(part));
  return [...otherParts, endPart].join(';');
}

function filterStoredStarts(event, predicate) {
  const {rdates, exceptions} = readSeries(event);
  return {
    rdates: rdates.filter(predicate),
    exceptions: pickBy(exceptions, (_, start) => predicate(start)),
  };
}

/** Ends `event` before its occurrence at `originalStart`. */
export function truncateSeries(event, originalStart) {
  const lastDate = addDays(getDateOfStart(event, originalStart), -1);
  const {timeZone} = readSeries(event);
  return {
    rrule: replaceRuleEnd(event.rrule, formatUntilPart(lastDate, {allDay: event.allDay, timeZone})),
    ...filterStoredStarts(event, start => start < originalStart),
  };
}

/** Returns `event` reduced to the occurrences that `truncateSeries` removes. */
export function sliceSeries(event, originalStart) {
  const {rule} = readSeries(event);
  let {rrule} = event;
  if (rule.count) {
    const date = getDateOfStart(event, originalStart);
    const earlierCount = listRuleDates(rule, addDays(rule.startDate, 1), date).length;
    rrule = replaceRuleEnd(rrule, `COUNT=${rule.count - earlierCount}`);
  }
  return {
    ...event,
    ...getOccurrenceBounds(event, originalStart),
    ...filterStoredStarts(event, start => start >= originalStart),
    rrule,
  };
}

/**
 * Gives `event` the time span, `rrule` and `rdates` of `schedule`. Exceptions are keyed by start, so each one moves to
 * the new start on its date, or else by as many days as the series moved. It is dropped if neither is an occurrence.
 */
export function rescheduleSeries(event, schedule) {
  if (!isRepeating(event) || !isRepeating(schedule)) {
    return {...schedule, exceptions: null};
  }
  const dayShift = countDaysBetween(
    getDateOfStart(event, event.start),
    getDateOfStart(schedule, schedule.start),
  );

  function moveStart(start, dayCount) {
    const date = getDateOfStart(event, start);
    const hasOwnTime = !schedule.allDay && getStartOnDate(event, date) !== start;
    return hasOwnTime ? start : getStartOnDate(schedule, addDays(date, dayCount));
  }

  // A series that merely starts later keeps its dates, and they must not inherit the exceptions of earlier ones.
  function isShiftedToNewDate(start) {
    const shiftedDate = addDays(getDateOfStart(event, start), dayShift);
    return !isRuleStart(event, getStartOnDate(event, shiftedDate));
  }

  const rdates = schedule.rdates
    ? readSeries(event).rdates.map(start => moveStart(start, 0))
    : null;
  const nextSeries = {...schedule, rdates};
  const exceptions = {};
  for (const [start, exception] of Object.entries(readSeries(event).exceptions)) {
    const sameDateStart = moveStart(start, 0);
    const shiftedStart = moveStart(start, dayShift);
    if (findOccurrence(nextSeries, sameDateStart)) {
      exceptions[sameDateStart] = exception;
    } else if (findOccurrence(nextSeries, shiftedStart) && isShiftedToNewDate(start)) {
      exceptions[shiftedStart] = exception;
    }
  }
  return {...nextSeries, exceptions};
}
