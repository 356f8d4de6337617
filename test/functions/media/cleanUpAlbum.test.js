import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {listStoredKeys, seedMediaItem} from '../../../dev/factories/media.js';
import {reparentOtherMembersChildren} from '../../../functions/common/reparentChildren.js';
import {removeUnreferencedObjects} from '../../../functions/media/objectReferences.js';
import {getSharingFields} from '../../../functions/shared/collections.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {seedSharedAlbum, seedTombstone} from './fixtures.js';

async function readLiveDocuments(collection, owner) {
  const documents = await readDocumentsWhere(collection, 'ownerId', owner.id);
  return documents.filter(({deleted}) => !deleted);
}

async function reparentImages({id}) {
  await reparentOtherMembersChildren('albums', await readDocument(`albums/${id}`));
}

test.each([
  ['made private', album => updateDocument(`albums/${album.id}`, getSharingFields(null))],
  ['deleted', album => seedTombstone('albums', album)],
])("a member's image moves to a private album when the album is %s", async (_, changeAlbum) => {
  const {member, album} = await seedSharedAlbum({kind: 'collection'});
  const {storageKey} = await seedMediaItem({owner: member, album, caption: 'The summit'});

  await changeAlbum(album);

  await waitUntil(async () => expect(await readLiveDocuments('albums', member)).toHaveLength(1));
  const [newAlbum] = await readLiveDocuments('albums', member);
  expect(newAlbum).toMatchObject({title: album.title, kind: 'collection', visibility: 'private'});
  expect(await readLiveDocuments('mediaItems', member)).toMatchObject([
    {albumId: newAlbum.id, storageKey, caption: 'The summit'},
  ]);
});

test("deleting an album removes its owner's images and files", async () => {
  const {owner, album} = await seedSharedAlbum();
  await seedMediaItem({owner, album});

  await seedTombstone('albums', album);

  await waitUntil(async () => expect(await listStoredKeys(owner.id)).toEqual([]));
  expect(await readLiveDocuments('mediaItems', owner)).toEqual([]);
});

test('the files of a moved image survive the removal that its tombstone causes', async () => {
  const {member, album} = await seedSharedAlbum();
  const {storageKey, thumbnailKey} = await seedMediaItem({owner: member, album});
  await reparentImages(album);

  await removeUnreferencedObjects([storageKey, thumbnailKey]);

  expect(await listStoredKeys(member.id)).toEqual([storageKey, thumbnailKey]);
});

test("the album's owner keeps their images in it", async () => {
  const {owner, album} = await seedSharedAlbum();
  const item = await seedMediaItem({owner, album});

  await reparentImages(album);

  expect(await readLiveDocuments('mediaItems', owner)).toMatchObject([item]);
});

test('a repeated move creates no second album or image', async () => {
  const {member, album} = await seedSharedAlbum();
  await seedMediaItem({owner: member, album});
  await reparentImages(album);

  await reparentImages(album);

  expect(await readLiveDocuments('albums', member)).toHaveLength(1);
  expect(await readLiveDocuments('mediaItems', member)).toHaveLength(1);
});

test('an account that is being deleted gets no new album', async () => {
  const {member, album} = await seedSharedAlbum();
  await seedMediaItem({owner: member, album});
  await updateDocument(`users/${member.id}`, {deletionState: 'pending'});

  await reparentImages(album);

  expect(await readLiveDocuments('albums', member)).toEqual([]);
});
