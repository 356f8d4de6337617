import {getSharingFields} from '../../functions/shared/collections.js';
import {isBlankNote, NOTE_TEXT_LIMITS, splitText} from '../domain/notes.js';
import {getNoteOverflowKey, selectNoteOverflow, selectOverflowField} from '../store/notes.js';
import {selectRecord} from '../store/records.js';

/** The keystrokes within this time share one server write. Each is stored on the device at once. */
const TYPING_DELAY_MS = 5_000;

/** Creates a note and returns its ID. It is sent late, so that the first keystrokes join the same write. */
export function createNote(session, {circleId = null, ...fields}) {
  return session.createRecord(
    'notes',
    {title: '', body: '', ...fields, ...getSharingFields(circleId)},
    {delayMs: TYPING_DELAY_MS},
  );
}

export function updateNote(session, noteId, fields) {
  session.updateRecord('notes', noteId, fields);
}

export function setNoteCircle(session, note, circleId) {
  updateNote(session, note.id, getSharingFields(circleId));
}

/** Saves `text` as the note's `field`, which is title or body. The part past the limit is kept on this device. */
export function setNoteText(session, noteId, field, text) {
  const [storedText, overflow] = splitText(text, NOTE_TEXT_LIMITS[field]);
  if (overflow !== selectNoteOverflow(session.store.getState(), noteId, field)) {
    session.setLocalValue(getNoteOverflowKey(noteId, field), overflow || null);
  }
  session.updateRecord('notes', noteId, {[field]: storedText}, {delayMs: TYPING_DELAY_MS});
}

/** Moves the title's overflow to the start of the body, and the body's overflow into new private notes. */
export function moveNoteOverflow(session, noteId) {
  const state = session.store.getState();
  const {type, title, body, entryDate} = selectRecord(state, 'notes', noteId);
  const fullBody = [
    selectNoteOverflow(state, noteId, 'title'),
    body + selectNoteOverflow(state, noteId, 'body'),
  ]
    .filter(Boolean)
    .join('\n');

  const [retainedBody] = splitText(fullBody, NOTE_TEXT_LIMITS.body);
  let remainingText = fullBody.slice(retainedBody.length);
  while (remainingText.trim() !== '') {
    const [head, tail] = splitText(remainingText, NOTE_TEXT_LIMITS.body);
    createNote(session, {type, title, entryDate, body: head});
    remainingText = tail;
  }
  setNoteText(session, noteId, 'body', retainedBody);
  setNoteText(session, noteId, 'title', title);
}

/** Returns an undo function. */
export function deleteNote(session, note) {
  return session.deleteRecord('notes', note.id, {isUndoable: true});
}

export function deleteNoteIfBlank(session, noteId) {
  const state = session.store.getState();
  const note = selectRecord(state, 'notes', noteId);
  if (note && isBlankNote(note) && !selectOverflowField(state, noteId)) {
    session.deleteRecord('notes', noteId);
  }
}
