import {seedBlock, seedCircle} from '../../../dev/factories/circles.js';
import {readDocument} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedAlbum, seedMediaItem} from '../../../dev/factories/media.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedConfirmedPlan} from '../../../dev/factories/requests.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {openSetting} from '../../helpers/account.js';
import {pressControl, screen, waitFor} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {expectStoredFields} from '../../helpers/storedFields.js';

let maya;
let tom;
let circle;

beforeEach(async () => {
  [maya, tom] = await seedUsers('Maya', 'Tom');
  circle = await seedCircle({owner: tom, members: [maya]});
});

async function openSharedItems() {
  const device = await launchApp({user: maya});
  await openSetting('What I share');
  return device;
}

const leaveCircle = user => endMembership({circleId: circle.id, userId: user.id, status: 'left'});

test("lists the user's shared items, and neither private ones nor other members'", async () => {
  await seedNote({owner: maya, circle});
  await seedList({owner: maya, circle});
  await seedAlbum({owner: maya, circle});
  await seedEvent({owner: maya, circle});
  await seedConfirmedPlan({circle, creator: tom, invitees: [maya]});
  await seedMediaItem({owner: maya, album: await seedAlbum({owner: tom, circle, title: 'Lisbon'})});
  await seedNote({owner: maya, title: 'Private'});
  await seedNote({owner: tom, circle, title: "Tom's"});

  await openSharedItems();

  await waitFor(() =>
    expect(screen.getAllByLabelText(/: /).map(button => button.props.accessibilityLabel)).toEqual([
      'Make private: Door code',
      'Make private: Groceries',
      'Make private: Hawk Ridge',
      'Delete: 1 photo you added',
      'Open: Dinner',
      'Make private: Dentist',
    ]),
  );
});

test('makes a note private in one tap', async () => {
  const note = await seedNote({owner: maya, circle});
  await openSharedItems();

  await pressControl('Make private: Door code');

  await expectStoredFields(`notes/${note.id}`, {
    visibility: 'private',
    circleId: null,
    body: note.body,
  });
});

test("asks before hiding a list that holds another member's items", async () => {
  await seedList({owner: maya, circle, items: [{author: tom}]});
  await openSharedItems();
  await screen.findByText('Checklist · 1 item');

  await pressControl('Make private: Groceries');

  expect(await screen.findByText('Make “Groceries” private?')).toBeOnTheScreen();
});

test("finds the user's items in a blocked member's list", async () => {
  await seedList({owner: tom, circle, items: [{author: maya}]});
  await seedBlock({blocker: maya, blocked: tom});

  await openSharedItems();

  expect(await screen.findByText("In someone else's list")).toBeOnTheScreen();
});

describe('in a former circle', () => {
  test('deletes an event', async () => {
    const event = await seedEvent({owner: maya, circle});
    await leaveCircle(maya);
    await openSharedItems();

    await pressControl('Dentist');
    await pressControl('Delete');

    await expectStoredFields(`events/${event.id}`, {deleted: true});
  });

  test("deletes what the user added to another member's list", async () => {
    const {items} = await seedList({owner: tom, circle, items: [{author: maya}, {author: tom}]});
    await leaveCircle(maya);
    await openSharedItems();

    await pressControl('Delete: 1 item you added');

    await expectStoredFields(`listItems/${items[0].id}`, {deleted: true});
    expect(await readDocument(`listItems/${items[1].id}`)).toMatchObject({text: 'Item 2'});
  });

  test("deletes all of the user's messages", async () => {
    const message = await seedMessage({circle, sender: maya});
    await leaveCircle(maya);
    await openSharedItems();

    await pressControl('Delete all my messages');
    await pressControl('Delete for everyone');

    await expectStoredFields(`messages/${message.id}`, {deleted: true});
  });

  test('says when the circle no longer exists', async () => {
    await leaveCircle(maya);
    await leaveCircle(tom);

    await openSharedItems();

    expect(await screen.findByText(/^This circle no longer exists/)).toBeOnTheScreen();
  });
});
