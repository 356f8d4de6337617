// The dates of an RFC 5545 rule, in floating time. ical.js parses the rule and iterates days and weekdays. The parts
// that limit those dates are applied here, because its iterator gets them wrong or never returns: see docs/calendar.md.
import ICAL from 'ical.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
  getWeekStart,
  isValidDate,
  MAX_YEAR,
} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';

/** The BYDAY code of each weekday, from Sunday. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const MAX_INTERVAL = 999;

const PERIOD_DAYS = {DAILY: 1, WEEKLY: 7};
const PERIOD_MONTHS = {MONTHLY: 1, YEARLY: 12};
const MAX_COUNT = 5_000;
const MAX_COUNTED_PERIODS = 5_000;
const MAX_COUNTED_YEARS = 100;
/** Counting stops after a longer gap than the longest between two 29 Februaries. */
const MAX_GAP_YEARS = 8;
const COUNTED_PERIODS_PER_STEP = 10;

function getMonth(date) {
  return Number(date.slice(5, 7));
}

function getYear(date) {
  return Number(date.slice(0, 4));
}

export function countDaysInMonth(date) {
  return ICAL.Time.daysInMonth(getMonth(date), getYear(date));
}

/** Returns the first date of the day, week, month or year that holds `date`. */
function getPeriodStart({freq, weekStartsOn}, date) {
  switch (freq) {
    case 'DAILY':
      return date;
    case 'WEEKLY':
      return getWeekStart(date, weekStartsOn);
    case 'MONTHLY':
      return getMonthStart(date);
    default:
      return `${date.slice(0, 4)}-01-01`;
  }
}

/** Returns the first date of the period that is `index` intervals after the first one. */
function getPeriodStartAt(rule, index) {
  const {freq, interval, startDate} = rule;
  const firstPeriodStart = getPeriodStart(rule, startDate);
  return freq in PERIOD_DAYS
    ? addDays(firstPeriodStart, index * interval * PERIOD_DAYS[freq])
    : addMonths(firstPeriodStart, index * interval * PERIOD_MONTHS[freq]);
}

/** Returns the index of the last period of `rule` that starts on or before `date`. */
function getPeriodIndex(rule, date) {
  const {freq, interval, startDate} = rule;
  const origin = getPeriodStart(rule, startDate);
  if (freq in PERIOD_DAYS) {
    return Math.floor(countDaysBetween(origin, date) / (interval * PERIOD_DAYS[freq]));
  }
  const monthCount = (getYear(date) - getYear(origin)) * 12 + getMonth(date) - getMonth(origin);
  return Math.floor(monthCount / (interval * PERIOD_MONTHS[freq]));
}

function iterateDates(recurData, firstDate, lastDate) {
  const iterator = new ICAL.Recur(recurData).iterator(ICAL.Time.fromDateString(firstDate));
  const dates = [];
  let date = iterator.next().toString();
  while (date <= lastDate) {
    dates.push(date);
    date = iterator.next().toString();
  }
  return dates;
}

/** Returns the days of the month of `date` that `monthDays` names. A negative value counts from the end. */
function resolveMonthDays(monthDays, date) {
  const dayCount = countDaysInMonth(date);
  return monthDays
    .map(day => (day < 0 ? dayCount + day + 1 : day))
    .filter(day => day >= 1 && day <= dayCount);
}

/** Returns the days of a month that one BYDAY value names. They depend only on its length and first weekday. */
const resolveWeekday = memoize(
  (byday, monthStart) => {
    const monthEnd = addDays(monthStart, countDaysInMonth(monthStart) - 1);
    return iterateDates({freq: 'MONTHLY', byday}, monthStart, monthEnd).map(getDayOfMonth);
  },
  (byday, monthStart) => `${byday} ${countDaysInMonth(monthStart)} ${getWeekday(monthStart)}`,
);

function listMonthCandidates({BYDAY, BYMONTHDAY}, monthStart) {
  const days = BYDAY
    ? BYDAY.flatMap(byday => resolveWeekday(byday, monthStart))
    : resolveMonthDays(BYMONTHDAY, monthStart);
  return days.map(day => addDays(monthStart, day - 1));
}

/** Returns the sorted dates of the periods from `firstIndex` to `lastIndex`, before the limiting parts apply. */
function listCandidates(rule, firstIndex, lastIndex) {
  const {freq, interval, weekStartsOn, parts} = rule;
  if (freq in PERIOD_DAYS) {
    const weekParts = freq === 'WEEKLY' && {byday: parts.BYDAY, wkst: WEEKDAY_CODES[weekStartsOn]};
    return iterateDates(
      {freq, interval, ...weekParts},
      getPeriodStartAt(rule, firstIndex),
      addDays(getPeriodStartAt(rule, lastIndex), PERIOD_DAYS[freq] - 1),
    );
  }
  const monthOffsets = freq === 'YEARLY' ? parts.BYMONTH.map(month => month - 1) : [0];
  const dates = range(firstIndex, lastIndex + 1)
    .map(index => getPeriodStartAt(rule, index))
    .flatMap(periodStart => monthOffsets.map(offset => addMonths(periodStart, offset)))
    .flatMap(monthStart => listMonthCandidates(parts, monthStart));
  return [...new Set(dates)].sort();
}

function matchesLimits({freq, parts: {BYMONTH, BYMONTHDAY, BYDAY}}, date) {
  return (
    (!BYMONTH || BYMONTH.includes(getMonth(date))) &&
    (!BYMONTHDAY || resolveMonthDays(BYMONTHDAY, date).includes(getDayOfMonth(date))) &&
    (!BYDAY || freq !== 'DAILY' || BYDAY.includes(WEEKDAY_CODES[getWeekday(date)]))
  );
}

function applySetPositions(rule, dates) {
  const positions = rule.parts.BYSETPOS;
  if (!positions) {
    return dates;
  }
  return Object.values(groupBy(dates, date => getPeriodStart(rule, date))).flatMap(periodDates =>
    periodDates.filter(
      (_, index) => positions.includes(index + 1) || positions.includes(index - periodDates.length),
    ),
  );
}

function listPeriodDates(rule, firstIndex, lastIndex) {
  const candidates = listCandidates(rule, firstIndex, lastIndex);
  return applySetPositions(
    rule,
    candidates.filter(date => matchesLimits(rule, date)),
  );
}

/** Returns the dates that match `rule` from `firstDate` to the inclusive `lastDate`. The series' age costs nothing. */
export function listRuleDates(rule, firstDate, lastDate) {
  const lowerBound = firstDate > rule.startDate ? firstDate : rule.startDate;
  const upperBound = rule.lastDate && rule.lastDate < lastDate ? rule.lastDate : lastDate;
  if (lowerBound > upperBound) {
    return [];
  }
  return listPeriodDates(
    rule,
    getPeriodIndex(rule, lowerBound),
    getPeriodIndex(rule, upperBound),
  ).filter(date => date >= lowerBound && date <= upperBound);
}

/** Returns whether every period of `rule` has the same number of dates. */
function isUniform({freq, parts: {BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS}}) {
  return (
    (freq === 'WEEKLY' || (freq === 'DAILY' && !BYDAY)) && !(BYMONTH || BYMONTHDAY || BYSETPOS)
  );
}

/** As `findCountedDate` for a uniform `rule`, without visiting the periods in between. */
function computeUniformCountedDate(rule, count) {
  const periodDates = listPeriodDates(rule, 0, 0);
  const dateIndex = periodDates.filter(date => date <= rule.startDate).length + count - 2;
  const periodIndex = Math.floor(dateIndex / periodDates.length);
  const dayCount = periodIndex * rule.interval * PERIOD_DAYS[rule.freq];
  return addDays(periodDates[dateIndex % periodDates.length], dayCount);
}

/** Returns the date of occurrence number `count`, of which the start is the first, or null if it is out of reach. */
function findCountedDate(rule, count) {
  if (count > MAX_COUNT) {
    return null;
  }
  if (count > 1 && isUniform(rule)) {
    return computeUniformCountedDate(rule, count);
  }
  const horizon = `${getYear(rule.startDate) + MAX_COUNTED_YEARS}-12-31`;
  const maxIndex = Math.min(getPeriodIndex(rule, horizon), MAX_COUNTED_PERIODS);
  const dates = [rule.startDate];
  let index = 0;
  const getGapYears = () => getYear(getPeriodStartAt(rule, index)) - getYear(dates.at(-1));
  while (dates.length < count && index <= maxIndex) {
    const lastIndex = Math.min(index + COUNTED_PERIODS_PER_STEP - 1, maxIndex);
    const stepDates = listPeriodDates(rule, index, lastIndex).filter(date => date > rule.startDate);
    if (stepDates.length === 0 && getGapYears() > MAX_GAP_YEARS) {
      return null;
    }
    dates.push(...stepDates);
    index = lastIndex + 1;
  }
  return dates[count - 1] ?? null;
}

/** Returns the last date on which an occurrence at `time` starts no later than `until`, an ICAL.Time. */
function getUntilDate(until, time, timeZone) {
  const text = until.toString();
  if (until.isDate) {
    return text;
  }
  const limit = text.endsWith('Z')
    ? toWallClock(text, timeZone)
    : {date: text.slice(0, 10), time: text.slice(11, 16)};
  if (!time) {
    // Exporters end an all-day series at midnight of its last day, some in UTC and some in the event's zone.
    return text.endsWith('T00:00:00Z') ? text.slice(0, 10) : limit.date;
  }
  return time <= limit.time ? limit.date : addDays(limit.date, -1);
}

function isSupported({freq, interval, count, parts}, time = '00:00') {
  const [hour, minute] = time.split(':').map(Number);
  const hasOrdinals = freq === 'MONTHLY' || (freq === 'YEARLY' && parts.BYMONTH);
  const weekdayPattern = hasOrdinals ? /^([+-]?[1-5])?[A-Z]{2}$/ : /^[A-Z]{2}$/;
  const {BYDAY = [], BYHOUR = [], BYMINUTE = [], BYSECOND = []} = parts;
  return (
    (freq in PERIOD_DAYS || freq in PERIOD_MONTHS) &&
    interval <= MAX_INTERVAL &&
    count >= 0 &&
    !parts.BYYEARDAY &&
    !parts.BYWEEKNO &&
    BYDAY.every(code => weekdayPattern.test(code)) &&
    BYHOUR.every(value => value === hour) &&
    BYMINUTE.every(value => value === minute) &&
    BYSECOND.length <= 1
  );
}

/** Adds the parts that RFC 5545 takes from the start date when a rule omits them. */
function addImpliedParts({freq, parts}, startDate) {
  if (freq === 'WEEKLY') {
    return {BYDAY: [WEEKDAY_CODES[getWeekday(startDate)]], ...parts};
  }
  if (freq === 'DAILY' || parts.BYDAY || parts.BYMONTHDAY) {
    return freq === 'YEARLY' ? {BYMONTH: range(1, 13), ...parts} : parts;
  }
  const BYMONTHDAY = [getDayOfMonth(startDate)];
  return freq === 'YEARLY'
    ? {BYMONTH: [getMonth(startDate)], BYMONTHDAY, ...parts}
    : {BYMONTHDAY, ...parts};
}

/**
 * Parses `rrule` for a series that starts at the wall-clock `date` and `time` in `timeZone`; an all-day series has no
 * `time`. The result's `lastDate` follows from COUNT and UNTIL, and is null for an endless series. Returns null for a
 * malformed or unsupported rule.
 */
export function parseRule(rrule, {date, time}, timeZone) {
  let recur;
  let untilDate;
  try {
    recur = ICAL.Recur.fromString(rrule.toUpperCase());
    if (!isSupported(recur, time)) {
      return null;
    }
    untilDate = recur.until && getUntilDate(recur.until, time, timeZone);
  } catch {
    return null;
  }
  const rule = {
    freq: recur.freq,
    interval: recur.interval,
    count: recur.count,
    weekStartsOn: recur.wkst - ICAL.Time.SUNDAY,
    parts: addImpliedParts(recur, date),
    startDate: date,
  };
  const countedDate = recur.count && findCountedDate(rule, recur.count);
  const lastDates = [untilDate, countedDate].filter(end => isValidDate(end) && end < MAX_YEAR);
  return {...rule, lastDate: lastDates.sort()[0] ?? null};
}
