// A plan that was confirmed before a block has the blocked member's note in the blocker's own event.
import {onDocumentWritten} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {buildFieldUpdate} from '../common/documents.js';
import {isBlockedNote, readBlockedUserIds} from './blockedNotes.js';
import {readPlanEvent} from './planEvents.js';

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
      if (await isBlockedNote({requestId: id, note: snapshot.get('note')}, blockedUserIds)) {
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
