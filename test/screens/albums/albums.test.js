import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedAlbum, seedMediaItem} from '../../../dev/factories/media.js';
import {seedUser} from '../../../dev/factories/users.js';
import {sortAlbumItems} from '../../../src/domain/albumOrder.js';
import {fillField, openCircle, openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {createTaggedImage} from '../../helpers/images.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {
  launchInAlbum,
  pickImages,
  seedCaptionedItems,
  seedSharedAlbum,
  shareToCircle,
  waitForStoredItems,
} from './fixtures.js';

test('an album created offline is private, and is sent before its image', async () => {
  const user = await seedUser();
  const device = await launchApp({user});
  await openTab('Library');
  await openTab('Albums');
  await pressControl('Create album');
  device.setOnline(false);

  await fillField('Title', '  Lisbon ');
  await pressControl('Create album');
  await pickImages(device, {images: [{bytes: await createTaggedImage()}]});
  await screen.findByText('Queued');
  device.setOnline(true);

  const [item] = await waitForStoredItems(user, 1);
  expect(await readDocument(`albums/${item.albumId}`)).toMatchObject({
    title: 'Lisbon',
    visibility: 'private',
  });
});

test("a collection created in a circle's tab is shared with that circle", async () => {
  const {member, circle} = await seedSharedAlbum();
  await launchApp({user: member});
  await openCircle(circle.name);
  await openTab('Albums');
  await screen.findByText('Hawk Ridge');

  await pressControl('New shared album');
  await fillField('Title', 'Cabin ideas');
  await pressControl(/^Collection/, {role: 'radio'});
  await pressControl('Create collection');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('albums', 'ownerId', member.id)).toMatchObject([
      {kind: 'collection', circleId: circle.id, boundCircleId: circle.id},
    ]),
  );
});

test('the owner renames an album and makes it private', async () => {
  const {owner, album, circle} = await seedSharedAlbum();
  await launchInAlbum(owner, album);

  await pressControl('More options');
  await pressControl(/^Edit album/);
  await fillField('Title', 'Winter hike');
  await pressControl('Only me', {role: 'radio'});
  await pressControl('Save');

  await waitUntil(async () =>
    expect(await readDocument(`albums/${album.id}`)).toMatchObject({
      title: 'Winter hike',
      visibility: 'private',
      boundCircleId: circle.id,
    }),
  );
});

test('Undo restores a deleted album with its images', async () => {
  const {owner, album} = await seedSharedAlbum();
  await seedMediaItem({owner, album});
  await launchInAlbum(owner, album);
  await pressControl('More options');
  await pressControl('Delete album');
  await pressControl('Delete');
  await screen.findByText('No albums yet');

  await pressControl('Undo');

  expect(await screen.findByText('1 photo')).toBeOnTheScreen();
});

test("selecting all and deleting leaves other members' images", async () => {
  const {owner, member, album} = await seedSharedAlbum();
  await seedCaptionedItems({owner, album}, ['Lake', 'Hut']);
  await seedMediaItem({owner: member, album, caption: 'Summit'});
  await launchInAlbum(owner, album);
  await screen.findByText('3 photos');

  await pressControl('More options');
  await pressControl('Select photos');
  await pressControl('Select all of mine');
  await pressControl('Delete');

  expect(await screen.findByLabelText('Photo 1 of 1, Summit')).toBeOnTheScreen();
});

test('two taps move an image within a collection', async () => {
  const shared = await seedSharedAlbum({kind: 'collection'});
  await seedCaptionedItems(shared, ['Lake', 'Hut', 'Summit']);
  await launchInAlbum(shared.owner, shared.album);
  await screen.findByText('3 photos');

  await pressControl('More options');
  await pressControl('Arrange');
  await pressControl(/Summit$/, {role: 'checkbox'});
  await pressControl(/Lake$/);

  expect(await screen.findByLabelText('Photo 1 of 3, Summit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 2 of 3, Lake')).toBeOnTheScreen();
});

test('images shared from an album to another keep their order', async () => {
  const {owner, circle, album} = await seedSharedAlbum();
  const destination = await seedAlbum({owner, circle, title: 'Best of'});
  const older = await seedMediaItem({owner, album, subject: 'coast'});
  const newer = await seedMediaItem({owner, album, subject: 'town'});
  await launchInAlbum(owner, album);
  await screen.findByLabelText('Photo 2 of 2');
  await pressControl('More options');
  await pressControl('Select photos');
  await pressControl('Select all');

  await shareToCircle(circle, 'Best of');

  const copies = (await waitForStoredItems(owner, 4)).filter(
    item => item.albumId === destination.id,
  );
  expect(sortAlbumItems(copies, 'album')).toMatchObject([
    {bytes: newer.bytes},
    {bytes: older.bytes},
  ]);
});

test('sharing an image without a circle offers to create one', async () => {
  const owner = await seedUser();
  const album = await seedAlbum({owner});
  await seedMediaItem({owner, album});
  await launchInAlbum(owner, album);
  await pressControl(/^Photo 1/);

  await pressControl('Share to circle');
  await pressControl('Create a circle');

  expect(await screen.findByRole('button', {name: 'Create circle'})).toBeOnTheScreen();
});

test('an album that a former circle can see offers to become private', async () => {
  const {owner, circle, album} = await seedSharedAlbum();
  await updateDocument(`memberships/${circle.id}_${owner.id}`, {status: 'left'});
  await launchInAlbum(owner, album);

  await pressControl('Make private');

  await waitUntil(async () =>
    expect(await readDocument(`albums/${album.id}`)).toMatchObject({visibility: 'private'}),
  );
});
