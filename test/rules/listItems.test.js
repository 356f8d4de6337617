import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {MAX_LIST_ITEM_LENGTH} from '../../functions/shared/limits.js';
import {testChildren} from './support/childTests.js';
import {seedDocument} from './support/environment.js';
import {
  BOOLEAN_CASES,
  buildTextCases,
  DATE_CASES,
  makeOptional,
  ORDER_CASES,
  testFields,
} from './support/fieldTests.js';
import {BLOCKER, FORMER_MEMBER, MEMBER, OWNER, STRANGER} from './support/fixtures.js';
import {testOwnerWrites, testTombstones, testUnreservedIds} from './support/ownerTests.js';
import {createAs, updateAs} from './support/requests.js';
import {BOUND_AND_PRIVATE, BOUND_AND_SHARED} from './support/sharingTests.js';

const PATH = 'listItems/item1';

function buildListItem(userId) {
  return {userId, listId: 'sharedList', text: 'Milk', done: false, order: 1};
}

function createListItem(fields) {
  return createAs(OWNER, PATH, {...buildListItem(OWNER), ...fields});
}

describe('listItems', () => {
  beforeAll(async () => {
    await seedDocument('lists/sharedList', {userId: OWNER, ...BOUND_AND_SHARED});
    await seedDocument('lists/privateList', {userId: OWNER, ...BOUND_AND_PRIVATE});
  });

  const options = {
    collection: 'listItems',
    parentCollection: 'lists',
    buildDocument: buildListItem,
  };
  testOwnerWrites(options);
  testTombstones(options);
  testUnreservedIds(options);
  testChildren(options);

  testFields(createListItem, {
    text: buildTextCases(1, MAX_LIST_ITEM_LENGTH),
    done: BOOLEAN_CASES,
    order: ORDER_CASES,
    assigneeId: makeOptional({
      valid: [OWNER, MEMBER, BLOCKER],
      invalid: [FORMER_MEMBER, STRANGER, 1],
    }),
    dueAt: makeOptional(DATE_CASES),
  });

  test('an item of a private list can be assigned to its owner', () =>
    assertSucceeds(createListItem({listId: 'privateList', assigneeId: OWNER})));

  test('an item of a private list cannot be assigned to a member', () =>
    assertFails(createListItem({listId: 'privateList', assigneeId: MEMBER})));

  test('an item stays editable after its assignee has left', () => {
    const item = {...buildListItem(OWNER), assigneeId: FORMER_MEMBER};

    return assertSucceeds(updateAs(OWNER, PATH, item, {done: true}));
  });

  test('an item cannot be reassigned to a former member', () => {
    const item = {...buildListItem(OWNER), assigneeId: MEMBER};

    return assertFails(updateAs(OWNER, PATH, item, {assigneeId: FORMER_MEMBER}));
  });

  test("the list's owner cannot tick a member's item directly", () =>
    assertFails(updateAs(OWNER, PATH, buildListItem(MEMBER), {done: true})));
});
