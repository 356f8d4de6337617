import {seedUser} from '../../dev/factories/users.js';
import {selectIsStorageFailing} from '../../src/store/syncStatus.js';
import {
  buildNoteFields,
  startSyncedDevice,
  waitForRecord,
  waitUntilSent,
} from '../helpers/syncedDevice.js';

async function startOfflineDevice() {
  const device = await startSyncedDevice(await seedUser());
  await device.setOnline(false);
  return device;
}

async function corruptValue(storage, keyPart) {
  const key = (await storage.getAllKeys()).find(storedKey => storedKey.includes(keyPart));
  await storage.setItem(key, '{"truncated');
}

test('loads 3 MB of diary entries after an offline restart', async () => {
  const device = await startOfflineDevice();
  const body = 'a'.repeat(100_000);
  device.session.createRecords(
    'notes',
    Array.from({length: 30}, () => buildNoteFields({type: 'diary', body})),
  );

  await device.restartApp();

  expect(device.listRecords('notes').filter(note => note.body === body)).toHaveLength(30);
});

test('reports a full disk', async () => {
  const device = await startOfflineDevice();
  jest.spyOn(device.storage, 'setMany').mockRejectedValue(new Error('database or disk is full'));

  device.session.createRecord('notes', buildNoteFields());
  await device.session.flushCache();

  expect(selectIsStorageFailing(device.getState())).toBe(true);
});

test('stores a change once a full disk has space again', async () => {
  const device = await startOfflineDevice();
  const setMany = jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValue(new Error('database or disk is full'));
  const id = device.session.createRecord('notes', buildNoteFields());
  await device.session.flushCache();

  setMany.mockRestore();
  await device.restartApp();

  expect(device.getRecord('notes', id)).toMatchObject({body: 'Milk'});
});

test('reads an unreadable cached document from the server again', async () => {
  const device = await startSyncedDevice(await seedUser());
  const id = device.session.createRecord('notes', buildNoteFields());
  await waitUntilSent(device);

  await device.restartApp(() => corruptValue(device.storage, id));

  await waitForRecord(device, 'notes', id, {body: 'Milk'});
});

test('reports an unreadable outbox entry and keeps the others', async () => {
  const device = await startOfflineDevice();
  device.session.createRecords('notes', [buildNoteFields(), buildNoteFields()]);

  await device.restartApp(() => corruptValue(device.storage, '/outbox/'));

  expect(device.notices).toEqual([{type: 'unreadableChange'}]);
  expect(device.listRecords('notes')).toHaveLength(1);
});

test('keeps unsent changes through an involuntary sign-out', async () => {
  const device = await startOfflineDevice();
  const id = device.session.createRecord('notes', buildNoteFields());

  await device.session.closeAndEraseRecords();
  await device.restartApp();

  expect(device.getRecord('notes', id)).toMatchObject({isUnsent: true});
  expect(device.getRecord('users', device.user.id)).toBeNull();
});

test('leaves nothing in storage after a sign-out', async () => {
  const device = await startOfflineDevice();
  device.session.createRecord('notes', buildNoteFields());
  device.session.setLocalValue('draft', 'Hello');

  await device.session.closeAndEraseAll();

  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('does not store after a sign-out what a full disk left queued', async () => {
  const device = await startOfflineDevice();
  const setMany = jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValue(new Error('database or disk is full'));
  device.session.createRecord('notes', buildNoteFields());

  await device.session.closeAndEraseAll();
  setMany.mockRestore();
  await device.session.closeAndEraseRecords();

  expect(await device.storage.getAllKeys()).toEqual([]);
});
