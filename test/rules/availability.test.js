import {assertFails} from '@firebase/rules-unit-testing';
import {MAX_BUSY_INTERVALS} from '../../functions/shared/limits.js';
import {testAccess} from './support/accessTests.js';
import {buildListCases, INSTANT_CASES, makeOptional, testFields} from './support/fieldTests.js';
import {
  ACTIVE_ACCOUNTS,
  ACTIVE_MEMBERS,
  CIRCLE_ID,
  FORMER_MEMBER,
  INSTANT,
  LATER_INSTANT,
  OWNER,
  PRIVATE,
  SECOND_CIRCLE_ID,
  SHARED,
} from './support/fixtures.js';
import {
  testNoTombstones,
  testOwnerWrites,
  testPrivateReads,
  testReservedIds,
} from './support/ownerTests.js';
import {createAs, replaceAs} from './support/requests.js';
import {testCircleGets, testSharedQueries} from './support/sharingTests.js';

const BUSY_INTERVAL = {start: INSTANT, end: LATER_INSTANT};

function getId(userId) {
  return `${CIRCLE_ID}_${userId}`;
}

function getPath(userId) {
  return `availability/${getId(userId)}`;
}

function buildDisabledAvailability(userId) {
  return {userId, ...PRIVATE, busyIntervals: []};
}

function buildEnabledAvailability(userId) {
  return {userId, ...SHARED, busyIntervals: [BUSY_INTERVAL]};
}

function createAvailability(fields) {
  return createAs(OWNER, getPath(OWNER), {...buildEnabledAvailability(OWNER), ...fields});
}

describe('availability', () => {
  const options = {collection: 'availability', buildDocument: buildDisabledAvailability, getId};
  testOwnerWrites(options);
  testPrivateReads(options);
  testNoTombstones(options);
  testReservedIds(options);

  describe('shared', () => {
    testCircleGets(getPath(OWNER), buildEnabledAvailability(OWNER));
    testSharedQueries('availability');
  });

  testAccess('share their availability', ACTIVE_MEMBERS, caller =>
    createAs(caller, getPath(caller), buildEnabledAvailability(caller)),
  );
  testAccess('stop sharing their availability', ACTIVE_ACCOUNTS, caller =>
    replaceAs(
      caller,
      getPath(caller),
      buildEnabledAvailability(caller),
      buildDisabledAvailability(caller),
    ),
  );

  testFields(createAvailability, {
    circleId: {valid: [CIRCLE_ID], invalid: [SECOND_CIRCLE_ID, null]},
    busyIntervals: buildListCases(BUSY_INTERVAL, MAX_BUSY_INTERVALS),
    rangeEnd: makeOptional(INSTANT_CASES),
    computedAt: makeOptional(INSTANT_CASES),
  });

  test('rejects a private document that has intervals', () =>
    assertFails(createAvailability(PRIVATE)));

  test('a former member cannot share an empty availability', () => {
    const availability = {...buildEnabledAvailability(FORMER_MEMBER), busyIntervals: []};

    return assertFails(createAs(FORMER_MEMBER, getPath(FORMER_MEMBER), availability));
  });
});
