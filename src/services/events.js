import pick from 'lodash/pick.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {buildSeriesUpdate, diffDrafts} from '../domain/eventDrafts.js';
import {hasOccurrences} from '../domain/recurrence.js';
import {buildRrule} from '../domain/repeatSettings.js';
import {computeLastEnd, getSeriesId} from '../domain/series.js';
import {
  cancelOccurrence,
  overrideOccurrence,
  sliceSeries,
  truncateSeries,
} from '../domain/seriesEdits.js';

/** The fields that the later part of a split series takes over. An `importUid` stays with the earlier part. */
const SERIES_FIELDS = [
  'title',
  'start',
  'end',
  'allDay',
  'timeZone',
  'rrule',
  'rdates',
  'exceptions',
  'circleId',
  'place',
  'lat',
  'lng',
  'note',
  'isFree',
];

/** Creates an event and returns its ID. */
function createEvent(session, {circleId, ...fields}) {
  return session.createRecord('events', {
    ...fields,
    ...getSharingFields(circleId),
    lastEnd: computeLastEnd(fields),
  });
}

/** Creates the event that a form's `draft` describes, and returns its ID. */
export function createEventFromDraft(session, {repeat, ...fields}) {
  return createEvent(session, {...fields, rrule: buildRrule(repeat, fields)});
}

/** Writes `fields` and those that follow from them. Returns an undo function. */
function updateEvent(session, event, fields) {
  const update = {
    ...fields,
    ...('circleId' in fields && getSharingFields(fields.circleId)),
    lastEnd: computeLastEnd({...event, ...fields}),
  };
  session.updateRecord('events', event.id, update);
  const previousFields = Object.fromEntries(
    Object.keys(update).map(name => [name, event[name] ?? null]),
  );
  return () => session.updateRecord('events', event.id, previousFields);
}

/**
 * Saves what differs between `initialDraft` and `draft` for the `scope` of the occurrence at `originalStart`. Returns
 * the ID of the event that now holds that occurrence.
 */
export function saveEventEdits(session, event, {scope, originalStart, initialDraft, draft}) {
  const {timeZone, ...changes} = diffDrafts(initialDraft, draft);
  if (Object.keys(changes).length === 0) {
    return event.id;
  }
  if (scope === 'following') {
    const laterPart = sliceSeries(event, originalStart);
    const laterPartId = createEvent(session, {
      ...pick(laterPart, SERIES_FIELDS),
      ...buildSeriesUpdate(laterPart, initialDraft, draft),
      seriesId: getSeriesId(event),
    });
    deleteOccurrences(session, event, {scope, originalStart});
    return laterPartId;
  }
  const fields =
    scope === 'occurrence'
      ? overrideOccurrence(event, originalStart, changes)
      : buildSeriesUpdate(event, initialDraft, draft);
  updateEvent(session, event, fields);
  return event.id;
}

/** Shares `event` with `circleId`, or makes it private if that is null. */
export function setEventCircle(session, event, circleId) {
  session.updateRecord('events', event.id, getSharingFields(circleId));
}

export function setEventFree(session, event, isFree) {
  session.updateRecord('events', event.id, {isFree});
}

/** Deletes `event` with all its occurrences, and returns an undo function. */
export function deleteEvent(session, event) {
  return session.deleteRecord('events', event.id, {isUndoable: true});
}

/** Deletes the `scope` of the occurrence of `event` at `originalStart`, and returns an undo function. */
export function deleteOccurrences(session, event, {scope, originalStart}) {
  if (scope === 'series') {
    return deleteEvent(session, event);
  }
  const fields =
    scope === 'occurrence'
      ? cancelOccurrence(event, originalStart)
      : truncateSeries(event, originalStart);
  return hasOccurrences({...event, ...fields})
    ? updateEvent(session, event, fields)
    : deleteEvent(session, event);
}
