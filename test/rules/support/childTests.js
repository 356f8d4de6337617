import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  buildTombstone,
  OWNER_FIELDS,
  READER_QUERY_FIELDS,
} from '../../../functions/shared/collections.js';
import {testAccess} from './accessTests.js';
import {seedDocument} from './environment.js';
import {ACTIVE_MEMBERS, BLOCKER, FORMER_MEMBER, MEMBER, OWNER, PRIVATE} from './fixtures.js';
import {
  countAs,
  createAs,
  CURSOR_CONSTRAINTS,
  getStoredAs,
  listAs,
  replaceAs,
  updateAs,
} from './requests.js';
import {BOUND_AND_PRIVATE, BOUND_AND_SHARED, testCircleGets} from './sharingTests.js';

/** Tests a collection whose readers and writers follow from a list or album in `parentCollection`. */
export function testChildren({collection, parentCollection, buildDocument}) {
  const path = `${collection}/child1`;
  const parentField = READER_QUERY_FIELDS[collection];
  const parentFilter = {[parentField]: 'parent1'};

  function seedParent(ownerId, fields, id = 'parent1') {
    return seedDocument(`${parentCollection}/${id}`, {
      [OWNER_FIELDS[parentCollection]]: ownerId,
      ...fields,
    });
  }

  function buildChild(userId) {
    return {...buildDocument(userId), ...parentFilter};
  }

  function listChildrenAs(caller) {
    return listAs(caller, collection, parentFilter, CURSOR_CONSTRAINTS);
  }

  function addChildAs(caller) {
    return createAs(caller, path, buildChild(caller));
  }

  function deleteChildAs(caller, tombstoneChanges = {}) {
    const child = buildChild(caller);
    return replaceAs(caller, path, child, {
      ...buildTombstone(collection, child),
      ...tombstoneChanges,
    });
  }

  describe('in a shared parent', () => {
    beforeAll(() => seedParent(OWNER, BOUND_AND_SHARED));

    testCircleGets(path, buildChild(OWNER));
    testAccess('list the children', ACTIVE_MEMBERS, listChildrenAs);
    testAccess('add a child', ACTIVE_MEMBERS, addChildAs);
    testAccess("list a member's children in every parent", [MEMBER], caller =>
      listAs(caller, collection, {[OWNER_FIELDS[collection]]: MEMBER}, CURSOR_CONSTRAINTS),
    );

    test('a member can count the children', () =>
      assertSucceeds(countAs(MEMBER, collection, parentFilter, CURSOR_CONSTRAINTS)));

    test('a blocker can list the children', () => assertSucceeds(listChildrenAs(BLOCKER)));

    test('a member cannot list the whole collection', () =>
      assertFails(listAs(MEMBER, collection, {})));

    test('a member receives a tombstone that has no owner', async () => {
      await seedDocument(`${collection}/purged1`, {...parentFilter, deleted: true});

      const snapshot = await listChildrenAs(MEMBER);

      expect(snapshot.docs.map(({id}) => id)).toContain('purged1');
    });

    test('a former member can delete their child', () =>
      assertSucceeds(deleteChildAs(FORMER_MEMBER)));

    test('a former member cannot edit their child', () =>
      assertFails(updateAs(FORMER_MEMBER, path, buildChild(FORMER_MEMBER), {})));

    test('a child cannot move to another parent', async () => {
      await seedParent(OWNER, PRIVATE, 'parent2');

      await assertFails(updateAs(OWNER, path, buildChild(OWNER), {[parentField]: 'parent2'}));
    });

    test.each(['parent2', undefined])('a delete cannot change the parent ID to %s', parentId =>
      assertFails(deleteChildAs(OWNER, {[parentField]: parentId})),
    );

    test('a new tombstone needs a parent ID', () => {
      const tombstone = buildTombstone(collection, buildChild(OWNER));

      return assertFails(createAs(OWNER, path, {...tombstone, [parentField]: undefined}));
    });
  });

  describe('in a parent that was never shared', () => {
    beforeAll(() => seedParent(OWNER, PRIVATE));

    testAccess("get the owner's child", [OWNER], caller =>
      getStoredAs(caller, path, buildChild(OWNER)),
    );
    testAccess('add a child', [OWNER], addChildAs);

    test('a member cannot list the children', () => assertFails(listChildrenAs(MEMBER)));
  });

  describe('in a parent that became private', () => {
    beforeAll(() => seedParent(OWNER, BOUND_AND_PRIVATE));

    testAccess("get the owner's child", [OWNER], caller =>
      getStoredAs(caller, path, buildChild(OWNER)),
    );
    testAccess('list the children', [OWNER], listChildrenAs);
    testAccess('add a child', [OWNER], addChildAs);

    test('a member can get their own child', () =>
      assertSucceeds(getStoredAs(MEMBER, path, buildChild(MEMBER))));

    test('a member can delete their own child', () => assertSucceeds(deleteChildAs(MEMBER)));

    test('a member cannot edit their own child', () =>
      assertFails(updateAs(MEMBER, path, buildChild(MEMBER), {})));
  });

  describe("in a former member's shared parent", () => {
    beforeAll(() => seedParent(FORMER_MEMBER, BOUND_AND_SHARED));

    testAccess('list the children', ACTIVE_MEMBERS, listChildrenAs);
    testAccess('add a child', ACTIVE_MEMBERS, addChildAs);
  });

  describe("in a former member's parent that became private", () => {
    beforeAll(() => seedParent(FORMER_MEMBER, BOUND_AND_PRIVATE));

    test('they can add a child', () => assertSucceeds(addChildAs(FORMER_MEMBER)));

    test("they cannot get a member's child", () =>
      assertFails(getStoredAs(FORMER_MEMBER, path, buildChild(MEMBER))));

    test('they cannot list the children', () => assertFails(listChildrenAs(FORMER_MEMBER)));
  });

  describe("in a blocker's shared parent", () => {
    beforeAll(() => seedParent(BLOCKER, BOUND_AND_SHARED));

    test('the blocked member can add a child', () => assertSucceeds(addChildAs(OWNER)));
  });

  describe('in a deleted parent', () => {
    beforeAll(() => seedParent(OWNER, {deleted: true}));

    test('a member can delete their own child', () => assertSucceeds(deleteChildAs(MEMBER)));

    test('a member cannot list the children', () => assertFails(listChildrenAs(MEMBER)));

    test('the owner cannot add a child', () => assertFails(addChildAs(OWNER)));
  });

  test('rejects a child of a missing parent', () =>
    assertFails(createAs(OWNER, path, {...buildChild(OWNER), [parentField]: 'missing'})));
}
