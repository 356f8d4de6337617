import {IMAGE_SIZES} from '../../functions/shared/media.js';
import {selectRecord} from '../store/records.js';
import {selectIsOffline} from '../store/syncStatus.js';
import {
  getUploadCollection,
  selectNextUpload,
  selectUploads,
  UPLOAD_FRACTION_KEY,
} from '../store/uploads.js';
import {waitForState} from '../store/waitForState.js';
import {buildFieldChange} from '../sync/changes.js';
import {commitChange} from '../sync/commitChange.js';
import {getImageCache} from './imageCache.js';
import {createMediaStore} from './mediaStore.js';
import {getUploadPath} from './uploadFiles.js';
import {removeUploads, retryUploads, updateUploads} from './uploads.js';

const PROGRESS_STEP = 0.05;
const RECORD_TIMEOUT_MS = 5_000;

function buildDocumentFields(
  userId,
  {albumId, circleId, files, width, height, order, createdAtMs},
) {
  const imageFields = {
    thumbnailKey: files.thumbnail.key,
    width,
    height,
    bytes: files.full.byteCount,
  };
  if (circleId) {
    return {...imageFields, senderId: userId, circleId, mediaKey: files.full.key};
  }
  return {
    ...imageFields,
    ownerId: userId,
    albumId,
    storageKey: files.full.key,
    createdAt: new Date(createdAtMs).toISOString(),
    uploadState: 'done',
    order,
  };
}

/**
 * Sends the queued uploads one at a time, and returns a function that stops doing so. `onFailure(error)` is called when
 * one fails while the phone is online.
 */
export function startUploadSender(session, platform, {onFailure}) {
  const {store} = session;
  const mediaStore = createMediaStore(session, platform);
  let activeTransfer = null;
  let isStopped = false;
  let wasOffline = selectIsOffline(store.getState());

  /** Returns undefined once `upload` has left the queue. */
  function getCurrentState(upload) {
    return selectUploads(store.getState()).find(({id}) => id === upload.id)?.uploadState;
  }

  function requeueUploads(uploadState) {
    retryUploads(
      session,
      selectUploads(store.getState()).filter(upload => upload.uploadState === uploadState),
    );
  }

  function transferFiles({files}, signal) {
    let reportedFraction = 0;
    function reportProgress(fraction) {
      if (fraction >= reportedFraction + PROGRESS_STEP) {
        reportedFraction = fraction;
        session.setLocalValue(UPLOAD_FRACTION_KEY, fraction);
      }
    }
    function transferFile({key, ...file}, onProgress) {
      const path = getUploadPath(platform.fileSystem, key);
      return mediaStore.upload({...file, path}, {key, onProgress, signal});
    }
    return Promise.all([transferFile(files.full, reportProgress), transferFile(files.thumbnail)]);
  }

  // The outbox drops a refused write, and a new photo may exist nowhere else. This queue therefore commits by itself.
  async function createDocument(upload, signal) {
    const {id} = upload;
    const collection = getUploadCollection(upload);
    const fields = buildDocumentFields(session.userId, upload);
    // With the same edit times, a repeated commit writes nothing.
    const change = buildFieldChange({
      collection,
      id,
      type: 'create',
      fields,
      nowMs: upload.createdAtMs,
    });
    updateUploads(session, [upload], {isCommitStarted: true});
    await commitChange(session.firebase, change, {isCancelled: () => signal.aborted});
    await waitForState(store, state => selectRecord(state, collection, id), RECORD_TIMEOUT_MS);
    return {collection, record: {...fields, id}};
  }

  async function sendUpload(upload, signal) {
    await transferFiles(upload, signal);
    if (!getCurrentState(upload)) {
      // If this fails, the server removes the cancelled upload's files as orphans.
      await Promise.allSettled(IMAGE_SIZES.map(size => mediaStore.remove(upload.files[size].key)));
    } else if (!signal.aborted) {
      const image = await createDocument(upload, signal);
      // If this fails, the image is downloaded when it is next shown.
      const imageCache = getImageCache(session, platform);
      await Promise.allSettled(IMAGE_SIZES.map(size => imageCache.loadImage({...image, size})));
      await removeUploads(session, platform, [upload]);
    }
  }

  async function attemptUpload(upload) {
    const controller = new AbortController();
    activeTransfer = {upload, controller};
    updateUploads(session, [upload], {uploadState: 'uploading'});
    session.setLocalValue(UPLOAD_FRACTION_KEY, 0);
    try {
      await sendUpload(upload, controller.signal);
    } catch (error) {
      const hasFailed = !controller.signal.aborted && !selectIsOffline(store.getState());
      controller.abort();
      updateUploads(session, [upload], {uploadState: hasFailed ? 'failed' : 'queued'});
      if (hasFailed) {
        onFailure(error);
      }
    }
    activeTransfer = null;
    handleStateChange();
  }

  function handleStateChange() {
    if (isStopped) {
      return;
    }
    const isReconnected = wasOffline && !selectIsOffline(store.getState());
    wasOffline = selectIsOffline(store.getState());
    if (isReconnected) {
      requeueUploads('failed');
    }
    // The user has discarded the active upload, or given it another destination.
    if (activeTransfer && getCurrentState(activeTransfer.upload) !== 'uploading') {
      activeTransfer.controller.abort();
    }
    const nextUpload = activeTransfer ? null : selectNextUpload(store.getState());
    if (nextUpload) {
      attemptUpload(nextUpload);
    }
  }

  // A transfer does not outlive the app, and iOS can end one while the app is in the background.
  ['uploading', 'failed'].forEach(requeueUploads);
  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    platform.appState.subscribe(state => state === 'active' && requeueUploads('failed')),
  ];
  handleStateChange();

  return function stopUploadSender() {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    activeTransfer?.controller.abort();
  };
}
