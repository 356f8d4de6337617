import {createSelector} from '@reduxjs/toolkit';
import {buildJournalRows} from '../domain/notes.js';
import {selectLocalKeys, selectLocalValue} from './localValues.js';
import {selectRecord, selectRecords, selectRecordsWhere} from './records.js';

/** The journal's rows for the notes of `type`, or for all notes if it is null. */
export const selectJournalRows = createSelector(
  [
    state => selectRecords(state, 'notes'),
    (state, type) => type,
    (state, type, timeZone) => timeZone,
  ],
  (notes, type, timeZone) =>
    buildJournalRows(type ? notes.filter(note => note.type === type) : notes, timeZone),
);

/** The IDs of the notes that are shared with `circleId`, in the journal's order. */
export const selectCircleNoteIds = createSelector(
  [
    (state, circleId) => selectRecordsWhere(state, 'notes', 'circleId', circleId),
    (state, circleId, timeZone) => timeZone,
  ],
  (notes, timeZone) =>
    buildJournalRows(notes, timeZone)
      .filter(row => !row.section)
      .map(row => row.id),
);

const OVERFLOW_KEY_PREFIX = 'noteOverflow/';

export function getNoteOverflowKey(noteId, field) {
  return `${OVERFLOW_KEY_PREFIX}${noteId}/${field}`;
}

/** The text of `field` (title or body) that is past its limit, and so is stored only on this device. */
export function selectNoteOverflow(state, noteId, field) {
  return selectLocalValue(state, getNoteOverflowKey(noteId, field)) ?? '';
}

/** The first field of the note that has overflow, or null. */
export function selectOverflowField(state, noteId) {
  return ['title', 'body'].find(field => selectNoteOverflow(state, noteId, field)) ?? null;
}

/** The number of notes that have overflow. A deleted note's overflow does not count. */
export function selectOverflowNoteCount(state) {
  const noteIds = selectLocalKeys(state, OVERFLOW_KEY_PREFIX).map(key => key.split('/')[1]);
  return new Set(noteIds.filter(noteId => selectRecord(state, 'notes', noteId))).size;
}
