import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument} from '../../dev/factories/documents.js';
import {seedEvent} from '../../dev/factories/events.js';
import {seedUsers} from '../../dev/factories/users.js';
import {getMembershipId} from '../../functions/shared/collections.js';
import {addDays, addMinutes, toUtcDate} from '../../functions/shared/dates.js';
import {setAvailabilityShared} from '../../src/services/availability.js';
import {
  createAvailabilityRefresh,
  startAvailabilityPublisher,
} from '../../src/services/availabilityPublisher.js';
import {
  startSyncedDevice,
  waitForRecord,
  waitForSource,
  waitUntilSent,
} from '../helpers/syncedDevice.js';
import {addTeardown} from '../helpers/teardown.js';

const OPTIONS = {utcDate: toUtcDate(Date.now()), timeZone: 'UTC'};
const TURNED_OFF = {visibility: 'private', busyIntervals: [], rangeEnd: null};

async function startUpToDateDevice(user, circle) {
  const device = await startSyncedDevice(user);
  await waitForSource(device, 'events', 'ownerId', user.id);
  await waitForSource(device, 'availability', 'circleId', circle.id);
  return device;
}

/** Starts a device of Maya, who has one event and has published it to her circle with Jonas. */
async function startSharingDevice() {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const event = await seedEvent({owner: maya});
  const id = getMembershipId(circle.id, maya.id);
  const device = await startUpToDateDevice(maya, circle);
  setAvailabilityShared(device.session, circle.id, true);
  await waitUntilSent(device);
  const refreshAvailability = createAvailabilityRefresh(device.session, OPTIONS);
  await refreshAvailability();
  await waitForRecord(device, 'availability', id, {
    busyIntervals: [{start: event.start, end: event.end}],
  });
  const readAvailability = () => readDocument(`availability/${id}`);
  return {maya, jonas, circle, event, id, device, refreshAvailability, readAvailability};
}

async function extendEvent(device, event) {
  const end = addMinutes(event.end, 30);
  device.session.updateRecord('events', event.id, {end, lastEnd: end});
  await waitUntilSent(device);
  return {start: event.start, end};
}

test('publishes an offline edit after reconnecting, without an unsent change of its own', async () => {
  const {device, event, id} = await startSharingDevice();
  addTeardown(startAvailabilityPublisher(device.session, OPTIONS));
  await device.setOnline(false);
  device.session.updateRecord('events', event.id, {isFree: true});
  await createAvailabilityRefresh(device.session, OPTIONS)();
  expect(device.getUnsentCount()).toBe(1);

  await device.setOnline(true);

  await waitForRecord(device, 'availability', id, {busyIntervals: []});
});

test('does not write after an edit that leaves the intervals equal', async () => {
  const {device, event, readAvailability} = await startSharingDevice();
  const expected = await readAvailability();
  device.session.updateRecord('events', event.id, {title: 'Therapy'});
  await waitUntilSent(device);

  await createAvailabilityRefresh(device.session, OPTIONS)();

  expect(await readAvailability()).toEqual(expected);
});

test('leaves out an event that another member shares', async () => {
  const {device, jonas, circle, event, refreshAvailability, readAvailability} =
    await startSharingDevice();
  const expected = await readAvailability();
  const sharedEvent = await seedEvent({owner: jonas, circle, start: event.end});
  await waitForRecord(device, 'events', sharedEvent.id);

  await refreshAvailability();

  expect(await readAvailability()).toEqual(expected);
});

test('moves the range on the next day', async () => {
  const {device, readAvailability} = await startSharingDevice();
  const utcDate = addDays(OPTIONS.utcDate, 1);

  await createAvailabilityRefresh(device.session, {...OPTIONS, utcDate})();

  expect((await readAvailability()).rangeEnd).toBe(`${addDays(utcDate, 56)}T00:00:00.000Z`);
});

test('does not publish a cached calendar before it has synced', async () => {
  const {device, readAvailability} = await startSharingDevice();
  const expected = await readAvailability();
  await device.restartApp();

  await createAvailabilityRefresh(device.session, {
    ...OPTIONS,
    utcDate: addDays(OPTIONS.utcDate, 1),
  })();

  expect(await readAvailability()).toEqual(expected);
});

test('a refresh by a device that has not seen sharing turned off changes nothing', async () => {
  const {device, circle, event, readAvailability} = await startSharingDevice();
  await extendEvent(device, event);
  const staleState = device.getState();
  setAvailabilityShared(device.session, circle.id, false);
  await waitUntilSent(device);

  await createAvailabilityRefresh(
    {...device.session, store: {getState: () => staleState}},
    OPTIONS,
  )();

  expect(await readAvailability()).toMatchObject(TURNED_OFF);
  expect(device.notices).toEqual([]);
});

test('turning sharing off offline wins over a later refresh by another device', async () => {
  const {maya, device, circle, event, id, refreshAvailability, readAvailability} =
    await startSharingDevice();
  const offlineDevice = await startUpToDateDevice(maya, circle);
  await offlineDevice.setOnline(false);
  setAvailabilityShared(offlineDevice.session, circle.id, false);
  const interval = await extendEvent(device, event);
  await refreshAvailability();
  await waitForRecord(device, 'availability', id, {busyIntervals: [interval]});

  await offlineDevice.setOnline(true);
  await waitUntilSent(offlineDevice);

  expect(await readAvailability()).toMatchObject(TURNED_OFF);
});

test('a device does not overwrite the differing result of a device in another zone', async () => {
  const {maya, device, circle, id, refreshAvailability, readAvailability} =
    await startSharingDevice();
  const trip = await seedEvent({
    owner: maya,
    allDay: true,
    isFree: false,
    start: addDays(OPTIONS.utcDate, 5),
  });
  await waitForRecord(device, 'events', trip.id);
  await refreshAvailability();
  const otherDevice = await startUpToDateDevice(maya, circle);
  await createAvailabilityRefresh(otherDevice.session, {...OPTIONS, timeZone: 'Asia/Tokyo'})();
  const {busyIntervals} = await readAvailability();
  await waitForRecord(device, 'availability', id, {busyIntervals});

  await refreshAvailability();

  expect((await readAvailability()).busyIntervals.at(-1).end).toBe(`${trip.start}T15:00:00.000Z`);
});

test('publishes the same times again after sharing is turned off and on', async () => {
  const {device, circle, event, refreshAvailability, readAvailability} = await startSharingDevice();
  setAvailabilityShared(device.session, circle.id, false);
  setAvailabilityShared(device.session, circle.id, true);
  await waitUntilSent(device);

  await refreshAvailability();

  expect((await readAvailability()).busyIntervals).toEqual([{start: event.start, end: event.end}]);
});
