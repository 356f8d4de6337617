import {listStoredKeys, seedMediaItem, seedStoredImage} from '../../../dev/factories/media.js';
import {seedUser} from '../../../dev/factories/users.js';
import {
  recordPendingUploads,
  removeOrphanedUploads,
} from '../../../functions/media/pendingUploads.js';
import {removeFilesOnMediaItemUpdated} from '../../../functions/media/removeMedia.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {expirePendingUpload, seedImageMessage, seedSharedAlbum, seedTombstone} from './fixtures.js';

test.each([
  ['mediaItems', ({owner, album}) => seedMediaItem({owner, album})],
  ['messages', seedImageMessage],
])('a tombstone in %s removes both stored files', async (collection, seedRecord) => {
  const shared = await seedSharedAlbum();

  await seedTombstone(collection, await seedRecord(shared));

  await waitUntil(async () => expect(await listStoredKeys(shared.owner.id)).toEqual([]));
});

describe('removeMedia', () => {
  test('removes a file that no document names', async () => {
    const client = await createSignedInClient();
    const image = await seedStoredImage({owner: client.user});

    await client.callFunction('removeMedia', {key: image.storageKey});

    expect(await listStoredKeys(client.user.id)).toEqual([image.thumbnailKey]);
  });

  test('keeps a file that a message names', async () => {
    const shared = await seedSharedAlbum();
    const {mediaKey} = await seedImageMessage(shared);
    const client = await createSignedInClient(shared.owner);

    await client.callFunction('removeMedia', {key: mediaKey});

    expect(await listStoredKeys(shared.owner.id)).toContain(mediaKey);
  });

  test("refuses another user's key", async () => {
    const {storageKey} = await seedStoredImage({owner: await seedUser()});
    const client = await createSignedInClient();

    const call = client.callFunction('removeMedia', {key: storageKey});

    await expect(call).rejects.toMatchObject({details: {reason: 'not-key-owner'}});
  });
});

describe('removeOrphanedUploads', () => {
  async function seedExpiredUpload(owner, key) {
    await recordPendingUploads(owner.id, [key]);
    await expirePendingUpload(key);
  }

  test('removes an expired upload without a document, and keeps a recent one', async () => {
    const owner = await seedUser();
    const {storageKey: expiredKey, thumbnailKey: recentKey} = await seedStoredImage({owner});
    await seedExpiredUpload(owner, expiredKey);
    await recordPendingUploads(owner.id, [recentKey]);

    await removeOrphanedUploads();

    expect(await listStoredKeys(owner.id)).toEqual([recentKey]);
  });

  test('removes the files of an image that was deleted while the object store was down', async () => {
    const owner = await seedUser();
    const item = {ownerId: owner.id, ...(await seedStoredImage({owner}))};
    const event = {data: {before: {data: () => item}, after: new Map([['deleted', true]])}};
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('', {status: 503}));
    await expect(removeFilesOnMediaItemUpdated.run(event)).rejects.toThrow('status 503');
    fetchSpy.mockRestore();
    await Promise.all([item.storageKey, item.thumbnailKey].map(expirePendingUpload));

    await removeOrphanedUploads();

    expect(await listStoredKeys(owner.id)).toEqual([]);
  });

  test('keeps an expired upload that has a document', async () => {
    const {owner, album} = await seedSharedAlbum();
    const {storageKey} = await seedMediaItem({owner, album});
    await seedExpiredUpload(owner, storageKey);

    await removeOrphanedUploads();

    expect(await listStoredKeys(owner.id)).toContain(storageKey);
  });
});
