import {Timestamp} from 'firebase-admin/firestore';
import {addUpdatedAt} from '../common/documents.js';
import {DAY_MS} from '../shared/dates.js';

// Firestore's TTL policy deletes within days of `purgeAt`, and a deletion must be complete in 30.
const IDENTIFYING_TOMBSTONE_LIFETIME_MS = 25 * DAY_MS;

/**
 * Replaces a document that other devices follow by cursor, where a hard delete would never reach them. It keeps only
 * `queryField`, by which they follow it. If its ID contains `userId`, the tombstone itself expires.
 */
export function writeAnonymousTombstone(transaction, snapshot, {queryField, userId}) {
  const purgeAt = Timestamp.fromMillis(Date.now() + IDENTIFYING_TOMBSTONE_LIFETIME_MS);
  transaction.set(
    snapshot.ref,
    addUpdatedAt({
      [queryField]: snapshot.get(queryField),
      deleted: true,
      ...(snapshot.id.includes(userId) && {purgeAt}),
    }),
  );
}
