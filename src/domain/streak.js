// Each function takes a `history`: `{tracker, entries, today, weekStartsOn}`. `weekStartsOn` is 0 for Sunday.
import {addDays} from '../../functions/shared/dates.js';
import {CHART_DAY_COUNT} from './trackers.js';
import {
  getPeriodStart,
  getPeriodTotal,
  getPreviousPeriodStart,
  isTargetMet,
  listLoggedDates,
} from './trackerTotals.js';

function isPeriodMet(history, periodStart) {
  return isTargetMet(history.tracker, getPeriodTotal(history, periodStart));
}

/** The current period is still in progress, so it counts only once it is met. */
function getLastCountedPeriodStart(history) {
  const periodStart = getPeriodStart(history, history.today);
  return isPeriodMet(history, periodStart)
    ? periodStart
    : getPreviousPeriodStart(history, periodStart);
}

/** Returns the number of consecutive met periods that end with the current or the previous period. */
export function computeStreak(history) {
  let streak = 0;
  let periodStart = getLastCountedPeriodStart(history);
  while (isPeriodMet(history, periodStart)) {
    streak += 1;
    periodStart = getPreviousPeriodStart(history, periodStart);
  }
  return streak;
}

/** Returns the longest streak up to the current period. */
export function computeBestStreak(history) {
  const periodStarts = new Set(
    listLoggedDates(history.entries).map(date => getPeriodStart(history, date)),
  );
  const streaksByPeriodStart = new Map();
  for (const periodStart of periodStarts) {
    if (periodStart <= history.today && isPeriodMet(history, periodStart)) {
      const previousStreak = streaksByPeriodStart.get(getPreviousPeriodStart(history, periodStart));
      streaksByPeriodStart.set(periodStart, (previousStreak ?? 0) + 1);
    }
  }
  return Math.max(0, ...streaksByPeriodStart.values());
}

/** Returns the fraction of the chart's periods that were met. Periods before the first entry are left out. */
export function computeCompletionRate(history) {
  const chartStartDate = addDays(history.today, 1 - CHART_DAY_COUNT);
  const [firstLoggedDate = history.today] = listLoggedDates(history.entries);
  const startDate = firstLoggedDate > chartStartDate ? firstLoggedDate : chartStartDate;
  const firstPeriodStart = getPeriodStart(history, startDate);

  const results = [];
  let periodStart = getLastCountedPeriodStart(history);
  while (periodStart >= firstPeriodStart) {
    results.push(isPeriodMet(history, periodStart));
    periodStart = getPreviousPeriodStart(history, periodStart);
  }
  return results.length > 0 ? results.filter(Boolean).length / results.length : 0;
}
