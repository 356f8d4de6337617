import {randomInt} from 'node:crypto';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {INVITE_CODE_ALPHABET} from '../shared/invites.js';
import {INVITE_CODE_LENGTH} from '../shared/limits.js';

export function generateInviteCode() {
  return Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

/** Returns the invite with `code`, in any state, or null. */
export async function findInviteByCode(transaction, code) {
  const query = firestore.collection('invites').where('code', '==', code).limit(1);
  const [snapshot] = (await transaction.get(query)).docs;
  return snapshot ? toRecord(snapshot) : null;
}

export async function generateUniqueInviteCode(transaction) {
  let code;
  do {
    code = generateInviteCode();
  } while (await findInviteByCode(transaction, code));
  return code;
}
