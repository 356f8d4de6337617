import {assertFails} from '@firebase/rules-unit-testing';
import {buildTextCases, ID_CASES, makeOptional, testFields} from './support/fieldTests.js';
import {OWNER} from './support/fixtures.js';
import {
  testNoTombstones,
  testOwnerWrites,
  testPrivateReads,
  testReservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';

const DEVICE_DETAIL_CASES = buildTextCases(0, 128);

function getId(userId, installationId = 'installation1') {
  return `${userId}_${installationId}`;
}

function buildRegistration(userId) {
  return {
    userId,
    installationId: 'installation1',
    token: 'token1',
    systemName: 'iOS',
    model: 'iPhone 16',
    appVersion: '1.0.0',
  };
}

function createRegistration(fields) {
  const registration = {...buildRegistration(OWNER), ...fields};
  return createAs(
    OWNER,
    `pushRegistrations/${getId(OWNER, registration.installationId)}`,
    registration,
  );
}

describe('pushRegistrations', () => {
  const options = {collection: 'pushRegistrations', buildDocument: buildRegistration, getId};
  testOwnerWrites(options);
  testPrivateReads(options);
  testNoTombstones(options);
  testReservedIds(options);

  testFields(createRegistration, {
    installationId: ID_CASES,
    token: makeOptional(buildTextCases(0, 4096)),
    systemName: DEVICE_DETAIL_CASES,
    model: DEVICE_DETAIL_CASES,
    appVersion: DEVICE_DETAIL_CASES,
  });

  test('rejects an installationId that differs from the ID', () =>
    assertFails(
      createAs(
        OWNER,
        `pushRegistrations/${getId(OWNER, 'installation2')}`,
        buildRegistration(OWNER),
      ),
    ));
});
