import {MAX_SIGNING_BATCH_SIZE} from '../../functions/shared/media.js';
import {createBatcher} from '../utils/batching.js';
import {createReasonError} from '../utils/errors.js';

const SIGNING_DELAY_MS = 15;

function createSigner(session, functionName) {
  return createBatcher({
    maxBatchSize: MAX_SIGNING_BATCH_SIZE,
    delayMs: SIGNING_DELAY_MS,
    sendBatch: async files => (await session.callFunction(functionName, {files})).urls,
  });
}

/** The app's `MediaStore`. Callables sign the URLs, concurrent requests in one call, and the phone moves the bytes. */
export function createMediaStore(session, {fileSystem}) {
  const signUpload = createSigner(session, 'signMediaUploads');
  const signDownload = createSigner(session, 'signMediaDownloads');

  return {
    /** Resolves to `{status}`, which is `cancelled` if `signal` aborts. */
    async upload({path, contentType, byteCount}, {key, onProgress, signal}) {
      const url = await signUpload({key, contentType, byteCount});
      // There is no URL if an earlier attempt has stored both the file and its document.
      return url
        ? fileSystem.uploadFile({url, path, contentType, onProgress, signal})
        : {status: 'success'};
    },

    /** `collection` and `id` name a document that holds `key`. The URL lasts five minutes, so use it at once. */
    async signedUrl(key, {collection, id}) {
      const url = await signDownload({key, collection, id});
      if (!url) {
        throw createReasonError('image-unavailable');
      }
      return url;
    },

    /** Removes one of the user's files that no document names. Deleting a document removes its files without this. */
    async remove(key) {
      await session.callFunction('removeMedia', {key});
    },
  };
}
