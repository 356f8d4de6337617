import xor from 'lodash/xor.js';
import {getDayOfMonth, getWeekday} from '../../../functions/shared/dates.js';
import {useDateFormatter} from '../../context/clock.jsx';
import {listVisibleDates} from '../../domain/calendarPeriods.js';
import {getRepeatWeekdays, getWeekdayOrdinal} from '../../domain/repeatSettings.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {t} from '../../locales/i18n.js';
import {formatNameList} from '../../locales/phrases.js';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** Returns functions that describe repeat settings for a series that starts on `startDate`. */
export function useRepeatFormatter(startDate) {
  const {formatDate} = useDateFormatter();
  const weekDates = listVisibleDates('week', startDate, useWeekStartsOn());

  /** Formats the frequency and interval, such as "Every 2 weeks". */
  function formatFrequency(settings) {
    return t(`events.repeat.every.${settings?.freq ?? 'NONE'}`, {count: settings?.interval});
  }

  function formatMonthlyMode(monthlyMode) {
    return t(`events.repeat.monthlyMode.${monthlyMode}`, {
      day: getDayOfMonth(startDate),
      position: t(`events.repeat.positions.${getWeekdayOrdinal(monthlyMode, startDate)}`),
      weekday: formatDate(startDate, 'weekday'),
    });
  }

  function formatWeekdays(weekdays) {
    if (xor(weekdays, WORKING_WEEKDAYS).length === 0) {
      return t('events.repeat.onWeekdays');
    }
    const names = weekDates
      .filter(date => weekdays.includes(getWeekday(date)))
      .map(date => formatDate(date, weekdays.length > 2 ? 'weekdayShort' : 'weekday'));
    return t('events.repeat.onDays', {days: formatNameList(names)});
  }

  /** Formats the days and the end, such as "On Monday and Friday · 10 times". */
  function formatDetails(settings) {
    if (!settings) {
      return '';
    }
    const {freq, monthlyMode, count, untilDate} = settings;
    const skipsMonths =
      freq === 'MONTHLY' && monthlyMode === 'date' && getDayOfMonth(startDate) > 28;
    return [
      freq === 'WEEKLY' && formatWeekdays(getRepeatWeekdays(settings, startDate)),
      freq === 'MONTHLY' && formatMonthlyMode(monthlyMode),
      skipsMonths && t('events.repeat.skipsMonths'),
      count && t('events.repeat.times', {count}),
      untilDate && t('events.repeat.until', {date: formatDate(untilDate, 'shortWithYear')}),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return {formatFrequency, formatMonthlyMode, formatDetails};
}
