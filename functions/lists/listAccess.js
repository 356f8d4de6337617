import {getActiveMembership} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal} from '../common/callable.js';
import {toRecord} from '../common/documents.js';

/** Refuses a user who cannot change the list. Otherwise returns `canChangeItem(itemSnapshot)`. */
export async function requireListAccess(transaction, listId, userId) {
  const list = toRecord(await transaction.get(firestore.doc(`lists/${listId}`)));
  const isMember = Boolean(
    list?.boundCircleId && (await getActiveMembership(transaction, list.boundCircleId, userId)),
  );
  const hasAccess = list?.visibility === 'circle' ? isMember : list?.userId === userId;
  if (!hasAccess) {
    throw createRefusal('permission-denied', 'list-unavailable');
  }
  // An owner who has left the circle cannot read its members' items, and so cannot change them.
  return snapshot =>
    toRecord(snapshot)?.listId === listId && (isMember || snapshot.get('userId') === userId);
}

/** Calls `writeItem(transaction, snapshot)` for each of `itemIds` that exists and that `userId` can change. */
export function writeListItems({listId, itemIds, userId}, writeItem) {
  return firestore.runTransaction(async transaction => {
    const canChangeItem = await requireListAccess(transaction, listId, userId);
    const snapshots = await transaction.getAll(
      ...itemIds.map(itemId => firestore.doc(`listItems/${itemId}`)),
    );
    snapshots.filter(canChangeItem).forEach(snapshot => writeItem(transaction, snapshot));
  });
}
