import {
  MAX_CAPTION_LENGTH,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PIXELS,
} from '../../functions/shared/limits.js';
import {testChildren} from './support/childTests.js';
import {seedDocument} from './support/environment.js';
import {
  buildEnumCases,
  buildIntegerCases,
  buildTextCases,
  INSTANT_CASES,
  makeOptional,
  ORDER_CASES,
  STORAGE_KEY_CASES,
  testFields,
} from './support/fieldTests.js';
import {INSTANT, OWNER} from './support/fixtures.js';
import {testOwnerWrites, testTombstones, testUnreservedIds} from './support/ownerTests.js';
import {createAs} from './support/requests.js';
import {BOUND_AND_SHARED} from './support/sharingTests.js';

function buildMediaItem(ownerId) {
  return {
    ownerId,
    albumId: 'sharedAlbum',
    storageKey: `${ownerId}/image1.jpg`,
    thumbnailKey: `${ownerId}/image1-thumbnail.jpg`,
    width: 1600,
    height: 1200,
    bytes: 400_000,
    createdAt: INSTANT,
    uploadState: 'queued',
  };
}

describe('mediaItems', () => {
  beforeAll(() => seedDocument('albums/sharedAlbum', {ownerId: OWNER, ...BOUND_AND_SHARED}));

  const options = {
    collection: 'mediaItems',
    parentCollection: 'albums',
    buildDocument: buildMediaItem,
  };
  testOwnerWrites(options);
  testTombstones(options);
  testUnreservedIds(options);
  testChildren(options);

  testFields(fields => createAs(OWNER, 'mediaItems/item1', {...buildMediaItem(OWNER), ...fields}), {
    storageKey: STORAGE_KEY_CASES,
    thumbnailKey: STORAGE_KEY_CASES,
    width: buildIntegerCases(1, MAX_IMAGE_EDGE_PIXELS),
    height: buildIntegerCases(1, MAX_IMAGE_EDGE_PIXELS),
    bytes: buildIntegerCases(1, MAX_IMAGE_BYTES),
    createdAt: INSTANT_CASES,
    uploadState: buildEnumCases(['queued', 'uploading', 'done', 'failed']),
    caption: makeOptional(buildTextCases(0, MAX_CAPTION_LENGTH)),
    order: makeOptional(ORDER_CASES),
  });
});
