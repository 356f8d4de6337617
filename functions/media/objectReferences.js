import {firestore} from '../common/admin.js';
import {STORAGE_KEY_FIELDS} from '../shared/media.js';
import {removeObject} from './objectStore.js';

/** Returns whether a media item or a message names `key`. */
export async function isObjectReferenced(key) {
  const queries = Object.entries(STORAGE_KEY_FIELDS).flatMap(([collection, fields]) =>
    Object.values(fields).map(field => firestore.collection(collection).where(field, '==', key)),
  );
  const results = await Promise.all(queries.map(query => query.select().limit(1).get()));
  return results.some(result => !result.empty);
}

/** Removes those of `keys` that no document names. A moved image is a new document with the same keys. */
export async function removeUnreferencedObjects(keys) {
  for (const key of keys) {
    if (!(await isObjectReferenced(key))) {
      await removeObject(key);
    }
  }
}
