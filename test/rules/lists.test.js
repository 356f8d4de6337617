import {MAX_TITLE_LENGTH} from '../../functions/shared/limits.js';
import {buildEnumCases, buildTextCases, testFields} from './support/fieldTests.js';
import {OWNER, PRIVATE} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';
import {BOUND_AND_SHARED, testBoundCircle, testSharing} from './support/sharingTests.js';

function buildList(userId) {
  return {userId, ...PRIVATE, type: 'checklist', title: 'Groceries'};
}

describe('lists', () => {
  const options = {collection: 'lists', buildDocument: buildList, sharedFields: BOUND_AND_SHARED};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);
  testSharing(options);
  testBoundCircle(options);

  testFields(fields => createAs(OWNER, 'lists/list1', {...buildList(OWNER), ...fields}), {
    type: buildEnumCases(['checklist', 'packing', 'tasks']),
    title: buildTextCases(1, MAX_TITLE_LENGTH),
  });
});
