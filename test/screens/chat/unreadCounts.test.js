import {act} from '@testing-library/react-native/pure.js';
import {seedBlock} from '../../../dev/factories/circles.js';
import {seedDocument, updateDocument} from '../../../dev/factories/documents.js';
import {seedMessage, seedMessages, seedReadMarker} from '../../../dev/factories/messages.js';
import {buildTombstone, getMembershipId} from '../../../functions/shared/collections.js';
import {advanceClock, choosePin, enterPin} from '../../helpers/account.js';
import {openTab, pressControl, screen} from '../../helpers/actions.js';
import {openChat} from '../../helpers/chat.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';

test('reading on one device clears the count on another', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessages({circle, senders: [jonas], count: 2});
  const [phone, tablet] = [await launchApp({user: maya}), await launchApp({user: maya})];
  await tablet.view.findByLabelText('Circles, 2 new');

  await openChat(circle, phone);

  expect(await tablet.view.findByLabelText('Circles')).toBeOnTheScreen();
});

test('the unread divider stays after its messages are marked as read', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessages({circle, senders: [jonas], count: 2});
  await launchApp({user: maya});
  await screen.findByLabelText('Circles, 2 new');

  await openChat(circle);

  await screen.findByLabelText('Chat');
  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

test("a new device counts beyond its first page, without own and blocked members' messages", async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  await seedBlock({blocker: maya, blocked: priya});
  const [firstMessage] = await seedMessages({circle, senders: [jonas, maya, priya], count: 42});
  await seedReadMarker({user: maya, scope: circle.id, readUntilMs: firstMessage.sentAt.getTime()});

  await launchApp({user: maya});
  await openTab('Circles');

  expect(await screen.findByLabelText('13 unread messages')).toBeOnTheScreen();
});

test('the count drops when a message beyond the first page is deleted', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const [firstMessage] = await seedMessages({circle, senders: [jonas], count: 33});
  await launchApp({user: maya});
  await screen.findByLabelText('Circles, 33 new');
  await waitForListeners();

  await seedDocument('messages', {
    id: firstMessage.id,
    ...buildTombstone('messages', firstMessage),
  });

  expect(await screen.findByLabelText('Circles, 32 new')).toBeOnTheScreen();
});

test('messages from before a member joined are not unread', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const messages = await seedMessages({circle, senders: [maya], count: 5});
  await updateDocument(`memberships/${getMembershipId(circle.id, jonas.id)}`, {
    joinedAt: messages[3].sentAt,
  });

  await launchApp({user: jonas});

  expect(await screen.findByLabelText('Circles, 1 new')).toBeOnTheScreen();
});

test('a message stays unread until the app returns to the foreground', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const {platform} = await launchApp({user: maya});
  await openChat(circle);
  act(() => platform.appState.setState('background'));
  await waitForListeners();

  await seedMessage({circle, sender: jonas});

  await screen.findByText('Hello', {includeHiddenElements: true});
  expect(
    await screen.findByLabelText('Chat, 1 new', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  act(() => platform.appState.setState('active'));
  expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
});

test('a message stays unread while the app is locked', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const pin = '135790';
  await updateDocument(`users/${maya.id}`, {appLock: true});
  const {platform} = await launchApp({user: maya});
  await choosePin(pin);
  await pressControl('Only my PIN');
  await openChat(circle);
  act(() => platform.appState.setState('background'));
  await waitForListeners();
  await seedMessage({circle, sender: jonas});
  await screen.findByLabelText('Chat, 1 new', {includeHiddenElements: true});

  advanceClock(61_000);
  act(() => platform.appState.setState('active'));

  await screen.findByText('Enter your PIN');
  expect(screen.getByLabelText('Chat, 1 new', {includeHiddenElements: true})).toBeOnTheScreen();
  await enterPin(pin);
  expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
});

test('a message stays unread while another tab of the circle is open', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await launchApp({user: maya});
  await openChat(circle);
  await openTab('Members');
  await waitForListeners();

  await seedMessage({circle, sender: jonas});

  await screen.findByText('Hello', {includeHiddenElements: true});
  expect(await screen.findByLabelText('Chat, 1 new')).toBeOnTheScreen();
});
