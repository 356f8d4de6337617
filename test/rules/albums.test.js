import {MAX_TITLE_LENGTH} from '../../functions/shared/limits.js';
import {
  buildEnumCases,
  buildTextCases,
  ID_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {OWNER, PRIVATE} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';
import {BOUND_AND_SHARED, testBoundCircle, testSharing} from './support/sharingTests.js';

function buildAlbum(ownerId) {
  return {ownerId, ...PRIVATE, kind: 'album', title: 'Summer'};
}

describe('albums', () => {
  const options = {collection: 'albums', buildDocument: buildAlbum, sharedFields: BOUND_AND_SHARED};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);
  testSharing(options);
  testBoundCircle(options);

  testFields(fields => createAs(OWNER, 'albums/album1', {...buildAlbum(OWNER), ...fields}), {
    kind: buildEnumCases(['album', 'collection']),
    title: buildTextCases(1, MAX_TITLE_LENGTH),
    coverItemId: makeOptional(ID_CASES),
  });
});
