import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {selectRecords, selectRecordsWhere} from './records.js';

const selectTrackers = createSelector([state => selectRecords(state, 'trackers')], trackers =>
  orderBy(trackers, ['createdAt', 'id']),
);

export const selectActiveTrackers = createSelector([selectTrackers], trackers =>
  trackers.filter(tracker => !tracker.archived),
);

export const selectArchivedTrackers = createSelector([selectTrackers], trackers =>
  trackers.filter(tracker => tracker.archived),
);

const selectEntriesWhere = createSelector(
  [(state, field, value) => selectRecordsWhere(state, 'trackerEntries', field, value)],
  entries => entries.filter(entry => !entry.cleared),
);

/** Every entry of `trackerId`, unordered. */
export function selectTrackerEntries(state, trackerId) {
  return selectEntriesWhere(state, 'trackerId', trackerId);
}

const NO_TOTALS = new Map();

/** Maps each tracker's ID to the result of `selectTotalsByDate`. */
export function selectDayTotals(state) {
  return state.records.dayTotals;
}

/** Maps each date on which `trackerId` has an entry to the sum of that day's values. */
export function selectTotalsByDate(state, trackerId) {
  return selectDayTotals(state).get(trackerId, NO_TOTALS);
}

/** The entries of `trackerId` on `date`, in the order in which they were logged. */
export const selectDayEntries = createSelector(
  [
    (state, trackerId, date) => selectEntriesWhere(state, 'date', date),
    (state, trackerId) => trackerId,
  ],
  (entries, trackerId) =>
    orderBy(
      entries.filter(entry => entry.trackerId === trackerId),
      ['loggedAt', 'id'],
    ),
);

const HOME_TRACKER_COUNT = 5;

/** The first active trackers, and any other that has an entry on `date`. */
export const selectHomeTrackers = createSelector(
  [state => selectActiveTrackers(state), (state, date) => selectEntriesWhere(state, 'date', date)],
  (trackers, entries) =>
    trackers.filter(
      (tracker, index) =>
        index < HOME_TRACKER_COUNT || entries.some(entry => entry.trackerId === tracker.id),
    ),
);
