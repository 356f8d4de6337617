import {object} from 'yup';
import {getMembershipRef} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {CHILD_COLLECTIONS} from '../common/reparentChildren.js';
import {READER_QUERY_FIELDS} from '../shared/collections.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {queryOwnedDocuments} from './ownedDocuments.js';

/** Returns the IDs of the circle's lists or albums that hold a child of `userId`, and so tells nothing of the others. */
async function findParentIds({circleId, userId}, parentCollection) {
  const childCollection = CHILD_COLLECTIONS[parentCollection];
  const parents = await firestore
    .collection(parentCollection)
    .where('circleId', '==', circleId)
    .select()
    .get();
  const parentIds = await Promise.all(
    parents.docs.map(async ({id}) => {
      const children = await queryOwnedDocuments(childCollection, userId)
        .where(READER_QUERY_FIELDS[childCollection], '==', id)
        .limit(1)
        .get();
      return children.empty ? [] : [id];
    }),
  );
  return parentIds.flat();
}

/** A former member cannot read the circle's lists and albums, so only the server knows which hold their items. */
export const findSharedParents = defineCallable(
  {schema: object({circleId: idSchema})},
  async ({input: {circleId}, user}) => {
    const [membership, circle] = await firestore.getAll(
      getMembershipRef(circleId, user.id),
      firestore.doc(`circles/${circleId}`),
    );
    if (!membership.exists) {
      throw createRefusal('permission-denied', 'not-member');
    }
    const [listIds, albumIds] = await Promise.all([
      findParentIds(membership.data(), 'lists'),
      findParentIds(membership.data(), 'albums'),
    ]);
    return {isCircleDeleted: !circle.exists, listIds, albumIds};
  },
);
