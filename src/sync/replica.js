import {recordsChanged} from '../store/records.js';
import {applyChange, getDocumentPath} from './changes.js';

/** How long an acknowledged callable's predicted effect is shown while the listener has not delivered the real one. */
const PREDICTION_TIMEOUT_MS = 10_000;

/**
 * The device's copy of the server's documents, and the unsent changes on top of them. It publishes their merge to the
 * store, so dropping a change rolls it back.
 *
 * A document is `{collection, id, version, data, sourceKeys}`. It is kept while at least one source (a server query)
 * contains it.
 */
export function createReplica({store, cache, cachedDocuments}) {
  const documents = new Map();
  const pathsBySource = new Map();
  const unsentChanges = new Map();
  const acknowledgedChanges = new Map();
  const changedPaths = new Set();
  const timers = new Set();

  function getSourcePaths(sourceKey) {
    if (!pathsBySource.has(sourceKey)) {
      pathsBySource.set(sourceKey, new Set());
    }
    return pathsBySource.get(sourceKey);
  }

  function buildRecord(path, id) {
    const serverData = documents.get(path)?.data ?? null;
    const unsent = unsentChanges.get(path) ?? [];
    const data = [...(acknowledgedChanges.get(path) ?? []), ...unsent].reduce(
      applyChange,
      serverData,
    );
    if (!data || data.deleted) {
      return null;
    }
    if (unsent.length === 0) {
      return {...data, id};
    }
    const isUnshared = serverData?.visibility === 'circle' && serverData.circleId !== data.circleId;
    return {
      ...data,
      id,
      updatedAt: Math.max(data.updatedAt ?? 0, ...Object.values(unsent.at(-1).editTimes ?? {})),
      isUnsent: true,
      unsentUnshareCircleId: isUnshared ? serverData.circleId : null,
    };
  }

  /** Sends every record that changed since the last call to the store, as one action. */
  function publishRecords() {
    const changes = [...changedPaths].map(path => {
      const [collection, id] = path.split('/');
      return {collection, id, record: buildRecord(path, id)};
    });
    changedPaths.clear();
    if (changes.length > 0) {
      store.dispatch(recordsChanged(changes));
    }
  }

  function saveDocument(path, serverDocument) {
    documents.set(path, serverDocument);
    cache.writeValue('documents', path, serverDocument);
  }

  /** Adds `serverDocuments` to a source. A document older than the stored one keeps the stored data. */
  function addDocuments(sourceKey, serverDocuments) {
    const sourcePaths = getSourcePaths(sourceKey);
    for (const received of serverDocuments) {
      const path = getDocumentPath(received);
      const stored = documents.get(path);
      const isNewer = !stored || received.version > stored.version;
      if (isNewer || !sourcePaths.has(path)) {
        const sourceKeys = [...new Set([...(stored?.sourceKeys ?? []), sourceKey])];
        saveDocument(path, {...(isNewer ? received : stored), sourceKeys});
        sourcePaths.add(path);
      }
      if (isNewer) {
        acknowledgedChanges.delete(path);
        changedPaths.add(path);
      }
    }
  }

  /** Takes every document whose ID is not in `retainedIds` out of a source. */
  function retainDocuments(sourceKey, retainedIds) {
    const sourcePaths = getSourcePaths(sourceKey);
    for (const path of [...sourcePaths]) {
      const stored = documents.get(path);
      if (retainedIds.has(stored.id)) {
        continue;
      }
      sourcePaths.delete(path);
      const sourceKeys = stored.sourceKeys.filter(key => key !== sourceKey);
      if (sourceKeys.length > 0) {
        saveDocument(path, {...stored, sourceKeys});
      } else {
        documents.delete(path);
        cache.writeValue('documents', path, null);
        changedPaths.add(path);
      }
    }
    if (sourcePaths.size === 0) {
      pathsBySource.delete(sourceKey);
    }
  }

  /** Replaces the unsent changes of the document at `path`. */
  function setUnsentChanges(path, changes) {
    if (changes.length > 0) {
      unsentChanges.set(path, changes);
    } else {
      unsentChanges.delete(path);
    }
    changedPaths.add(path);
  }

  /** Keeps showing `changes`, which the server has applied, until each document's next version arrives. */
  function addAcknowledgedChanges(changes) {
    for (const change of changes) {
      const path = getDocumentPath(change);
      acknowledgedChanges.set(path, [...(acknowledgedChanges.get(path) ?? []), change]);
    }
    const timer = setTimeout(() => {
      timers.delete(timer);
      for (const change of changes) {
        const path = getDocumentPath(change);
        if (acknowledgedChanges.get(path)?.at(-1) === change) {
          acknowledgedChanges.delete(path);
          changedPaths.add(path);
        }
      }
      publishRecords();
    }, PREDICTION_TIMEOUT_MS);
    timers.add(timer);
  }

  for (const [path, cachedDocument] of Object.entries(cachedDocuments)) {
    documents.set(path, cachedDocument);
    cachedDocument.sourceKeys.forEach(sourceKey => getSourcePaths(sourceKey).add(path));
    changedPaths.add(path);
  }

  return {
    addDocuments,
    retainDocuments,
    setUnsentChanges,
    addAcknowledgedChanges,
    publishRecords,
    getRecord: change => buildRecord(getDocumentPath(change), change.id),
    getDocumentVersion: change => documents.get(getDocumentPath(change))?.version ?? 0,
    hasTombstone: change => Boolean(documents.get(getDocumentPath(change))?.data.deleted),
    listDocuments: sourceKey =>
      [...(pathsBySource.get(sourceKey) ?? [])].map(path => documents.get(path)),
    listSourceKeys: () => [...pathsBySource.keys()],
    clearTimers: () => timers.forEach(timer => clearTimeout(timer)),
  };
}
