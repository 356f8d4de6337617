import isEqual from 'lodash/isEqual.js';
import {sourceLoaded, sourceRemoved} from '../store/syncStatus.js';
import {getBackoffMs} from '../utils/timing.js';
import {listenFromCursor} from './cursorListener.js';
import {fetchPage} from './queries.js';
import {listenToDocument, listenToQuery} from './snapshotListeners.js';

/**
 * Keeps one Firestore listener per source and feeds its results to `replica`. A source that is no longer listed loses
 * its listener, its cursor and its documents, which is how lost access is purged.
 */
export function createListeners({
  firebase,
  store,
  cache,
  replica,
  cachedCursors,
  publishServerChanges,
  onSourceUpdate,
  onSourceDenied,
}) {
  const cursors = new Map();
  const listeners = new Map();

  function setCursor(sourceKey, cursor) {
    cursors.set(sourceKey, cursor);
    if (!cursor.isIncomplete) {
      const {nextPageStart, newestVersion} = cursor;
      const partialRange = nextPageStart
        ? {oldestVersion: nextPageStart.version, newestVersion}
        : null;
      store.dispatch(sourceLoaded({sourceKey, partialRange}));
    }
  }

  function applyUpdate(source, {documents, currentIds, cursor}) {
    replica.addDocuments(source.key, documents);
    if (currentIds) {
      replica.retainDocuments(source.key, new Set(currentIds));
    }
    onSourceUpdate(source);
    if (cursors.get(source.key)?.isIncomplete === false) {
      publishServerChanges();
    } else {
      // The records must be in the store before their source counts as loaded.
      replica.publishRecords();
    }
    const nextCursor = cursor && {...cursors.get(source.key), ...cursor};
    if (nextCursor && !isEqual(nextCursor, cursors.get(source.key))) {
      cache.writeValue('cursors', source.key, nextCursor);
      setCursor(source.key, nextCursor);
    }
  }

  function subscribeToSource(source, callbacks) {
    switch (source.mode) {
      case 'document':
        return listenToDocument({firebase, source, ...callbacks});
      case 'snapshot':
        return listenToQuery({firebase, source, ...callbacks});
      case 'cursor': {
        const cachedVersions = replica.listDocuments(source.key).map(({version}) => version);
        return listenFromCursor({
          firebase,
          source,
          cursor: cursors.get(source.key),
          cachedVersions,
          ...callbacks,
        });
      }
      default:
        throw new Error(`unknown source mode: "${source.mode}"`);
    }
  }

  function stopListener(sourceKey) {
    const listener = listeners.get(sourceKey);
    listeners.delete(sourceKey);
    listener?.unsubscribe();
    clearTimeout(listener?.retryTimer);
  }

  function startListener(source, failureCount = 0) {
    stopListener(source.key);
    const listener = {source, hasServerResult: false};
    const isCurrent = () => listeners.get(source.key) === listener;
    listeners.set(source.key, listener);
    listener.unsubscribe = subscribeToSource(source, {
      onUpdate(update) {
        if (isCurrent()) {
          listener.hasServerResult ||= Boolean(update.cursor);
          listener.isUpToDate = Boolean(update.cursor) && !update.cursor.isIncomplete;
          applyUpdate(source, update);
        }
      },
      onError(error) {
        if (isCurrent()) {
          const nextFailureCount = listener.hasServerResult ? 1 : failureCount + 1;
          listener.hasServerResult = false;
          listener.isUpToDate = false;
          listener.retryTimer = setTimeout(
            () => startListener(source, nextFailureCount),
            getBackoffMs(nextFailureCount),
          );
          if (error.code === 'permission-denied') {
            onSourceDenied(source);
          }
        }
      },
    });
  }

  /** Drops everything that came from a source that is not in `sources`. Returns the count of those sources. */
  function purgeOtherSources(sources) {
    const retainedKeys = new Set(sources.map(({key}) => key));
    const knownKeys = new Set([
      ...listeners.keys(),
      ...cursors.keys(),
      ...replica.listSourceKeys(),
    ]);
    const purgedKeys = [...knownKeys].filter(sourceKey => !retainedKeys.has(sourceKey));
    for (const sourceKey of purgedKeys) {
      stopListener(sourceKey);
      cursors.delete(sourceKey);
      cache.writeValue('cursors', sourceKey, null);
      replica.retainDocuments(sourceKey, new Set());
      store.dispatch(sourceRemoved(sourceKey));
    }
    return purgedKeys.length;
  }

  function listenToSources(sources) {
    sources
      .filter(source => !isEqual(source, listeners.get(source.key)?.source))
      .forEach(source => startListener(source));
  }

  /** Restarts, without their backoff, the listeners that failed or still wait for their first result. */
  function restartStalledListeners() {
    [...listeners.values()]
      .filter(listener => !listener.hasServerResult)
      .forEach(({source}) => startListener(source));
  }

  async function loadOlderPage(sourceKey) {
    const source = listeners.get(sourceKey)?.source;
    const pageStart = cursors.get(sourceKey)?.nextPageStart;
    if (!source || !pageStart) {
      return;
    }
    const {documents, nextPageStart} = await fetchPage({firebase, source, pageStart});
    if (listeners.has(sourceKey) && cursors.get(sourceKey)?.nextPageStart === pageStart) {
      applyUpdate(source, {documents, cursor: {nextPageStart}});
    }
  }

  Object.entries(cachedCursors).forEach(([sourceKey, cursor]) => setCursor(sourceKey, cursor));

  return {
    purgeOtherSources,
    listenToSources,
    restartStalledListeners,
    restartListener: sourceKey =>
      listeners.has(sourceKey) && startListener(listeners.get(sourceKey).source),
    loadOlderPage,
    isUpToDate: sourceKey => Boolean(listeners.get(sourceKey)?.isUpToDate),
    stopListeners: () => [...listeners.keys()].forEach(stopListener),
  };
}
