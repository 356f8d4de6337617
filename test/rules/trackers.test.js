import {assertFails} from '@firebase/rules-unit-testing';
import {COLOR_NAMES} from '../../functions/shared/fieldSchemas.js';
import {
  MAX_NAME_LENGTH,
  MAX_TRACKER_UNIT_LENGTH,
  MAX_TRACKER_VALUE,
} from '../../functions/shared/limits.js';
import {
  BOOLEAN_CASES,
  buildEnumCases,
  buildNumberCases,
  buildTextCases,
  INSTANT_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {INSTANT, OWNER} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs, updateAs} from './support/requests.js';

const PATH = 'trackers/tracker1';

function buildTracker(userId) {
  return {
    userId,
    name: 'Water',
    kind: 'count',
    period: 'day',
    icon: 'beaker',
    color: 'blue',
    archived: false,
    createdAt: INSTANT,
  };
}

describe('trackers', () => {
  const options = {collection: 'trackers', buildDocument: buildTracker};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);

  testFields(fields => createAs(OWNER, PATH, {...buildTracker(OWNER), ...fields}), {
    name: buildTextCases(1, MAX_NAME_LENGTH),
    kind: buildEnumCases(['count', 'yesno', 'scale', 'number']),
    unit: makeOptional(buildTextCases(0, MAX_TRACKER_UNIT_LENGTH)),
    target: makeOptional(buildNumberCases(-MAX_TRACKER_VALUE, MAX_TRACKER_VALUE)),
    period: buildEnumCases(['day', 'week']),
    icon: buildTextCases(0, 20),
    color: buildEnumCases(COLOR_NAMES),
    archived: BOOLEAN_CASES,
    createdAt: INSTANT_CASES,
  });

  test('the kind cannot change', () =>
    assertFails(updateAs(OWNER, PATH, buildTracker(OWNER), {kind: 'scale'})));
});
