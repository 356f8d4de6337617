import {array, object, string} from 'yup';
import {getActiveMembership, hasBlocked} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {toRecord} from '../common/documents.js';
import {OWNER_FIELDS} from '../shared/collections.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {
  IMAGE_COLLECTIONS,
  isKeyOfUser,
  listStorageKeys,
  MAX_SIGNING_BATCH_SIZE,
} from '../shared/media.js';
import {MEDIA_SECRETS, signDownloadUrl} from './objectStore.js';
import {storageKeySchema} from './storageKeys.js';

const fileSchema = object({
  collection: string().oneOf(IMAGE_COLLECTIONS).required(),
  id: idSchema,
  key: storageKeySchema,
});

const schema = object({files: array(fileSchema.required()).max(MAX_SIGNING_BATCH_SIZE).required()});

/** Has the `get` of a transaction, and reads each document once: a batch shares its album and membership. */
function createCachingReader() {
  const snapshots = {};
  return {get: ref => (snapshots[ref.path] ??= ref.get())};
}

/** Returns the ID of the circle that `record` is shared with, or null. */
async function getSharedCircleId(reader, collection, record) {
  if (collection === 'messages') {
    return record.circleId;
  }
  const album = toRecord(await reader.get(firestore.doc(`albums/${record.albumId}`)));
  return album?.visibility === 'circle' ? album.circleId : null;
}

async function canReadFile(reader, userId, {collection, id, key}) {
  const record = toRecord(await reader.get(firestore.doc(`${collection}/${id}`)));
  if (!record || !listStorageKeys(collection, record).includes(key)) {
    return false;
  }
  const ownerId = record[OWNER_FIELDS[collection]];
  if (!isKeyOfUser(key, ownerId)) {
    return false;
  }
  if (ownerId === userId) {
    return true;
  }
  const circleId = await getSharedCircleId(reader, collection, record);
  if (!circleId || !(await getActiveMembership(reader, circleId, userId))) {
    return false;
  }
  return !(await hasBlocked(reader, userId, ownerId));
}

/** Returns one URL per file. It is null where the caller cannot read the document, so that the others still load. */
export const signMediaDownloads = defineCallable(
  {schema, secrets: MEDIA_SECRETS},
  async ({input: {files}, user}) => {
    const reader = createCachingReader();
    const urls = await Promise.all(
      files.map(async file =>
        (await canReadFile(reader, user.id, file)) ? signDownloadUrl(file.key) : null,
      ),
    );
    return {urls};
  },
);
