import {readDocument} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {createFakePushService} from '../../fakes/pushService.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {
  launchWithNotifications,
  returnToForeground,
  waitForPushToken,
} from '../../helpers/notifications.js';
import {waitUntil} from '../../helpers/waitUntil.js';

async function openSettings(options) {
  const user = await seedUser();
  const device = await launchWithNotifications({user, ...options});
  await pressControl('Settings');
  return {user, device, ...device.platform};
}

test('choosing a style changes the preview and the profile', async () => {
  const {user} = await openSettings();
  await screen.findByText('New update');

  await pressControl('Detailed', {role: 'radio'});

  expect(screen.getByText('Dinner on Friday')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await readDocument(`users/${user.id}`)).toMatchObject({notifStyle: 'detailed'}),
  );
});

test('the permission is requested by Allow and not at launch, and push then registers', async () => {
  const {user, localNotifications, pushService} = await openSettings({
    status: 'undetermined',
    createPushService: createFakePushService,
  });
  await screen.findByText(/^Allow notifications to/);
  expect(await localNotifications.getPermissionStatus()).toBe('undetermined');

  await pressControl('Allow');

  expect(await waitForPushToken(user)).toBe(pushService.token);
});

test("a denied permission links to the phone's settings", async () => {
  const {links} = await openSettings({status: 'denied'});

  await pressControl('Open settings');

  expect(links.settingsOpenCount).toBe(1);
});

test('exact alarms that were denied in the background link to their setting', async () => {
  const {device, localNotifications} = await openSettings();
  await localNotifications.setExactAlarmStatus('denied');
  returnToForeground(device);

  await pressControl('Open settings');

  expect(localNotifications.exactAlarmSettingsOpenCount).toBe(1);
});

test.each([
  ['the build has no push service', undefined],
  [
    'registration is unavailable',
    () => ({...createFakePushService(), register: async () => ({status: 'unavailable'})}),
  ],
])('Settings says that push is unavailable when %s', async (_, createPushService) => {
  await openSettings({createPushService});

  expect(await screen.findByText(/can't reach this phone/)).toBeOnTheScreen();
});
