import {seedEvent} from '../../../dev/factories/events.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedAlbum, seedMediaItem} from '../../../dev/factories/media.js';
import {seedMessage, seedMessages} from '../../../dev/factories/messages.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedTracker} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {fillField, openTab, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {leaveCircle, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';

async function launchSearch(user, query) {
  const device = await launchApp({user});
  await pressControl('Search');
  await fillField('Search for', query);
  return device;
}

/** Compares numbers, because Jest takes seconds to print the elements of each failed attempt. */
function waitForTextCount(pattern, expectedCount) {
  return waitFor(() => expect(screen.queryAllByText(pattern).length).toBe(expectedCount));
}

test.each([
  ['an event', owner => seedEvent({owner, title: 'Café Noir'}), 'Edit'],
  ['a note', owner => seedNote({owner, title: 'Café Noir'}), 'Text'],
  ['a list item', owner => seedList({owner, items: [{text: 'Café Noir'}]}), 'Text'],
])('a result opens %s', async (_, seedRecord, controlLabel) => {
  const user = await seedUser();
  await seedRecord(user);
  await launchSearch(user, 'cafe');

  await pressControl(/Café Noir/);

  expect(await screen.findByLabelText(controlLabel)).toBeOnTheScreen();
});

test.each([
  ['a list', ({maya}) => seedList({owner: maya, title: 'Café Noir'})],
  ['a tracker', ({maya}) => seedTracker({owner: maya, name: 'Café Noir'})],
  ['an album', ({circle, jonas}) => seedAlbum({owner: jonas, circle, title: 'Café Noir'})],
  [
    'a request',
    ({circle, maya, jonas}) =>
      seedRequest({circle, creator: jonas, invitees: [maya], title: 'Café Noir'}),
  ],
])('a result opens the screen of %s', async (_, seedRecord) => {
  const members = await seedThreeMemberCircle();
  await seedRecord(members);
  await launchSearch(members.maya, 'cafe');

  await pressControl(/Café Noir/);

  expect(await screen.findByRole('heading', {name: 'Café Noir'})).toBeOnTheScreen();
});

test('a caption’s result opens its image', async () => {
  const owner = await seedUser();
  const album = await seedAlbum({owner, kind: 'collection'});
  await seedMediaItem({owner, album, caption: 'Ferns in the shade'});
  await launchSearch(owner, 'ferns');

  await pressControl(/Ferns in the shade/);

  expect(await screen.findByLabelText('Edit caption')).toBeOnTheScreen();
});

test('a user without circles sees no note about older messages', async () => {
  await launchSearch(await seedUser(), 'ferns');

  await screen.findByText('Nothing matches');

  expect(screen.queryByText(/^Older messages/)).toBeNull();
});

test.each([/^Show later messages/, /^Latest messages/])(
  'a chat opens at the found message, and %s shows what follows',
  async buttonName => {
    const {circle, maya, jonas} = await seedThreeMemberCircle();
    await seedMessages({circle, senders: [jonas], count: 6});
    await launchSearch(maya, 'message 3');

    await pressControl(/Message 3/);
    await screen.findByText('Message 2');
    expect(screen.queryByText('Message 4')).toBeNull();
    await pressControl(buttonName);

    expect(await screen.findByText('Message 6')).toBeOnTheScreen();
  },
);

test("leaving a circle removes its content from the results, and keeps the user's own note", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedMessage({circle, sender: jonas, text: 'Sauna message'});
  await seedRequest({circle, creator: maya, invitees: [jonas], title: 'Sauna request'});
  await seedList({owner: maya, circle, items: [{author: jonas, text: 'Sauna item'}]});
  await seedNote({owner: jonas, circle, title: 'Sauna note'});
  await launchSearch(jonas, 'sauna');
  await waitForTextCount(/^Sauna \w/, 4);
  await waitForListeners();

  await leaveCircle(jonas, circle);

  await waitForTextCount(/^Sauna \w/, 1);
  expect(screen.getByText('Sauna note')).toBeOnTheScreen();
});

test('"Show all" lists the whole of one group', async () => {
  const owner = await seedUser();
  await seedList({owner, items: Array(5).fill({})});
  await seedNote({owner, title: 'Items to sell'});
  await launchSearch(owner, 'item');

  await pressControl('Show all 5');

  expect(screen.getAllByText(/^Item \d/)).toHaveLength(5);
  expect(screen.queryByText('Items to sell')).toBeNull();
});

test('a group without a match offers the matches of the others', async () => {
  const user = await seedUser();
  await seedNote({owner: user, title: 'Door code'});
  await launchSearch(user, '');
  await pressControl('Events', {role: 'radio'});
  await fillField('Search for', 'door');

  await pressControl('Search everything');

  expect(await screen.findByText('Door code')).toBeOnTheScreen();
});

test('clearing a query without matches returns to the groups', async () => {
  await launchSearch(await seedUser(), 'door');
  await screen.findByText('Nothing matches');

  await pressControl('Clear search');

  expect(await screen.findByRole('radio', {name: 'Everything'})).toBeChecked();
});

test('search opens from the Library and works offline', async () => {
  const user = await seedUser();
  await seedNote({owner: user, title: 'Door code', body: 'Ring twice.'});
  const device = await launchApp({user});
  await openTab('Library');
  await screen.findByText('Door code');
  device.setOnline(false);

  await pressControl('Search');
  await fillField('Search for', 'twi');

  expect(await screen.findByText('twi')).toHaveStyle({fontWeight: '700'});
});
