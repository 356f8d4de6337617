import {getSharingFields} from '../../functions/shared/collections.js';

export function createEvent(session, {circleId, ...fields}) {
  return session.createRecord('events', {
    ...fields,
    ...getSharingFields(circleId),
    lastEnd: fields.end,
  });
}
