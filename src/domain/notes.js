import {MAX_NOTE_BODY_LENGTH, MAX_TITLE_LENGTH} from '../../functions/shared/limits.js';
import {toWallClock} from '../../functions/shared/timeZones.js';

export const NOTE_TYPES = ['diary', 'idea', 'note'];
export const NOTE_TEXT_LIMITS = {title: MAX_TITLE_LENGTH, body: MAX_NOTE_BODY_LENGTH};

const SUMMARY_LENGTH = 300;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Returns `[head, tail]`, where `head` has at most `maxLength` code units. A surrogate pair stays whole. */
export function splitText(text, maxLength) {
  const index =
    text.codePointAt(maxLength - 1) > MAX_SINGLE_UNIT_CODE_POINT ? maxLength - 1 : maxLength;
  return [text.slice(0, index), text.slice(index)];
}

export function isBlankNote({title, body}) {
  return title.trim() === '' && body.trim() === '';
}

/** Returns the `{title, excerpt}` that stand for `note`. An untitled note takes its title from its first line. */
export function summarizeNote(note) {
  const [opening] = splitText(note.body.trimStart(), SUMMARY_LENGTH);
  const ownTitle = note.title.trim();
  const [firstLine, firstLineTail] = splitText(opening.split('\n')[0], MAX_TITLE_LENGTH);
  const excerpt = ownTitle || firstLineTail ? opening : opening.slice(firstLine.length);
  return {title: ownTitle || firstLine.trim(), excerpt: excerpt.replace(/\s+/g, ' ').trim()};
}

export function getNoteDate(note, timeZone) {
  return note.entryDate ?? toWallClock(note.updatedAt, timeZone).date;
}

/**
 * Returns the journal's rows, newest first: `{id, pinned}` for a note, and `{id, section}` for the heading above it.
 * `section` is `pinned` or a `YYYY-MM` month.
 */
export function buildJournalRows(notes, timeZone) {
  const entries = notes.map(note => {
    const date = getNoteDate(note, timeZone);
    return {note, date, sortKey: `${note.pinned ? 1 : 0}${date}`};
  });
  entries.sort((first, second) => {
    if (first.sortKey === second.sortKey) {
      return second.note.updatedAt - first.note.updatedAt;
    }
    return first.sortKey < second.sortKey ? 1 : -1;
  });

  const rows = [];
  let previousSection = null;
  for (const {note, date} of entries) {
    const section = note.pinned ? 'pinned' : date.slice(0, 7);
    if (section !== previousSection) {
      rows.push({id: `section/${section}`, section});
      previousSection = section;
    }
    rows.push({id: note.id, pinned: note.pinned});
  }
  return rows;
}
