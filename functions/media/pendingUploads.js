// An upload can finish without ever getting a document: the app is removed, or the PUT arrives after the image was
// deleted. Each signed key is therefore recorded, and checked once its URL has long expired.
import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {DAY_MS} from '../shared/dates.js';
import {removeUnreferencedObjects} from './objectReferences.js';
import {MEDIA_SECRETS} from './objectStore.js';

const PENDING_UPLOAD_LIFETIME_MS = DAY_MS;
const REMOVAL_CONCURRENCY = 50;

export function getPendingUploadRef(key) {
  return firestore.doc(`pendingUploads/${key.replaceAll('/', '~')}`);
}

export async function recordPendingUploads(userId, keys) {
  const expiresAt = Timestamp.fromMillis(Date.now() + PENDING_UPLOAD_LIFETIME_MS);
  const batch = firestore.batch();
  keys.forEach(key => batch.set(getPendingUploadRef(key), {userId, key, expiresAt}));
  await batch.commit();
}

/** The transaction's lock makes a new signature for the same key wait until the removal has finished. */
function resolvePendingUpload({ref}) {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    if (snapshot.exists && snapshot.get('expiresAt').toMillis() <= Date.now()) {
      await removeUnreferencedObjects([snapshot.get('key')]);
      transaction.delete(ref);
    }
  });
}

export function removeOrphanedUploads() {
  const expiredUploads = firestore
    .collection('pendingUploads')
    .where('expiresAt', '<=', Timestamp.now())
    .select();
  return processQueryResults(expiredUploads, resolvePendingUpload, {
    concurrency: REMOVAL_CONCURRENCY,
  });
}

export const removeOrphanedUploadsOnSchedule = onSchedule(
  {schedule: 'every 60 minutes', timeoutSeconds: 1_800, secrets: MEDIA_SECRETS},
  removeOrphanedUploads,
);
