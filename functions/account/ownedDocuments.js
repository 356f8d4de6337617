import {firestore} from '../common/admin.js';
import {OWNER_FIELDS} from '../shared/collections.js';

const ID_PAGE_SIZE = 5_000;

/** A collection that the server writes names its user in `userId`. */
export function queryOwnedDocuments(collection, userId) {
  return firestore.collection(collection).where(OWNER_FIELDS[collection] ?? 'userId', '==', userId);
}

/**
 * Only for an account that is being deleted: nobody can edit its documents, so this needs no transaction. A batch would
 * count the deleted documents against its limit of 10 MiB.
 */
export async function deleteOwnedDocuments(collection, userId) {
  const query = queryOwnedDocuments(collection, userId).select().limit(ID_PAGE_SIZE);
  let page;
  do {
    page = await query.get();
    const writer = firestore.bulkWriter();
    await Promise.all([...page.docs.map(({ref}) => writer.delete(ref)), writer.close()]);
  } while (page.size === ID_PAGE_SIZE);
}
