import {syncStatusChanged} from '../store/syncStatus.js';
import {getDocumentPath} from './changes.js';

/**
 * The durable, ordered list of unsent entries. An entry is `{sequence, changes, call, writeKeys, readKeys, circleId}`:
 * either one change to commit, or a callable invocation with the changes that it is expected to make. The outbox keeps
 * the replica's unsent changes equal to its own; `outboxSender.js` sends it.
 */
export function createOutbox({store, cache, replica, cachedEntries}) {
  const entries = new Map();
  const changesByPath = new Map();
  // Reading is not a change that the user made, so these entries are left out of the unsent count.
  const readMarkerSequences = new Set();
  let lastSequence = 0;

  function setChange(sequence, path, change) {
    const changes = changesByPath.get(path) ?? new Map();
    if (change) {
      changesByPath.set(path, changes.set(sequence, change));
    } else if (changes.delete(sequence) && changes.size === 0) {
      changesByPath.delete(path);
    }
    replica.setUnsentChanges(path, [...changes.values()]);
  }

  function indexEntry(entry) {
    entries.set(entry.sequence, entry);
    if (entry.changes[0]?.collection === 'readMarkers') {
      readMarkerSequences.add(entry.sequence);
    }
    lastSequence = Math.max(lastSequence, entry.sequence);
    entry.changes.forEach(change => setChange(entry.sequence, getDocumentPath(change), change));
  }

  /** Appends `fields` as a new entry, or replaces the entry with the same `sequence`. Returns the entry. */
  function saveEntry(fields) {
    const entry = {sequence: lastSequence + 1, ...fields};
    indexEntry(entry);
    cache.writeValue('outbox', entry.sequence, entry);
    return entry;
  }

  function removeEntry({sequence, changes}) {
    entries.delete(sequence);
    readMarkerSequences.delete(sequence);
    changes.forEach(change => setChange(sequence, getDocumentPath(change), null));
    cache.writeValue('outbox', sequence, null);
  }

  function findLastEntry(path) {
    return entries.get([...(changesByPath.get(path)?.keys() ?? [])].at(-1));
  }

  /** Makes the saved and removed entries visible in the store. */
  function publishChanges() {
    replica.publishRecords();
    store.dispatch(syncStatusChanged({unsentCount: entries.size - readMarkerSequences.size}));
  }

  Object.values(cachedEntries)
    .sort((first, second) => first.sequence - second.sequence)
    .forEach(indexEntry);

  return {
    saveEntry,
    removeEntry,
    findLastEntry,
    publishChanges,
    hasEntry: ({sequence}) => entries.has(sequence),
    iterateEntries: () => entries.values(),
  };
}
