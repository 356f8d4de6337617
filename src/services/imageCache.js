import {getStorageKey} from '../../functions/shared/media.js';
import {selectRecord} from '../store/records.js';
import {createReasonError} from '../utils/errors.js';
import {createMediaStore} from './mediaStore.js';
import {getUploadPath} from './uploadFiles.js';

const MAX_CACHE_BYTES = 300 * 1024 * 1024;
/** Neither a document ID nor a storage key can hold this character. */
const NAME_SEPARATOR = '~';

const cachesBySession = new WeakMap();

/** The name starts with the document, so that pruning needs one lookup per file and no index of keys. */
function getFileName({collection, id, key}) {
  return [collection, id, ...key.split('/')].join(NAME_SEPARATOR);
}

/** One user's downloaded images. Above `maxByteCount`, the least recently used are removed. */
export function createImageCache({
  session,
  fileSystem,
  mediaStore,
  maxByteCount = MAX_CACHE_BYTES,
}) {
  const directory = `${fileSystem.cacheDirectory}/images/${session.userId}`;
  const activeLoads = new Map();
  let indexPromise = null;
  let totalByteCount = 0;
  let isErased = false;

  async function readIndex() {
    const entries = await fileSystem.listDirectory(directory);
    entries.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    totalByteCount = entries.reduce((sum, {byteCount}) => sum + byteCount, 0);
    return new Map(entries.map(({name, byteCount}) => [name, byteCount]));
  }

  /** Resolves to the byte count of each file name, least recently used first. */
  function getIndex() {
    return (indexPromise ??= readIndex());
  }

  function isReadable(fileName) {
    const [collection, id] = fileName.split(NAME_SEPARATOR);
    return !isErased && Boolean(selectRecord(session.store.getState(), collection, id));
  }

  function removeFromIndex(index, fileName) {
    totalByteCount -= index.get(fileName) ?? 0;
    index.delete(fileName);
  }

  function removeFile(index, fileName) {
    removeFromIndex(index, fileName);
    return fileSystem.removePath(`${directory}/${fileName}`);
  }

  async function recordUse(index, fileName, byteCount) {
    removeFromIndex(index, fileName);
    index.set(fileName, byteCount);
    totalByteCount += byteCount;
    while (totalByteCount > maxByteCount && index.size > 1) {
      await removeFile(index, index.keys().next().value);
    }
  }

  async function fetchFile({key, ...reference}, path, signal) {
    const uploadPath = getUploadPath(fileSystem, key);
    if (await fileSystem.pathExists(uploadPath)) {
      await fileSystem.copyFile(uploadPath, path);
      return;
    }
    const url = await mediaStore.signedUrl(key, reference);
    const {status} = await fileSystem.downloadFile({url, path, signal});
    if (status !== 'success') {
      throw new Error(`download ended with status "${status}"`);
    }
  }

  async function loadFile(file, signal) {
    const fileName = getFileName(file);
    const path = `${directory}/${fileName}`;
    const index = await getIndex();
    // The system can empty the cache directory at any time.
    const isCached = index.has(fileName) && (await fileSystem.pathExists(path));
    if (!isCached) {
      await fetchFile(file, path, signal);
    }
    if (!isReadable(fileName)) {
      await removeFile(index, fileName);
      throw createReasonError('image-unavailable');
    }
    await recordUse(index, fileName, index.get(fileName) ?? (await fileSystem.getByteCount(path)));
    return path;
  }

  return {
    /** Resolves to the local path of the image of `record`, which is downloaded if it is not cached. */
    async loadImage({collection, record, size, signal}) {
      const file = {collection, id: record.id, key: getStorageKey(collection, record, size)};
      const fileName = getFileName(file);
      while (activeLoads.has(fileName)) {
        await Promise.allSettled([activeLoads.get(fileName)]);
      }
      const load = loadFile(file, signal).finally(() => activeLoads.delete(fileName));
      activeLoads.set(fileName, load);
      return load;
    },

    /** Removes the images whose record is deleted, no longer shared or from a blocked member. */
    async pruneImages() {
      const index = await getIndex();
      for (const fileName of [...index.keys()].filter(name => !isReadable(name))) {
        await removeFile(index, fileName);
      }
    },

    /** Removes every image for good. A download that finishes later is removed too. */
    eraseImages() {
      isErased = true;
      return fileSystem.removePath(directory);
    },
  };
}

export function getImageCache(session, platform) {
  if (!cachesBySession.has(session)) {
    const mediaStore = createMediaStore(session, platform);
    cachesBySession.set(
      session,
      createImageCache({session, fileSystem: platform.fileSystem, mediaStore}),
    );
  }
  return cachesBySession.get(session);
}

export function eraseCachedImages(session, platform) {
  return getImageCache(session, platform).eraseImages();
}
