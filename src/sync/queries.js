import * as liteSdk from 'firebase/firestore/lite';
import {applyTimeout} from '../utils/timing.js';
import {toServerDocument, toTimestamp} from './versions.js';

const READ_TIMEOUT_MS = 20_000;
const BATCH_SIZE = 500;
const BATCH_TIMEOUT_MS = 120_000;

/** Builds the query of `source` with `sdk`, the full or the lite Firestore module, on its `database`. */
export function buildSourceQuery({sdk, database, source, constraints = []}) {
  const {collection, field, value, filters = [], isCollectionGroup} = source;
  return sdk.query(
    isCollectionGroup
      ? sdk.collectionGroup(database, collection)
      : sdk.collection(database, collection),
    sdk.where(field, '==', value),
    ...filters.map(filter => sdk.where(...filter)),
    ...constraints,
  );
}

function buildLiteQuery(firebase, source, constraints) {
  return buildSourceQuery({sdk: liteSdk, database: firebase.firestoreLite, source, constraints});
}

/** Counts the documents of `source` with a version above `afterVersion`, up to and including `lastVersion`. */
export async function countDocuments({firebase, source, afterVersion, lastVersion}) {
  const query = buildLiteQuery(firebase, source, [
    liteSdk.where('updatedAt', '>', toTimestamp(liteSdk, afterVersion)),
    liteSdk.where('updatedAt', '<=', toTimestamp(liteSdk, lastVersion)),
  ]);
  return (await applyTimeout(liteSdk.getCount(query), READ_TIMEOUT_MS)).data().count;
}

/**
 * Reads one page of `source`, newest first, after the document `pageStart` (`{version, id}`, or null for the first
 * page). `nextPageStart` is null after the last page. `source.olderPageField` orders the pages after the first, and
 * must equal `updatedAt` in each document that has it.
 */
export async function fetchPage({firebase, source, pageStart}) {
  const query = buildLiteQuery(firebase, source, [
    liteSdk.orderBy((pageStart && source.olderPageField) ?? 'updatedAt', 'desc'),
    liteSdk.orderBy(liteSdk.documentId(), 'desc'),
    ...(pageStart
      ? [liteSdk.startAfter(toTimestamp(liteSdk, pageStart.version), pageStart.id)]
      : []),
    liteSdk.limit(source.pageSize),
  ]);
  const snapshot = await applyTimeout(liteSdk.getDocs(query), READ_TIMEOUT_MS);
  const documents = snapshot.docs.map(document => toServerDocument(source.collection, document));
  const lastDocument = documents[source.pageSize - 1];
  return {
    documents,
    nextPageStart: lastDocument ? {version: lastDocument.version, id: lastDocument.id} : null,
  };
}

/**
 * Reads one batch of `source`, oldest first. `batchStart` is `{version}`, the first version to read, or the
 * `nextBatchStart` of the previous batch, which is null after the last.
 */
export async function fetchBatch({firebase, source, batchStart}) {
  const query = buildLiteQuery(firebase, source, [
    liteSdk.orderBy('updatedAt'),
    batchStart.previousSnapshot
      ? liteSdk.startAfter(batchStart.previousSnapshot)
      : liteSdk.startAt(toTimestamp(liteSdk, batchStart.version)),
    liteSdk.limit(BATCH_SIZE),
  ]);
  const {docs} = await applyTimeout(liteSdk.getDocs(query), BATCH_TIMEOUT_MS);
  return {
    documents: docs.map(document => toServerDocument(source.collection, document)),
    nextBatchStart: docs.length === BATCH_SIZE ? {previousSnapshot: docs.at(-1)} : null,
  };
}
