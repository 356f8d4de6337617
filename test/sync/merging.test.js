import {readDocument, readDocumentsWhere, seedDocument} from '../../dev/factories/documents.js';
import {seedEvent} from '../../dev/factories/events.js';
import {seedUser} from '../../dev/factories/users.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/shared/dates.js';
import {
  buildNoteFields,
  startSyncedDevice,
  waitForRecord,
  waitUntilSent,
} from '../helpers/syncedDevice.js';

/** Starts two offline devices of one user that both hold one document of `collection`. */
async function startOfflinePair(collection, {secondClockOffsetMs = 5 * MINUTE_MS} = {}) {
  const user = await seedUser();
  const {id} = await (collection === 'events'
    ? seedEvent({owner: user, rrule: 'FREQ=DAILY'})
    : seedDocument('notes', buildNoteFields({userId: user.id})));
  const devices = [
    await startSyncedDevice(user),
    await startSyncedDevice(user, {clockOffsetMs: secondClockOffsetMs}),
  ];
  for (const device of devices) {
    await waitForRecord(device, collection, id);
    await device.setOnline(false);
  }
  return {id, first: devices[0], second: devices[1]};
}

async function reconnectInOrder(...devices) {
  for (const device of devices) {
    await device.setOnline(true);
    await waitUntilSent(device);
  }
}

test('keeps offline edits to different fields of one event', async () => {
  const {id, first, second} = await startOfflinePair('events');
  first.session.updateRecord('events', id, {title: 'Hygienist'});
  second.session.updateRecord('events', id, {place: 'Elm Street'});

  await reconnectInOrder(first, second);

  await waitForRecord(first, 'events', id, {title: 'Hygienist', place: 'Elm Street'});
  await waitForRecord(second, 'events', id, {title: 'Hygienist', place: 'Elm Street'});
});

test('keeps the later edit of a field when the earlier one arrives last', async () => {
  const {id, first, second} = await startOfflinePair('events');
  first.session.updateRecord('events', id, {title: 'Earlier'});
  second.session.updateRecord('events', id, {title: 'Later'});

  await reconnectInOrder(second, first);

  expect(first.getRecord('events', id).title).toBe('Later');
  expect(await readDocument(`events/${id}`)).toMatchObject({title: 'Later'});
});

test('keeps two occurrences that were cancelled on different devices', async () => {
  const {id, first, second} = await startOfflinePair('events');
  const [firstStart, secondStart] = ['2031-01-01T12:00:00.000Z', '2031-01-02T12:00:00.000Z'];
  first.session.updateRecord('events', id, {exceptions: {[firstStart]: {cancelled: true}}});
  second.session.updateRecord('events', id, {exceptions: {[secondStart]: {cancelled: true}}});

  await reconnectInOrder(first, second);

  const {exceptions} = await readDocument(`events/${id}`);
  expect(Object.keys(exceptions).sort()).toEqual([firstStart, secondStart]);
});

test('keeps an edit from a clock that is an hour slow', async () => {
  const {id, first, second} = await startOfflinePair('notes', {secondClockOffsetMs: -HOUR_MS});
  first.session.updateRecord('notes', id, {title: 'Just synced'});
  await reconnectInOrder(first, second);
  await waitForRecord(second, 'notes', id, {title: 'Just synced'});

  second.session.updateRecord('notes', id, {title: 'From the slow clock'});
  await waitUntilSent(second);

  expect(await readDocument(`notes/${id}`)).toMatchObject({title: 'From the slow clock'});
});

test('does not restore a deleted note for an edit made 60 days later', async () => {
  const {id, first, second} = await startOfflinePair('notes', {secondClockOffsetMs: 60 * DAY_MS});
  first.session.deleteRecord('notes', id);
  second.session.updateRecord('notes', id, {body: 'Milk and eggs'});

  await reconnectInOrder(first, second);

  expect([...first.listRecords('notes'), ...second.listRecords('notes')]).toEqual([]);
  expect(await readDocument(`notes/${id}`)).toMatchObject({deleted: true});
});

test.each([
  ['first', ({first, second}) => [first, second]],
  ['last', ({first, second}) => [second, first]],
])('keeps the losing note body as a private copy when it arrives %s', async (_, orderDevices) => {
  const pair = await startOfflinePair('notes');
  pair.first.session.updateRecord('notes', pair.id, {body: 'Milk and bread'});
  pair.second.session.updateRecord('notes', pair.id, {body: 'Milk and eggs'});
  const devices = orderDevices(pair);

  await reconnectInOrder(...devices);

  expect(await readDocument(`notes/${pair.id}`)).toMatchObject({body: 'Milk and eggs'});
  expect(await readDocumentsWhere('notes', 'conflictOfId', pair.id)).toMatchObject([
    {body: 'Milk and bread', visibility: 'private'},
  ]);
  expect(devices[1].notices).toMatchObject([{type: 'conflictCopy'}]);
});

test('makes no copy for consecutive body edits of one device', async () => {
  const {id, first} = await startOfflinePair('notes');
  first.session.updateRecord('notes', id, {body: 'Bread'});
  await first.restartApp();
  first.session.updateRecord('notes', id, {body: 'Eggs'});

  await reconnectInOrder(first);

  expect(await readDocumentsWhere('notes', 'userId', first.user.id)).toMatchObject([
    {body: 'Eggs'},
  ]);
});
