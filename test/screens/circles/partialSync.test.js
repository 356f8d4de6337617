import {seedEvent} from '../../../dev/factories/events.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedAlbum} from '../../../dev/factories/media.js';
import {getMembershipId} from '../../../functions/shared/collections.js';
import {openSetting} from '../../helpers/account.js';
import {openCircle, openTab, pressControl, screen} from '../../helpers/actions.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitUntil} from '../../helpers/waitUntil.js';
import {openAlbum, seedCaptionedItems} from '../albums/fixtures.js';

/** Launches the app with a cache that has `syncedPaths` and lacks `unsyncedPaths`, and with no further sync. */
async function launchPartlySynced(user, {syncedPaths, unsyncedPaths}) {
  const getKey = path => `cache/v1/${user.id}/documents/${path}`;
  const device = await launchApp({
    user,
    preparePlatform: ({storage}) => storage.removeMany(unsyncedPaths.map(getKey)),
  });
  const expectedKeys = [...syncedPaths, ...unsyncedPaths].map(getKey);
  await waitUntil(async () =>
    expect(await device.storage.getAllKeys()).toEqual(expect.arrayContaining(expectedKeys)),
  );
  device.proxy.setMode('offline');
  await device.restartApp();
  return device;
}

function getMembershipPath(circle, user) {
  return `memberships/${getMembershipId(circle.id, user.id)}`;
}

describe('before the other members have synced', () => {
  async function launchWithoutMembers() {
    const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
    await launchPartlySynced(maya, {
      syncedPaths: [`circles/${circle.id}`],
      unsyncedPaths: [jonas, priya].map(user => getMembershipPath(circle, user)),
    });
    return circle;
  }

  test('the visibility hint names the whole circle', async () => {
    const circle = await launchWithoutMembers();
    await pressControl('New event');

    await pressControl(circle.name, {role: 'radio'});

    expect(await screen.findByText('The whole circle. Only you can edit it.')).toBeOnTheScreen();
  });

  test('What I share names the whole circle', async () => {
    await launchWithoutMembers();

    await openSetting('What I share');

    expect(await screen.findByText('The whole circle')).toBeOnTheScreen();
  });

  test('the circle’s card counts them', async () => {
    await launchWithoutMembers();

    await openTab('Circles');

    expect(await screen.findByText('3 members')).toBeOnTheScreen();
  });

  test('an owner who leaves is told that another member takes over', async () => {
    const circle = await launchWithoutMembers();
    await openCircle(circle.name);
    await pressControl('Circle settings');

    await pressControl('Leave circle');

    expect(await screen.findByText(/^Another member becomes the owner/)).toBeOnTheScreen();
  });

  test('Delete account says that another member takes over', async () => {
    await launchWithoutMembers();

    await openSetting('Delete account');

    expect(await screen.findByText('Another member becomes the owner')).toBeOnTheScreen();
  });
});

describe('before the circle has synced', () => {
  test('sharing an image shows that destinations are loading', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const album = await seedAlbum({owner: maya, kind: 'collection'});
    const [item] = await seedCaptionedItems({owner: maya, album}, ['Lake']);
    await launchPartlySynced(maya, {
      syncedPaths: [`albums/${album.id}`, `mediaItems/${item.id}`],
      unsyncedPaths: [`circles/${circle.id}`],
    });
    await openAlbum(album);
    await pressControl('More options');
    await pressControl('Select photos');
    await pressControl('Select all');

    await pressControl('Share to circle');

    expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  test('the visibility hint of a shared event does not call the circle a former one', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const event = await seedEvent({owner: maya, circle, title: 'Dinner'});
    await launchPartlySynced(maya, {
      syncedPaths: [`events/${event.id}`],
      unsyncedPaths: [`circles/${circle.id}`],
    });
    await pressControl('Dinner');

    await pressControl('Edit');

    expect(await screen.findByText('The whole circle. Only you can edit it.')).toBeOnTheScreen();
  });

  test('a shared list does not call the circle a former one, even offline', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const list = await seedList({owner: maya, circle, title: 'Groceries'});
    const device = await launchPartlySynced(maya, {
      syncedPaths: [`lists/${list.id}`],
      unsyncedPaths: [`circles/${circle.id}`],
    });
    device.setOnline(false);
    await openTab('Library');
    await openTab('Lists');

    await pressControl(/^Groceries/);

    await screen.findByRole('heading', {name: 'Groceries'});
    expect(screen.queryAllByText(/former circle|no longer in/i)).toEqual([]);
  });
});
