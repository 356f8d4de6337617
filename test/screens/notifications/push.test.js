import {signInWithCustomToken} from 'firebase/auth';
import {seedCircle} from '../../../dev/factories/circles.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {seedNotification} from '../../../dev/factories/notifications.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {createEmulatorToken} from '../../../dev/emulatorConnection.js';
import {createFakePushService} from '../../fakes/pushService.js';
import {signOutFromHome} from '../../helpers/account.js';
import {openCircle, openTab, screen} from '../../helpers/actions.js';
import {waitForListeners} from '../../helpers/listeners.js';
import {
  connectDevPushService,
  launchWithNotifications,
  pressNotification,
  returnToForeground,
  waitForDisplayed,
  waitForPushToken,
} from '../../helpers/notifications.js';

// A push waits 3 seconds for its notification to sync, and a busy emulator can take longer.
jest.mock('../../../src/store/waitForState.js', () => {
  const {waitForState} = jest.requireActual('../../../src/store/waitForState.js');
  return {
    waitForState: (store, predicate, timeoutMs) => waitForState(store, predicate, 10 * timeoutMs),
  };
});

const PAYLOAD = {title: 'Us two', body: 'Jonas sent a message', notificationId: 'notification'};

async function launchCouple(createPushService) {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas], name: 'Us two'});
  const device = await launchWithNotifications({user: maya, createPushService});
  await waitForListeners();
  return {maya, jonas, circle, device, token: await waitForPushToken(maya)};
}

test('pressing the push of a message opens the chat', async () => {
  const {jonas, circle, device} = await launchCouple(connectDevPushService);
  await seedMessage({circle, sender: jonas, text: 'On my way'});
  const [notification] = await waitForDisplayed(device, [{title: 'New update'}]);

  await pressNotification(device, notification);

  expect(await screen.findByRole('tab', {name: /^Chat/, selected: true})).toBeOnTheScreen();
});

test('a press opens Updates at once, and the target when it has synced', async () => {
  const {maya, jonas, circle, device} = await launchCouple(createFakePushService);
  const id = `late-${maya.id}`;
  await device.platform.pushService.deliverPayload({...PAYLOAD, notificationId: id});
  await pressNotification(device, {id});
  await screen.findByRole('heading', {name: 'Updates'});

  const request = await seedRequest({circle, creator: maya, invitees: [jonas]});
  await seedNotification({
    id,
    user: maya,
    type: 'answerDeclined',
    actor: jonas,
    circle,
    targetId: request.id,
  });

  expect(await screen.findByLabelText('Jonas: Pending')).toBeOnTheScreen();
});

test('a message of the open chat shows no notification', async () => {
  const {maya, jonas, circle, device} = await launchCouple(createFakePushService);
  await openCircle('Us two');
  await openTab('Chat');
  const id = `late-${maya.id}`;

  const delivery = device.platform.pushService.deliverPayload({...PAYLOAD, notificationId: id});
  await seedNotification({id, user: maya, type: 'message', actor: jonas, circle});
  await delivery;

  expect(device.platform.localNotifications.displayedNotifications).toEqual([]);
});

test('reading the chat removes its displayed notification', async () => {
  const {jonas, circle, device} = await launchCouple(connectDevPushService);
  await seedMessage({circle, sender: jonas});
  await waitForDisplayed(device, [{title: 'New update'}]);
  await screen.findByLabelText('Updates, 1 new');

  await openCircle(/^Us two/);
  await openTab('Chat');

  await waitForDisplayed(device, []);
});

test('a detailed payload loses its content on a phone that has switched to discreet', async () => {
  const {device} = await launchCouple(createFakePushService);

  await device.platform.pushService.deliverPayload(PAYLOAD);

  await waitForDisplayed(device, [{title: 'New update', body: undefined}]);
});

describe('after signing out offline', () => {
  async function launchAndSignOutOffline() {
    const {device, token} = await launchCouple(createFakePushService);
    device.setOnline(false);
    device.platform.pushService.isReachable = false;
    await signOutFromHome();
    device.setOnline(true);
    return {device, token, ...device.platform};
  }

  async function signInAsNewUser(firebase) {
    const user = await seedUser({displayName: 'Priya'});
    await signInWithCustomToken(firebase.auth, createEmulatorToken(user.id));
    await screen.findByText(/Priya/);
    return user;
  }

  test('a push for the previous user shows nothing', async () => {
    const {pushService, localNotifications} = await launchAndSignOutOffline();

    await pushService.deliverPayload(PAYLOAD);

    expect(localNotifications.displayedNotifications).toEqual([]);
  });

  test('the next user sees no push while the previous token is still valid', async () => {
    const {firebase, pushService, localNotifications} = await launchAndSignOutOffline();
    await signInAsNewUser(firebase);

    await pushService.deliverPayload(PAYLOAD);

    expect(localNotifications.displayedNotifications).toEqual([]);
  });

  test('the next user registers a different token', async () => {
    const {device, token, firebase, pushService} = await launchAndSignOutOffline();
    const priya = await signInAsNewUser(firebase);

    pushService.isReachable = true;
    returnToForeground(device);

    expect(await waitForPushToken(priya)).not.toBe(token);
  });
});
