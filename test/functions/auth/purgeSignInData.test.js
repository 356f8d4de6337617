import {createDocumentId, readDocument, seedDocument} from '../../../dev/factories/documents.js';
import {findAuthUser} from '../../../functions/auth/accounts.js';
import {purgeSignInData} from '../../../functions/auth/purgeSignInData.js';
import {auth} from '../../../functions/common/admin.js';
import {HOUR_MS} from '../../../functions/shared/dates.js';

async function seedAuthUser({uid = createDocumentId(), ageHours}) {
  const time = new Date(Date.now() - ageHours * HOUR_MS).toUTCString();
  await auth.importUsers([{uid, metadata: {creationTime: time, lastSignInTime: time}}]);
  return uid;
}

test('deletes an Auth user that has had no profile for a day', async () => {
  const uid = await seedAuthUser({ageHours: 25});

  await purgeSignInData();

  expect(await findAuthUser({uid})).toBeNull();
});

test('keeps an Auth user whose sign-up is in progress', async () => {
  const uid = await seedAuthUser({ageHours: 1});

  await purgeSignInData();

  expect(await findAuthUser({uid})).not.toBeNull();
});

test('keeps an Auth user that has a profile', async () => {
  const uid = createDocumentId();
  await seedDocument('users', {id: uid, deletionState: 'active'});
  await seedAuthUser({uid, ageHours: 25});

  await purgeSignInData();

  expect(await findAuthUser({uid})).not.toBeNull();
});

test.each(['signInCodes', 'rateLimits'])('deletes only the expired %s', async collection => {
  const expired = await seedDocument(collection, {expiresAt: new Date(Date.now() - HOUR_MS)});
  const current = await seedDocument(collection, {expiresAt: new Date(Date.now() + HOUR_MS)});

  await purgeSignInData();

  expect(await readDocument(`${collection}/${expired.id}`)).toBeNull();
  expect(await readDocument(`${collection}/${current.id}`)).not.toBeNull();
});
