// A schedule is what the device knows of one member's time: `{userId, status, busyIntervals, knownRange}`.
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import {addDays} from '../../functions/shared/dates.js';
import {
  AVAILABILITY_DAYS,
  buildAvailabilityFields,
  clipIntervals,
  getAvailabilityStatus,
  listBusyIntervals,
  mergeIntervals,
  parseAvailability,
} from '../domain/availability.js';
import {getSpanInstants} from '../domain/timeSpans.js';
import {selectMembers} from './circles.js';
import {selectReadableOccurrences} from './events.js';
import {selectRecords, selectRecordsWhere} from './records.js';
import {selectIsSourceLoaded} from './syncStatus.js';
import {selectUserId} from './users.js';

const getParsedAvailability = weakMapMemoize(parseAvailability);

/** The user's availability records for which sharing is on. */
export const selectSharedAvailability = createSelector(
  [state => selectRecords(state, 'availability'), selectUserId],
  (records, userId) => records.filter(record => record.userId === userId && record.circleId),
);

/** `selectAvailabilityFields(state, utcDate, timeZone)` is what the user's availability records should hold. */
export const selectAvailabilityFields = createSelector(
  [
    // The published range is in UTC days, so the local range is a day wider at each end.
    (state, utcDate, timeZone) =>
      selectReadableOccurrences(
        state,
        addDays(utcDate, -1),
        addDays(utcDate, AVAILABILITY_DAYS + 1),
        timeZone,
      ),
    selectUserId,
    (state, utcDate) => utcDate,
    (state, utcDate, timeZone) => timeZone,
  ],
  (occurrences, userId, utcDate, timeZone) =>
    buildAvailabilityFields(
      occurrences.filter(({ownerId}) => ownerId === userId),
      {utcDate, timeZone},
    ),
);

/**
 * `selectSchedules(state, circleId, query)` is the schedule of each member. `query` is a memoised `{rangeStart,
 * rangeEnd, timeZone, utcDate}`. A member's readable events count too, because the server can confirm a plan while that
 * member's phone publishes nothing.
 */
export const selectSchedules = createSelector(
  [
    (state, circleId) => selectMembers(state, circleId),
    (state, circleId) => selectRecordsWhere(state, 'availability', 'circleId', circleId),
    (state, circleId, {rangeStart, rangeEnd, timeZone}) =>
      selectReadableOccurrences(state, rangeStart, rangeEnd, timeZone),
    selectUserId,
    state => selectIsSourceLoaded(state, 'events', 'ownerId', selectUserId(state)),
    (state, circleId, query) => query,
  ],
  (members, records, occurrences, ownUserId, areOwnEventsLoaded, query) => {
    const {rangeStart, rangeEnd, timeZone, utcDate} = query;
    const bounds = getSpanInstants({allDay: true, start: rangeStart, end: rangeEnd}, timeZone);
    const occurrencesByOwner = groupBy(occurrences, 'ownerId');

    function findAvailability(userId) {
      if (userId === ownUserId) {
        return areOwnEventsLoaded ? {busyIntervals: [], knownRange: bounds} : null;
      }
      const record = records.find(candidate => candidate.userId === userId);
      return record ? getParsedAvailability(record) : null;
    }

    return members.map(({userId}) => {
      const {busyIntervals = [], knownRange = null} = findAvailability(userId) ?? {};
      const eventIntervals = listBusyIntervals(occurrencesByOwner[userId] ?? [], timeZone);
      return {
        userId,
        knownRange,
        status:
          userId === ownUserId && knownRange
            ? 'current'
            : getAvailabilityStatus(knownRange, utcDate),
        busyIntervals: mergeIntervals(clipIntervals([...busyIntervals, ...eventIntervals], bounds)),
      };
    });
  },
);
