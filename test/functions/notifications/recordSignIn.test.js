import {GoogleAuthProvider, signInWithCredential, signInWithCustomToken} from 'firebase/auth';
import {readNotifications} from '../../../dev/factories/notifications.js';
import {createEmail, seedSignInCode} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {DAY_MS} from '../../../functions/shared/dates.js';
import {createClient} from '../../helpers/clients.js';

const PROFILE = {displayName: 'Maya', birthDate: '1990-01-01', timeZone: 'UTC'};

function seedReturningUser() {
  return seedUser({createdAt: new Date(Date.now() - DAY_MS)});
}

async function signInByCode(email) {
  const client = createClient();
  const {token} = await client.callFunction('verifyCode', {
    ...PROFILE,
    ...(await seedSignInCode({email})),
  });
  const {user} = await signInWithCustomToken(client.firebase.auth, token);
  return {...client, user: {id: user.uid}};
}

async function signInWithGoogle(email) {
  const client = createClient();
  const idToken = JSON.stringify({sub: email, email, email_verified: true});
  const {user} = await signInWithCredential(
    client.firebase.auth,
    GoogleAuthProvider.credential(idToken),
  );
  return {...client, user: {id: user.uid}};
}

async function readTypes(user) {
  return (await readNotifications(user)).map(({type}) => type).sort();
}

test('a sign-in by code is recorded without a further call', async () => {
  const user = await seedReturningUser();

  await signInByCode(user.email);

  expect(await readTypes(user)).toEqual(['signIn']);
});

describe.each([
  ['by code', signInByCode],
  ['with Google', signInWithGoogle],
])('signing in %s', (_, signIn) => {
  test('leaves one entry, however often the app reports it', async () => {
    const user = await seedReturningUser();
    const {callFunction} = await signIn(user.email);

    await callFunction('recordSignIn', {});
    await callFunction('recordSignIn', {});

    expect(await readTypes(user)).toEqual(['signIn']);
  });

  test('to reset the PIN also leaves one entry for the reset', async () => {
    const user = await seedReturningUser();
    const {callFunction} = await signIn(user.email);

    await callFunction('recordSignIn', {isPinReset: true});
    await callFunction('recordSignIn', {isPinReset: true});

    expect(await readTypes(user)).toEqual(['pinReset', 'signIn']);
  });

  test('for the first time leaves no entry', async () => {
    const {callFunction, user} = await signIn(createEmail());
    await callFunction('createProfile', PROFILE);

    await callFunction('recordSignIn', {});

    expect(await readTypes(user)).toEqual([]);
  });
});

test('refuses a signed-out caller', async () => {
  await expect(createClient().callFunction('recordSignIn', {})).rejects.toMatchObject({
    details: {reason: 'sign-in-required'},
  });
});
