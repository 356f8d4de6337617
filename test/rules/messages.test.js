import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {limit, orderBy, serverTimestamp} from 'firebase/firestore';
import {buildTombstone} from '../../functions/shared/collections.js';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PIXELS,
  MAX_MESSAGE_LENGTH,
} from '../../functions/shared/limits.js';
import {testAccess} from './support/accessTests.js';
import {
  buildIntegerCases,
  buildTextCases,
  makeOptional,
  STORAGE_KEY_CASES,
  testFields,
} from './support/fieldTests.js';
import {
  ACTIVE_MEMBERS,
  BLOCKER,
  CIRCLE_ID,
  FORMER_MEMBER,
  INSTANT,
  MEMBER,
  OWNER,
  SECOND_CIRCLE_ID,
  STRANGER_CIRCLE_ID,
} from './support/fixtures.js';
import {testOwnerWrites, testTombstones, testUnreservedIds} from './support/ownerTests.js';
import {createAs, CURSOR_CONSTRAINTS, getStoredAs, listAs, replaceAs} from './support/requests.js';
import {testCircleGets} from './support/sharingTests.js';

const PATH = 'messages/message1';
const CIRCLE_FILTER = {circleId: CIRCLE_ID};

function buildMessage(senderId) {
  return {senderId, circleId: CIRCLE_ID, text: 'On my way', sentAt: serverTimestamp()};
}

function createMessage(fields) {
  return createAs(OWNER, PATH, {...buildMessage(OWNER), ...fields});
}

function buildMessageTombstone(senderId) {
  return buildTombstone('messages', buildMessage(senderId));
}

describe('messages', () => {
  const options = {collection: 'messages', buildDocument: buildMessage, isEditable: false};
  testOwnerWrites(options);
  testTombstones(options);
  testUnreservedIds(options);
  testCircleGets(PATH, buildMessage(OWNER));

  testAccess('send', ACTIVE_MEMBERS, caller => createAs(caller, PATH, buildMessage(caller)));
  testAccess("list the circle's messages", ACTIVE_MEMBERS, caller =>
    listAs(caller, 'messages', CIRCLE_FILTER, CURSOR_CONSTRAINTS),
  );

  test('a member can list the latest page', () =>
    assertSucceeds(
      listAs(MEMBER, 'messages', CIRCLE_FILTER, [orderBy('updatedAt', 'desc'), limit(50)]),
    ));

  test("a blocker can list the circle's messages", () =>
    assertSucceeds(listAs(BLOCKER, 'messages', CIRCLE_FILTER)));

  test('a member cannot list the whole collection', () =>
    assertFails(listAs(MEMBER, 'messages', {})));

  test.each([SECOND_CIRCLE_ID, undefined])('a delete cannot change circleId to %s', circleId =>
    assertFails(
      replaceAs(OWNER, PATH, buildMessage(OWNER), {...buildMessageTombstone(OWNER), circleId}),
    ),
  );

  describe('of a former member', () => {
    const message = buildMessage(FORMER_MEMBER);
    const tombstone = buildMessageTombstone(FORMER_MEMBER);

    test('they can get it', () => assertSucceeds(getStoredAs(FORMER_MEMBER, PATH, message)));

    test('they can delete it', () =>
      assertSucceeds(replaceAs(FORMER_MEMBER, PATH, message, tombstone)));

    test('they cannot add a tombstone to the chat', () =>
      assertFails(createAs(FORMER_MEMBER, PATH, tombstone)));
  });

  describe('with text only', () => {
    testFields(createMessage, {
      text: buildTextCases(1, MAX_MESSAGE_LENGTH),
      circleId: {valid: [SECOND_CIRCLE_ID], invalid: [STRANGER_CIRCLE_ID, undefined]},
      sentAt: {valid: [], invalid: [new Date(INSTANT), undefined]},
    });
  });

  describe('with an image', () => {
    testFields(fields => createMessage({text: null, mediaKey: `${OWNER}/image1.jpg`, ...fields}), {
      text: makeOptional(buildTextCases(0, MAX_MESSAGE_LENGTH)),
      mediaKey: STORAGE_KEY_CASES,
      thumbnailKey: makeOptional(STORAGE_KEY_CASES),
      width: makeOptional(buildIntegerCases(1, MAX_IMAGE_EDGE_PIXELS)),
      height: makeOptional(buildIntegerCases(1, MAX_IMAGE_EDGE_PIXELS)),
      bytes: makeOptional(buildIntegerCases(1, MAX_IMAGE_BYTES)),
    });
  });
});
