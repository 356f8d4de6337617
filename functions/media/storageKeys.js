import {string} from 'yup';
import {createRefusal} from '../common/callable.js';
import {isKeyOfUser} from '../shared/media.js';

const MAX_KEY_LENGTH = 512;

/** Matches `isOwnStorageKey` in firestore.rules. No segment can be `..`, and none needs escaping in a URL. */
export const storageKeySchema = string()
  .max(MAX_KEY_LENGTH)
  .matches(/^[A-Za-z0-9-]+(\/[\w-]+(\.[\w-]+)*)+$/)
  .required();

export function requireOwnKey(key, userId) {
  if (!isKeyOfUser(key, userId)) {
    throw createRefusal('permission-denied', 'not-key-owner');
  }
}
