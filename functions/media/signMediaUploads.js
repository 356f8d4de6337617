import {array, number, object, string} from 'yup';
import {defineCallable} from '../common/callable.js';
import {MAX_IMAGE_BYTES} from '../shared/limits.js';
import {IMAGE_EXTENSIONS, MAX_SIGNING_BATCH_SIZE} from '../shared/media.js';
import {isObjectReferenced} from './objectReferences.js';
import {MEDIA_SECRETS, signUploadUrl} from './objectStore.js';
import {recordPendingUploads} from './pendingUploads.js';
import {requireOwnKey, storageKeySchema} from './storageKeys.js';

const fileSchema = object({
  key: storageKeySchema,
  contentType: string().oneOf(Object.keys(IMAGE_EXTENSIONS)).required(),
  byteCount: number().integer().min(1).max(MAX_IMAGE_BYTES).required(),
});

const schema = object({files: array(fileSchema.required()).max(MAX_SIGNING_BATCH_SIZE).required()});

/** A file that a document names is final: a former member could otherwise replace an image that the circle sees. */
async function signUnreferencedFile(file) {
  return (await isObjectReferenced(file.key)) ? null : signUploadUrl(file);
}

export const signMediaUploads = defineCallable(
  {schema, secrets: MEDIA_SECRETS},
  async ({input: {files}, user}) => {
    const keys = files.map(({key}) => key);
    keys.forEach(key => requireOwnKey(key, user.id));
    await recordPendingUploads(user.id, keys);
    return {urls: await Promise.all(files.map(signUnreferencedFile))};
  },
);
