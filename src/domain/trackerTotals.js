// A `history` is `{tracker, totalsByDate, today, weekStartsOn}`. A total is null where nothing was logged.
// A period index is 0 for the current period, -1 for the one before it, and so on.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getWeekStart,
  listDates,
} from '../../functions/shared/dates.js';
import {addDecimals} from './decimals.js';
import {PERIOD_DAY_COUNTS} from './trackers.js';

/** Returns a map from each date in `entries` to the sum of its values. */
export function sumEntriesByDate(entries) {
  const totals = new Map();
  for (const {date, value} of entries) {
    totals.set(date, addDecimals(totals.get(date) ?? 0, value));
  }
  return totals;
}

/** Returns the dates that have an entry, oldest first. */
export const listLoggedDates = weakMapMemoize(totalsByDate => [...totalsByDate.keys()].sort());

function sumDays(totalsByDate, startDate, dayCount) {
  const totals = listDates(startDate, dayCount)
    .filter(date => totalsByDate.has(date))
    .map(date => totalsByDate.get(date));
  return totals.length > 0 ? totals.reduce(addDecimals) : null;
}

function getPeriodStart({tracker, weekStartsOn}, date) {
  return tracker.period === 'week' ? getWeekStart(date, weekStartsOn) : date;
}

/** Returns `date => periodIndex`. */
export function createPeriodIndexer(history) {
  const currentStartMs = Date.parse(getPeriodStart(history, history.today));
  const periodMs = PERIOD_DAY_COUNTS[history.tracker.period] * DAY_MS;
  return date => Math.floor((Date.parse(date) - currentStartMs) / periodMs);
}

/** Returns a map from the index of each period that has an entry to its total. */
export const sumEntriesByPeriod = weakMapMemoize(history => {
  const getPeriodIndex = createPeriodIndexer(history);
  const totals = new Map();
  history.totalsByDate.forEach((dayTotal, date) => {
    const periodIndex = getPeriodIndex(date);
    totals.set(periodIndex, addDecimals(totals.get(periodIndex) ?? 0, dayTotal));
  });
  return totals;
});

export function getCurrentPeriodTotal(history) {
  return sumEntriesByPeriod(history).get(0) ?? null;
}

/** Without a target, any entry meets the period. */
export function isTargetMet(tracker, periodTotal) {
  return periodTotal !== null && periodTotal >= (tracker.target ?? -Infinity);
}

/** True if a day with `total` needs no further entry: it has its one yes-no entry, or meets a daily target. */
export function isDayFullyLogged(tracker, total) {
  if (tracker.kind === 'yesno') {
    return total !== null;
  }
  return tracker.period === 'day' && Number.isFinite(tracker.target) && isTargetMet(tracker, total);
}

/** A weekly target says nothing about one day, so there any day that adds to the week is complete. */
function getDayStatus(tracker, total) {
  if (total === null) {
    return 'empty';
  }
  const isComplete = isTargetMet(tracker, total) || (tracker.period === 'week' && total > 0);
  return isComplete ? 'complete' : 'partial';
}

/**
 * Returns `{date, total, runningTotal, status}` for the `dayCount` days that end today. `runningTotal` is the total of
 * the day's period up to that day.
 */
export function listRecentDays(history, dayCount) {
  const {tracker, totalsByDate, today} = history;
  return listDates(addDays(today, 1 - dayCount), dayCount).map(date => {
    const total = sumDays(totalsByDate, date, 1);
    const periodStart = getPeriodStart(history, date);
    const runningTotal = sumDays(
      totalsByDate,
      periodStart,
      countDaysBetween(periodStart, date) + 1,
    );
    return {date, total, runningTotal, status: getDayStatus(tracker, total)};
  });
}
