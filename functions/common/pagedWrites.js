import {firestore} from './admin.js';

export const WRITE_PAGE_SIZE = 100;

function writePage(pageQuery, writeDocument) {
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(pageQuery.limit(WRITE_PAGE_SIZE));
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
export async function writeAllQueryResults(query, writeDocument) {
  let page = await writePage(query, writeDocument);
  while (page.length === WRITE_PAGE_SIZE) {
    page = await writePage(query.startAfter(page.at(-1)), writeDocument);
  }
}

/** As `writeAllQueryResults`, but it skips tombstones. */
export function writeQueryResults(query, writeDocument) {
  return writeAllQueryResults(query, (transaction, snapshot) => {
    if (!snapshot.get('deleted')) {
      writeDocument(transaction, snapshot);
    }
  });
}

/** Deletes without a tombstone, so it suits only documents that no device syncs by cursor. */
export function deleteQueryResults(query) {
  return writeAllQueryResults(query, (transaction, snapshot) => transaction.delete(snapshot.ref));
}
