// Builds the VTIMEZONE that RFC 5545 requires for each exported TZID, in jCal form, from the device's zone data.
import {
  DAY_MS,
  getDayOfMonth,
  getWeekday,
  MINUTE_MS,
  toInstant,
} from '../../../functions/shared/dates.js';
import {getOffsetMs} from '../../../functions/shared/timeZones.js';
import {countDaysInMonth, WEEKDAY_CODES} from '../recurrenceRules.js';
import {formatDateText} from './dateValues.js';

/** Shorter than the time between any two transitions of a zone. */
const SCAN_INTERVAL_MS = 21 * DAY_MS;

/** Returns the first minute after `startMs`, up to `endMs`, at which `timeZone` has another offset. */
function findTransitionMs(timeZone, startMs, endMs) {
  if (endMs - startMs <= MINUTE_MS) {
    return endMs;
  }
  const middleMs = Math.floor((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS;
  return getOffsetMs(middleMs, timeZone) === getOffsetMs(startMs, timeZone)
    ? findTransitionMs(timeZone, middleMs, endMs)
    : findTransitionMs(timeZone, startMs, middleMs);
}

/** Returns `{onset, fromMs, toMs}` for each transition. `onset` is the wall-clock time before it. */
function listTransitions(timeZone, firstMs, lastMs) {
  const transitions = [];
  for (let startMs = firstMs; startMs < lastMs; startMs += SCAN_INTERVAL_MS) {
    const endMs = startMs + SCAN_INTERVAL_MS;
    const [fromMs, toMs] = [startMs, endMs].map(epochMs => getOffsetMs(epochMs, timeZone));
    if (fromMs !== toMs) {
      const onset = toInstant(findTransitionMs(timeZone, startMs, endMs) + fromMs).slice(0, 19);
      transitions.push({onset, fromMs, toMs});
    }
  }
  return transitions;
}

function formatOffset(offsetMs) {
  return (offsetMs < 0 ? '-' : '+') + formatDateText(toInstant(Math.abs(offsetMs)).slice(11, 16));
}

function buildYearlyRule(date) {
  const day = getDayOfMonth(date);
  const ordinal = day + 7 > countDaysInMonth(date) ? -1 : Math.ceil(day / 7);
  return `FREQ=YEARLY;BYMONTH=${Number(date.slice(5, 7))};BYDAY=${ordinal}${WEEKDAY_CODES[getWeekday(date)]}`;
}

function buildObservance({onset, fromMs, toMs}, isYearly) {
  const properties = [
    ['dtstart', {}, 'date-time', formatDateText(onset)],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(fromMs)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(toMs)],
    isYearly && ['rrule', {}, 'recur', buildYearlyRule(onset.slice(0, 10))],
  ];
  return [toMs > fromMs ? 'daylight' : 'standard', properties.filter(Boolean), []];
}

/** Lists each transition from `firstYear` to `lastYear`. A pair of them in `lastYear` repeats from then on. */
export function buildZoneDefinition(timeZone, {firstYear, lastYear}) {
  const firstMs = Date.UTC(firstYear, 0);
  const offsetMs = getOffsetMs(firstMs, timeZone);
  const transitions = listTransitions(timeZone, firstMs, Date.UTC(lastYear + 1, 0));
  const lastTransitions = transitions.filter(({onset}) => onset.startsWith(lastYear));
  const observances = [
    {onset: `${firstYear}-01-01T00:00:00`, fromMs: offsetMs, toMs: offsetMs},
    ...transitions,
  ].map(transition =>
    buildObservance(
      transition,
      lastTransitions.length === 2 && lastTransitions.includes(transition),
    ),
  );
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], observances];
}
