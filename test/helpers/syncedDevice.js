import {startHeadlessDevice} from '../../dev/headlessDevice.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {selectIsLoading} from '../../src/store/syncStatus.js';
import {addTeardown} from './teardown.js';
import {waitUntil} from './waitUntil.js';

/** Starts a headless device until the end of the test, and waits for its first sync. */
export async function startSyncedDevice(user, options) {
  const device = await startHeadlessDevice({user, ...options});
  addTeardown(device.close);
  await waitUntil(() => expect(selectIsLoading(device.getState(), 'notes')).toBe(false));
  return device;
}

export function waitUntilSent(device) {
  return waitUntil(() => expect(device.getUnsentCount()).toBe(0));
}

/** Waits until the listener of a source has started and has delivered all of the server's documents. */
export function waitForSource(device, collection, field, value) {
  return waitUntil(() =>
    expect(device.session.isSourceUpToDate(collection, field, value)).toBe(true),
  );
}

/** Waits until `device` has the record with `expectedFields`, or lacks it if they are null. */
export function waitForRecord(device, collection, id, expectedFields = {}) {
  const expectedRecord = expectedFields && expect.objectContaining({id, ...expectedFields});
  return waitUntil(() => expect(device.getRecord(collection, id)).toEqual(expectedRecord));
}

export function buildNoteFields({circle, ...fields} = {}) {
  return {
    type: 'note',
    title: 'Groceries',
    body: 'Milk',
    ...getSharingFields(circle?.id),
    ...fields,
  };
}

export async function readStorageText({session, storage}) {
  await session.flushCache();
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}
