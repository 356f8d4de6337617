import {seedBlock} from '../../../dev/factories/circles.js';
import {readDocument, updateDocument} from '../../../dev/factories/documents.js';
import {seedAlbum, seedMediaItem} from '../../../dev/factories/media.js';
import {seedUser} from '../../../dev/factories/users.js';
import {createClient, createSignedInClient} from '../../helpers/clients.js';
import {seedImageMessage, seedSharedAlbum, seedTombstone} from './fixtures.js';

const describeItem = item => ({collection: 'mediaItems', id: item.id, key: item.storageKey});

async function seedItemFile(options) {
  return describeItem(await seedMediaItem({owner: options.owner, album: options.album}));
}

async function seedMessageFile(options) {
  const message = await seedImageMessage(options);
  return {collection: 'messages', id: message.id, key: message.mediaKey};
}

async function requestUrls(user, ...files) {
  const client = await createSignedInClient(user);
  return (await client.callFunction('signMediaDownloads', {files})).urls;
}

describe.each([
  ['a shared album', seedItemFile],
  ['a chat', seedMessageFile],
])('an image in %s', (_, seedFile) => {
  test('can be downloaded by a member', async () => {
    const shared = await seedSharedAlbum();

    const [url] = await requestUrls(shared.member, await seedFile(shared));

    expect((await fetch(url)).status).toBe(200);
  });

  test('gives a stranger no URL', async () => {
    const file = await seedFile(await seedSharedAlbum());

    expect(await requestUrls(await seedUser(), file)).toEqual([null]);
  });

  test('gives a removed member no URL', async () => {
    const shared = await seedSharedAlbum();
    await updateDocument(`memberships/${shared.circle.id}_${shared.member.id}`, {
      status: 'removed',
    });

    expect(await requestUrls(shared.member, await seedFile(shared))).toEqual([null]);
  });

  test('gives its owner a URL after leaving the circle', async () => {
    const shared = await seedSharedAlbum();
    await updateDocument(`memberships/${shared.circle.id}_${shared.owner.id}`, {status: 'left'});

    expect(await requestUrls(shared.owner, await seedFile(shared))).toEqual([expect.any(String)]);
  });

  test('gives no URL to a member who blocked its owner', async () => {
    const shared = await seedSharedAlbum();
    await seedBlock({blocker: shared.member, blocked: shared.owner});

    expect(await requestUrls(shared.member, await seedFile(shared))).toEqual([null]);
  });

  test('has no URL once it is deleted', async () => {
    const shared = await seedSharedAlbum();
    const file = await seedFile(shared);
    await seedTombstone(file.collection, await readDocument(`${file.collection}/${file.id}`));

    expect(await requestUrls(shared.owner, file)).toEqual([null]);
  });
});

test('a member gets no URL for a private image, and still gets the rest of the batch', async () => {
  const {owner, member, circle, album} = await seedSharedAlbum();
  const privateAlbum = await seedAlbum({owner, boundCircleId: circle.id});
  const files = [
    await seedItemFile({owner, album: privateAlbum}),
    await seedItemFile({owner, album}),
  ];

  expect(await requestUrls(member, ...files)).toEqual([null, expect.any(String)]);
});

test('a readable document gives no URL for a key that it does not name', async () => {
  const {owner, member, album} = await seedSharedAlbum();
  const {key} = await seedItemFile({owner, album: await seedAlbum({owner})});
  const sharedFile = await seedItemFile({owner, album});

  expect(await requestUrls(member, {...sharedFile, key})).toEqual([null]);
});

test("the caller's own document gives no URL for another user's key", async () => {
  const {owner, member, album} = await seedSharedAlbum();
  const {key} = await seedItemFile({owner, album: await seedAlbum({owner})});
  const ownItem = await seedMediaItem({owner: member, album, storageKey: key});

  expect(await requestUrls(member, describeItem(ownItem))).toEqual([null]);
});

test('refuses a signed-out caller', async () => {
  const call = createClient().callFunction('signMediaDownloads', {files: []});

  await expect(call).rejects.toMatchObject({details: {reason: 'sign-in-required'}});
});
