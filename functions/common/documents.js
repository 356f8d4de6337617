import {FieldValue} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {buildTombstone, getNextEditTime} from '../shared/collections.js';

/** Returns a document ID that is the same for equal `parts`, and reveals none of them. */
export function getHashedId(...parts) {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 32);
}

/** Returns the document of `snapshot` with its `id`, or null if it is missing or a tombstone. */
export function toRecord(snapshot) {
  return snapshot.exists && !snapshot.get('deleted') ? {...snapshot.data(), id: snapshot.id} : null;
}

/** Adds `updatedAt`. Devices sync by it, so every write to a synced document needs it. */
export function addUpdatedAt(fields) {
  return {...fields, updatedAt: FieldValue.serverTimestamp()};
}

/** Returns an update of `fields` that the owner also edits, with edit times that win over older queued edits. */
export function buildFieldUpdate(snapshot, fields) {
  const fieldNames = Object.keys(fields);
  const editTime = getNextEditTime(snapshot.data(), fieldNames, Date.now());
  const editTimes = Object.fromEntries(
    fieldNames.map(field => [`fieldUpdatedAt.${field}`, editTime]),
  );
  return addUpdatedAt({...fields, ...editTimes});
}

/** Replaces the document of `snapshot` with its tombstone. `writer` is a transaction, batch or bulk writer. */
export function writeTombstone(writer, snapshot) {
  return writer.set(
    snapshot.ref,
    addUpdatedAt(buildTombstone(snapshot.ref.parent.id, snapshot.data())),
  );
}
