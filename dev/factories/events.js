import {getSharingFields} from '../../functions/shared/collections.js';
import {addDays, addMinutes, DAY_MS, toUtcDate} from '../../functions/shared/dates.js';
import {seedDocument} from './documents.js';

/** Returns an event document. By default it is private and lasts an hour from noon UTC tomorrow. */
export function buildEvent({
  owner,
  circle,
  allDay = false,
  start = `${toUtcDate(Date.now() + DAY_MS)}T12:00:00.000Z`,
  ...fields
}) {
  const end = fields.end ?? (allDay ? addDays(start, 1) : addMinutes(start, 60));
  return {
    ownerId: owner.id,
    ...getSharingFields(circle?.id),
    title: 'Dentist',
    allDay,
    start,
    end,
    timeZone: 'UTC',
    lastEnd: fields.rrule ? '9999-12-31' : end,
    ...fields,
  };
}

export function seedEvent(options) {
  return seedDocument('events', buildEvent(options));
}
