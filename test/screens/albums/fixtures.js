import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedMediaItem} from '../../../dev/factories/media.js';
import {createImageCompressor} from '../../../dev/standIns/imageCompressor.js';
import {openTab, pressControl} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {resizeKeepingMetadata} from '../../helpers/images.js';
import {waitUntil} from '../../helpers/waitUntil.js';

export {seedSharedAlbum, seedTombstone} from '../../functions/media/fixtures.js';

/** Seeds one image per caption, in that order. */
export function seedCaptionedItems({owner, album}, captions) {
  return Promise.all(
    captions.map((caption, order) => seedMediaItem({owner, album, caption, order})),
  );
}

export async function openAlbum(album) {
  await openTab('Library');
  await openTab('Albums');
  await pressControl(new RegExp(`^${album.title}`));
}

/** Starts the app as `user`, with a compressor that copies metadata as the native one does, and opens `album`. */
export async function launchInAlbum(user, album) {
  const device = await launchApp({
    user,
    preparePlatform(platform) {
      platform.imageCompressor = createImageCompressor({
        fileSystem: platform.fileSystem,
        resizeImageBytes: resizeKeepingMetadata,
      });
    },
  });
  await openAlbum(album);
  return device;
}

export async function shareToCircle(circle, destinationTitle) {
  await pressControl('Share to circle');
  await pressControl(`${destinationTitle}, ${circle.name}`);
}

/** Adds photos from the library, for which the picker gives `result`. */
export async function pickImages(device, result) {
  device.platform.imagePicker.setNextResult({status: 'success', ...result});
  await pressControl('Add photos');
  await pressControl('Choose from library');
}

/** Resolves to the server's media items of `owner` once there are `itemCount`. */
export function waitForStoredItems(owner, itemCount) {
  return waitUntil(async () => {
    const documents = await readDocumentsWhere('mediaItems', 'ownerId', owner.id);
    const items = documents.filter(({deleted}) => !deleted);
    expect(items).toHaveLength(itemCount);
    return items;
  });
}

export function createStoreError() {
  return Object.assign(new Error('transfer failed with statusCode 503'), {statusCode: 503});
}
