import {strFromU8, unzipSync} from 'fflate';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {createStandIns} from '../../dev/standIns/index.js';
import {createMemoryStorage} from './helpers/memoryStorage.js';

const REMINDER = {id: 'r1', title: 'New update', data: {}, fireAtMs: Date.parse('2100-01-01')};

let storage;
let standIns;

beforeEach(() => {
  storage = createMemoryStorage();
  standIns = createStandIns({storage});
});

test('keeps keychain items, files and scheduled notifications across a restart', async () => {
  await standIns.secureStore.setItem('pin', 'hash');
  await standIns.fileSystem.writeText('/durable/a', 'text');
  await standIns.localNotifications.scheduleNotification(REMINDER);

  const {secureStore, fileSystem, localNotifications} = createStandIns({storage});

  expect(await secureStore.getItem('pin')).toBe('hash');
  expect(await fileSystem.readByteString('/durable/a')).toBe('text');
  expect(await localNotifications.listScheduledNotifications()).toEqual([REMINDER]);
});

test.each([
  ['success', 1],
  ['denied', 0],
])('after the permission result %s, displays %i due notification', async (status, count) => {
  const {localNotifications} = standIns;
  localNotifications.setNextResult({status});
  await localNotifications.requestPermission();
  await localNotifications.scheduleNotification(REMINDER);

  await localNotifications.fireDueNotifications(REMINDER.fireAtMs);

  expect(localNotifications.displayedNotifications).toHaveLength(count);
});

test('delivers a press that preceded the subscription', async () => {
  const listener = jest.fn();
  await standIns.localNotifications.scheduleNotification(REMINDER);
  await standIns.localNotifications.pressNotification('r1');

  standIns.localNotifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith({id: 'r1', data: {}});
});

test('keeps a location denial for later calls', async () => {
  standIns.location.setNextResult({status: 'denied'});
  await standIns.location.getCurrentPosition();

  expect(await standIns.location.getCurrentPosition()).toEqual({status: 'denied'});
});

test('rejects a call whose next result is an Error', async () => {
  standIns.share.setNextResult(new Error('no activity'));

  await expect(standIns.share.shareText('Join me')).rejects.toThrow('no activity');
});

test('writes a picked image to a file', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  standIns.imagePicker.setNextResult({status: 'success', images: [{bytes, width: 4, height: 3}]});

  const {images} = await standIns.imagePicker.pickImages({limit: 1});

  expect(await standIns.fileSystem.readBytes(images[0].path)).toEqual(bytes);
});

test('creates a ZIP whose entry names are relative to directory', async () => {
  await standIns.fileSystem.writeText('/cache/export/images/a.jpg', 'image');

  await standIns.archive.createZip({directory: '/cache/export', zipPath: '/cache/export.zip'});

  const entries = unzipSync(await standIns.fileSystem.readBytes('/cache/export.zip'));
  expect(strFromU8(entries['images/a.jpg'])).toBe('image');
});

describe('file transfers', () => {
  let server;
  let url;

  beforeEach(async () => {
    let storedBody;
    server = createServer(async (request, response) => {
      if (request.method === 'PUT') {
        storedBody = await buffer(request);
      }
      response.writeHead(storedBody ? 200 : 404).end(storedBody);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    url = `http://127.0.0.1:${server.address().port}/`;
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  test('downloads the bytes that were uploaded', async () => {
    const {fileSystem} = standIns;
    await fileSystem.writeText('/durable/a', 'image');

    await fileSystem.uploadFile({url, path: '/durable/a', contentType: 'image/jpeg'});
    await fileSystem.downloadFile({url, path: '/cache/b'});

    expect(await fileSystem.readByteString('/cache/b')).toBe('image');
  });

  test('rejects an HTTP error', async () => {
    const download = standIns.fileSystem.downloadFile({url, path: '/cache/b'});

    await expect(download).rejects.toMatchObject({statusCode: 404});
  });

  test('rejects while disconnected', async () => {
    standIns.connectivity.setConnected(false);

    const download = standIns.fileSystem.downloadFile({url, path: '/cache/b'});

    await expect(download).rejects.toThrow('network error');
  });
});
