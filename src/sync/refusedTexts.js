import {createId} from '../utils/ids.js';

/** The document fields and callable inputs that a user types. */
const TEXT_FIELDS = ['title', 'name', 'text', 'body', 'place', 'note', 'caption', 'reason'];

function getWrittenFields({call, changes}) {
  return call
    ? {...call.data, ...call.data.proposal, ...call.data.counterProposal}
    : changes[0].fields;
}

/**
 * Returns `{id, collection, sequence, text}` with what the user typed into the refused outbox `entry`, or null if it
 * has no such text. The text of a bulk entry is still in the imported file.
 */
export function buildRefusedText(entry) {
  const fields = getWrittenFields(entry);
  const text = TEXT_FIELDS.map(field => fields[field])
    .filter(Boolean)
    .join('\n');
  if (text === '' || entry.isBulk) {
    return null;
  }
  return {id: createId(), collection: entry.changes[0].collection, sequence: entry.sequence, text};
}
