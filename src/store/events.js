import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {addDays, addMonths, countDaysBetween, getMonthStart} from '../../functions/shared/dates.js';
import {expandOccurrences, isBusy, isOverlapping} from '../domain/recurrence.js';
import {isValidSpan} from '../domain/series.js';
import {getSpanDates, getSpanInstants} from '../domain/timeSpans.js';
import {ANY_MONTH} from './recordIndexes.js';
import {selectHasOwnRecords, selectRecords, selectRecordsWhere} from './records.js';
import {selectIsSourceLoaded} from './syncStatus.js';
import {selectUserId} from './users.js';

/** Returns the `month` index values of a date range. They are UTC months, so the range is a day wider at each end. */
function listIndexMonths(rangeStart, rangeEnd) {
  const months = [ANY_MONTH];
  let monthStart = getMonthStart(addDays(rangeStart, -1));
  while (monthStart <= rangeEnd) {
    months.push(monthStart.slice(0, 7));
    monthStart = addMonths(monthStart, 1);
  }
  return months;
}

const expandBuckets = weakMapMemoize((rangeStart, rangeEnd, timeZone, ...buckets) =>
  expandOccurrences([...new Set(buckets.flat())], {rangeStart, rangeEnd, timeZone}),
);

/** As `selectOccurrences`, but with every attendee's copy of a plan. */
export function selectReadableOccurrences(state, rangeStart, rangeEnd, timeZone) {
  const buckets = listIndexMonths(rangeStart, rangeEnd).map(month =>
    selectRecordsWhere(state, 'events', 'month', month),
  );
  return expandBuckets(rangeStart, rangeEnd, timeZone, ...buckets);
}

const selectRequestsById = createSelector(
  [state => selectRecords(state, 'planRequests')],
  requests => keyBy(requests, 'id'),
);

/** Returns whether another member's copy of the plan `request` belongs in the calendar of `userId`. */
function isPlanShown(request, userId) {
  if (!request || request.state === 'cancelled') {
    return false;
  }
  const wasAsked = request.creatorId === userId || request.inviteeIds.includes(userId);
  return !wasAsked || request.attendeeIds.includes(userId);
}

/** Keeps at most one copy of each plan in `events`, which are events or their occurrences. */
function omitExtraPlanCopies(events, requestsById, userId) {
  const planCopies = events.filter(
    ({sourceRequestId, ownerId}) =>
      sourceRequestId && (ownerId === userId || isPlanShown(requestsById[sourceRequestId], userId)),
  );
  const ownFirst = sortBy(planCopies, ({ownerId}) => ownerId !== userId);
  const shownCopies = new Set(uniqBy(ownFirst, 'sourceRequestId'));
  return events.filter(event => !event.sourceRequestId || shownCopies.has(event));
}

/**
 * `selectOccurrences(state, rangeStart, rangeEnd, timeZone)` is the user's calendar, as `expandOccurrences` returns it.
 * A confirmed plan appears once, as the user's own copy if there is one, and not at all if the user is not going.
 */
export const selectOccurrences = createSelector(
  [selectReadableOccurrences, selectRequestsById, selectUserId],
  omitExtraPlanCopies,
);

/** The events whose occurrences make up the user's calendar, unordered. */
export const selectCalendarEvents = createSelector(
  [state => selectRecords(state, 'events'), selectRequestsById, selectUserId],
  omitExtraPlanCopies,
);

/** A proposal can be of any length, and only this many of its days are checked for a clash. */
const MAX_CONFLICT_DAYS = 366;

/**
 * The user's own busy occurrences that overlap `proposal`, apart from the plan of the optional `requestId`. It is
 * null while that is unknown, as before the user's events have loaded. The result is not memoised.
 */
export function selectConflicts(state, {proposal, requestId, timeZone}) {
  const userId = selectUserId(state);
  if (!selectIsSourceLoaded(state, 'events', 'ownerId', userId) || !isValidSpan(proposal)) {
    return null;
  }
  const {firstDate, lastDate} = getSpanDates(proposal, timeZone);
  const dayCount = Math.min(countDaysBetween(firstDate, lastDate) + 1, MAX_CONFLICT_DAYS);
  const bounds = getSpanInstants(proposal, timeZone);
  return selectOccurrences(state, firstDate, addDays(firstDate, dayCount), timeZone).filter(
    occurrence =>
      occurrence.ownerId === userId &&
      (!requestId || occurrence.sourceRequestId !== requestId) &&
      isBusy(occurrence) &&
      isOverlapping(getSpanInstants(occurrence, timeZone), bounds),
  );
}

export function selectHasOwnEvents(state) {
  return selectHasOwnRecords(state, 'events');
}
