// An orphan is a reminder or a local value whose document has been deleted. It is not deleted together with the
// document, because Undo or a refusal can still restore that.
import {selectLocalKeys} from '../store/localValues.js';
import {ANY_MONTH} from '../store/recordIndexes.js';
import {selectRecords, selectRecordsWhere} from '../store/records.js';

const COLLECTIONS_BY_TARGET_TYPE = {event: 'events', task: 'listItems', tracker: 'trackers'};

/** In these local keys, a document ID follows the prefix. */
const COLLECTIONS_BY_KEY_PREFIX = {
  'isDoneHidden/': 'lists',
  'itemDraft/': 'listItems',
  'newItemDraft/': 'lists',
  'noteOverflow/': 'notes',
};

function deleteOrphanedReminders(session) {
  const state = session.store.getState();
  // A reminder targets the first part of a split series, and applies for as long as a later part exists.
  const splitSeriesIds = new Set(
    selectRecordsWhere(state, 'events', 'month', ANY_MONTH).map(({seriesId}) => seriesId),
  );
  const reminderIds = selectRecords(state, 'reminders')
    .filter(
      ({targetType, targetId}) =>
        session.hasTombstone(COLLECTIONS_BY_TARGET_TYPE[targetType], targetId) &&
        !splitSeriesIds.has(targetId),
    )
    .map(({id}) => id);
  session.deleteRecords('reminders', reminderIds);
}

function deleteOrphanedLocalValues(session) {
  for (const [keyPrefix, collection] of Object.entries(COLLECTIONS_BY_KEY_PREFIX)) {
    selectLocalKeys(session.store.getState(), keyPrefix)
      .filter(key => session.hasTombstone(collection, key.split('/')[1]))
      .forEach(key => session.setLocalValue(key, null));
  }
}

/** Deletes the orphans once per session, when every part of the user's series has arrived from the server. */
export function deleteOrphansAfterSync(session) {
  const unsubscribe = session.store.subscribe(() => {
    if (session.isSourceUpToDate('events', 'ownerId', session.userId)) {
      unsubscribe();
      deleteOrphanedReminders(session);
      deleteOrphanedLocalValues(session);
    }
  });
}
