import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {createEmail} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {findAuthUser} from '../../../functions/auth/accounts.js';
import {addMonths, toUtcDate} from '../../../functions/shared/dates.js';
import {
  choosePin,
  confirmWithCode,
  signInWithEmail,
  signOutFromHome,
} from '../../helpers/account.js';
import {fillField, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

const getBirthDate = ageYears => addMonths(toUtcDate(Date.now()), -12 * ageYears);
const readProfiles = email => readDocumentsWhere('users', 'email', email);

async function enterBirthDate(birthDate) {
  await pickDateTime('Date of birth', birthDate);
  await pressControl('Continue');
}

async function enterName() {
  await fillField('Your name', 'Maya');
  await pressControl('Start planning');
  await screen.findByText('Set up app lock');
}

async function signUpWithCode(birthDate) {
  const email = createEmail();
  await pressControl('Get started');
  await enterBirthDate(birthDate);
  await fillField('Your e-mail', email);
  await confirmWithCode(email);
  await enterName();
  return email;
}

async function launchWithProvider(
  provider,
  account = {email: createEmail(), displayName: 'Robin'},
) {
  const {platform} = await launchApp();
  platform.platformSignIn.setProvider(provider);
  platform.platformSignIn.setAccount(account);
  return {...account, platformSignIn: platform.platformSignIn};
}

test('accepts an 18th birthday today', async () => {
  await launchApp();

  const email = await signUpWithCode(getBirthDate(18));

  expect(await readProfiles(email)).toHaveLength(1);
});

test('stores the birth date 1965-06-27 exactly, west of UTC too', async () => {
  await launchApp({timeZone: 'America/Los_Angeles'});

  const email = await signUpWithCode('1965-06-27');

  expect(await readProfiles(email)).toMatchObject([{birthDate: '1965-06-27'}]);
});

test('asks an unknown address for the birth date, and needs no second code', async () => {
  const email = createEmail();
  await launchApp();

  await signInWithEmail(email);
  await screen.findByText(/^There's no account for/);
  await enterBirthDate('1990-05-20');
  await enterName();

  expect(await readProfiles(email)).toMatchObject([{birthDate: '1990-05-20'}]);
});

test('turns on the lock that it offers', async () => {
  const device = await launchApp();
  await signUpWithCode('1990-05-20');

  await pressControl('Set up app lock');
  await choosePin('135790');
  await pressControl('Only my PIN');
  await screen.findByText('Create a circle');
  await device.restartApp();

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test("does not give the next person the previous one's birth date", async () => {
  await launchWithProvider('apple');
  await signUpWithCode('1990-05-20');
  await pressControl('Not now');
  await signOutFromHome();

  await pressControl('I already have an account');
  await pressControl('Continue with Apple');

  expect(await screen.findByRole('button', {name: 'Date of birth'})).toHaveTextContent(/Choose/);
});

test.each([
  ['apple', 'Continue with Apple'],
  ['google', 'Continue with Google'],
])('signs up through %s with the name that it gives', async (provider, label) => {
  const {email} = await launchWithProvider(provider);
  await pressControl('Get started');
  await enterBirthDate('1990-05-20');

  await pressControl(label);
  await pressControl('Start planning');

  await screen.findByText('Set up app lock');
  expect(await readProfiles(email)).toMatchObject([
    {displayName: 'Robin', birthDate: '1990-05-20'},
  ]);
});

test('leaves no account of a minor who came through a provider', async () => {
  const {email} = await launchWithProvider('apple');
  await pressControl('I already have an account');
  await pressControl('Continue with Apple');

  await pickDateTime('Date of birth', getBirthDate(17));
  await pressControl('Start planning');

  expect(await screen.findByText('You must be 18 or older')).toBeOnTheScreen();
  expect(await findAuthUser({email})).toBeNull();
  expect(await readProfiles(email)).toEqual([]);
});

test("records a returning user's sign-in through a provider", async () => {
  const user = await launchWithProvider('apple', await seedUser({createdAt: new Date(0)}));
  await pressControl('I already have an account');

  await pressControl('Continue with Apple');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('notifications', 'userId', user.id)).toHaveLength(1),
  );
});

test("shows no error when the provider's sheet is cancelled", async () => {
  const {platformSignIn} = await launchWithProvider('apple');
  platformSignIn.setNextResult({status: 'cancelled'});
  await pressControl('I already have an account');

  await pressControl('Continue with Apple');

  expect(screen.getByRole('button', {name: 'Continue with Apple'})).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('hides the button of a provider that is not configured', async () => {
  await launchWithProvider(null);

  await pressControl('I already have an account');

  await screen.findByLabelText('Your e-mail');
  expect(screen.queryByText(/^Continue with/)).toBeNull();
});
