import {assertFails} from '@firebase/rules-unit-testing';
import {ID_CASES, testFields} from './support/fieldTests.js';
import {CIRCLE_ID, INSTANT, OWNER} from './support/fixtures.js';
import {
  testNoTombstones,
  testOwnerWrites,
  testPrivateReads,
  testReservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';

function getId(userId, scope = CIRCLE_ID) {
  return `${userId}_${scope}`;
}

function buildMarker(userId) {
  return {userId, scope: CIRCLE_ID, readUntilMs: Date.parse(INSTANT)};
}

function createMarker(fields) {
  const marker = {...buildMarker(OWNER), ...fields};
  return createAs(OWNER, `readMarkers/${getId(OWNER, marker.scope)}`, marker);
}

describe('readMarkers', () => {
  const options = {collection: 'readMarkers', buildDocument: buildMarker, getId};
  testOwnerWrites(options);
  testPrivateReads(options);
  testNoTombstones(options);
  testReservedIds(options);

  testFields(createMarker, {
    scope: ID_CASES,
    // A server timestamp has microseconds, so its milliseconds can have a fraction.
    readUntilMs: {valid: [0, 1_800_000_000_000.25], invalid: [-1, INSTANT, undefined]},
  });

  test('rejects a scope that differs from the ID', () =>
    assertFails(
      createAs(OWNER, `readMarkers/${getId(OWNER, 'notifications')}`, buildMarker(OWNER)),
    ));
});
