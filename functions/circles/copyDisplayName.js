import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, toRecord} from '../common/documents.js';

async function copyDisplayName(transaction, userRef) {
  // Events can arrive twice or out of order, so the name comes from the document and not from the event.
  const user = toRecord(await transaction.get(userRef));
  if (!user) {
    return;
  }
  const {docs} = await transaction.get(
    firestore
      .collection('memberships')
      .where('userId', '==', user.id)
      .where('status', '==', 'active'),
  );
  for (const {ref} of docs.filter(snapshot => snapshot.get('displayName') !== user.displayName)) {
    transaction.update(ref, addUpdatedAt({displayName: user.displayName}));
  }
}

export const copyDisplayNameOnUserUpdated = onDocumentUpdated(
  {document: 'users/{userId}', retry: true},
  async ({data: {before, after}}) => {
    if (before.get('displayName') !== after.get('displayName')) {
      await firestore.runTransaction(transaction => copyDisplayName(transaction, after.ref));
    }
  },
);
