import {buildTombstone, OWNER_FIELDS} from '../../functions/shared/collections.js';
import {createId} from '../utils/ids.js';
import {buildFieldChange, combineChanges, diffFields, getDocumentPath} from './changes.js';
import {UNDO_DELAY_MS} from '../config/undo.js';

/** The collection that each reference field points to. A document is sent after the documents that it refers to. */
const REFERENCED_COLLECTIONS = {
  circleId: 'circles',
  listId: 'lists',
  albumId: 'albums',
  trackerId: 'trackers',
};

function listReferencedPaths(fields) {
  return Object.entries(REFERENCED_COLLECTIONS)
    .filter(([field]) => fields[field])
    .map(([field, collection]) => getDocumentPath({collection, id: fields[field]}));
}

/** The writes that services make. Each one updates the store at once, and reaches the server through the outbox. */
export function createCommands({userId, replica, outbox, sender, getNowMs}) {
  function addEntry(fields, delayMs) {
    const entry = outbox.saveEntry(fields);
    sender.trackEntry(entry, delayMs);
    return entry;
  }

  function addChange(change, record, {delayMs = 0, isBulk}) {
    const path = getDocumentPath(change);
    const lastEntry = outbox.findLastEntry(path);
    const readKeys = listReferencedPaths(record);
    const canCombine =
      lastEntry &&
      !lastEntry.call &&
      sender.isEditable(lastEntry) &&
      readKeys.join() === lastEntry.readKeys.join();
    const combinedChange = canCombine ? combineChanges(lastEntry.changes[0], change) : null;
    if (combinedChange) {
      if (delayMs === 0) {
        sender.cancelDelay(lastEntry);
      }
      return outbox.saveEntry({...lastEntry, changes: [combinedChange]});
    }
    if (lastEntry && !lastEntry.call && lastEntry.changes[0].type !== 'delete') {
      sender.cancelDelay(lastEntry);
    }
    const isMessage = change.collection === 'messages';
    // A circle's messages share one key, so that they are sent in order.
    const writeKeys = [isMessage ? `chat/${record.circleId}` : path];
    // An entry with a `circleId` is dropped with the membership, but a former member can still delete a message.
    const circleId = isMessage && change.type === 'create' ? record.circleId : null;
    return addEntry({changes: [change], writeKeys, readKeys, circleId, isBulk}, delayMs);
  }

  function publishAndSend() {
    outbox.publishChanges();
    sender.sendReadyEntries();
  }

  /** Returns a function that withdraws `entries`, and returns whether none of them had been sent. */
  function createUndo(entries) {
    return () => {
      const canUndo = entries.every(sender.isEditable);
      if (canUndo) {
        entries.forEach(outbox.removeEntry);
        publishAndSend();
      }
      return canUndo;
    };
  }

  /**
   * Creates a record for each item of `fieldsList` and returns their IDs. An item may name its `id`; if that document
   * exists, the fields are merged into it. `delayMs` postpones sending, so that later edits join the same write.
   * Of two devices' edits to a field, the one with the greater `editTimeMs` wins. Here and in the commands below,
   * `isBulk` lets later writes be sent first.
   */
  function createRecords(collection, fieldsList, {delayMs, isBulk, editTimeMs = getNowMs()} = {}) {
    const ids = fieldsList.map(({id = createId(), ...givenFields}) => {
      const fields = {[OWNER_FIELDS[collection]]: userId, ...givenFields};
      const record = replica.getRecord({collection, id});
      addChange(
        buildFieldChange({collection, id, type: 'create', fields, record, nowMs: editTimeMs}),
        fields,
        {delayMs, isBulk},
      );
      return id;
    });
    publishAndSend();
    return ids;
  }

  /** Writes those fields of each `{id, ...fields}` that differ from its record. A missing record is skipped. */
  function updateRecords(collection, updates, {delayMs, isBulk, editTimeMs = getNowMs()} = {}) {
    for (const {id, ...givenFields} of updates) {
      const record = replica.getRecord({collection, id});
      const fields = record ? diffFields(collection, record, givenFields) : {};
      if (Object.keys(fields).length > 0) {
        const change = buildFieldChange({
          collection,
          id,
          type: 'update',
          fields,
          record,
          nowMs: editTimeMs,
        });
        addChange(change, {...record, ...fields}, {delayMs, isBulk});
      }
    }
    publishAndSend();
  }

  /** Keeps a queued message from being delivered. Its tombstone is still sent, in case an attempt reached the server. */
  function cancelQueuedMessage({id}) {
    const entry = outbox.findLastEntry(getDocumentPath({collection: 'messages', id}));
    if (entry) {
      outbox.removeEntry(entry);
    }
  }

  /** Drops a bulk create that the server cannot have seen, which then needs no tombstone. */
  function withdrawBulkCreate(collection, id) {
    const entry = outbox.findLastEntry(getDocumentPath({collection, id}));
    if (entry?.isBulk && entry.changes[0].type === 'create' && sender.isEditable(entry)) {
      outbox.removeEntry(entry);
    }
  }

  function addDeleteChange(collection, record, options = {}) {
    const fields = buildTombstone(collection, record);
    return addChange({collection, id: record.id, type: 'delete', fields}, record, options);
  }

  /** Deletes a document that need not exist yet, which also keeps a late create from succeeding. */
  function queueTombstone(collection, fields) {
    addDeleteChange(collection, {[OWNER_FIELDS[collection]]: userId, ...fields});
    publishAndSend();
  }

  /** Deletes records and returns an undo function. A tombstone is final, so an undoable delete is sent late. */
  function deleteRecords(collection, ids, {isUndoable = false, isBulk} = {}) {
    if (!isUndoable) {
      ids.forEach(id => withdrawBulkCreate(collection, id));
    }
    const records = ids.map(id => replica.getRecord({collection, id})).filter(Boolean);
    if (collection === 'messages') {
      records.forEach(cancelQueuedMessage);
    }
    const options = {delayMs: isUndoable ? UNDO_DELAY_MS : 0, isBulk};
    const entries = records.map(record => addDeleteChange(collection, record, options));
    publishAndSend();
    return createUndo(entries);
  }

  /**
   * Queues an idempotent callable and returns an undo function. `expectedChanges` (`{collection, id, type, fields}`)
   * are shown until the server answers, and order the call among other writes to those documents. The call is dropped
   * if the user loses access to `circleId`.
   */
  function queueCall({name, data, circleId, expectedChanges = [], isUndoable = false}) {
    const writeKeys = expectedChanges.map(getDocumentPath);
    const readKeys = listReferencedPaths({...data, circleId});
    const entry = addEntry(
      {call: {name, data}, changes: expectedChanges, writeKeys, readKeys, circleId},
      isUndoable ? UNDO_DELAY_MS : 0,
    );
    publishAndSend();
    return createUndo([entry]);
  }

  return {
    createRecords,
    updateRecords,
    deleteRecords,
    queueCall,
    queueTombstone,
    createRecord: (collection, fields, options) => createRecords(collection, [fields], options)[0],
    updateRecord: (collection, id, fields, options) =>
      updateRecords(collection, [{...fields, id}], options),
    deleteRecord: (collection, id, options) => deleteRecords(collection, [id], options),
  };
}
