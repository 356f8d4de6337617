import {signInWithCustomToken} from 'firebase/auth';
import {createEmail, seedSignInCode} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {findAuthUser} from '../../../functions/auth/accounts.js';
import {getSignInCodeRef} from '../../../functions/auth/signInCodes.js';
import {auth} from '../../../functions/common/admin.js';
import {addMonths, toUtcDate} from '../../../functions/shared/dates.js';
import {getRefusalReason} from '../../helpers/circleCallables.js';
import {createClient} from '../../helpers/clients.js';

const ADULT_BIRTH_DATE = '1992-04-17';
const MINOR_BIRTH_DATE = addMonths(toUtcDate(Date.now()), -17 * 12);
const WRONG_CODE = '000000';

function verifyCode(input) {
  return createClient().callFunction('verifyCode', {
    birthDate: ADULT_BIRTH_DATE,
    timeZone: 'UTC',
    ...input,
  });
}

async function signIn(input) {
  const {token} = await verifyCode(input);
  return (await signInWithCustomToken(createClient().firebase.auth, token)).user;
}

test('signs a new adult in with a verified address', async () => {
  const {email, code} = await seedSignInCode();

  expect(await signIn({email, code})).toMatchObject({email, emailVerified: true});
});

test('signs a returning user in without a birth date', async () => {
  const user = await seedUser();
  const credentials = await seedSignInCode({email: user.email});

  expect((await signIn({...credentials, birthDate: null})).uid).toBe(user.id);
});

test('ignores the birth date that a returning user enters', async () => {
  const user = await seedUser();
  const credentials = await seedSignInCode({email: user.email});

  expect((await signIn({...credentials, birthDate: MINOR_BIRTH_DATE})).uid).toBe(user.id);
});

test('asks a new user for a birth date without consuming the code', async () => {
  const credentials = await seedSignInCode();

  const call = createClient().callFunction('verifyCode', {...credentials, timeZone: 'UTC'});

  expect(await getRefusalReason(call)).toBe('birth-date-required');
  expect((await signIn(credentials)).email).toBe(credentials.email);
});

test('a wrong code does not reveal that the address has no account', async () => {
  const {email} = await seedSignInCode();

  expect(await getRefusalReason(verifyCode({email, code: WRONG_CODE, birthDate: null}))).toBe(
    'code-wrong',
  );
});

test('refuses a minor and creates no Auth user', async () => {
  const {email, code} = await seedSignInCode();

  expect(await getRefusalReason(verifyCode({email, code, birthDate: MINOR_BIRTH_DATE}))).toBe(
    'underage',
  );
  expect(await findAuthUser({email})).toBeNull();
});

test('continues an unfinished sign-up with its Auth user', async () => {
  const {uid, email} = await auth.createUser({email: createEmail(), emailVerified: true});

  expect((await signIn(await seedSignInCode({email}))).uid).toBe(uid);
});

test('replaces an Auth user that was registered without proof of the address', async () => {
  const {uid, email} = await auth.createUser({email: createEmail(), password: 'not-the-owner'});

  await signIn(await seedSignInCode({email}));

  expect(await findAuthUser({uid})).toBeNull();
});

test('refuses an account that is being deleted', async () => {
  const {email} = await seedUser({deletionState: 'pending'});

  expect(await getRefusalReason(verifyCode(await seedSignInCode({email})))).toBe(
    'account-deleting',
  );
});

test('accepts a code once, also from concurrent calls', async () => {
  const credentials = await seedSignInCode();

  const reasons = await Promise.all(
    [verifyCode(credentials), verifyCode(credentials)].map(getRefusalReason),
  );

  expect(new Set(reasons)).toEqual(new Set([null, 'code-expired']));
});

test('refuses an expired code', async () => {
  const credentials = await seedSignInCode({expiresAt: new Date(Date.now() - 1)});

  expect(await getRefusalReason(verifyCode(credentials))).toBe('code-expired');
});

test("refuses another address's code", async () => {
  const {code} = await seedSignInCode({code: '111111'});
  const {email} = await seedSignInCode({code: '222222'});

  expect(await getRefusalReason(verifyCode({email, code}))).toBe('code-wrong');
});

test('counts the remaining attempts down and accepts the right code on the fifth', async () => {
  const {email, code} = await seedSignInCode();

  for (const remainingAttempts of [4, 3, 2, 1]) {
    await expect(verifyCode({email, code: WRONG_CODE})).rejects.toMatchObject({
      details: {reason: 'code-wrong', remainingAttempts},
    });
  }

  expect((await signIn({email, code})).email).toBe(email);
});

test('concurrent guesses get five attempts in all', async () => {
  const {email, code} = await seedSignInCode();

  const reasons = await Promise.all(
    Array.from({length: 7}, () => getRefusalReason(verifyCode({email, code: WRONG_CODE}))),
  );

  expect(reasons.filter(reason => reason === 'code-wrong')).toHaveLength(4);
  expect((await getSignInCodeRef(email).get()).get('failedAttemptCount')).toBe(5);
  expect(await getRefusalReason(verifyCode({email, code}))).toBe('code-exhausted');
});

test.each([{code: '12345'}, {code: {}}, {birthDate: '1992-02-30'}, {timeZone: 'Mars/Olympus'}])(
  'refuses %j without counting an attempt',
  async fields => {
    const {email, code} = await seedSignInCode();

    expect(await getRefusalReason(verifyCode({email, code, ...fields}))).toBe('invalid-input');
    expect((await getSignInCodeRef(email).get()).get('failedAttemptCount')).toBe(0);
  },
);
