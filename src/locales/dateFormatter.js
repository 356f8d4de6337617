import {countDaysBetween} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {getSpanDates} from '../domain/timeSpans.js';
import {t} from './i18n.js';

const DATE_STYLES = {
  weekdayInitial: {weekday: 'narrow'},
  weekdayShort: {weekday: 'short'},
  weekday: {weekday: 'long'},
  month: {month: 'long'},
  monthYear: {month: 'long', year: 'numeric'},
  monthYearShort: {month: 'short', year: 'numeric'},
  dayMonth: {day: 'numeric', month: 'short'},
  dayMonthLong: {day: 'numeric', month: 'long'},
  dayMonthYear: {day: 'numeric', month: 'long', year: 'numeric'},
  short: {weekday: 'short', day: 'numeric', month: 'short'},
  shortWithYear: {day: 'numeric', month: 'short', year: 'numeric'},
  long: {weekday: 'long', day: 'numeric', month: 'long'},
};

const RELATIVE_DAY_KEYS = {'-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow'};

/** Returns functions that format dates and times for one region, time zone and current day. */
export function createDateFormatter({locale, timeZone, uses24HourClock, today}) {
  const styles = {
    ...DATE_STYLES,
    time: {hour: 'numeric', minute: '2-digit', hour12: true},
    hour: {hour: 'numeric', hour12: true},
  };
  // On Hermes each Intl call goes to the operating system, so formatters and their results are cached.
  const formatters = {};
  const results = {};

  function formatUtc(utcText, style) {
    if (!styles[style]) {
      throw new Error(`unknown date style: "${style}"`);
    }
    formatters[style] ??= new Intl.DateTimeFormat(locale, {...styles[style], timeZone: 'UTC'});
    return (results[`${style} ${utcText}`] ??= formatters[style].format(Date.parse(utcText)));
  }

  /** `style` is a key of `DATE_STYLES`. The default is short, with the year outside the current one. */
  function formatDate(date, style) {
    return formatUtc(
      date,
      style ?? (date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear'),
    );
  }

  /** As `formatDate`, but with "Yesterday", "Today" and "Tomorrow". */
  function formatRelativeDate(date, style) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return key ? t(key) : formatDate(date, style);
  }

  /** Formats `time`, which is `HH:mm`. */
  function formatClockTime(time) {
    return uses24HourClock ? time : formatUtc(`2000-01-01T${time}:00Z`, 'time');
  }

  function formatHour(hour) {
    return uses24HourClock
      ? String(hour)
      : formatUtc(`2000-01-01T${String(hour).padStart(2, '0')}:00:00Z`, 'hour');
  }

  /** `instant` is an ISO string or epoch milliseconds. */
  function formatTime(instant) {
    return formatClockTime(toWallClock(instant, timeZone).time);
  }

  function formatDateTime(instant) {
    return `${formatRelativeDate(toWallClock(instant, timeZone).date)} ${formatTime(instant)}`;
  }

  function formatTimeRange(span) {
    return span.allDay ? t('dates.allDay') : `${formatTime(span.start)} – ${formatTime(span.end)}`;
  }

  /** Formats the dates and times of `span`, such as "Tomorrow · 19:30 – 22:00". */
  function formatSpan(span) {
    const {firstDate, lastDate} = getSpanDates(span, timeZone);
    if (firstDate === lastDate) {
      return `${formatRelativeDate(firstDate)} · ${formatTimeRange(span)}`;
    }
    return span.allDay
      ? `${formatRelativeDate(firstDate)} – ${formatRelativeDate(lastDate)}`
      : `${formatDateTime(span.start)} – ${formatDateTime(span.end)}`;
  }

  return {
    formatDate,
    formatRelativeDate,
    formatClockTime,
    formatHour,
    formatTime,
    formatDateTime,
    formatTimeRange,
    formatSpan,
  };
}
