// A period is what one calendar view shows at a time: a month, a week or a day.
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  listDates,
} from '../../functions/shared/dates.js';

export const CALENDAR_VIEWS = ['month', 'week', 'day'];

/** Returns the dates that `view` draws for the period of `date`. A month is padded to whole weeks. */
export function listVisibleDates(view, date, weekStartsOn) {
  if (view === 'day') {
    return [date];
  }
  if (view === 'week') {
    return listDates(getWeekStart(date, weekStartsOn), 7);
  }
  const monthStart = getMonthStart(date);
  const firstDate = getWeekStart(monthStart, weekStartsOn);
  const weekCount = Math.ceil(countDaysBetween(firstDate, addMonths(monthStart, 1)) / 7);
  return listDates(firstDate, weekCount * 7);
}

/** Returns the date to select `periodCount` periods after `date`. In a month that is today, or else the 1st. */
export function shiftPeriod(view, date, periodCount, today) {
  if (view !== 'month') {
    return addDays(date, periodCount * (view === 'week' ? 7 : 1));
  }
  const monthStart = addMonths(getMonthStart(date), periodCount);
  return monthStart === getMonthStart(today) ? today : monthStart;
}
