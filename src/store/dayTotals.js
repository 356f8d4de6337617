// Each tracker's totals by date. They are stored, so that logging an entry sums one day and not the whole history.
import {sumEntriesByDate} from '../domain/trackerTotals.js';

/**
 * `dayTotals` maps a tracker's ID to its totals by date. The dates of the changed entries are summed again from
 * `listEntriesOn(date)`, which returns all trackers' current entries.
 */
export function updateDayTotals(dayTotals, {removedRecords, addedRecords}, listEntriesOn) {
  const changedEntries = removedRecords.concat(addedRecords);
  const trackerIds = new Set(changedEntries.map(({trackerId}) => trackerId));
  return dayTotals.merge(
    [...trackerIds].map(trackerId => {
      const isOfTracker = entry => entry.trackerId === trackerId;
      const dates = new Set(changedEntries.filter(isOfTracker).map(({date}) => date));
      const entries = [...dates]
        .flatMap(listEntriesOn)
        .filter(entry => isOfTracker(entry) && !entry.cleared);
      const totalsByDate = new Map(dayTotals.get(trackerId));
      dates.forEach(date => totalsByDate.delete(date));
      sumEntriesByDate(entries).forEach((total, date) => totalsByDate.set(date, total));
      return [trackerId, totalsByDate];
    }),
  );
}
