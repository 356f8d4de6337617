import {addDays, addMinutes, isValidDate} from '../../../functions/shared/dates.js';
import {expandOccurrences} from '../../../src/domain/recurrence.js';

/** Returns an hour-long event, or a one-day event if `start` is a date. */
export function buildSeries(start, rrule, fields) {
  const allDay = isValidDate(start);
  const end = allDay ? addDays(start, 1) : addMinutes(start, 60);
  return {title: 'Yoga', allDay, start, end, timeZone: 'UTC', rrule, ...fields};
}

/** Returns the occurrences of `events`, by default those of 2027 in UTC. */
export function listOccurrences(events, options) {
  return expandOccurrences([events].flat(), {
    rangeStart: '2027-01-01',
    rangeEnd: '2028-01-01',
    timeZone: 'UTC',
    ...options,
  });
}

export function listStarts(events, options) {
  return listOccurrences(events, options).map(({start}) => start);
}
