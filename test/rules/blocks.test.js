import {assertFails} from '@firebase/rules-unit-testing';
import {getBlockId} from '../../functions/shared/collections.js';
import {MAX_NAME_LENGTH} from '../../functions/shared/limits.js';
import {
  BOOLEAN_CASES,
  buildTextCases,
  ID_CASES,
  INSTANT_CASES,
  testFields,
} from './support/fieldTests.js';
import {FORMER_MEMBER, INSTANT, MEMBER, OWNER} from './support/fixtures.js';
import {
  testNoTombstones,
  testOwnerWrites,
  testPrivateReads,
  testReservedIds,
} from './support/ownerTests.js';
import {createAs, listAs} from './support/requests.js';

function getId(userId) {
  return getBlockId(userId, FORMER_MEMBER);
}

function buildBlock(blockerId) {
  return {
    blockerId,
    blockedId: FORMER_MEMBER,
    blockedName: 'Sam',
    active: true,
    createdAt: INSTANT,
  };
}

function createBlock(fields) {
  const block = {...buildBlock(OWNER), ...fields};
  return createAs(OWNER, `blocks/${getBlockId(OWNER, block.blockedId)}`, block);
}

describe('blocks', () => {
  const options = {collection: 'blocks', buildDocument: buildBlock, getId};
  testOwnerWrites(options);
  testPrivateReads(options);
  testNoTombstones(options);
  testReservedIds(options);

  testFields(createBlock, {
    blockedId: ID_CASES,
    blockedName: buildTextCases(1, MAX_NAME_LENGTH),
    active: BOOLEAN_CASES,
    createdAt: INSTANT_CASES,
  });

  test('a user cannot block themselves', () => assertFails(createBlock({blockedId: OWNER})));

  test('rejects a blockedId that differs from the ID', () =>
    assertFails(createAs(OWNER, `blocks/${getBlockId(OWNER, MEMBER)}`, buildBlock(OWNER))));

  test('a user cannot list who has blocked them', () =>
    assertFails(listAs(OWNER, 'blocks', {blockedId: OWNER})));
});
