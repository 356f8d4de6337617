import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {isExpiryDue, readStoredRequest, saveTransition} from './requestDocuments.js';
import {applyExpiry} from './transitions.js';

export async function expireRequests() {
  const {docs} = await firestore
    .collection('planRequests')
    .where('state', '==', 'open')
    .where('expiresAt', '<=', Timestamp.now())
    .select()
    .get();
  for (const {id} of docs) {
    await firestore.runTransaction(async transaction => {
      const request = await readStoredRequest(transaction, id);
      if (request && isExpiryDue(request)) {
        await saveTransition(transaction, request, applyExpiry(request));
      }
    });
  }
}

export const expireRequestsOnSchedule = onSchedule('every 5 minutes', expireRequests);
