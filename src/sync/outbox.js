import throttle from 'lodash/throttle.js';
import {syncStatusChanged} from '../store/syncStatus.js';
import {getDocumentPath} from './changes.js';
import {createEntryDependencies} from './entryDependencies.js';

const BULK_PUBLISH_INTERVAL_MS = 1_000;

/**
 * The durable, ordered list of unsent entries. An entry is `{sequence, changes, call, writeKeys, readKeys, circleId,
 * isBulk}`: either one change to commit, or a callable invocation with the changes that it is expected to make. The
 * outbox keeps the replica's unsent changes equal to its own; `outboxSender.js` sends it.
 */
export function createOutbox({store, cache, replica, cachedEntries}) {
  const entries = new Map();
  const changesByPath = new Map();
  const dependencies = createEntryDependencies();
  const interactiveEntries = new Map();
  const bulkEntries = new Map();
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
    (entry.isBulk ? bulkEntries : interactiveEntries).set(entry.sequence, entry);
    dependencies.addEntry(entry);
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

  function removeEntry(entry) {
    const {sequence, changes} = entry;
    [entries, interactiveEntries, bulkEntries].forEach(map => map.delete(sequence));
    dependencies.removeEntry(entry);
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

  const publishThrottled = throttle(publishChanges, BULK_PUBLISH_INTERVAL_MS);

  /** Publishes what the server answered. During a bulk write, screens would otherwise render for every document. */
  function publishServerChanges() {
    if (bulkEntries.size > 0) {
      publishThrottled();
    } else {
      publishChanges();
    }
  }

  Object.values(cachedEntries)
    .sort((first, second) => first.sequence - second.sequence)
    .forEach(indexEntry);

  return {
    saveEntry,
    removeEntry,
    findLastEntry,
    publishChanges,
    publishServerChanges,
    isBlocked: dependencies.isBlocked,
    hasEntry: ({sequence}) => entries.has(sequence),
    iterateEntries: () => entries.values(),
    iterateInteractiveEntries: () => interactiveEntries.values(),
    iterateBulkEntries: () => bulkEntries.values(),
  };
}
