// The rules that the event form can edit. Repeat settings are `{freq, interval, weekdays, monthlyMode, weekStartsOn,
// count, untilDate}`. They name no day of the month, and empty `weekdays` mean the start's, so they follow the start.
import isEqual from 'lodash/isEqual.js';
import {addMonths, getDayOfMonth, getWeekday} from '../../functions/shared/dates.js';
import {fromWallClock} from '../../functions/shared/timeZones.js';
import {countDaysInMonth, listRuleDates, WEEKDAY_CODES} from './recurrenceRules.js';
import {isRepeating, readSeries} from './series.js';
import {getSpanDates, getSpanWallClocks, moveSpanStart, pickTimeSpan} from './timeSpans.js';

export const REPEAT_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
export const MAX_REPEAT_COUNT = 999;

/** Stands for a series that the settings cannot express. Its stored rule is kept as it is. */
const CUSTOM_REPEAT = {freq: 'CUSTOM'};

const MONTHLY_MODES = ['date', 'weekday', 'lastWeekday', 'lastDay'];
const LAST_ORDINAL = -1;

export function isCustomRepeat(settings) {
  return settings?.freq === CUSTOM_REPEAT.freq;
}

/** Returns the date on which `span` starts in its own zone. */
export function getStartDate(span) {
  return getSpanDates(span, span.timeZone).firstDate;
}

export function createRepeatSettings({freq, startDate, weekStartsOn}) {
  return {
    freq,
    interval: 1,
    weekdays: [],
    monthlyMode: getDayOfMonth(startDate) === 31 ? 'lastDay' : 'date',
    weekStartsOn,
    count: null,
    untilDate: null,
  };
}

export function getRepeatWeekdays({weekdays}, startDate) {
  return weekdays.length > 0 ? weekdays : [getWeekday(startDate)];
}

/** Returns which of its month's Mondays, Tuesdays and so on `date` is: 1 to 4, or -1 for the last. */
export function getWeekdayOrdinal(monthlyMode, date) {
  const ordinal = Math.ceil(getDayOfMonth(date) / 7);
  return monthlyMode === 'lastWeekday' || ordinal === 5 ? LAST_ORDINAL : ordinal;
}

/** Returns the monthly modes to offer for a series that starts on `date`. */
export function listMonthlyModes(date) {
  const day = getDayOfMonth(date);
  const isInLastWeek = day > countDaysInMonth(date) - 7;
  return ['date', day <= 28 && 'weekday', isInLastWeek && 'lastWeekday', 'lastDay'].filter(Boolean);
}

function formatMonthlyPart(monthlyMode, date) {
  switch (monthlyMode) {
    case 'date':
      return `BYMONTHDAY=${getDayOfMonth(date)}`;
    case 'lastDay':
      return `BYMONTHDAY=${LAST_ORDINAL}`;
    default:
      return `BYDAY=${getWeekdayOrdinal(monthlyMode, date)}${WEEKDAY_CODES[getWeekday(date)]}`;
  }
}

function listDayParts(settings, date) {
  switch (settings.freq) {
    case 'WEEKLY': {
      const codes = getRepeatWeekdays(settings, date).map(weekday => WEEKDAY_CODES[weekday]);
      return [`BYDAY=${codes.join(',')}`, `WKST=${WEEKDAY_CODES[settings.weekStartsOn]}`];
    }
    case 'MONTHLY':
      return [formatMonthlyPart(settings.monthlyMode, date)];
    case 'YEARLY':
      // A plain yearly rule from 29 February would skip three years in four.
      return date.endsWith('-02-29') ? ['BYMONTH=2', `BYMONTHDAY=${LAST_ORDINAL}`] : [];
    default:
      return [];
  }
}

/** Returns the UNTIL part of a rule for `span` whose last possible date is `date`. */
export function formatUntilPart(date, {allDay, timeZone}) {
  const limit = allDay ? date : fromWallClock({date, time: '23:59'}, timeZone);
  return `UNTIL=${limit.replace(/[-:]|\.\d+/g, '')}`;
}

/** Returns the RFC 5545 rule of `settings` for a series whose first occurrence is `span`, or null if they give none. */
export function buildRrule(settings, span) {
  if (!settings || isCustomRepeat(settings)) {
    return null;
  }
  const {freq, interval, count, untilDate} = settings;
  return [
    `FREQ=${freq}`,
    interval > 1 && `INTERVAL=${interval}`,
    ...listDayParts(settings, getStartDate(span)),
    count && `COUNT=${count}`,
    untilDate && formatUntilPart(untilDate, span),
  ]
    .filter(Boolean)
    .join(';');
}

function parseSettings(settings, span) {
  return readSeries({...pickTimeSpan(span), rrule: buildRrule(settings, span)})?.rule;
}

/** Returns the repeat settings of `event`: null if it does not repeat, and `CUSTOM_REPEAT` if none express it. */
export function readRepeatSettings(event) {
  if (!isRepeating(event)) {
    return null;
  }
  const {rule, rdates, timeZone} = readSeries(event);
  if (!rule || rdates.length > 0) {
    return CUSTOM_REPEAT;
  }
  const {freq, interval, weekStartsOn, count, parts, startDate, lastDate} = rule;
  const weekdays = freq === 'WEEKLY' ? parts.BYDAY.map(code => WEEKDAY_CODES.indexOf(code)) : [];
  const candidates = MONTHLY_MODES.map(monthlyMode => ({
    freq,
    interval,
    weekdays: isEqual(weekdays, [getWeekday(startDate)]) ? [] : weekdays,
    monthlyMode,
    weekStartsOn,
    count: count || null,
    untilDate: count ? null : lastDate,
  }));
  const hasSameParts = settings =>
    isEqual(parseSettings({...settings, count: null}, {...event, timeZone})?.parts, parts);
  return candidates.find(hasSameParts) ?? CUSTOM_REPEAT;
}

/** Moves `span` forward to the first date that `settings` repeat on, such as the first chosen weekday. */
export function alignSpanToRepeat(span, settings) {
  const rule = parseSettings({...settings, interval: 1, count: null, untilDate: null}, span);
  if (!rule) {
    return span;
  }
  const [date] = listRuleDates(rule, rule.startDate, addMonths(rule.startDate, 2));
  const {time} = getSpanWallClocks(span, span.timeZone).start;
  return moveSpanStart(span, {date, time}, span.timeZone);
}
