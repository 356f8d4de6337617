import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {listStorageKeys, STORAGE_KEY_FIELDS} from '../shared/media.js';
import {MEDIA_SECRETS, removeObject} from './objectStore.js';
import {requireOwnKey, storageKeySchema} from './storageKeys.js';

async function listReferencedKeys(keys) {
  const lookups = Object.entries(STORAGE_KEY_FIELDS).flatMap(([collection, fields]) =>
    Object.values(fields).map(async field => {
      const query = firestore.collection(collection).where(field, 'in', keys).select(field);
      return (await query.get()).docs.map(snapshot => snapshot.get(field));
    }),
  );
  return (await Promise.all(lookups)).flat();
}

/** Removes those of `keys` that no document names. A moved image is a new document with the same keys. */
export async function removeUnreferencedObjects(keys) {
  const referencedKeys = await listReferencedKeys(keys);
  await Promise.all(keys.filter(key => !referencedKeys.includes(key)).map(removeObject));
}

export const removeMedia = defineCallable(
  {schema: object({key: storageKeySchema}), secrets: MEDIA_SECRETS},
  async ({input: {key}, user}) => {
    requireOwnKey(key, user.id);
    await removeUnreferencedObjects([key]);
  },
);

function defineTombstoneTrigger(collection) {
  return onDocumentUpdated(
    {document: `${collection}/{id}`, retry: true, secrets: MEDIA_SECRETS},
    async ({data: {before, after}}) => {
      const keys = listStorageKeys(collection, before.data());
      if (after.get('deleted') && keys.length > 0) {
        await removeUnreferencedObjects(keys);
      }
    },
  );
}

export const removeFilesOnMediaItemUpdated = defineTombstoneTrigger('mediaItems');
export const removeFilesOnMessageUpdated = defineTombstoneTrigger('messages');
