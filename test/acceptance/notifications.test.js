import {seedCircle} from '../../dev/factories/circles.js';
import {readPushPayloads} from '../../dev/factories/notifications.js';
import {seedUsers} from '../../dev/factories/users.js';
import {fillField, openCircle, openTab, pressControl} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';
import {
  connectDevPushService,
  launchWithNotifications,
  waitForDisplayed,
  waitForPushToken,
} from '../helpers/notifications.js';

test('check 8: with the discreet style, a chat message shows only "New update"', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  await seedCircle({owner: maya, members: [jonas], name: 'Us two'});
  const device = await launchWithNotifications({
    user: maya,
    createPushService: connectDevPushService,
  });
  const token = await waitForPushToken(maya);
  const {view} = await launchApp({user: jonas});

  await openCircle('Us two', {view});
  await openTab('Chat', {view});
  await fillField('Message', 'The ring is in the drawer', {view});
  await pressControl('Send', {view});

  const [displayed] = await waitForDisplayed(device, [
    {id: expect.stringMatching(/^[0-9a-f]{32}$/)},
  ]);
  const notificationId = displayed.id;
  expect(displayed).toEqual({id: notificationId, title: 'New update', data: {notificationId}});
  expect(await readPushPayloads(token)).toEqual([{title: 'New update', notificationId}]);
});
