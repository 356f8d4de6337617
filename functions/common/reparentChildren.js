// A child is a list item or a media item. Devices follow children by cursor and would miss a changed parent ID, so a
// move is a tombstone and a copy.
import {getSharingFields, OWNER_FIELDS, READER_QUERY_FIELDS} from '../shared/collections.js';
import {firestore} from './admin.js';
import {addUpdatedAt, getHashedId, toRecord, writeTombstone} from './documents.js';
import {WRITE_PAGE_SIZE} from './pagedWrites.js';

/** By parent collection, the collection of its children. A parent and its children have the same owner field. */
export const CHILD_COLLECTIONS = {lists: 'listItems', albums: 'mediaItems'};

const TYPE_FIELDS = {lists: 'type', albums: 'kind'};

/**
 * Returns the snapshot of the parent that receives the children of `authorId`. Its ID is the same for a resumed move,
 * unless that parent has been shared or deleted meanwhile.
 */
async function readDestination(transaction, {collection, parent, authorId}) {
  for (let index = 0; ; index += 1) {
    const id = getHashedId(parent.id, parent.updatedAt.valueOf(), authorId, index);
    const snapshot = await transaction.get(firestore.doc(`${collection}/${id}`));
    const isOwnPrivateParent =
      snapshot.get(OWNER_FIELDS[collection]) === authorId &&
      snapshot.get('visibility') === 'private';
    if (!snapshot.exists || isOwnPrivateParent) {
      return snapshot;
    }
  }
}

function buildPrivateParent({collection, parent, authorId}) {
  return {
    [OWNER_FIELDS[collection]]: authorId,
    [TYPE_FIELDS[collection]]: parent[TYPE_FIELDS[collection]],
    title: parent.title,
    ...getSharingFields(null),
  };
}

function buildChildCopy(child, {authorId, destinationId}) {
  const copy = {...child.data(), [READER_QUERY_FIELDS[child.ref.parent.id]]: destinationId};
  return copy.assigneeId && copy.assigneeId !== authorId ? {...copy, assigneeId: null} : copy;
}

async function moveChildren(transaction, move, childRefs) {
  const {authorId} = move;
  const [author, ...children] = await transaction.getAll(
    firestore.doc(`users/${authorId}`),
    ...childRefs,
  );
  const liveChildren = children.filter(toRecord);
  // The purge of a deleted account could miss documents that are created while it runs.
  if (liveChildren.length === 0 || author.get('deletionState') !== 'active') {
    return;
  }
  const destination = await readDestination(transaction, move);
  if (!destination.exists) {
    transaction.create(destination.ref, addUpdatedAt(buildPrivateParent(move)));
  }
  for (const child of liveChildren) {
    const copy = buildChildCopy(child, {authorId, destinationId: destination.id});
    transaction.create(child.ref.parent.doc(), addUpdatedAt(copy));
    writeTombstone(transaction, child);
  }
}

/**
 * Moves the children that others added to `parent`, a record of `collection`, into one new private parent per author.
 * It can be repeated.
 */
export async function reparentOtherMembersChildren(collection, parent) {
  const childCollection = CHILD_COLLECTIONS[collection];
  const ownerField = OWNER_FIELDS[collection];
  const {docs} = await firestore
    .collection(childCollection)
    .where(READER_QUERY_FIELDS[childCollection], '==', parent.id)
    .select(ownerField, 'deleted')
    .get();
  const children = docs.filter(
    child => !child.get('deleted') && child.get(ownerField) !== parent[ownerField],
  );
  for (const authorId of new Set(children.map(child => child.get(ownerField)))) {
    const childRefs = children
      .filter(child => child.get(ownerField) === authorId)
      .map(({ref}) => ref);
    for (let index = 0; index < childRefs.length; index += WRITE_PAGE_SIZE) {
      const pageRefs = childRefs.slice(index, index + WRITE_PAGE_SIZE);
      await firestore.runTransaction(transaction =>
        moveChildren(transaction, {collection, parent, authorId}, pageRefs),
      );
    }
  }
}
