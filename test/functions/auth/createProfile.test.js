import {GoogleAuthProvider, signInWithCredential} from 'firebase/auth';
import {createDocumentId, readDocument} from '../../../dev/factories/documents.js';
import {createEmail} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {findAuthUser} from '../../../functions/auth/accounts.js';
import {createProfile as createProfileCallable} from '../../../functions/auth/createProfile.js';
import {auth} from '../../../functions/common/admin.js';
import {addMonths, toUtcDate} from '../../../functions/shared/dates.js';
import {callAs, getRefusalReason} from '../../helpers/circleCallables.js';
import {createClient} from '../../helpers/clients.js';
import {startClockAt} from '../../helpers/systemTime.js';

const VALID_INPUT = {displayName: 'Jonas', birthDate: '1965-06-27', timeZone: 'UTC'};
const MINOR_BIRTH_DATE = addMonths(toUtcDate(Date.now()), -17 * 12);

async function seedAuthUser({emailVerified = true} = {}) {
  const {uid, email} = await auth.createUser({email: createEmail(), emailVerified});
  return {id: uid, email};
}

function createProfile(user, fields) {
  return callAs(user, 'createProfile', {...VALID_INPUT, ...fields});
}

test('creates a profile that is private and discreet by default', async () => {
  const user = await seedAuthUser();

  await createProfile(user, {displayName: ' Jonas '});

  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    email: user.email,
    displayName: 'Jonas',
    birthDate: '1965-06-27',
    defaultVisibility: 'private',
    notifStyle: 'discreet',
    appLock: false,
    deletionState: 'active',
  });
});

test('creates a profile after a platform sign-in', async () => {
  const client = createClient();
  const claims = {sub: createDocumentId(), email: createEmail(), email_verified: true};
  const credential = GoogleAuthProvider.credential(JSON.stringify(claims));
  const {user} = await signInWithCredential(client.firebase.auth, credential);

  await client.callFunction('createProfile', VALID_INPUT);

  expect(await readDocument(`users/${user.uid}`)).toMatchObject({email: claims.email});
});

describe('when it is 10 March in UTC, 11 March on Kiritimati and 9 March in Pago Pago', () => {
  /** Runs the callable in this process, because the emulator's clock cannot be set. */
  async function createProfileAtFixedTime(fields) {
    const {id: uid} = await seedAuthUser();
    startClockAt('2027-03-10T10:30:00.000Z');
    return createProfileCallable.run({data: {...VALID_INPUT, ...fields}, auth: {uid}});
  }

  test("accepts a user whose 18th birthday is today in the user's zone", async () => {
    const call = createProfileAtFixedTime({
      birthDate: '2009-03-11',
      timeZone: 'Pacific/Kiritimati',
    });

    expect(await getRefusalReason(call)).toBeNull();
  });

  test("refuses a user whose 18th birthday has not begun in the user's zone", async () => {
    const call = createProfileAtFixedTime({birthDate: '2009-03-10', timeZone: 'Pacific/Pago_Pago'});

    expect(await getRefusalReason(call)).toBe('underage');
  });
});

test('leaves no Auth user and no document of a minor', async () => {
  const user = await seedAuthUser();

  await getRefusalReason(createProfile(user, {birthDate: MINOR_BIRTH_DATE}));

  expect(await findAuthUser({uid: user.id})).toBeNull();
  expect(await readDocument(`users/${user.id}`)).toBeNull();
});

test("leaves an existing account unchanged, even given a minor's birth date", async () => {
  const user = await seedUser();
  const profile = await readDocument(`users/${user.id}`);

  await createProfile(user, {birthDate: MINOR_BIRTH_DATE});

  expect(await readDocument(`users/${user.id}`)).toEqual(profile);
  expect(await findAuthUser({uid: user.id})).not.toBeNull();
});

test('refuses an account that is being deleted', async () => {
  const user = await seedUser({deletionState: 'pending'});

  expect(await getRefusalReason(createProfile(user))).toBe('account-deleting');
});

test('refuses an unverified address', async () => {
  const user = await seedAuthUser({emailVerified: false});

  expect(await getRefusalReason(createProfile(user))).toBe('sign-in-unverified');
});

test('refuses a signed-out caller', async () => {
  const call = createClient().callFunction('createProfile', VALID_INPUT);

  expect(await getRefusalReason(call)).toBe('sign-in-required');
});

test.each([{displayName: ' '}, {displayName: {}}, {birthDate: '27/06/1965'}, {timeZone: null}])(
  'refuses %j and writes nothing',
  async fields => {
    const user = await seedAuthUser();

    expect(await getRefusalReason(createProfile(user, fields))).toBe('invalid-input');
    expect(await readDocument(`users/${user.id}`)).toBeNull();
  },
);
