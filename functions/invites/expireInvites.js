import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {closeInvite} from './pendingInvites.js';

export async function expireInvites() {
  const {docs} = await firestore
    .collection('invites')
    .where('state', '==', 'pending')
    .where('expiresAt', '<=', Timestamp.now())
    .select()
    .get();
  for (const {ref} of docs) {
    await firestore.runTransaction(async transaction => {
      const invite = toRecord(await transaction.get(ref));
      if (invite?.state === 'pending') {
        await closeInvite(transaction, invite, {state: 'expired'});
      }
    });
  }
}

export const expireInvitesOnSchedule = onSchedule('every 60 minutes', expireInvites);
