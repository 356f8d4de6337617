import {readInbox} from '../../../dev/backend/inbox.js';
import {createEmail, resetEmailRateLimit, seedSignInCode} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {
  advanceClock,
  confirmWithCode,
  enterEmail,
  requestCode,
  signInWithEmail,
} from '../../helpers/account.js';
import {fillField, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

/** Opens the code form for an existing user, whose code is then 482913. */
async function openCodeForm(codeFields) {
  const {email} = await seedUser();
  await launchApp();
  await enterEmail(email);
  await requestCode(email);
  return seedSignInCode({email, ...codeFields});
}

test('takes a returning user straight to Home, however the address is typed', async () => {
  const {email} = await seedUser();
  await launchApp();

  await enterEmail(` ${email.toUpperCase()} `);
  await confirmWithCode(email);

  expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
});

test('stays signed in after an offline restart', async () => {
  const device = await launchApp();
  await signInWithEmail((await seedUser()).email);
  await screen.findByText('Create a circle');

  device.setOnline(false);
  await device.restartApp();

  expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
});

test('counts the remaining tries after a wrong code', async () => {
  await openCodeForm();

  await fillField('6-digit code', '000000');

  expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
});

test('says that a code has expired', async () => {
  const {code} = await openCodeForm({expiresAt: new Date(Date.now() - 1)});

  await fillField('6-digit code', code);

  expect(
    await screen.findByText('That code has expired or was already used. Send a new one.'),
  ).toBeOnTheScreen();
});

test('asks for a new code after five wrong ones', async () => {
  await openCodeForm();

  for (const remainingCount of [4, 3, 2, 1]) {
    await fillField('6-digit code', `00000${remainingCount}`);
    await screen.findByText(new RegExp(`${remainingCount} tr(y|ies) left`));
  }
  await fillField('6-digit code', '000000');

  expect(await screen.findByText('Too many wrong tries. Send a new code.')).toBeOnTheScreen();
});

test('sends a new code after 30 seconds, which signs in', async () => {
  const {email} = await openCodeForm();
  expect(screen.getByText(/^Send a new code in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Send a new code/})).toBeNull();
  await resetEmailRateLimit(email);
  advanceClock(30_000);

  await pressControl('Send a new code');
  await screen.findByText('A new code is on its way.');
  await fillField('6-digit code', (await readInbox(email))[0].code);

  expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
});

test('waits on the form while offline, and continues on reconnect', async () => {
  const device = await launchApp();
  await enterEmail(createEmail());
  device.setOnline(false);

  await pressControl('Send me a code');
  await screen.findByText('Waiting for connection');
  device.setOnline(true);

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('keeps the address when the mail cannot be sent', async () => {
  const email = createEmail('undeliverable.example');
  await launchApp();
  await enterEmail(email);

  await pressControl('Send me a code');

  expect(await screen.findByText(/^We couldn't send the e-mail/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue(email);
});
