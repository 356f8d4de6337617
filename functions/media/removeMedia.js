import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {object} from 'yup';
import {defineCallable} from '../common/callable.js';
import {OWNER_FIELDS} from '../shared/collections.js';
import {listStorageKeys} from '../shared/media.js';
import {removeUnreferencedObjects} from './objectReferences.js';
import {MEDIA_SECRETS} from './objectStore.js';
import {recordPendingUploads} from './pendingUploads.js';
import {requireOwnKey, storageKeySchema} from './storageKeys.js';

export const removeMedia = defineCallable(
  {schema: object({key: storageKeySchema}), secrets: MEDIA_SECRETS},
  async ({input: {key}, user}) => {
    requireOwnKey(key, user.id);
    await removeUnreferencedObjects([key]);
  },
);

async function removeFiles(collection, record) {
  const keys = listStorageKeys(collection, record);
  try {
    await removeUnreferencedObjects(keys);
  } catch (error) {
    // A trigger's retries end after a day. `removeOrphanedUploads` keeps trying until the object store recovers.
    await recordPendingUploads(record[OWNER_FIELDS[collection]], keys);
    throw error;
  }
}

function defineTombstoneTrigger(collection) {
  return onDocumentUpdated(
    {document: `${collection}/{id}`, retry: true, secrets: MEDIA_SECRETS},
    async ({data: {before, after}}) => {
      if (after.get('deleted')) {
        await removeFiles(collection, before.data());
      }
    },
  );
}

export const removeFilesOnMediaItemUpdated = defineTombstoneTrigger('mediaItems');
export const removeFilesOnMessageUpdated = defineTombstoneTrigger('messages');
