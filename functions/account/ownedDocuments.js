import {firestore} from '../common/admin.js';
import {OWNER_FIELDS} from '../shared/collections.js';

/** A collection that the server writes names its user in `userId`. */
export function queryOwnedDocuments(collection, userId) {
  return firestore.collection(collection).where(OWNER_FIELDS[collection] ?? 'userId', '==', userId);
}
