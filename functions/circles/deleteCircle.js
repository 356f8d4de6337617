import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, writeTombstone} from '../common/documents.js';
import {
  deleteQueryResults,
  LARGE_DOCUMENT_PAGE_SIZE,
  writeQueryResults,
} from '../common/pagedWrites.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {unshareDocument} from '../common/unshareDocument.js';
import {SHAREABLE_COLLECTIONS} from '../shared/collections.js';

export const CIRCLE_DELETION_TIMEOUT_SECONDS = 540;

function queryByCircle(collection, circleId) {
  return firestore.collection(collection).where('circleId', '==', circleId);
}

function writeNotificationTombstone(transaction, snapshot) {
  transaction.set(snapshot.ref, addUpdatedAt({userId: snapshot.get('userId'), deleted: true}));
}

async function deleteRequests(circleId) {
  const {docs} = await queryByCircle('planRequests', circleId).select().get();
  for (const {ref} of docs) {
    // `recursiveDelete` removes the parent even when a child fails, and no later run would find that child.
    await deleteQueryResults(ref.collection('proposals'));
    await deleteQueryResults(ref.collection('responses'));
    await ref.delete();
  }
}

/**
 * Deletes a circle that has no members, with its chat and requests, and makes what was shared to it private. Each step
 * can be repeated, and the circle's document is deleted last, so `deleteEmptyCircles` resumes an interrupted run.
 */
export async function deleteCircle(circleId) {
  for (const collection of SHAREABLE_COLLECTIONS) {
    await writeQueryResults(queryByCircle(collection, circleId), unshareDocument, {
      pageSize: LARGE_DOCUMENT_PAGE_SIZE,
    });
  }
  await writeQueryResults(queryByCircle('messages', circleId), writeTombstone);
  await writeQueryResults(
    firestore.collection('readMarkers').where('scope', '==', circleId),
    writeTombstone,
  );
  await writeQueryResults(queryByCircle('notifications', circleId), writeNotificationTombstone);
  await deleteQueryResults(queryByCircle('invites', circleId));
  await deleteRequests(circleId);
  await firestore.doc(`circles/${circleId}`).delete();
}

export function deleteEmptyCircles() {
  const emptyCircles = firestore.collection('circles').where('memberCount', '==', 0).select();
  return processQueryResults(emptyCircles, ({id}) => deleteCircle(id));
}

export const deleteEmptyCirclesOnSchedule = onSchedule(
  {schedule: 'every 60 minutes', timeoutSeconds: CIRCLE_DELETION_TIMEOUT_SECONDS},
  deleteEmptyCircles,
);
