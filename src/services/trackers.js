import pick from 'lodash/pick.js';
import {toInstant} from '../../functions/shared/dates.js';
import {getYesNoEntryId} from '../domain/trackers.js';
import {selectDayEntries} from '../store/trackers.js';

export function createTracker(session, fields) {
  return session.createRecord('trackers', {
    ...fields,
    archived: false,
    createdAt: toInstant(Date.now()),
  });
}

export function updateTracker(session, trackerId, fields) {
  session.updateRecord('trackers', trackerId, fields);
}

/** The server then deletes the tracker's entries. */
export function deleteTracker(session, trackerId) {
  session.deleteRecord('trackers', trackerId);
}

/** Returns an undo function. */
function patchEntry(session, entry, fields) {
  session.updateRecord('trackerEntries', entry.id, fields);
  const previousFields = pick({cleared: false, ...entry}, Object.keys(fields));
  return () => session.updateRecord('trackerEntries', entry.id, previousFields);
}

/** Returns an undo function. A tombstone is final, so a yes-no entry, whose ID is reused, is cleared instead. */
export function deleteEntry(session, tracker, entry) {
  return tracker.kind === 'yesno'
    ? patchEntry(session, entry, {cleared: true, value: 0, note: null})
    : session.deleteRecord('trackerEntries', entry.id, {isUndoable: true});
}

/** Returns an undo function. An empty `note` is not written, so it cannot erase another device's note on a yes-no day. */
export function createEntry(session, tracker, {date, value, note}) {
  const fields = {
    ...(tracker.kind === 'yesno' && {id: getYesNoEntryId(tracker.id, date), cleared: false}),
    ...(note && {note}),
    trackerId: tracker.id,
    date,
    value,
    loggedAt: toInstant(Date.now()),
  };
  const id = session.createRecord('trackerEntries', fields);
  return () => {
    deleteEntry(session, tracker, {...fields, id});
  };
}

/** A yes-no entry's ID holds its date, so a new date makes it another document. */
export function updateEntry(session, tracker, entry, changedFields) {
  if (tracker.kind === 'yesno' && changedFields.date) {
    createEntry(session, tracker, {...entry, ...changedFields});
    deleteEntry(session, tracker, entry);
  } else {
    patchEntry(session, entry, changedFields);
  }
}

/** Sets the value of the last entry on `date`, or creates the first. Returns an undo function. */
export function setDayValue(session, tracker, {date, value}) {
  const entry = selectDayEntries(session.store.getState(), tracker.id, date).at(-1);
  return entry ? patchEntry(session, entry, {value}) : createEntry(session, tracker, {date, value});
}

/** Takes back the yes of a yes-no day. An entry with a note stays, as a no. Returns an undo function. */
export function uncheckDay(session, tracker, date) {
  const [entry] = selectDayEntries(session.store.getState(), tracker.id, date);
  return entry && !entry.note
    ? deleteEntry(session, tracker, entry)
    : setDayValue(session, tracker, {date, value: 0});
}
