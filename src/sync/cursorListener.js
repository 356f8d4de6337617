import * as sdk from 'firebase/firestore';
import {buildSourceQuery, countDocuments, fetchBatch, fetchPage} from './queries.js';
import {listChangedDocuments} from './snapshotListeners.js';
import {getVersion, toTimestamp} from './versions.js';

// A server timestamp is not the commit time, so a write can become visible after one with a later timestamp.
const OVERLAP_MICROSECONDS = 5 * 60 * 1_000_000;
const MAX_REREAD_COUNT = 15;
// The full SDK keeps each listened document in several sorted trees, which takes seconds per thousand on Hermes.
// Whatever follows this many documents is read with the lite SDK.
const MAX_SNAPSHOT_SIZE = 100;

/**
 * Returns the version after which to listen. That is the start of the overlap, unless a bulk write filled the overlap:
 * then only its newest documents are read again, provided that the server's count of the others matches the device's.
 */
async function findResumeVersion({firebase, source, cursor, cachedVersions}) {
  const overlapStart = Math.max(
    cursor.newestVersion - OVERLAP_MICROSECONDS,
    cursor.nextPageStart?.version ?? 0,
  );
  const overlapVersions = cachedVersions
    .filter(version => version > overlapStart && version <= cursor.newestVersion)
    .sort((first, second) => second - first);
  if (overlapVersions.length <= MAX_REREAD_COUNT) {
    return overlapStart;
  }
  const lastVersion = overlapVersions[MAX_REREAD_COUNT];
  const cachedCount = overlapVersions.filter(version => version <= lastVersion).length;
  const serverCount = await countDocuments({
    firebase,
    source,
    afterVersion: overlapStart,
    lastVersion,
  });
  return serverCount === cachedCount ? lastVersion : overlapStart;
}

/**
 * Follows the documents of `source` that changed since `cursor` (`{newestVersion, nextPageStart}`, undefined on the
 * first run). A source with a `pageSize` starts from its newest page; any other reads everything.
 */
export function listenFromCursor({firebase, source, cursor, cachedVersions, onUpdate, onError}) {
  let newestVersion = cursor?.newestVersion ?? 0;
  let unsubscribe = () => {};
  let isStopped = false;

  function reportProgress({documents, lastVersion = 0, isIncomplete}) {
    newestVersion = Math.max(newestVersion, lastVersion);
    onUpdate({documents, cursor: {newestVersion, isIncomplete}});
  }

  /** Reads what follows a full snapshot. Resolves to the version after which to listen, which overlaps a little. */
  async function readBacklog(snapshotVersions) {
    const versions = [...snapshotVersions];
    let batchStart = {version: versions.at(-1)};
    while (batchStart && !isStopped) {
      const {documents, nextBatchStart} = await fetchBatch({firebase, source, batchStart});
      versions.push(...documents.map(({version}) => version));
      reportProgress({documents, lastVersion: versions.at(-1), isIncomplete: true});
      batchStart = nextBatchStart;
    }
    return versions.at(-MAX_REREAD_COUNT - 1);
  }

  function handleSnapshot(snapshot) {
    const documents = listChangedDocuments(source.collection, snapshot);
    if (snapshot.metadata.fromCache) {
      onUpdate({documents});
      return;
    }
    const isIncomplete = snapshot.size === MAX_SNAPSHOT_SIZE;
    reportProgress({
      documents,
      lastVersion: getVersion(snapshot.docs.at(-1)?.data()),
      isIncomplete,
    });
    if (isIncomplete) {
      unsubscribe();
      const versions = snapshot.docs.map(document => getVersion(document.data()));
      readBacklog(versions).then(listenAfter, onError);
    }
  }

  function listenAfter(version) {
    if (!isStopped) {
      const constraints = [
        sdk.orderBy('updatedAt'),
        sdk.startAfter(toTimestamp(sdk, version)),
        sdk.limit(MAX_SNAPSHOT_SIZE),
      ];
      const query = buildSourceQuery({sdk, database: firebase.firestore, source, constraints});
      unsubscribe = sdk.onSnapshot(query, {includeMetadataChanges: true}, handleSnapshot, onError);
    }
  }

  async function findStartVersion() {
    if (cursor) {
      return findResumeVersion({firebase, source, cursor, cachedVersions});
    }
    if (!source.pageSize) {
      return 0;
    }
    const {documents, nextPageStart} = await fetchPage({firebase, source, pageStart: null});
    newestVersion = documents[0]?.version ?? 0;
    const firstCursor = {newestVersion, nextPageStart};
    onUpdate({documents, cursor: firstCursor});
    return findResumeVersion({
      firebase,
      source,
      cursor: firstCursor,
      cachedVersions: documents.map(({version}) => version),
    });
  }

  findStartVersion().then(listenAfter, onError);

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
