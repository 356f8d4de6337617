import {firestore} from '../common/admin.js';
import {getAuthoredNoteKeys, getNoteKey} from '../shared/blockedNotes.js';

export async function readBlockedUserIds(blockerId) {
  const {docs} = await firestore
    .collection('blocks')
    .where('blockerId', '==', blockerId)
    .where('active', '==', true)
    .get();
  return new Set(docs.map(block => block.get('blockedId')));
}

/** Returns whether one of `blockedUserIds` was the first to write `note` in a proposal of `requestId`. */
export async function isBlockedNote({requestId, note}, blockedUserIds) {
  if (!requestId || !note || blockedUserIds.size === 0) {
    return false;
  }
  const {docs} = await firestore
    .doc(`planRequests/${requestId}`)
    .collection('proposals')
    .orderBy('createdAt')
    .get();
  const proposals = docs.map(snapshot => snapshot.data());
  return getAuthoredNoteKeys(proposals, blockedUserIds).has(getNoteKey({requestId, note}));
}
