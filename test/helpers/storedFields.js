import {readDocument} from '../../dev/factories/documents.js';
import {waitUntil} from './waitUntil.js';

/** Waits until the server's document at `path` has `expectedFields`. */
export function expectStoredFields(path, expectedFields) {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}
