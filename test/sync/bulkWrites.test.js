import {seedUser} from '../../dev/factories/users.js';
import {waitForNextTransactionPath} from '../helpers/requestInterception.js';
import {buildNoteFields, startSyncedDevice, waitUntilSent} from '../helpers/syncedDevice.js';

const BULK_COUNT = 60;

async function queueBulkNotes() {
  const device = await startSyncedDevice(await seedUser());
  await device.setOnline(false);
  const ids = device.session.createRecords('notes', Array(BULK_COUNT).fill(buildNoteFields()), {
    isBulk: true,
  });
  return {device, ids};
}

test('sends a later write ahead of a bulk write', async () => {
  const {device} = await queueBulkNotes();
  const noteId = device.session.createRecord('notes', buildNoteFields());
  const firstSentPath = waitForNextTransactionPath();

  await device.setOnline(true);

  expect(await firstSentPath).toBe(`notes/${noteId}`);
});

test('sends an edit after the bulk create of its document', async () => {
  const {device, ids} = await queueBulkNotes();
  await device.restartApp();
  device.session.updateRecord('notes', ids.at(-1), {title: 'Edited'});

  await device.setOnline(true);
  await waitUntilSent(device);

  expect(device.getRecord('notes', ids.at(-1)).title).toBe('Edited');
});

test('has nothing to send for bulk creates that are deleted while unsent', async () => {
  const {device, ids} = await queueBulkNotes();

  device.session.deleteRecords('notes', ids);

  expect(device.getUnsentCount()).toBe(0);
  expect(device.listRecords('notes')).toEqual([]);
});
