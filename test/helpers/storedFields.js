import {readDocument} from '../../dev/factories/documents.js';
import {firestore} from '../../functions/common/admin.js';
import {waitUntil} from './waitUntil.js';

/** Waits until the server's document at `path` has `expectedFields`. */
export function expectStoredFields(path, expectedFields) {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Waits for the tombstone at `path`, and asserts that the document never had another version. */
export async function expectOnlyTombstoneStored(path) {
  await expectStoredFields(path, {deleted: true});
  const {createTime, updateTime} = await firestore.doc(path).get();
  expect(updateTime).toEqual(createTime);
}
