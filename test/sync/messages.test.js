import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument, seedDocuments} from '../../dev/factories/documents.js';
import {seedMessages} from '../../dev/factories/messages.js';
import {seedUser} from '../../dev/factories/users.js';
import {deleteMessage, loadPreviousMessagePage, sendMessage} from '../../src/services/messages.js';
import {markRead} from '../../src/services/readMarkers.js';
import {selectLoadedFromMs} from '../../src/store/messages.js';
import {getReadMarkerId} from '../../src/store/readMarkers.js';
import {runBeforeNextWrite} from '../helpers/requestInterception.js';
import {expectOnlyTombstoneStored} from '../helpers/storedFields.js';
import {startSyncedDevice} from '../helpers/syncedDevice.js';
import {waitUntil} from '../helpers/waitUntil.js';

async function seedOwnCircle() {
  const user = await seedUser();
  return {user, circle: await seedCircle({owner: user})};
}

test('the text of a message that is deleted while queued never reaches the server', async () => {
  const {user, circle} = await seedOwnCircle();
  const device = await startSyncedDevice(user);
  await device.setOnline(false);
  const id = sendMessage(device.session, circle.id, 'Wrong chat');
  await device.restartApp();

  deleteMessage(device.session, id);
  await device.setOnline(true);

  await expectOnlyTombstoneStored(`messages/${id}`);
});

test('a message that is deleted during a slow attempt never reaches the server', async () => {
  const {user, circle} = await seedOwnCircle();
  const device = await startSyncedDevice(user);

  const id = sendMessage(device.session, circle.id, 'Wrong chat');
  runBeforeNextWrite(`messages/${id}`, () => deleteMessage(device.session, id));

  await expectOnlyTombstoneStored(`messages/${id}`);
});

test('a device that reconnects late does not move a read marker back', async () => {
  const {user, circle} = await seedOwnCircle();
  const [phone, tablet] = [await startSyncedDevice(user), await startSyncedDevice(user)];
  const markerId = getReadMarkerId(user.id, circle.id);
  await tablet.setOnline(false);
  markRead(phone.session, circle.id, 2_000);
  await waitUntil(() => expect(phone.getRecord('readMarkers', markerId).isUnsent).toBeUndefined());

  markRead(tablet.session, circle.id, 1_000);
  await tablet.setOnline(true);

  await waitUntil(() => expect(tablet.getRecord('readMarkers', markerId).isUnsent).toBeUndefined());
  expect(await readDocument(`readMarkers/${markerId}`)).toMatchObject({readUntilMs: 2_000});
});

test('a queued read marker is not counted as an unsent change', async () => {
  const {user, circle} = await seedOwnCircle();
  const device = await startSyncedDevice(user);
  await device.setOnline(false);

  markRead(device.session, circle.id, 1_000);

  expect(device.getUnsentCount()).toBe(0);
});

test('the second page skips the tombstones of a bulk delete', async () => {
  const {user, circle} = await seedOwnCircle();
  const [{id}] = await seedMessages({circle, senders: [user], count: 1});
  await seedDocuments(
    'messages',
    Array(65).fill({circleId: circle.id, senderId: user.id, deleted: true}),
  );
  const device = await startSyncedDevice(user);
  await waitUntil(() =>
    expect(selectLoadedFromMs(device.getState(), circle.id)).toBeGreaterThan(0),
  );

  await loadPreviousMessagePage(device.session, circle.id);

  expect(device.listRecords('messages')).toMatchObject([{id}]);
});
