import {
  addDays,
  addMinutes,
  countMinutesBetween,
  DAY_MINUTES,
  listDates,
  toInstant,
} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';
import {AVAILABILITY_DAYS, hasOverlap} from './availability.js';
import {createTimedSpan, getSpanInstants} from './timeSpans.js';

/** The start times of each part of the day, in order of preference. */
const START_TIMES = {
  morning: ['10:00', '10:30', '09:30', '11:00', '09:00', '11:30', '08:30', '08:00'],
  afternoon: [
    '14:00',
    '14:30',
    '15:00',
    '13:30',
    '13:00',
    '15:30',
    '16:00',
    '12:30',
    '12:00',
    '16:30',
  ],
  evening: ['19:00', '19:30', '18:30', '18:00', '20:00', '17:30', '20:30', '17:00'],
};
const MIN_LEAD_MINUTES = 60;
const DEFAULT_DURATION_MINUTES = 60;
const SUGGESTION_COUNT = 3;

export const DAY_PARTS = Object.keys(START_TIMES);

/** Returns the one of `DAY_PARTS` that holds `time`, which is `HH:mm`. */
export function getDayPart(time) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** Returns the length of `span`, or a default while its end is not after its start. */
export function getDurationMinutes({start, end, allDay}) {
  if (end > start) {
    return countMinutesBetween(start, end);
  }
  return allDay ? DAY_MINUTES : DEFAULT_DURATION_MINUTES;
}

function listCandidates({date, allDay, dayPart, durationMinutes, timeZone}) {
  if (allDay) {
    return [{allDay, start: date, end: addDays(date, durationMinutes / DAY_MINUTES), timeZone}];
  }
  return START_TIMES[dayPart].map(time => createTimedSpan({date, time, durationMinutes, timeZone}));
}

/**
 * Returns up to three time spans, on the earliest dates that have one, that overlap no busy interval of `schedules` and
 * lie within the known range of each current schedule. None overlaps `excludedSpan`.
 */
export function suggestTimes(schedules, {nowMs, excludedSpan, ...spanOptions}) {
  const {timeZone} = spanOptions;
  const earliestStart = addMinutes(toInstant(nowMs), MIN_LEAD_MINUTES);
  const excludedIntervals = excludedSpan ? [getSpanInstants(excludedSpan, timeZone)] : [];

  function isAvailable(span) {
    const interval = getSpanInstants(span, timeZone);
    return (
      interval.start >= earliestStart &&
      !hasOverlap(excludedIntervals, interval) &&
      schedules.every(
        ({status, knownRange, busyIntervals}) =>
          (status !== 'current' ||
            (interval.start >= knownRange.start && interval.end <= knownRange.end)) &&
          !hasOverlap(busyIntervals, interval),
      )
    );
  }

  const suggestions = [];
  for (const date of listDates(toWallClock(nowMs, timeZone).date, AVAILABILITY_DAYS)) {
    const span = listCandidates({date, ...spanOptions}).find(isAvailable);
    if (span) {
      suggestions.push(span);
    }
    if (suggestions.length === SUGGESTION_COUNT) {
      break;
    }
  }
  return suggestions;
}
