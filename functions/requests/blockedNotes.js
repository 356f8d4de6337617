// A plan that was confirmed before a block has the blocked member's note in the blocker's own event.
import {onDocumentWritten} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {buildFieldUpdate} from '../common/documents.js';
import {getBlockedNoteKeys, getNoteKey} from '../shared/blockedNotes.js';
import {readPlanEvent} from './planEvents.js';
import {getRequestRef} from './requestDocuments.js';

export async function readBlockedUserIds(blockerId) {
  const {docs} = await firestore
    .collection('blocks')
    .where('blockerId', '==', blockerId)
    .where('active', '==', true)
    .get();
  return new Set(docs.map(block => block.get('blockedId')));
}

/** Returns whether one of `blockedUserIds` wrote the note of `event`. */
export async function hasBlockedNote(event, blockedUserIds) {
  const {sourceRequestId: requestId, note} = event;
  if (!requestId || !note || blockedUserIds.size === 0) {
    return false;
  }
  const {docs} = await getRequestRef(requestId).collection('proposals').orderBy('createdAt').get();
  const proposals = docs.map(snapshot => snapshot.data());
  return getBlockedNoteKeys(proposals, blockedUserIds).has(getNoteKey({requestId, note}));
}

/** Returns the IDs of the circle's requests in which one of `authorIds` proposed a note. */
async function findRequestIdsWithNotes(circleId, authorIds) {
  const results = await Promise.all(
    [...authorIds].map(authorId =>
      firestore.collectionGroup('proposals').where('authorId', '==', authorId).get(),
    ),
  );
  const proposals = results
    .flatMap(({docs}) => docs.map(snapshot => snapshot.data()))
    .filter(proposal => proposal.circleId === circleId && proposal.note);
  return new Set(proposals.map(proposal => proposal.requestId));
}

/** A phone hides these notes by their proposals, which a former member of `circleId` can no longer read. */
export async function removeBlockedNotes({circleId, userId}) {
  const blockedUserIds = await readBlockedUserIds(userId);
  for (const id of await findRequestIdsWithNotes(circleId, blockedUserIds)) {
    await firestore.runTransaction(async transaction => {
      const snapshot = await readPlanEvent(transaction, {id}, userId);
      if (snapshot.exists && (await hasBlockedNote(snapshot.data(), blockedUserIds))) {
        transaction.update(snapshot.ref, buildFieldUpdate(snapshot, {note: null}));
      }
    });
  }
}

/** Covers a block that reaches the server after its user has left a circle. */
export const removeNotesOnBlockWritten = onDocumentWritten(
  {document: 'blocks/{blockId}', retry: true},
  async ({data: {after}}) => {
    if (!after.get('active')) {
      return;
    }
    const {docs} = await firestore
      .collection('memberships')
      .where('userId', '==', after.get('blockerId'))
      .get();
    for (const membership of docs.filter(snapshot => snapshot.get('status') !== 'active')) {
      await removeBlockedNotes(membership.data());
    }
  },
);
