import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import keyBy from 'lodash-es/keyBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import {addDays, addMonths, getMonthStart} from '../../functions/shared/dates.js';
import {expandOccurrences} from '../domain/recurrence.js';
import {ANY_MONTH} from './recordIndexes.js';
import {selectRecords, selectRecordsWhere} from './records.js';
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

function selectReadableOccurrences(state, rangeStart, rangeEnd, timeZone) {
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

/**
 * `selectOccurrences(state, rangeStart, rangeEnd, timeZone)` is the user's calendar, as `expandOccurrences` returns it.
 * A confirmed plan appears once, as the user's own copy if there is one, and not at all if the user is not going.
 */
export const selectOccurrences = createSelector(
  [selectReadableOccurrences, selectRequestsById, selectUserId],
  (occurrences, requestsById, userId) => {
    const planCopies = occurrences.filter(
      ({sourceRequestId, ownerId}) =>
        sourceRequestId &&
        (ownerId === userId || isPlanShown(requestsById[sourceRequestId], userId)),
    );
    const ownFirst = sortBy(planCopies, ({ownerId}) => ownerId !== userId);
    const shownCopies = new Set(uniqBy(ownFirst, 'sourceRequestId'));
    return occurrences.filter(
      occurrence => !occurrence.sourceRequestId || shownCopies.has(occurrence),
    );
  },
);
