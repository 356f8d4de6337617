import {listStoredKeys} from '../../../dev/factories/media.js';
import {MAX_IMAGE_BYTES} from '../../../functions/shared/limits.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {seedImageMessage, seedSharedAlbum} from './fixtures.js';

async function requestUrl(client, fields) {
  const file = {
    key: `${client.user.id}/a/full.jpg`,
    contentType: 'image/jpeg',
    byteCount: 4,
    ...fields,
  };
  return (await client.callFunction('signMediaUploads', {files: [file]})).urls[0];
}

test("signs an upload under the caller's ID", async () => {
  const client = await createSignedInClient();

  await fetch(await requestUrl(client), {
    method: 'PUT',
    headers: {'content-type': 'image/jpeg'},
    body: 'four',
  });

  expect(await listStoredKeys(client.user.id)).toEqual([`${client.user.id}/a/full.jpg`]);
});

test('signs no URL that would replace the image of a sent message', async () => {
  const {owner, circle} = await seedSharedAlbum();
  const {mediaKey} = await seedImageMessage({owner, circle});

  expect(await requestUrl(await createSignedInClient(owner), {key: mediaKey})).toBeNull();
});

test("refuses a key under a user ID that only starts with the caller's", async () => {
  const client = await createSignedInClient();

  const call = requestUrl(client, {key: `${client.user.id}x/a/full.jpg`});

  await expect(call).rejects.toMatchObject({details: {reason: 'not-key-owner'}});
});

test.each([
  ['a key with a parent segment', userId => ({key: `${userId}/../tom/full.jpg`})],
  ['a file over 20 MB', () => ({byteCount: MAX_IMAGE_BYTES + 1})],
  ['a type that is not an image', () => ({contentType: 'text/html'})],
])('refuses %s', async (_, buildFields) => {
  const client = await createSignedInClient();

  const call = requestUrl(client, buildFields(client.user.id));

  await expect(call).rejects.toMatchObject({details: {reason: 'invalid-input'}});
});
