import {readDocument} from '../../../dev/factories/documents.js';
import {createEmail} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {confirmWithCode, openSetting, startAccountDeletion} from '../../helpers/account.js';
import {fillField, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {launchApp} from '../../helpers/device.jsx';

afterEach(() => jest.restoreAllMocks());

async function launchWithApple() {
  const user = await seedUser();
  const {platform} = await launchApp();
  platform.platformSignIn.setAccount(user);
  await pressControl('I already have an account');
  await pressControl('Continue with Apple');
  return {user, platformSignIn: platform.platformSignIn};
}

/** Deletes an Apple user's account, and answers the token revocation in this process with `status`. */
async function deleteAppleAccount({status}) {
  const {user, platformSignIn} = await launchWithApple();
  const sendRequest = fetch;
  const revocations = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).includes('accounts:revokeToken')) {
      return sendRequest(url, options);
    }
    revocations.push(JSON.parse(options.body));
    return new Response('{}', {status});
  });
  platformSignIn.setNextResult({
    ...(await platformSignIn.requestCredential()),
    authorizationCode: 'c1',
  });
  await startAccountDeletion();
  await pressControl('Continue with Apple');
  await pressControl('Delete my account');
  await screen.findByText(/^Your account is closed/);
  return {user, revocations};
}

test('needs the confirmation word', async () => {
  await launchApp({user: await seedUser()});
  await openSetting('Delete account');

  await fillField('Type DELETE to confirm', 'yes');
  await pressControl('Continue');

  expect(await screen.findByText('Type the word DELETE to go on.')).toBeOnTheScreen();
  expect(screen.queryByText('Send me a code')).toBeNull();
});

test('keeps the user signed in when the server cannot be reached', async () => {
  const user = await seedUser();
  const device = await launchApp({user});
  await startAccountDeletion();
  await confirmWithCode(user.email);
  await screen.findByText('Delete my account');
  device.setOnline(false);

  await pressControl('Delete my account');

  expect(await screen.findByText(/^Can't reach Alcove/)).toBeOnTheScreen();
  expect(device.platform.firebase.auth.currentUser.uid).toBe(user.id);
});

test("signs out and erases the user's other phone", async () => {
  const client = await createSignedInClient();
  const {storage} = await launchApp({user: client.user});
  await screen.findByText('Create a circle');

  await client.callFunction('deleteAccount', {});

  await screen.findByText('Get started');
  await waitFor(async () =>
    expect((await storage.getAllKeys()).join()).not.toContain(client.user.id),
  );
});

test("revokes Apple's authorization", async () => {
  const {revocations} = await deleteAppleAccount({status: 200});

  expect(revocations).toMatchObject([{providerId: 'apple.com', tokenType: 'CODE', token: 'c1'}]);
});

test("deletes the account and says so when Apple's authorization cannot be revoked", async () => {
  const {user} = await deleteAppleAccount({status: 500});

  expect(screen.getByText(/We couldn't tell Apple/)).toBeOnTheScreen();
  expect(await readDocument(`users/${user.id}`)).toMatchObject({deletionState: 'pending'});
});

test("refuses another person's Apple account", async () => {
  const {platformSignIn} = await launchWithApple();
  await startAccountDeletion();
  platformSignIn.setAccount({email: createEmail()});

  await pressControl('Continue with Apple');

  expect(await screen.findByText(/^That's a different account/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete my account')).toBeNull();
});
