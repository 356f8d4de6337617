import {doc, getDoc} from 'firebase/firestore';
import {seedCircle} from '../../dev/factories/circles.js';
import {seedDocument, seedDocuments, updateDocument} from '../../dev/factories/documents.js';
import {seedEvent} from '../../dev/factories/events.js';
import {seedUser, seedUsers} from '../../dev/factories/users.js';
import {endMembership} from '../../functions/circles/endMembership.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {MINUTE_MS} from '../../functions/shared/dates.js';
import {selectHasOlderRecords} from '../../src/store/syncStatus.js';
import {waitForState} from '../../src/store/waitForState.js';
import {
  buildNoteFields,
  readStorageText,
  startSyncedDevice,
  waitForRecord,
  waitForSource,
} from '../helpers/syncedDevice.js';
import {waitUntil} from '../helpers/waitUntil.js';

async function startReaderOfSharedNote() {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const note = await seedDocument(
    'notes',
    buildNoteFields({userId: owner.id, circle, body: 'The key box code'}),
  );
  const device = await startSyncedDevice(member);
  await waitForRecord(device, 'notes', note.id);
  return {device, circle, note, owner};
}

function seedNotes(user, noteCount, fields) {
  return seedDocuments(
    'notes',
    Array.from({length: noteCount}, () => buildNoteFields({userId: user.id, ...fields})),
  );
}

test("removes another member's note from the cache when it is made private", async () => {
  const {device, note} = await startReaderOfSharedNote();

  await updateDocument(`notes/${note.id}`, getSharingFields(null));

  await waitForRecord(device, 'notes', note.id, null);
  expect(await readStorageText(device)).not.toContain(note.body);
});

test("removes a circle's records from the cache when the user is removed", async () => {
  const {device, circle, note} = await startReaderOfSharedNote();

  await endMembership({circleId: circle.id, userId: device.user.id, status: 'removed'});

  await waitForRecord(device, 'notes', note.id, null);
  expect(device.listRecords('circles')).toEqual([]);
  expect(await readStorageText(device)).not.toContain(note.body);
});

test('keeps shared records when the server is unreachable after a restart', async () => {
  const {device, note} = await startReaderOfSharedNote();

  await device.restartApp(() => device.proxy.setMode('offline'));
  device.session.createRecord('notes', buildNoteFields());
  await waitUntil(() => expect(device.getState().syncStatus.isServerReachable).toBe(false));
  // The SDK rejects this read only after it has given each listener an empty snapshot from its cache.
  const read = getDoc(doc(device.session.firebase.firestore, 'notes', note.id));
  await expect(read).rejects.toMatchObject({code: 'unavailable'});

  expect(device.getRecord('notes', note.id)).not.toBeNull();
});

test("loads another member's old event when the calendar reaches it", async () => {
  const {device, circle, owner} = await startReaderOfSharedNote();
  await waitForSource(device, 'events', 'circleId', circle.id);
  const oldEvent = await seedEvent({owner, circle, start: '2020-05-05T10:00:00.000Z'});
  const oldSeries = await seedEvent({owner, circle, start: oldEvent.start, rrule: 'FREQ=YEARLY'});
  await waitForRecord(device, 'events', oldSeries.id);
  expect(device.getRecord('events', oldEvent.id)).toBeNull();

  device.session.loadSharedEventsFrom('2020-05-01');

  await waitForRecord(device, 'events', oldEvent.id);
});

test('reads a first sync that is larger than one batch', async () => {
  const user = await seedUser();
  await seedNotes(user, 1_200);

  const device = await startSyncedDevice(user);

  expect(device.listRecords('notes')).toHaveLength(1_200);
});

test('loads a backlog whose documents share one timestamp', async () => {
  const user = await seedUser();
  await seedNotes(user, 700, {updatedAt: new Date()});

  const device = await startSyncedDevice(user);

  expect(device.listRecords('notes')).toHaveLength(700);
});

test('loads a backlog that was written while the app was closed', async () => {
  const user = await seedUser();
  const device = await startSyncedDevice(user);

  await device.restartApp(() => seedNotes(user, 300));

  await waitUntil(() => expect(device.listRecords('notes')).toHaveLength(300));
});

test('resumes a backlog that an outage and a restart interrupt', async () => {
  const user = await seedUser();
  const device = await startSyncedDevice(user);
  await device.restartApp(() => seedNotes(user, 700, {updatedAt: new Date()}));
  await waitForState(device.session.store, () => device.listRecords('notes').length > 0, 30_000);
  await device.setOnline(false);
  expect(device.listRecords('notes').length).toBeLessThan(700);

  await device.restartApp();
  await device.setOnline(true);

  await waitUntil(() => expect(device.listRecords('notes')).toHaveLength(700));
});

test('receives a write that follows a backlog', async () => {
  const user = await seedUser();
  await seedNotes(user, 300);
  const device = await startSyncedDevice(user);

  const [note] = await seedNotes(user, 1);

  await waitForRecord(device, 'notes', note.id);
});

test.each([1, 100])(
  'receives a write that became visible after %i with later timestamps',
  async noteCount => {
    const user = await seedUser();
    await seedNotes(user, noteCount);
    const device = await startSyncedDevice(user);

    await device.restartApp(() =>
      seedNotes(user, 1, {updatedAt: new Date(Date.now() - 2 * MINUTE_MS)}),
    );

    await waitUntil(() => expect(device.listRecords('notes')).toHaveLength(noteCount + 1));
  },
);

test('pages through documents that share one timestamp', async () => {
  const user = await seedUser();
  await seedDocuments(
    'notifications',
    Array.from({length: 45}, () => ({userId: user.id})),
  );
  const device = await startSyncedDevice(user);
  await waitUntil(() => expect(device.listRecords('notifications')).toHaveLength(30));

  await device.session.loadOlderRecords('notifications', 'userId', user.id);

  expect(device.listRecords('notifications')).toHaveLength(45);
  expect(selectHasOlderRecords(device.getState(), 'notifications', 'userId', user.id)).toBe(false);
});

test('reports an account that was deleted on another device', async () => {
  const device = await startSyncedDevice(await seedUser());

  await updateDocument(`users/${device.user.id}`, {deletionState: 'deleted'});

  await waitUntil(() => expect(device.notices).toContainEqual({type: 'accountDenied'}));
});
