import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {listStoredKeys} from '../../../dev/factories/media.js';
import {signDownloadUrl} from '../../../functions/media/objectStore.js';
import {MAX_IMAGE_BYTES} from '../../../functions/shared/limits.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {createTaggedImage, hasLocation, readDisplayedSize} from '../../helpers/images.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {
  createStoreError,
  launchInAlbum,
  openAlbum,
  pickImages,
  seedSharedAlbum,
  seedTombstone,
  waitForStoredItems,
} from './fixtures.js';

async function launchAsMember() {
  const {member, album} = await seedSharedAlbum();
  return {member, album, device: await launchInAlbum(member, album)};
}

async function pickImage(device, imageOptions) {
  await pickImages(device, {images: [{bytes: await createTaggedImage(imageOptions)}]});
}

async function describeStoredFile(key) {
  const response = await fetch(await signDownloadUrl(key));
  const bytes = Buffer.from(await response.arrayBuffer());
  return {...(await readDisplayedSize(bytes)), hasLocation: hasLocation(bytes)};
}

/** Lets each PUT reach the store, reports 40%, and withholds its result until the returned function is called. */
function stallUploads({platform: {fileSystem}}) {
  const {uploadFile} = fileSystem;
  let endStall;
  const stall = new Promise(resolve => (endStall = resolve));
  fileSystem.uploadFile = async ({onProgress, ...upload}) => {
    const result = await uploadFile(upload);
    onProgress?.(0.4);
    await stall;
    return result;
  };
  return endStall;
}

test.each([
  ['an 800 px JPEG is not enlarged', {width: 800, height: 600}, [800, 600], [640, 480]],
  ['a 4,000 px JPEG is reduced', {width: 4000, height: 3000}, [2560, 1920], [640, 480]],
  [
    'a JPEG with orientation 6 is upright',
    {width: 4000, height: 3000, orientation: 6},
    [1920, 2560],
    [480, 640],
  ],
  ['a PNG is kept', {width: 800, height: 600, format: 'png'}, [800, 600], [640, 480]],
  ['a WebP is converted', {width: 400, height: 300, format: 'webp'}, [400, 300], [400, 300]],
])('%s, and stored without its location', async (_, imageOptions, ...expectedSizes) => {
  const {member, device} = await launchAsMember();

  await pickImage(device, imageOptions);

  const [item] = await waitForStoredItems(member, 1);
  const files = await Promise.all([item.storageKey, item.thumbnailKey].map(describeStoredFile));
  expect(files).toEqual(
    expectedSizes.map(([width, height]) => ({width, height, hasLocation: false})),
  );
  expect([item.width, item.height]).toEqual(expectedSizes[0]);
});

test.each([
  ['over 20 MB', bytes => ({bytes, byteCount: MAX_IMAGE_BYTES + 1}), /20 MB at most/],
  ['that is not an image', () => ({bytes: Buffer.from('%PDF-1.7')}), /Only JPEG, PNG/],
  ['that is truncated', bytes => ({bytes: bytes.subarray(0, -20)}), /file is damaged/],
])(
  'a file %s is refused with the cause, and the rest are added',
  async (_, buildImage, expectedText) => {
    const {member, device} = await launchAsMember();
    const bytes = await createTaggedImage();

    await pickImages(device, {images: [buildImage(bytes), {bytes}]});

    expect(await screen.findByText(expectedText)).toHaveTextContent(/^1 photo wasn't added/);
    await waitForStoredItems(member, 1);
  },
);

test('images that the picker could not load are reported', async () => {
  const {device} = await launchAsMember();

  await pickImages(device, {images: [{bytes: await createTaggedImage()}], failedCount: 2});

  expect(await screen.findByText(/^2 photos weren't added.*cloud/)).toBeOnTheScreen();
});

test('a denied camera is explained, with a link to settings', async () => {
  const {device} = await launchAsMember();
  device.platform.imagePicker.setNextResult({status: 'denied'});

  await pressControl('Add photos');
  await pressControl('Take a photo');
  await screen.findByText('Camera access is off');
  await pressControl('Open settings');

  expect(device.platform.links.settingsOpenCount).toBe(1);
});

test('an image added offline survives a restart and an emptied cache', async () => {
  const {member, album, device} = await launchAsMember();
  device.setOnline(false);
  await pickImage(device);
  await screen.findByText('Queued');
  await device.platform.fileSystem.removePath(device.platform.fileSystem.cacheDirectory);

  await device.restartApp();
  await openAlbum(album);
  await screen.findByText('1 photo waiting for connection');
  device.setOnline(true);

  expect(await waitForStoredItems(member, 1)).toMatchObject([{uploadState: 'done'}]);
});

test('a slow upload shows its progress', async () => {
  const {device} = await launchAsMember();
  stallUploads(device);

  await pickImage(device);

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

test('an upload that a restart interrupts is sent again', async () => {
  const {member, album, device} = await launchAsMember();
  stallUploads(device);
  await pickImage(device);
  await screen.findByText('40%');

  await device.restartApp();

  expect(await waitForStoredItems(member, 1)).toMatchObject([{albumId: album.id}]);
});

test('a failing object store fails the upload, and Retry sends it', async () => {
  const {device} = await launchAsMember();
  jest.spyOn(device.platform.fileSystem, 'uploadFile').mockRejectedValueOnce(createStoreError());
  await pickImage(device);
  await screen.findByText(/^Photo storage isn't answering/);

  await pressControl('Retry');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('discarding an upload in progress leaves no document and no file', async () => {
  const {member, device} = await launchAsMember();
  const endStall = stallUploads(device);
  await pickImage(device);
  await waitUntil(async () => expect(await listStoredKeys(member.id)).toHaveLength(2));

  await pressControl(/^Photo uploading/);
  await pressControl('Discard photo');
  endStall();

  await waitUntil(async () => expect(await listStoredKeys(member.id)).toEqual([]));
  expect(await readDocumentsWhere('mediaItems', 'ownerId', member.id)).toEqual([]);
  expect(await device.platform.fileSystem.listDirectory(`/durable/uploads/${member.id}`)).toEqual(
    [],
  );
});

test('an image whose album is deleted during the upload can be kept privately', async () => {
  const {member, album, device} = await launchAsMember();
  const endStall = stallUploads(device);
  await pickImage(device);
  await screen.findByText('40%');
  await seedTombstone('albums', album);
  endStall();

  await pressControl('Go back');
  await pressControl('Review');
  await pressControl('Keep in a private album');

  const [item] = await waitForStoredItems(member, 1);
  expect(await readDocument(`albums/${item.albumId}`)).toMatchObject({
    ownerId: member.id,
    visibility: 'private',
  });
});
