// What a user does to sign in and out, and to pass the app lock.
import {act, fireEvent} from '@testing-library/react-native/pure.js';
import {readInbox} from '../../dev/backend/inbox.js';
import {resetCallerRateLimit, resetEmailRateLimit} from '../../dev/factories/signIn.js';
import {fillField, pressControl, screen} from './actions.js';
import {addTeardown} from './teardown.js';

/** Presses "Send me a code" and resolves to the code that `email` receives. */
export async function requestCode(email, {view = screen} = {}) {
  await Promise.all([resetCallerRateLimit(), resetEmailRateLimit(email)]);
  await pressControl('Send me a code', {view});
  await view.findByLabelText('6-digit code');
  return (await readInbox(email))[0].code;
}

export async function confirmWithCode(email, options) {
  await fillField('6-digit code', await requestCode(email, options), options);
}

export async function enterEmail(email) {
  await pressControl('I already have an account');
  await fillField('Your e-mail', email);
}

export async function signInWithEmail(email) {
  await enterEmail(email);
  await confirmWithCode(email);
}

export async function openSetting(name, options) {
  await pressControl('Settings', options);
  await pressControl(name, options);
}

export async function signOutFromHome() {
  await openSetting('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByText('Get started');
}

/** Goes from Home to the screen that asks the user to sign in again. */
export async function startAccountDeletion(options) {
  await openSetting('Delete account', options);
  await fillField('Type DELETE to confirm', 'delete ', options);
  await pressControl('Continue', options);
}

export async function enterPin(pin) {
  for (const digit of pin) {
    await pressControl(digit);
  }
}

export async function choosePin(pin) {
  await screen.findByText('Choose a PIN');
  await enterPin(pin);
  await screen.findByText('Repeat your PIN');
  await enterPin(pin);
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', {name}), 'valueChange', value);
}

/** Moves `Date.now` by `durationMs` until the end of the test. Timers keep running in real time. */
export function advanceClock(durationMs) {
  const getEarlierNowMs = Date.now;
  Date.now = () => getEarlierNowMs() + durationMs;
  addTeardown(() => {
    Date.now = getEarlierNowMs;
  });
}

/** Backdates the departure, because a clock that stays ahead would expire the factories' gRPC deadlines. */
export function simulateBackgroundPeriod({platform}, durationMs) {
  const leftAtMs = Date.now() - durationMs;
  act(() => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAtMs);
    platform.appState.setState('background');
    clock.mockRestore();
  });
  act(() => platform.appState.setState('active'));
}
