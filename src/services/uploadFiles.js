// The files of queued uploads. A file is `{key, contentType, byteCount}`, and its path follows from its storage key.
import {MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS} from '../../functions/shared/limits.js';
import {
  IMAGE_EXTENSIONS,
  IMAGE_SIZES,
  THUMBNAIL_EDGE_PIXELS,
} from '../../functions/shared/media.js';
import {detectContentType} from '../domain/images/format.js';
import {stripJpegMetadata} from '../domain/images/jpeg.js';
import {stripPngMetadata} from '../domain/images/png.js';
import {createReasonError} from '../utils/errors.js';
import {createId} from '../utils/ids.js';

const METADATA_STRIPPERS = {'image/jpeg': stripJpegMetadata, 'image/png': stripPngMetadata};

/** `keyPrefix` is a storage key, `{userId}/{uploadId}/{size}.{extension}`, or its leading segments. */
export function getUploadPath(fileSystem, keyPrefix) {
  return `${fileSystem.durableDirectory}/uploads/${keyPrefix}`;
}

export function removeUploadFiles({userId}, {fileSystem}, uploadId) {
  return fileSystem.removePath(getUploadPath(fileSystem, `${userId}/${uploadId}`));
}

/** Erases the user's unsent images from the phone. */
export function eraseUploadFiles({userId}, {fileSystem}) {
  return fileSystem.removePath(getUploadPath(fileSystem, userId));
}

/** Returns `{bytes, contentType, width, height}` without metadata, or null for an image that is not JPEG or PNG. */
function stripMetadata(bytes, options) {
  const contentType = detectContentType(bytes);
  if (!contentType) {
    throw createReasonError('image-unsupported');
  }
  try {
    const image = METADATA_STRIPPERS[contentType]?.(bytes, options);
    return image ? {...image, contentType} : null;
  } catch (error) {
    throw createReasonError('image-damaged', {cause: error});
  }
}

function isWithinSize(image, maxEdgePixels) {
  return (
    image !== null && [image.width, image.height].every(edge => edge >= 1 && edge <= maxEdgePixels)
  );
}

async function resizeImage({fileSystem, imageCompressor}, {path, image, maxEdgePixels}) {
  if (isWithinSize(image, maxEdgePixels)) {
    return image;
  }
  const outputPath = await imageCompressor.resizeImage(path, {maxEdgePixels});
  if (outputPath === path) {
    return image;
  }
  try {
    // The compressor rotates the pixels upright, and can still copy the input's orientation tag.
    return stripMetadata(await fileSystem.readBytes(outputPath), {isUpright: true});
  } finally {
    await fileSystem.removePath(outputPath);
  }
}

async function encodeSizes(platform, path) {
  // This also keeps unknown and damaged files from the compressor, which crashes on them on iOS.
  const image = stripMetadata(await platform.fileSystem.readBytes(path));
  const full = await resizeImage(platform, {path, image, maxEdgePixels: MAX_IMAGE_EDGE_PIXELS});
  if (!isWithinSize(full, MAX_IMAGE_EDGE_PIXELS)) {
    throw createReasonError('image-not-converted');
  }
  const thumbnail = await resizeImage(platform, {
    path,
    image: full,
    maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
  });
  return {full, thumbnail};
}

/**
 * Writes the image at `path` and its thumbnail to durable storage, within the size limits and without metadata. Resolves
 * to `{id, width, height, files}`, or rejects with the reason that the image is refused.
 */
export async function prepareUploadFiles(session, platform, {path, byteCount}) {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw createReasonError('image-too-large');
  }
  const images = await encodeSizes(platform, path);
  const id = createId();
  const files = {};
  try {
    for (const size of IMAGE_SIZES) {
      const {bytes, contentType} = images[size];
      const key = `${session.userId}/${id}/${size}.${IMAGE_EXTENSIONS[contentType]}`;
      await platform.fileSystem.writeBytes(getUploadPath(platform.fileSystem, key), bytes);
      files[size] = {key, contentType, byteCount: bytes.length};
    }
  } catch (error) {
    await removeUploadFiles(session, platform, id);
    throw createReasonError('image-not-saved', {cause: error});
  }
  return {id, width: images.full.width, height: images.full.height, files};
}
