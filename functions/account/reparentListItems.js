import {firestore} from '../common/admin.js';
import {addUpdatedAt, writeTombstone} from '../common/documents.js';
import {getSharingFields} from '../shared/collections.js';

/** A list item cannot change its list, so a move is a tombstone and a copy. */
async function moveToPrivateList(transaction, {list, authorId}) {
  const author = await transaction.get(firestore.doc(`users/${authorId}`));
  const {docs} = await transaction.get(
    firestore
      .collection('listItems')
      .where('listId', '==', list.id)
      .where('userId', '==', authorId),
  );
  const items = docs.filter(item => !item.get('deleted'));
  if (items.length === 0 || author.get('deletionState') !== 'active') {
    return;
  }
  const listRef = firestore.collection('lists').doc();
  transaction.create(
    listRef,
    addUpdatedAt({userId: authorId, title: list.title, type: list.type, ...getSharingFields(null)}),
  );
  for (const item of items) {
    const assigneeId = item.get('assigneeId') === authorId ? authorId : null;
    const copy = {...item.data(), listId: listRef.id, assigneeId};
    transaction.create(item.ref.parent.doc(), addUpdatedAt(copy));
    writeTombstone(transaction, item);
  }
}

/** Moves the items that others added to `list` into one new private list per author. It can be repeated. */
export async function reparentOtherMembersItems(list) {
  const {docs} = await firestore
    .collection('listItems')
    .where('listId', '==', list.id)
    .select('userId', 'deleted')
    .get();
  const authorIds = new Set(
    docs.filter(item => !item.get('deleted')).map(item => item.get('userId')),
  );
  authorIds.delete(list.userId);
  for (const authorId of authorIds) {
    await firestore.runTransaction(transaction => moveToPrivateList(transaction, {list, authorId}));
  }
}
