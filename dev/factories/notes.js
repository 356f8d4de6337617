import {getSharingFields} from '../../functions/shared/collections.js';
import {toUtcDate} from '../../functions/shared/dates.js';
import {seedDocument} from './documents.js';

/** Returns a note document, which is private unless `circle` is given. */
export function buildNote({owner, circle, ...fields}) {
  return {
    userId: owner.id,
    ...getSharingFields(circle?.id),
    type: 'note',
    title: 'Door code',
    body: 'Ring twice.',
    entryDate: toUtcDate(Date.now()),
    ...fields,
  };
}

export function seedNote(options) {
  return seedDocument('notes', buildNote(options));
}
