import chunk from 'lodash/chunk.js';
import {getErrorReason} from '../utils/errors.js';
import {createMediaStore} from './mediaStore.js';

const CONCURRENT_DOWNLOAD_COUNT = 6;
const DOWNLOAD_ATTEMPT_COUNT = 2;

/** Resolves to whether `image` was written. It rejects if no URL can be signed, as when the connection is lost. */
async function downloadImage({mediaStore, fileSystem}, image, {directory, signal}) {
  for (let attempt = 0; attempt < DOWNLOAD_ATTEMPT_COUNT; attempt += 1) {
    let url;
    try {
      url = await mediaStore.signedUrl(image.storageKey, image);
    } catch (error) {
      if (getErrorReason(error) === 'image-unavailable') {
        return false;
      }
      throw error;
    }
    const [{status}] = await Promise.allSettled([
      fileSystem.downloadFile({url, path: `${directory}/${image.file}`, signal}),
    ]);
    if (status === 'fulfilled') {
      return true;
    }
  }
  return false;
}

/** Downloads `images` straight to their files under `directory`, and resolves to those that could not be fetched. */
export async function downloadExportImages(
  session,
  platform,
  {images, directory, signal, onProgress},
) {
  const clients = {
    mediaStore: createMediaStore(session, platform),
    fileSystem: platform.fileSystem,
  };
  const missingImages = [];
  let finishedCount = 0;
  onProgress(0);

  for (const batch of chunk(images, CONCURRENT_DOWNLOAD_COUNT)) {
    if (signal.aborted) {
      break;
    }
    // Every download settles before a failure is thrown, so that none writes after the caller has cleaned up.
    const results = await Promise.allSettled(
      batch.map(async image => {
        if (!(await downloadImage(clients, image, {directory, signal}))) {
          missingImages.push(image);
        }
        finishedCount += 1;
        onProgress(finishedCount / images.length);
      }),
    );
    const failure = results.find(({status}) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }
  return missingImages;
}
