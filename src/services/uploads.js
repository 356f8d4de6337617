// The commands that change the upload queue. `uploadSender.js` sends it.
import {getNextOrder} from '../domain/albumOrder.js';
import {selectAlbumItems} from '../store/albums.js';
import {
  getUploadCollection,
  selectAlbumUploads,
  selectHasDestination,
  selectUploads,
  UPLOADS_KEY,
} from '../store/uploads.js';
import {createAlbum} from './albums.js';
import {getImageCache} from './imageCache.js';
import {prepareUploadFiles, removeUploadFiles} from './uploadFiles.js';

function updateQueue(session, getNextUploads) {
  session.setLocalValue(UPLOADS_KEY, getNextUploads(selectUploads(session.store.getState())));
}

export function updateUploads(session, uploads, fields) {
  const ids = new Set(uploads.map(({id}) => id));
  if (ids.size > 0) {
    updateQueue(session, queue =>
      queue.map(upload => (ids.has(upload.id) ? {...upload, ...fields} : upload)),
    );
  }
}

async function queueImage(session, platform, image, {albumId = null, circleId = null}) {
  const preparedFields = await prepareUploadFiles(session, platform, image);
  // A sign-out has already erased the directory, and a closed session stores no queue.
  if (session.isClosed()) {
    await removeUploadFiles(session, platform, preparedFields.id);
    return;
  }
  const state = session.store.getState();
  const order =
    albumId &&
    getNextOrder([...selectAlbumItems(state, albumId), ...selectAlbumUploads(state, albumId)]);
  updateQueue(session, queue => [
    ...queue,
    {...preparedFields, albumId, circleId, order, createdAtMs: Date.now(), uploadState: 'queued'},
  ]);
}

/** Queues the picker's `images` for `destination`, `{albumId}` or `{circleId}`. Resolves to one error per refusal. */
export async function queuePickedImages(session, platform, images, destination) {
  const errors = [];
  for (const image of images) {
    await queueImage(session, platform, image, destination).catch(error => errors.push(error));
    await platform.fileSystem.removePath(image.path);
  }
  // A sign-out removes the picker's files, and the resulting errors must not reach the next user.
  return session.isClosed() ? [] : errors;
}

/** Queues a copy of each of `records`, which gets its own stored files. Resolves to one error per failure. */
export async function queueImageCopies(session, platform, {collection, records, destination}) {
  const imageCache = getImageCache(session, platform);
  const errors = [];
  for (const record of records) {
    try {
      const path = await imageCache.loadImage({collection, record, size: 'full'});
      await queueImage(session, platform, {path, byteCount: record.bytes}, destination);
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
}

export function retryUploads(session, uploads) {
  updateUploads(session, uploads, {uploadState: 'queued'});
}

/** Redirects `uploads`, whose album or circle is gone, to a new private album. */
export function keepUploadsPrivate(session, uploads, albumTitle) {
  const albumId = createAlbum(session, {title: albumTitle, kind: 'album'});
  updateUploads(session, uploads, {albumId, circleId: null, uploadState: 'queued'});
}

/** Takes `uploads` out of the queue, which aborts one that is being sent, and removes their files. */
export async function removeUploads(session, platform, uploads) {
  const ids = uploads.map(({id}) => id);
  updateQueue(session, queue => queue.filter(({id}) => !ids.includes(id)));
  // A stored upload without its files could never be sent.
  await session.flushCache();
  await Promise.all(ids.map(id => removeUploadFiles(session, platform, id)));
}

/** Removes `uploads` at the user's request. One whose commit may have reached the server is deleted there too. */
export function discardUploads(session, platform, uploads) {
  const state = session.store.getState();
  const uncommittedIds = selectUploads(state)
    .filter(upload => !upload.isCommitStarted)
    .map(({id}) => id);
  for (const upload of uploads) {
    if (!uncommittedIds.includes(upload.id) && selectHasDestination(state, upload)) {
      session.queueTombstone(getUploadCollection(upload), upload);
    }
  }
  return removeUploads(session, platform, uploads);
}
