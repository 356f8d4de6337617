import {customAlphabet} from 'nanoid';

/** Returns a random 20-character document ID. */
export const createId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
