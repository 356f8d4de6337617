// Tests for the collections that have `visibility` and `circleId`. `buildDocument(userId)` returns a private document.
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {buildTombstone, getSharingFields} from '../../../functions/shared/collections.js';
import {testAccess} from './accessTests.js';
import {ID_CASES, makeOptional, testFields} from './fieldTests.js';
import {
  ACTIVE_MEMBERS,
  BLOCKER,
  CIRCLE_ID,
  FORMER_BLOCKER,
  FORMER_MEMBER,
  MEMBER,
  OWNER,
  PRIVATE,
  SECOND_CIRCLE_ID,
  SHARED,
} from './fixtures.js';
import {createAs, getStoredAs, listAs, replaceAs, updateAs} from './requests.js';

export const BOUND_AND_SHARED = {...SHARED, boundCircleId: CIRCLE_ID};
export const BOUND_AND_PRIVATE = {...PRIVATE, boundCircleId: CIRCLE_ID};

/** For a `document` of `OWNER` that the circle can read. */
export function testCircleGets(path, document) {
  testAccess('get', ACTIVE_MEMBERS, caller => getStoredAs(caller, path, document));

  test("a blocker cannot get the blocked member's document", () =>
    assertFails(getStoredAs(BLOCKER, path, document)));

  test('a blocker can get the document after unblocking', () =>
    assertSucceeds(getStoredAs(FORMER_BLOCKER, path, document)));
}

export function testSharedQueries(collection) {
  testAccess("list the circle's shared documents", ACTIVE_MEMBERS, caller =>
    listAs(caller, collection, SHARED),
  );

  test("a blocker can list the circle's shared documents", () =>
    assertSucceeds(listAs(BLOCKER, collection, SHARED)));

  test('a member cannot list by circleId without visibility', () =>
    assertFails(listAs(MEMBER, collection, {circleId: CIRCLE_ID})));

  test('a member cannot list by visibility without circleId', () =>
    assertFails(listAs(MEMBER, collection, {visibility: 'circle'})));
}

export function testSharing({collection, buildDocument, sharedFields = SHARED}) {
  const path = `${collection}/document1`;

  function buildSharedDocument(userId) {
    return {...buildDocument(userId), ...sharedFields};
  }

  describe('shared', () => {
    testCircleGets(path, buildSharedDocument(OWNER));
    testSharedQueries(collection);
    testAccess('create their own document in the circle', ACTIVE_MEMBERS, caller =>
      createAs(caller, path, buildSharedDocument(caller)),
    );

    test('the owner can share a private document', () =>
      assertSucceeds(updateAs(OWNER, path, buildDocument(OWNER), sharedFields)));

    test('the owner can make a shared document private', () =>
      assertSucceeds(updateAs(OWNER, path, buildSharedDocument(OWNER), PRIVATE)));

    test('a member cannot edit', () =>
      assertFails(updateAs(MEMBER, path, buildSharedDocument(OWNER), {title: 'Edited'})));

    test("the blocked member can get the blocker's document", () =>
      assertSucceeds(getStoredAs(OWNER, path, buildSharedDocument(BLOCKER))));

    test.each([
      {visibility: 'private', circleId: CIRCLE_ID},
      {visibility: 'circle', circleId: null},
      {visibility: 'public', circleId: CIRCLE_ID},
    ])('rejects visibility $visibility with circleId $circleId', fields =>
      assertFails(createAs(OWNER, path, {...buildSharedDocument(OWNER), ...fields})),
    );
  });

  describe('shared by a former member', () => {
    const document = buildSharedDocument(FORMER_MEMBER);

    test('the circle can still get it', () => assertSucceeds(getStoredAs(MEMBER, path, document)));

    test('they can get it', () => assertSucceeds(getStoredAs(FORMER_MEMBER, path, document)));

    test('they can make it private', () =>
      assertSucceeds(updateAs(FORMER_MEMBER, path, document, PRIVATE)));

    test('they can delete it', () =>
      assertSucceeds(
        replaceAs(FORMER_MEMBER, path, document, buildTombstone(collection, document)),
      ));

    test('they cannot edit it', () =>
      assertFails(updateAs(FORMER_MEMBER, path, document, {title: 'Edited'})));
  });
}

export function testBoundCircle({collection, buildDocument}) {
  const path = `${collection}/document1`;
  const unboundDocument = buildDocument(OWNER);
  const boundDocument = {...unboundDocument, ...BOUND_AND_PRIVATE};
  const secondCircleFields = getSharingFields(SECOND_CIRCLE_ID);

  describe('bound circle', () => {
    testFields(fields => createAs(OWNER, path, {...unboundDocument, ...fields}), {
      boundCircleId: makeOptional(ID_CASES),
    });

    test('rejects sharing without boundCircleId', () =>
      assertFails(updateAs(OWNER, path, unboundDocument, SHARED)));

    test('accepts sharing with the bound circle again', () =>
      assertSucceeds(updateAs(OWNER, path, boundDocument, SHARED)));

    test('rejects sharing with another circle', () =>
      assertFails(updateAs(OWNER, path, boundDocument, secondCircleFields)));

    test.each([SECOND_CIRCLE_ID, null, undefined])(
      'rejects changing boundCircleId to %s',
      boundCircleId => assertFails(updateAs(OWNER, path, boundDocument, {boundCircleId})),
    );
  });
}
