import {getMembershipId, getSharingFields} from '../../functions/shared/collections.js';
import {DAY_MS, toUtcDate} from '../../functions/shared/dates.js';
import {buildAvailabilityFields} from '../../src/domain/availability.js';
import {seedDocument} from './documents.js';

/** Seeds what `user` published to `circle` `ageDays` ago: that they are busy during the timed `spans`. */
export function seedAvailability({user, circle, spans = [], ageDays = 0}) {
  const utcDate = toUtcDate(Date.now() - ageDays * DAY_MS);
  return seedDocument('availability', {
    id: getMembershipId(circle.id, user.id),
    userId: user.id,
    ...getSharingFields(circle.id),
    ...buildAvailabilityFields(spans, {utcDate, timeZone: 'UTC'}),
  });
}
