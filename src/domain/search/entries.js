// A search entry is the searchable text of a record: `{collection, record, title, details, foldedTitle, foldedDetails}`.
// An occurrence of a series that has text of its own is a further entry, with its `occurrenceStart`.
import {summarizeNote} from '../notes.js';
import {findOccurrence} from '../recurrence.js';
import {isValidSpan, readSeries} from '../series.js';
import {foldText} from './folding.js';

const entriesByRecord = new WeakMap();

function listNoteTexts(note) {
  if (note.title.trim()) {
    return [note.title, note.body];
  }
  const {title} = summarizeNote(note);
  const body = note.body.trimStart();
  const [firstLine] = body.split('\n', 1);
  return [title, firstLine.trim() === title ? body.slice(firstLine.length) : body];
}

/** Returns the title of `record`, followed by its other texts. */
function listTexts(collection, record) {
  switch (collection) {
    case 'events':
      return [record.title, record.place, record.note];
    case 'planRequests':
      return [record.title, record.currentProposal.place, record.currentProposal.note];
    case 'notes':
      return listNoteTexts(record);
    case 'lists':
    case 'albums':
      return [record.title];
    case 'listItems':
    case 'messages':
      return [record.text];
    case 'trackers':
      return [record.name];
    case 'mediaItems':
      return [record.caption];
    default:
      throw new Error(`collection "${collection}" is not searchable`);
  }
}

function createEntry(collection, record, occurrence) {
  const [title, ...otherTexts] = listTexts(collection, occurrence ?? record);
  const details = otherTexts.filter(Boolean);
  return {
    collection,
    record,
    occurrenceStart: occurrence?.originalStart,
    title,
    details,
    foldedTitle: foldText(title),
    foldedDetails: foldText(details.join(' ')),
  };
}

function listOccurrencesWithOwnText(event) {
  if (!event.exceptions || !isValidSpan(event)) {
    return [];
  }
  return Object.entries(readSeries(event).exceptions)
    .filter(([, exception]) => listTexts('events', exception).some(Boolean))
    .map(([originalStart]) => findOccurrence(event, originalStart))
    .filter(Boolean);
}

/** Returns the search entries of `records`, in their order. A record is folded once, until it changes. */
export function listEntries(collection, records) {
  return records.flatMap(record => {
    if (!entriesByRecord.has(record)) {
      const occurrences = collection === 'events' ? listOccurrencesWithOwnText(record) : [];
      entriesByRecord.set(record, [
        createEntry(collection, record),
        ...occurrences.map(occurrence => createEntry(collection, record, occurrence)),
      ]);
    }
    return entriesByRecord.get(record);
  });
}
