import {createFileSystem} from '../../dev/standIns/fileSystem.js';
import {createImageCache} from '../../src/services/imageCache.js';
import {createStore} from '../../src/store/createStore.js';
import {recordsChanged} from '../../src/store/records.js';
import {createMemoryStorage} from '../platform/helpers/memoryStorage.js';

const IMAGE_BYTE_COUNT = 100;
const collection = 'mediaItems';

const buildRecord = id => ({id, ownerId: 'tom', storageKey: `tom/${id}/full.jpg`});

/** Returns a phone that knows the images a, b and c, and has room for two. */
function createPhone() {
  const session = {userId: 'maya', store: createStore('maya')};
  const fileSystem = createFileSystem({storage: createMemoryStorage()});
  fileSystem.downloadFile = jest.fn(async ({path}) => {
    await fileSystem.writeBytes(path, new Uint8Array(IMAGE_BYTE_COUNT));
    return {status: 'success'};
  });
  const mediaStore = {signedUrl: async key => key};
  const setRecord = (id, record) =>
    session.store.dispatch(recordsChanged([{collection, id, record}]));
  ['a', 'b', 'c'].forEach(id => setRecord(id, buildRecord(id)));

  return {
    fileSystem,
    removeRecord: id => setRecord(id, null),
    openCache: () =>
      createImageCache({session, fileSystem, mediaStore, maxByteCount: 2 * IMAGE_BYTE_COUNT}),
    async listCachedIds() {
      const entries = await fileSystem.listDirectory('/cache/images/maya');
      return entries.map(({name}) => name.split('~')[1]).sort();
    },
  };
}

async function loadImages(cache, ids) {
  for (const id of ids) {
    await cache.loadImage({collection, record: buildRecord(id), size: 'full'});
  }
}

test('concurrent loads of one image download it once', async () => {
  const phone = createPhone();
  const cache = phone.openCache();

  await Promise.all([loadImages(cache, ['a']), loadImages(cache, ['a'])]);

  expect(phone.fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used image above the size cap', async () => {
  const phone = createPhone();

  await loadImages(phone.openCache(), ['a', 'b', 'a', 'c']);

  expect(await phone.listCachedIds()).toEqual(['a', 'c']);
});

test("the size cap counts an earlier run's images", async () => {
  const phone = createPhone();
  await loadImages(phone.openCache(), ['a', 'b']);

  await loadImages(phone.openCache(), ['c']);

  expect(await phone.listCachedIds()).toEqual(['b', 'c']);
});

test('downloads again after the system empties the cache directory', async () => {
  const phone = createPhone();
  const cache = phone.openCache();
  await loadImages(cache, ['a']);
  await phone.fileSystem.removePath('/cache');

  await loadImages(cache, ['a']);

  expect(await phone.listCachedIds()).toEqual(['a']);
});

test('pruning removes only images whose record is gone', async () => {
  const phone = createPhone();
  const cache = phone.openCache();
  await loadImages(cache, ['a', 'b']);
  phone.removeRecord('a');

  await cache.pruneImages();

  expect(await phone.listCachedIds()).toEqual(['b']);
});

test('a download that finishes after erasure is not kept', async () => {
  const phone = createPhone();
  const cache = phone.openCache();

  await Promise.allSettled([loadImages(cache, ['a']), cache.eraseImages()]);

  expect(await phone.listCachedIds()).toEqual([]);
});
