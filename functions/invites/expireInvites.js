import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {closeInvite} from './pendingInvites.js';

function expireInvite({ref}) {
  return firestore.runTransaction(async transaction => {
    const invite = toRecord(await transaction.get(ref));
    if (invite?.state === 'pending') {
      await closeInvite(transaction, invite, {state: 'expired'});
    }
  });
}

export function expireInvites() {
  const expiredInvites = firestore
    .collection('invites')
    .where('state', '==', 'pending')
    .where('expiresAt', '<=', Timestamp.now())
    .select();
  return processQueryResults(expiredInvites, expireInvite);
}

export const expireInvitesOnSchedule = onSchedule('every 60 minutes', expireInvites);
