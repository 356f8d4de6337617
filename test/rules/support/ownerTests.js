// Tests that hold for several collections. `buildDocument(userId)` returns a valid document of that user.
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {buildTombstone, OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {MAX_ID_LENGTH} from '../../../functions/shared/limits.js';
import {testAccess} from './accessTests.js';
import {testFields} from './fieldTests.js';
import {ACTIVE_ACCOUNTS, INSTANT, MEMBER, OWNER, PENDING_ACCOUNT} from './fixtures.js';
import {
  countAs,
  createAs,
  CURSOR_CONSTRAINTS,
  getMissingAs,
  getStoredAs,
  hardDeleteAs,
  listAs,
  replaceAs,
  updateAs,
} from './requests.js';

export const SYNC_FIELD_CASES = {
  updatedAt: {valid: [], invalid: [new Date(INSTANT), undefined]},
  fieldUpdatedAt: {valid: [{[`exceptions/${INSTANT}`]: 1}], invalid: [['title']]},
  unknownField: {valid: [], invalid: [true]},
};

/** `getId(userId)` is for a collection whose IDs contain their owner's. */
export function testOwnerWrites({
  collection,
  buildDocument,
  getId = () => 'document1',
  isEditable = true,
}) {
  const path = `${collection}/${getId(OWNER)}`;
  const pendingAccountPath = `${collection}/${getId(PENDING_ACCOUNT)}`;
  const document = buildDocument(OWNER);

  describe('owner writes', () => {
    testAccess("create the owner's document", [OWNER], caller => createAs(caller, path, document));
    testAccess('update', isEditable ? [OWNER] : [], caller => updateAs(caller, path, document, {}));
    testAccess('hard-delete', [], caller => hardDeleteAs(caller, path, document));

    test('a member cannot overwrite the document with their own', () =>
      assertFails(replaceAs(MEMBER, path, document, buildDocument(MEMBER))));

    test('the owner cannot change the owner field', () =>
      assertFails(updateAs(OWNER, path, document, {[OWNER_FIELDS[collection]]: MEMBER})));

    test('a pending account cannot create its own document', () =>
      assertFails(createAs(PENDING_ACCOUNT, pendingAccountPath, buildDocument(PENDING_ACCOUNT))));

    test('a pending account cannot update its own document', () =>
      assertFails(
        updateAs(PENDING_ACCOUNT, pendingAccountPath, buildDocument(PENDING_ACCOUNT), {}),
      ));

    testFields(fields => createAs(OWNER, path, {...document, ...fields}), SYNC_FIELD_CASES);
  });
}

export function testPrivateReads({
  collection,
  buildDocument,
  getId = () => 'document1',
  ownerField = OWNER_FIELDS[collection],
}) {
  describe('private reads', () => {
    testAccess('get', [OWNER], caller =>
      getStoredAs(caller, `${collection}/${getId(OWNER)}`, buildDocument(OWNER)),
    );
    testAccess("list the owner's documents", [OWNER], caller =>
      listAs(caller, collection, {[ownerField]: OWNER}, CURSOR_CONSTRAINTS),
    );

    test('the owner can count their documents', () =>
      assertSucceeds(countAs(OWNER, collection, {[ownerField]: OWNER}, CURSOR_CONSTRAINTS)));

    test('a user cannot list the whole collection', () =>
      assertFails(listAs(OWNER, collection, {})));

    test('a pending account cannot list its own documents', () =>
      assertFails(listAs(PENDING_ACCOUNT, collection, {[ownerField]: PENDING_ACCOUNT})));
  });
}

export function testTombstones({collection, buildDocument}) {
  const path = `${collection}/document1`;
  const document = buildDocument(OWNER);
  const tombstone = buildTombstone(collection, document);

  describe('tombstones', () => {
    testAccess('delete', [OWNER], caller => replaceAs(caller, path, document, tombstone));

    test('the owner can delete a document that never reached the server', () =>
      assertSucceeds(createAs(OWNER, path, tombstone)));

    test('the owner can get a tombstone', () =>
      assertSucceeds(getStoredAs(OWNER, path, tombstone)));

    test('a member cannot overwrite the document with their own tombstone', () =>
      assertFails(
        replaceAs(MEMBER, path, document, buildTombstone(collection, buildDocument(MEMBER))),
      ));

    test('a tombstone cannot keep the content', () =>
      assertFails(updateAs(OWNER, path, document, {deleted: true})));

    test('a tombstone cannot have deleted: false', () =>
      assertFails(replaceAs(OWNER, path, document, {...tombstone, deleted: false})));

    test('a deleted document cannot be restored', () =>
      assertFails(replaceAs(OWNER, path, tombstone, document)));

    test('a tombstone cannot be rewritten', () =>
      assertFails(updateAs(OWNER, path, tombstone, {})));
  });
}

/** For a collection in which the client chooses the ID. */
export function testUnreservedIds({collection, buildDocument}) {
  function createWithId(id) {
    return createAs(OWNER, `${collection}/${id}`, buildDocument(OWNER));
  }

  describe('unreserved IDs', () => {
    testAccess('get a missing document', ACTIVE_ACCOUNTS, caller =>
      getMissingAs(caller, `${collection}/document1`),
    );

    test('accepts a derived ID of the maximum length', () =>
      assertSucceeds(createWithId('Copy-1'.padEnd(MAX_ID_LENGTH, 'a'))));

    test('rejects an ID past the maximum length', () =>
      assertFails(createWithId('a'.repeat(MAX_ID_LENGTH + 1))));

    test('rejects an ID with an underscore', () => assertFails(createWithId('document_1')));
  });
}

/** For a collection in which `getId(userId)` belongs to that user, and its existence is private. */
export function testReservedIds({collection, buildDocument, getId}) {
  const path = `${collection}/${getId(OWNER)}`;

  describe('reserved IDs', () => {
    testAccess("get the owner's missing document", [OWNER], caller => getMissingAs(caller, path));

    test('a pending account cannot get its own missing document', () =>
      assertFails(getMissingAs(PENDING_ACCOUNT, `${collection}/${getId(PENDING_ACCOUNT)}`)));

    test("a member cannot create a document with the owner's ID", () =>
      assertFails(createAs(MEMBER, path, buildDocument(MEMBER))));

    test("a member cannot create a tombstone with the owner's ID", () =>
      assertFails(createAs(MEMBER, path, buildTombstone(collection, buildDocument(MEMBER)))));
  });
}

/** For a collection whose IDs are used again, which a tombstone would prevent. */
export function testNoTombstones({collection, buildDocument, getId}) {
  const path = `${collection}/${getId(OWNER)}`;
  const document = buildDocument(OWNER);

  test('rejects a tombstone', () =>
    assertFails(replaceAs(OWNER, path, document, buildTombstone(collection, document))));
}
