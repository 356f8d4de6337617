import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument} from '../../dev/factories/documents.js';
import {seedEvent} from '../../dev/factories/events.js';
import {seedList} from '../../dev/factories/lists.js';
import {seedNote} from '../../dev/factories/notes.js';
import {seedEventReminder, seedReminder} from '../../dev/factories/reminders.js';
import {seedTracker} from '../../dev/factories/trackers.js';
import {seedUser, seedUsers} from '../../dev/factories/users.js';
import {NOTE_TEXT_LIMITS} from '../../src/domain/notes.js';
import {deleteNote, setNoteText} from '../../src/services/notes.js';
import {deleteOrphansAfterSync} from '../../src/services/orphans.js';
import {selectNoteOverflow} from '../../src/store/notes.js';
import {
  readStorageText,
  startSyncedDevice,
  waitForRecord,
  waitForSource,
  waitUntilSent,
} from '../helpers/syncedDevice.js';

const START = '2027-03-10T09:00:00.000Z';

async function deleteRecord(device, collection, {id}) {
  await waitForRecord(device, collection, id);
  device.session.deleteRecord(collection, id);
  await waitUntilSent(device);
}

/** Restarts `device`, and waits until it has deleted its orphans. */
async function deleteOrphans(device) {
  await device.restartApp();
  deleteOrphansAfterSync(device.session);
  await waitForSource(device, 'events', 'ownerId', device.user.id);
  await waitUntilSent(device);
}

async function startDeviceWithReminder(user, reminder) {
  const device = await startSyncedDevice(user);
  await waitForRecord(device, 'reminders', reminder.id);
  return device;
}

async function startDeviceWithOverflow(overflow) {
  const owner = await seedUser();
  const note = await seedNote({owner});
  const device = await startSyncedDevice(owner);
  await waitForRecord(device, 'notes', note.id);
  setNoteText(device.session, note.id, 'title', 'x'.repeat(NOTE_TEXT_LIMITS.title) + overflow);
  return {device, note};
}

test.each([
  ['event', 'events', owner => seedEvent({owner, start: START})],
  ['task', 'listItems', async owner => (await seedList({owner, items: [{}]})).items[0]],
  ['tracker', 'trackers', owner => seedTracker({owner})],
])('deletes the reminder of a deleted %s', async (targetType, collection, seedTarget) => {
  const user = await seedUser();
  const target = await seedTarget(user);
  const reminder = await seedReminder({user, targetType, target, fireAt: START});
  const device = await startDeviceWithReminder(user, reminder);
  await deleteRecord(device, collection, target);

  await deleteOrphans(device);

  expect(await readDocument(`reminders/${reminder.id}`)).toMatchObject({deleted: true});
});

test('keeps the reminder of a split series whose first part is deleted', async () => {
  const user = await seedUser();
  const event = await seedEvent({owner: user, start: START});
  await seedEvent({owner: user, start: START, seriesId: event.id});
  const reminder = await seedEventReminder({user, event});
  const device = await startDeviceWithReminder(user, reminder);
  await deleteRecord(device, 'events', event);

  await deleteOrphans(device);

  expect(device.getRecord('reminders', reminder.id)).not.toBeNull();
});

test('keeps the reminder of another member’s event that is no longer shared', async () => {
  const [owner, user] = await seedUsers('Tom', 'Maya');
  await seedCircle({owner, members: [user]});
  const reminder = await seedEventReminder({user, event: await seedEvent({owner, start: START})});
  const device = await startDeviceWithReminder(user, reminder);

  await deleteOrphans(device);

  expect(device.getRecord('reminders', reminder.id)).not.toBeNull();
});

test('erases the overflow of a deleted note from storage', async () => {
  const {device, note} = await startDeviceWithOverflow('surprise');
  await deleteRecord(device, 'notes', note);

  await deleteOrphans(device);

  expect(await readStorageText(device)).not.toContain('surprise');
});

test('keeps the overflow of a note whose delete was undone', async () => {
  const {device, note} = await startDeviceWithOverflow('surprise');
  const undoDelete = deleteNote(device.session, note);
  undoDelete();

  await deleteOrphans(device);

  expect(selectNoteOverflow(device.getState(), note.id, 'title')).toBe('surprise');
});
