import {seedBlock} from '../../../dev/factories/circles.js';
import {readDocument} from '../../../dev/factories/documents.js';
import {seedMessage, seedMessages} from '../../../dev/factories/messages.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {getBlockId} from '../../../functions/shared/collections.js';
import {DAY_MS} from '../../../functions/shared/dates.js';
import {openTab, pressControl, screen} from '../../helpers/actions.js';
import {openChat} from '../../helpers/chat.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

test("blocking from Members hides that member's messages and requests", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: maya, text: 'Call me'});
  await seedRequest({circle, creator: maya, invitees: [jonas], title: 'Sunrise hike'});
  await launchApp({user: jonas});
  await openChat(circle);
  await screen.findByText('Call me');
  await screen.findByText('Sunrise hike');

  await openTab('Members');
  await pressControl('Options for Maya');
  await pressControl('Block');
  await screen.findByText('Block Maya?');
  await pressControl('Block');

  await screen.findByText('Blocked');
  expect(screen.queryAllByText(/Call me|Sunrise hike/, {includeHiddenElements: true})).toHaveLength(
    0,
  );
  await waitUntil(async () =>
    expect(await readDocument(`blocks/${getBlockId(jonas.id, maya.id)}`)).toMatchObject({
      active: true,
    }),
  );
});

test("a circle's card neither quotes nor counts a blocked member's message", async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  await seedBlock({blocker: maya, blocked: priya});
  await seedMessages({circle, senders: [jonas, priya], count: 2});

  await launchApp({user: maya});
  await openTab('Circles');

  expect(await screen.findByText('Jonas: Message 1')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
});

test("the chat loads past a page that holds only a blocked member's messages", async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  await seedBlock({blocker: maya, blocked: priya});
  await seedMessage({circle, sender: jonas, text: 'Earlier', sentAtMs: Date.now() - DAY_MS});
  await seedMessages({circle, senders: [priya], count: 31});

  await launchApp({user: maya});
  await openChat(circle);

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});

test('unblocking in Settings shows the messages again', async () => {
  const {circle, maya, priya} = await seedThreeMemberCircle();
  await seedBlock({blocker: maya, blocked: priya});
  await seedMessage({circle, sender: priya, text: 'Sorry'});
  await launchApp({user: maya});
  await pressControl('Settings');
  await pressControl(/Blocked members/);

  await pressControl('Unblock Priya');
  await pressControl('Unblock');

  await screen.findByText('Nobody is blocked');
  await pressControl('Back');
  await pressControl('Back');
  await openTab('Circles');
  expect(await screen.findByText('Priya: Sorry')).toBeOnTheScreen();
});
