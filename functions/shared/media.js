/** The file extension of each content type that the object store accepts. */
export const IMAGE_EXTENSIONS = {'image/jpeg': 'jpg', 'image/png': 'png'};

/** By collection and image size, the field that holds the storage key. */
export const STORAGE_KEY_FIELDS = {
  mediaItems: {full: 'storageKey', thumbnail: 'thumbnailKey'},
  messages: {full: 'mediaKey', thumbnail: 'thumbnailKey'},
};

export const IMAGE_COLLECTIONS = Object.keys(STORAGE_KEY_FIELDS);
export const IMAGE_SIZES = ['full', 'thumbnail'];
export const MAX_SIGNING_BATCH_SIZE = 60;
export const THUMBNAIL_EDGE_PIXELS = 640;

export function getStorageKey(collection, record, size) {
  return record[STORAGE_KEY_FIELDS[collection][size]];
}

/** Returns an empty list for a tombstone or a text message. */
export function listStorageKeys(collection, record) {
  return IMAGE_SIZES.map(size => getStorageKey(collection, record, size)).filter(Boolean);
}

export function isKeyOfUser(key, userId) {
  return key.startsWith(`${userId}/`);
}
