import {fireEvent} from '@testing-library/react-native/pure.js';
import {signOut} from 'firebase/auth';
import {Dimensions} from 'react-native';
import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {listStoredKeys, seedAlbum} from '../../../dev/factories/media.js';
import {fillField, pressControl, screen} from '../../helpers/actions.js';
import {waitForListeners} from '../../helpers/listeners.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {
  createStoreError,
  launchInAlbum,
  openAlbum,
  seedCaptionedItems,
  seedSharedAlbum,
  shareToCircle,
  waitForStoredItems,
} from './fixtures.js';

const findFullImage = item => screen.findByTestId(`full-image-${item.id}`);

/** Opens the first of Maya's images in a shared collection, as `role`: owner or member. */
async function launchInViewer({role = 'owner', captions = ['Lake']} = {}) {
  const shared = await seedSharedAlbum({kind: 'collection'});
  const items = await seedCaptionedItems(shared, captions);
  const device = await launchInAlbum(shared[role], shared.album);
  await pressControl(`Photo 1 of ${items.length}, ${captions[0]}`);
  await findFullImage(items[0]);
  return {...shared, items, device};
}

function swipeToPage(pageIndex, pageCount) {
  const {width, height} = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('image-pager'), {
    nativeEvent: {
      contentOffset: {x: width * pageIndex, y: 0},
      contentSize: {width: width * pageCount, height},
      layoutMeasurement: {width, height},
    },
  });
}

test('Delete removes the image that was swiped to, and shows its neighbour', async () => {
  await launchInViewer({captions: ['Lake', 'Hut', 'Summit']});
  swipeToPage(1, 3);
  await screen.findByText('2 of 3');

  await pressControl('Delete');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Summit')).toBeOnTheScreen();
});

test('sharing to a chat sends a message with its own files', async () => {
  const {owner, circle, items} = await launchInViewer();

  await shareToCircle(circle, 'Chat');

  const readMessages = () => readDocumentsWhere('messages', 'senderId', owner.id);
  await waitUntil(async () => expect(await readMessages()).toHaveLength(1));
  const [{mediaKey}] = await readMessages();
  expect(mediaKey).not.toBe(items[0].storageKey);
  expect(await listStoredKeys(owner.id)).toContain(mediaKey);
});

test('sharing to an album copies the image without its caption', async () => {
  const {owner, circle} = await launchInViewer();
  await waitForListeners();
  const destination = await seedAlbum({owner, circle, title: 'Best of'});

  await shareToCircle(circle, 'Best of');

  const copy = (await waitForStoredItems(owner, 2)).find(item => item.albumId === destination.id);
  expect(copy.caption).toBeUndefined();
});

test("another member's image offers neither sharing nor deleting", async () => {
  await launchInViewer({role: 'member'});

  expect(screen.queryByRole('button', {name: /Share to circle|Delete|caption|cover/})).toBeNull();
});

test('an edited caption is saved', async () => {
  const {items} = await launchInViewer();

  await pressControl('Edit caption');
  await fillField('Caption', 'The lake at dawn');
  await pressControl('Save');

  await waitUntil(async () =>
    expect((await readDocument(`mediaItems/${items[0].id}`)).caption).toBe('The lake at dawn'),
  );
});

test('the owner chooses the cover', async () => {
  const {album, items} = await launchInViewer();

  await pressControl('Use as cover');

  await waitUntil(async () =>
    expect((await readDocument(`albums/${album.id}`)).coverItemId).toBe(items[0].id),
  );
});

test('a failing object store is shown, and the image loads once it recovers', async () => {
  const shared = await seedSharedAlbum();
  const [item] = await seedCaptionedItems(shared, ['Lake']);
  const {platform} = await launchInAlbum(shared.member, shared.album);
  const downloadFile = jest
    .spyOn(platform.fileSystem, 'downloadFile')
    .mockRejectedValue(createStoreError());
  await pressControl(/^Photo 1/);
  await screen.findByText("The full photo didn't load.");

  downloadFile.mockRestore();

  expect(await findFullImage(item)).toBeOnTheScreen();
});

describe('the image cache', () => {
  function waitForEmptyCache({platform}, user) {
    return waitUntil(async () =>
      expect(await platform.fileSystem.listDirectory(`/cache/images/${user.id}`)).toEqual([]),
    );
  }

  test('shows a viewed image offline after a restart', async () => {
    const {album, items, device} = await launchInViewer({role: 'member'});
    device.setOnline(false);

    await device.restartApp();
    await openAlbum(album);
    await pressControl(/^Photo 1/);

    expect(await findFullImage(items[0])).toBeOnTheScreen();
  });

  test('is emptied at sign-out', async () => {
    const {owner, device} = await launchInViewer();

    await signOut(device.platform.firebase.auth);

    await waitForEmptyCache(device, owner);
  });

  test('is emptied when the member is removed', async () => {
    const {member, circle, device} = await launchInViewer({role: 'member'});
    await waitForListeners();

    await updateDocument(`memberships/${circle.id}_${member.id}`, {status: 'removed'});

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
    await waitForEmptyCache(device, member);
  });
});
