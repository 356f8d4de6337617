import {act} from '@testing-library/react-native/pure.js';
import {AccessibilityInfo, BackHandler} from 'react-native';
import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {showToast} from '../../../src/components/ui/toasts.js';
import {
  advanceClock,
  choosePin,
  confirmWithCode,
  enterPin,
  simulateBackgroundPeriod,
  openSetting,
  requestCode,
  setSwitch,
  signInWithEmail,
  signOutFromHome,
} from '../../helpers/account.js';
import {fillField, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {startExport} from '../../helpers/exports.js';
import {addTeardown} from '../../helpers/teardown.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const PIN = '135790';
const OTHER_PIN = '246801';
const HOME_TEXT = 'Create a circle';

/** Opens Home on a phone whose PIN has just been chosen. */
async function launchWithLock({offerAnswer = 'Only my PIN'} = {}) {
  const user = await seedUser({appLock: true});
  const device = await launchApp({user});
  await choosePin(PIN);
  await pressControl(offerAnswer);
  await screen.findByText(HOME_TEXT);
  return {user, device};
}

async function launchLocked() {
  const {user, device} = await launchWithLock();
  simulateBackgroundPeriod(device, 61_000);
  return {user, device};
}

describe('locking', () => {
  test('a cold start hides the screens from their first render until the PIN is entered', async () => {
    const {device} = await launchWithLock();

    await device.restartApp();

    expect(await screen.findByText(HOME_TEXT, {includeHiddenElements: true})).not.toBeVisible();
    await enterPin(PIN);
    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  test('stays unlocked after 50 seconds in the background', async () => {
    const {device} = await launchWithLock();

    simulateBackgroundPeriod(device, 50_000);

    expect(screen.getByText(HOME_TEXT)).toBeVisible();
  });

  test('hides an open sheet after 61 seconds, and brings it back afterwards', async () => {
    const {device} = await launchWithLock();
    await openSetting('Appearance');

    simulateBackgroundPeriod(device, 61_000);

    expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Enter your PIN')]);
    expect(screen.getByText('Dark', {includeHiddenElements: true})).not.toBeVisible();
    await enterPin(PIN);
    expect(await screen.findByRole('radio', {name: 'Dark'})).toBeOnTheScreen();
  });

  test('opens an invite link only after unlocking', async () => {
    const {device} = await launchLocked();

    await act(async () => device.platform.links.receiveUrl('alcove://invite/K7M2Q9XR4T'));

    expect(screen.queryByLabelText('Invite code', {includeHiddenElements: true})).toBeNull();
    await enterPin(PIN);
    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  test("opens a pressed notification's screen only after unlocking", async () => {
    const {device} = await launchLocked();
    const {localNotifications} = device.platform;
    await localNotifications.requestPermission();
    await localNotifications.displayNotification({
      id: 'n1',
      title: 'New update',
      data: {notificationId: 'n1'},
    });

    await act(async () => localNotifications.pressNotification('n1'));

    expect(screen.queryByText('Updates', {includeHiddenElements: true})).toBeNull();
    await enterPin(PIN);
    expect(await screen.findByRole('heading', {name: 'Updates'})).toBeOnTheScreen();
  });

  test('a screen reader speaks no toast from behind the lock', async () => {
    const {device} = await launchWithLock();
    act(() => showToast('Before the lock'));
    simulateBackgroundPeriod(device, 61_000);

    act(() => showToast('Behind the lock'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Before the lock');
  });

  test("takes Android's back button before an open sheet does", async () => {
    const {device} = await launchWithLock();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    addTeardown(() => [addListener, exitApp].forEach(spy => spy.mockRestore()));
    await openSetting('Appearance');
    simulateBackgroundPeriod(device, 61_000);

    const [, latestHandler] = addListener.mock.lastCall;

    expect(latestHandler()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test("holds an export's share sheet until the app is unlocked", async () => {
    const {device} = await launchWithLock();
    await startExport();

    simulateBackgroundPeriod(device, 61_000);
    await screen.findByText('Your export is ready', {includeHiddenElements: true});

    expect(device.platform.share.sharedItems).toEqual([]);
    await enterPin(PIN);
    await waitFor(() => expect(device.platform.share.sharedItems).toHaveLength(1));
  });

  test('stays locked when the keychain has lost the PIN', async () => {
    const {user, device} = await launchWithLock();
    await device.platform.secureStore.removeItem(`pin.${user.id}`);
    await device.restartApp();

    await enterPin(OTHER_PIN);

    expect(await screen.findByText(/^This phone couldn't check your PIN/)).toBeOnTheScreen();
    expect(screen.queryByText(HOME_TEXT)).toBeNull();
  });

  test('five wrong PINs bring a delay that survives a restart and then ends', async () => {
    const {device} = await launchLocked();
    for (let count = 0; count < 5; count += 1) {
      await enterPin(OTHER_PIN);
    }

    await device.restartApp();

    await screen.findByText(/^Too many wrong PINs/);
    expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
    advanceClock(30_000);
    await enterPin(PIN);
    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  test('unlock without a tap', async () => {
    const {device} = await launchWithLock({offerAnswer: 'Use Face ID'});

    await device.restartApp();

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
    expect(device.platform.biometrics.prompts).toHaveLength(1);
  });

  test('do not prompt again by themselves after a cancel', async () => {
    const {device} = await launchWithLock({offerAnswer: 'Use Face ID'});
    const {appState, biometrics} = device.platform;
    biometrics.setNextResult({status: 'cancelled'});
    simulateBackgroundPeriod(device, 61_000);
    await waitFor(() => expect(biometrics.prompts).toHaveLength(1));

    await act(async () => appState.setState('inactive'));
    await act(async () => appState.setState('active'));

    expect(biometrics.prompts).toHaveLength(1);
    expect(screen.queryByText(HOME_TEXT)).toBeNull();
  });

  test('give way to the PIN once they are removed from the phone', async () => {
    const {device} = await launchWithLock({offerAnswer: 'Use Face ID'});
    device.platform.biometrics.setType(null);
    simulateBackgroundPeriod(device, 61_000);

    await enterPin(PIN);

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('a forgotten PIN', () => {
  test('is replaced after a code that took two minutes to fetch', async () => {
    const {user, device} = await launchLocked();
    await pressControl('Forgot your PIN?');
    const code = await requestCode(user.email);
    simulateBackgroundPeriod(device, 120_000);

    await fillField('6-digit code', code);
    await choosePin(OTHER_PIN);
    await screen.findByText(HOME_TEXT);

    simulateBackgroundPeriod(device, 61_000);
    await enterPin(OTHER_PIN);
    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('leaves a notification of its reset', async () => {
    const {user} = await launchLocked();
    await pressControl('Forgot your PIN?');

    await confirmWithCode(user.email);

    await waitUntil(async () =>
      expect(await readDocumentsWhere('notifications', 'userId', user.id)).toContainEqual(
        expect.objectContaining({type: 'pinReset'}),
      ),
    );
  });

  test('needs a new code if the phone was left before choosing another', async () => {
    const {user, device} = await launchLocked();
    await pressControl('Forgot your PIN?');
    await confirmWithCode(user.email);
    await screen.findByText('Choose a PIN');

    simulateBackgroundPeriod(device, 61_000);

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('turning the lock on is stored in the profile', async () => {
    const user = await seedUser();
    await launchApp({user});
    await pressControl('Settings');

    await setSwitch('App lock', true);
    await choosePin(PIN);
    await pressControl('Only my PIN');

    expect(await screen.findByText('Change PIN')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect((await readDocument(`users/${user.id}`)).appLock).toBe(true),
    );
  });

  test('a repeated PIN that differs starts again', async () => {
    await launchApp({user: await seedUser({appLock: true})});
    await enterPin(PIN);

    await enterPin(OTHER_PIN);

    expect(await screen.findByText(/^Those didn't match/)).toBeOnTheScreen();
  });

  test('changing the PIN needs the current one', async () => {
    await launchWithLock();
    await openSetting('Change PIN');

    await enterPin(OTHER_PIN);

    expect(await screen.findByText("That PIN isn't right.")).toBeOnTheScreen();
    await enterPin(PIN);
    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });

  test('turning the lock off lasts through an offline restart', async () => {
    const {device} = await launchWithLock();
    device.setOnline(false);
    await pressControl('Settings');

    await setSwitch('App lock', false);
    await enterPin(PIN);
    await screen.findByText('The app lock is off');
    await device.restartApp();

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('signing out erases the PIN, and the next sign-in asks for a new one', async () => {
    const {user} = await launchWithLock();
    await signOutFromHome();

    await signInWithEmail(user.email);

    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });
});
