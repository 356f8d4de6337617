import {addUpdatedAt} from '../common/documents.js';

/**
 * Replaces a document that other devices follow by cursor, where a hard delete would never reach them. It keeps only
 * `queryField`, by which they follow it.
 */
export function writeAnonymousTombstone(transaction, snapshot, queryField) {
  transaction.set(
    snapshot.ref,
    addUpdatedAt({[queryField]: snapshot.get(queryField), deleted: true}),
  );
}
