import {doc, runTransaction, serverTimestamp} from 'firebase/firestore/lite';
import {applyTimeout} from '../utils/timing.js';
import {applyChange} from './changes.js';
import {buildConflictCopy} from './noteConflicts.js';
import {getVersion, toPlainData} from './versions.js';

const COMMIT_TIMEOUT_MS = 20_000;

function getServerTimeFields({collection, type}, time) {
  return collection === 'messages' && type === 'create'
    ? {updatedAt: time, sentAt: time}
    : {updatedAt: time};
}

async function mergeInTransaction({transaction, database, change, isCancelled}) {
  const {collection, id} = change;
  const reference = doc(database, collection, id);
  const stored = (await transaction.get(reference)).data() ?? null;
  if (isCancelled()) {
    throw new Error(`commit of document "${reference.path}" was cancelled`);
  }
  const merged = applyChange(stored, change);

  const conflictCopy = buildConflictCopy({change, stored, merged});
  if (conflictCopy) {
    const copyReference = doc(database, collection, conflictCopy.id);
    if (!(await transaction.get(copyReference)).exists()) {
      transaction.set(copyReference, {...conflictCopy.data, updatedAt: serverTimestamp()});
    }
  }
  const hasConflictCopy = Boolean(conflictCopy);

  if (merged === stored) {
    return {
      hasConflictCopy,
      serverDocument: stored && {
        collection,
        id,
        version: getVersion(stored),
        data: toPlainData(stored),
      },
    };
  }
  transaction.set(reference, {...merged, ...getServerTimeFields(change, serverTimestamp())});
  // The commit's timestamp is unknown here. This version is above the one that was read and below the real one.
  const data = toPlainData({...merged, ...getServerTimeFields(change, Date.now())});
  return {hasConflictCopy, serverDocument: {collection, id, version: getVersion(stored) + 1, data}};
}

/**
 * Merges `change` into the server's document. Resolves to `{serverDocument, hasConflictCopy}`; `serverDocument` is null
 * if the document does not exist. Committing the same change again writes nothing. It rejects if `isCancelled()`
 * is true just before the write is sent.
 */
export function commitChange(firebase, change, {isCancelled}) {
  const database = firebase.firestoreLite;
  // The outbox does the retrying.
  const commit = runTransaction(
    database,
    transaction => mergeInTransaction({transaction, database, change, isCancelled}),
    {maxAttempts: 1},
  );
  return applyTimeout(commit, COMMIT_TIMEOUT_MS);
}
