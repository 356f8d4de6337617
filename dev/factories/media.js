import '../backend/environment.js';
import sharp from 'sharp';
import {listObjectKeys, signUploadUrl} from '../../functions/media/objectStore.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {THUMBNAIL_EDGE_PIXELS} from '../../functions/shared/media.js';
import {drawPicture, PICTURE_SIZE} from '../seed/pictures.js';
import {createDocumentId, seedDocument} from './documents.js';

/** Returns a JPEG as `{bytes, width, height}`. `subject` is mountains, coast, town or garden. */
export async function createPicture({subject = 'mountains', variant = 0} = {}) {
  const svg = Buffer.from(drawPicture({subject, variant}));
  return {bytes: await sharp(svg).jpeg({quality: 90}).toBuffer(), ...PICTURE_SIZE};
}

export async function seedObject(key, bytes) {
  const contentType = 'image/jpeg';
  const url = await signUploadUrl({key, contentType, byteCount: bytes.length});
  const response = await fetch(url, {
    method: 'PUT',
    headers: {'content-type': contentType},
    body: bytes,
  });
  if (!response.ok) {
    throw new Error(`PUT of key "${key}" failed with status ${response.status}`);
  }
}

/** Stores a picture and its thumbnail, and returns the image fields of a media item. */
export async function seedStoredImage({owner, subject, variant}) {
  const {bytes, width, height} = await createPicture({subject, variant});
  const keyPrefix = `${owner.id}/${createDocumentId()}`;
  const storageKey = `${keyPrefix}/full.jpg`;
  const thumbnailKey = `${keyPrefix}/thumbnail.jpg`;
  await seedObject(storageKey, bytes);
  await seedObject(thumbnailKey, await sharp(bytes).resize(THUMBNAIL_EDGE_PIXELS).toBuffer());
  return {storageKey, thumbnailKey, width, height, bytes: bytes.length};
}

export function seedAlbum({owner, circle, ...fields}) {
  return seedDocument('albums', {
    ownerId: owner.id,
    ...getSharingFields(circle?.id),
    boundCircleId: circle?.id ?? null,
    title: 'Hawk Ridge',
    kind: 'album',
    ...fields,
  });
}

/** `fields` must include the result of `seedStoredImage`. */
export function buildMediaItem({owner, album, ...fields}) {
  return {
    ownerId: owner.id,
    albumId: album.id,
    createdAt: new Date().toISOString(),
    uploadState: 'done',
    ...fields,
  };
}

export async function seedMediaItem({subject, variant, ...options}) {
  const image = await seedStoredImage({owner: options.owner, subject, variant});
  return seedDocument('mediaItems', buildMediaItem({...image, ...options}));
}

/** Returns the first page of the keys that `userId` has in the object store. */
export function listStoredKeys(userId) {
  return listObjectKeys(`${userId}/`);
}
