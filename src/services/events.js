import {getSharingFields} from '../../functions/shared/collections.js';
import {computeLastEnd} from '../domain/series.js';

/** Creates an event and returns its ID. */
export function createEvent(session, {circleId, ...fields}) {
  return session.createRecord('events', {
    ...fields,
    ...getSharingFields(circleId),
    lastEnd: computeLastEnd(fields),
  });
}

/** Shares `event` with `circleId`, or makes it private if that is null. */
export function setEventCircle(session, event, circleId) {
  session.updateRecord('events', event.id, getSharingFields(circleId));
}

/** Deletes `event` with all its occurrences, and returns an undo function. */
export function deleteEvent(session, event) {
  return session.deleteRecord('events', event.id, {isUndoable: true});
}
