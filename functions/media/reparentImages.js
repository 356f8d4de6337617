import {firestore} from '../common/admin.js';
import {addUpdatedAt, toRecord, writeTombstone} from '../common/documents.js';
import {WRITE_PAGE_SIZE} from '../common/pagedWrites.js';
import {getSharingFields} from '../shared/collections.js';

/** Devices sync media items by cursor and would miss a changed `albumId`, so a move is a tombstone and a copy. */
async function moveItems(transaction, {itemRefs, albumRef, albumFields}) {
  const [owner, album, ...items] = await transaction.getAll(
    firestore.doc(`users/${albumFields.ownerId}`),
    albumRef,
    ...itemRefs,
  );
  const liveItems = items.filter(toRecord);
  // The purge of a deleted account could miss documents that are created while it runs.
  if (liveItems.length === 0 || owner.get('deletionState') !== 'active') {
    return;
  }
  if (!album.exists) {
    transaction.create(albumRef, addUpdatedAt(albumFields));
  } else if (album.get('visibility') !== 'private') {
    throw new Error(`destination album "${albumRef.id}" was shared or deleted during the move`);
  }
  for (const item of liveItems) {
    transaction.create(item.ref.parent.doc(), addUpdatedAt({...item.data(), albumId: albumRef.id}));
    writeTombstone(transaction, item);
  }
}

async function moveToPrivateAlbum({title, kind}, ownerId, allItemRefs) {
  const albumRef = firestore.collection('albums').doc();
  const albumFields = {ownerId, title, kind, ...getSharingFields(null)};
  for (let index = 0; index < allItemRefs.length; index += WRITE_PAGE_SIZE) {
    const itemRefs = allItemRefs.slice(index, index + WRITE_PAGE_SIZE);
    await firestore.runTransaction(transaction =>
      moveItems(transaction, {itemRefs, albumRef, albumFields}),
    );
  }
}

/** Moves the images that others added to `album` into one new private album per owner. It can be repeated. */
export async function reparentOtherMembersImages(album) {
  const {docs} = await firestore
    .collection('mediaItems')
    .where('albumId', '==', album.id)
    .select('ownerId', 'deleted')
    .get();
  const items = docs.filter(item => !item.get('deleted') && item.get('ownerId') !== album.ownerId);
  for (const ownerId of new Set(items.map(item => item.get('ownerId')))) {
    const itemRefs = items.filter(item => item.get('ownerId') === ownerId).map(({ref}) => ref);
    await moveToPrivateAlbum(album, ownerId, itemRefs);
  }
}
