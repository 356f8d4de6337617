import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocument} from '../../../dev/factories/documents.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser} from '../../../dev/factories/users.js';
import {fillField, openCircle, openTab, pressControl, screen} from '../../helpers/actions.js';
import {openChat} from '../../helpers/chat.js';
import {callAs, readMembership, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';

async function launchCircleSettings(user, circle) {
  await launchApp({user});
  await openCircle(circle.name);
  await pressControl('Circle settings');
}

function waitForCircleFields(circle, expectedFields) {
  return waitUntil(async () =>
    expect(await readDocument(`circles/${circle.id}`)).toMatchObject(expectedFields),
  );
}

async function readStoredText({storage}) {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

test('the owner changes the defaults for new plans', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await launchCircleSettings(maya, circle);

  await pressControl('Length');
  await pressControl('30 minutes', {role: 'radio'});
  await pressControl('Suggested reminder');
  await pressControl('None', {role: 'radio'});

  await waitForCircleFields(circle, {defaultDurationMinutes: 30, defaultReminderMinutes: null});
});

test('a member sees the defaults but cannot change them', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();

  await launchCircleSettings(jonas, circle);

  expect(await screen.findByText('Only Maya can change these.')).toBeOnTheScreen();
  expect(screen.getByText('2 hours')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Length'})).toBeNull();
});

test("the owner edits the circle's name, colour and icon", async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  await launchCircleSettings(maya, circle);

  await pressControl('Name, colour and icon');
  await fillField('Circle name', ' Book club ');
  await pressControl('Violet', {role: 'radio'});
  await pressControl('Book', {role: 'radio'});
  await pressControl('Save');

  expect(await screen.findByText('Book club')).toBeOnTheScreen();
  await waitForCircleFields(circle, {name: 'Book club', color: 'violet', icon: 'book'});
});

test('the owner removes a member', async () => {
  const {circle, maya, priya} = await seedThreeMemberCircle();
  await launchApp({user: maya});
  await openCircle(circle.name);
  await openTab('Members');

  await pressControl('Options for Priya');
  await pressControl('Remove from circle');
  await pressControl('Remove');

  expect(await screen.findByText('2 of 12 members')).toBeOnTheScreen();
  expect(await readMembership(circle, priya)).toMatchObject({status: 'removed'});
});

test('a member is not offered the removal of another', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  await launchApp({user: jonas});
  await openCircle(circle.name);
  await openTab('Members');

  await pressControl('Options for Priya');

  await screen.findByText('Block');
  expect(screen.queryByText('Remove from circle')).toBeNull();
});

test('an owner who leaves is told who takes over', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await launchCircleSettings(maya, circle);
  await screen.findAllByText('You, Jonas and Priya', {includeHiddenElements: true});

  await pressControl('Leave circle');
  expect(await screen.findByText(/^Jonas becomes the owner/)).toBeOnTheScreen();
  await pressControl('Leave');

  expect(await screen.findByText('Plan with your people')).toBeOnTheScreen();
  await waitForCircleFields(circle, {ownerId: jonas.id});
});

test('the last member is warned that leaving deletes the circle', async () => {
  const maya = await seedUser();
  const circle = await seedCircle({owner: maya});
  await launchCircleSettings(maya, circle);

  await pressControl('Leave circle');
  expect(await screen.findByText(/^You're the last member/)).toBeOnTheScreen();
  await pressControl('Leave');

  await screen.findByText('You left Cabin crew');
  expect(await readDocument(`circles/${circle.id}`)).toBeNull();
});

test("a removed member's screen and storage lose the circle's content at once", async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: maya, text: 'Door code'});
  await seedRequest({circle, creator: maya, invitees: [jonas, priya], title: 'Sunrise hike'});
  const contentPattern = /Door code|Sunrise hike|Priya/;
  const device = await launchApp({user: jonas});
  await openChat(circle);
  await screen.findByText('Door code');
  await screen.findByText('Sunrise hike');
  expect(await readStoredText(device)).toMatch(contentPattern);

  await callAs(maya, 'removeMember', {circleId: circle.id, userId: jonas.id});

  await screen.findByText("You're no longer in this circle");
  expect(screen.queryAllByText(contentPattern, {includeHiddenElements: true})).toHaveLength(0);
  expect(await readStoredText(device)).not.toMatch(contentPattern);
});
