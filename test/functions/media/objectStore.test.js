import {createDocumentId} from '../../../dev/factories/documents.js';
import {listStoredKeys, seedObject} from '../../../dev/factories/media.js';
import {
  removeObject,
  removeObjectsWithPrefix,
  signDownloadUrl,
  signUploadUrl,
} from '../../../functions/media/objectStore.js';

async function seedKey(userId = createDocumentId()) {
  const key = `${userId}/${createDocumentId()}/full.jpg`;
  await seedObject(key, Buffer.from('four'));
  return key;
}

function signDownloadUrlInPast(key, ageSeconds) {
  jest.useFakeTimers({now: Date.now() - ageSeconds * 1000});
  return signDownloadUrl(key).finally(jest.useRealTimers);
}

afterEach(() => jest.restoreAllMocks());

test('a download URL returns the bytes, and forbids HTTP caching', async () => {
  const response = await fetch(await signDownloadUrl(await seedKey()));

  expect(await response.text()).toBe('four');
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test.each([
  [240, 200],
  [301, 403],
])('a URL signed %i seconds ago gives status %i', async (ageSeconds, expectedStatus) => {
  const url = await signDownloadUrlInPast(await seedKey(), ageSeconds);

  expect((await fetch(url)).status).toBe(expectedStatus);
});

test.each([
  ['no signature', url => url.split('?')[0]],
  ['another key', url => url.replace('full.jpg', 'thumbnail.jpg')],
  ['a longer lifetime', url => url.replace('X-Amz-Expires=300', 'X-Amz-Expires=9000')],
])('a download URL with %s is refused', async (_, alterUrl) => {
  const url = await signDownloadUrl(await seedKey());

  expect((await fetch(alterUrl(url))).status).toBe(403);
});

test('a download URL cannot delete', async () => {
  const url = await signDownloadUrl(await seedKey());

  expect((await fetch(url, {method: 'DELETE'})).status).toBe(403);
});

test.each([
  ['a larger body', 'image/jpeg', 'larger'],
  ['another content type', 'text/html', 'four'],
])('an upload URL refuses %s', async (_, contentType, body) => {
  const key = `${createDocumentId()}/a/full.jpg`;
  const url = await signUploadUrl({key, contentType: 'image/jpeg', byteCount: 4});

  const response = await fetch(url, {method: 'PUT', headers: {'content-type': contentType}, body});

  expect(response.status).toBe(403);
});

test('removing a prefix removes more than one page of objects, and no others', async () => {
  const userId = createDocumentId();
  await Promise.all(Array.from({length: 130}, () => seedKey(userId)));
  const otherKey = await seedKey(`${userId}x`);

  await removeObjectsWithPrefix(`${userId}/`);

  expect(await listStoredKeys(userId)).toEqual([]);
  expect(await listStoredKeys(`${userId}x`)).toEqual([otherKey]);
});

test('removing a missing object succeeds', async () => {
  await expect(removeObject(`${createDocumentId()}/a/full.jpg`)).resolves.toBeUndefined();
});

test('a removal rejects when the store fails, so that its trigger is retried', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', {status: 503}));

  await expect(removeObject('maya/a/full.jpg')).rejects.toThrow('DELETE failed with status 503');
});
