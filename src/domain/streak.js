// Each function takes a `history`: `{tracker, totalsByDate, today, weekStartsOn}`. `weekStartsOn` is 0 for Sunday.
import {addDays} from '../../functions/shared/dates.js';
import {CHART_DAY_COUNT} from './trackers.js';
import {
  createPeriodIndexer,
  isTargetMet,
  listLoggedDates,
  sumEntriesByPeriod,
} from './trackerTotals.js';

/** Returns the set of the met periods' indexes, up to the current period, whose index is 0. */
function findMetIndexes(history) {
  const metIndexes = new Set();
  sumEntriesByPeriod(history).forEach((total, periodIndex) => {
    if (periodIndex <= 0 && isTargetMet(history.tracker, total)) {
      metIndexes.add(periodIndex);
    }
  });
  return metIndexes;
}

/** The current period is still in progress, so it counts only once it is met. */
function getLastCountedIndex(metIndexes) {
  return metIndexes.has(0) ? 0 : -1;
}

function countStreak(metIndexes, lastIndex) {
  let streak = 0;
  while (metIndexes.has(lastIndex - streak)) {
    streak += 1;
  }
  return streak;
}

/** Returns the number of consecutive met periods that end with the current or the previous period. */
export function computeStreak(history) {
  const metIndexes = findMetIndexes(history);
  return countStreak(metIndexes, getLastCountedIndex(metIndexes));
}

/** Returns the longest streak up to the current period. */
export function computeBestStreak(history) {
  const metIndexes = findMetIndexes(history);
  const lastIndexes = [...metIndexes].filter(periodIndex => !metIndexes.has(periodIndex + 1));
  return Math.max(0, ...lastIndexes.map(lastIndex => countStreak(metIndexes, lastIndex)));
}

/** Returns the fraction of the chart's periods that were met. Periods before the first entry are left out. */
export function computeCompletionRate(history) {
  const chartStartDate = addDays(history.today, 1 - CHART_DAY_COUNT);
  const [firstLoggedDate = history.today] = listLoggedDates(history.totalsByDate);
  const startDate = firstLoggedDate > chartStartDate ? firstLoggedDate : chartStartDate;
  const getPeriodIndex = createPeriodIndexer(history);
  const firstIndex = getPeriodIndex(startDate);

  const metIndexes = findMetIndexes(history);
  const metCount = [...metIndexes].filter(periodIndex => periodIndex >= firstIndex).length;
  const periodCount = getLastCountedIndex(metIndexes) - firstIndex + 1;
  return periodCount > 0 ? metCount / periodCount : 0;
}
