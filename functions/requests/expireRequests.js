import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {isExpiryDue, readStoredRequest, saveTransition} from './requestDocuments.js';
import {applyExpiry} from './transitions.js';

function expireRequest({id}) {
  return firestore.runTransaction(async transaction => {
    const request = await readStoredRequest(transaction, id);
    if (request && isExpiryDue(request)) {
      await saveTransition(transaction, request, applyExpiry(request));
    }
  });
}

export function expireRequests() {
  const expiredRequests = firestore
    .collection('planRequests')
    .where('state', '==', 'open')
    .where('expiresAt', '<=', Timestamp.now())
    .select();
  return processQueryResults(expiredRequests, expireRequest);
}

export const expireRequestsOnSchedule = onSchedule('every 5 minutes', expireRequests);
