import {firestore} from './admin.js';

// A transaction can modify 10 MiB of documents and index entries, however few of their fields it changes.
export const WRITE_PAGE_SIZE = 100;
/** For notes and events, whose size can approach the 1 MiB that a document holds. */
export const LARGE_DOCUMENT_PAGE_SIZE = 8;

function writePage(pageQuery, writeDocument) {
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(pageQuery);
    for (const snapshot of docs) {
      writeDocument(transaction, snapshot);
    }
    return docs;
  });
}

/**
 * Calls `writeDocument(transaction, snapshot)` for each result of `query`, tombstones included. Each page is one
 * transaction, so a concurrent edit or delete is never overwritten.
 */
export async function writeAllQueryResults(
  query,
  writeDocument,
  {pageSize = WRITE_PAGE_SIZE} = {},
) {
  const pageQuery = query.limit(pageSize);
  let page = await writePage(pageQuery, writeDocument);
  while (page.length === pageSize) {
    page = await writePage(pageQuery.startAfter(page.at(-1)), writeDocument);
  }
}

/** As `writeAllQueryResults`, but it skips tombstones. */
export function writeQueryResults(query, writeDocument, options) {
  function writeLiveDocument(transaction, snapshot) {
    if (!snapshot.get('deleted')) {
      writeDocument(transaction, snapshot);
    }
  }
  return writeAllQueryResults(query, writeLiveDocument, options);
}

/** Deletes without a tombstone, so it suits only documents that no device syncs by cursor. */
export function deleteQueryResults(query) {
  return writeAllQueryResults(query, (transaction, snapshot) => transaction.delete(snapshot.ref));
}
