import {summarizeNote} from '../../domain/notes.js';
import {t} from '../../locales/i18n.js';

export const CHILD_COLLECTIONS = {lists: 'listItems', albums: 'mediaItems'};

export function formatChildCount(collection, count) {
  return t(collection === 'mediaItems' ? 'sharedItems.photoCount' : 'sharedItems.itemCount', {
    count,
  });
}

export function getItemTitle({collection, record, records}) {
  if (records) {
    return t('sharedItems.addedByYou', {items: formatChildCount(collection, records.length)});
  }
  return (
    (collection === 'notes' ? summarizeNote(record).title : record.title) ||
    t('sharedItems.untitled')
  );
}

/** A member's copy of a confirmed plan changes only through its request. */
export function isActivePlan({record}, circle) {
  return Boolean(record?.sourceRequestId) && !circle.isFormer;
}
