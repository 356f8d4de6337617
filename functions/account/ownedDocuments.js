import {firestore} from '../common/admin.js';
import {LARGE_DOCUMENT_PAGE_SIZE} from '../common/pagedWrites.js';
import {OWNER_FIELDS} from '../shared/collections.js';

const ID_PAGE_SIZE = 5_000;

/** A collection that the server writes names its user in `userId`. */
export function queryOwnedDocuments(collection, userId) {
  return firestore.collection(collection).where(OWNER_FIELDS[collection] ?? 'userId', '==', userId);
}

/** Only for an account that is being deleted: nobody can edit its documents, so this needs no transaction. */
export async function deleteOwnedDocuments(collection, userId) {
  const query = queryOwnedDocuments(collection, userId).select().limit(ID_PAGE_SIZE);
  let page;
  do {
    page = await query.get();
    for (let index = 0; index < page.size; index += LARGE_DOCUMENT_PAGE_SIZE) {
      const batch = firestore.batch();
      page.docs
        .slice(index, index + LARGE_DOCUMENT_PAGE_SIZE)
        .forEach(({ref}) => batch.delete(ref));
      await batch.commit();
    }
  } while (page.size === ID_PAGE_SIZE);
}
