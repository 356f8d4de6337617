import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {testAccess, testServerOnlyWrites} from './support/accessTests.js';
import {
  ACTIVE_MEMBERS,
  BLOCKER,
  CIRCLE_ID,
  INSTANT,
  LATER_INSTANT,
  MEMBER,
  OWNER,
} from './support/fixtures.js';
import {CURSOR_CONSTRAINTS, listAs, listGroupAs} from './support/requests.js';
import {testCircleGets} from './support/sharingTests.js';

const REQUEST_PATH = 'planRequests/request1';
const CIRCLE_FILTER = {circleId: CIRCLE_ID};

function testGroupQueries(collectionId) {
  testAccess("list the circle's collection group", ACTIVE_MEMBERS, caller =>
    listGroupAs(caller, collectionId, CIRCLE_FILTER, CURSOR_CONSTRAINTS),
  );

  test('a member cannot list the whole collection group', () =>
    assertFails(listGroupAs(MEMBER, collectionId, {})));
}

describe('planRequests', () => {
  const request = {
    circleId: CIRCLE_ID,
    creatorId: OWNER,
    title: 'Dinner',
    inviteeIds: [MEMBER],
    state: 'open',
  };

  testCircleGets(REQUEST_PATH, request);
  testAccess("list the circle's requests", ACTIVE_MEMBERS, caller =>
    listAs(caller, 'planRequests', CIRCLE_FILTER, CURSOR_CONSTRAINTS),
  );
  testServerOnlyWrites(REQUEST_PATH, request, {state: 'confirmed'});

  test("a blocker can list the circle's requests", () =>
    assertSucceeds(listAs(BLOCKER, 'planRequests', CIRCLE_FILTER)));

  test('a member cannot list the whole collection', () =>
    assertFails(listAs(MEMBER, 'planRequests', {})));
});

describe('proposals', () => {
  const path = `${REQUEST_PATH}/proposals/proposal1`;
  const proposal = {requestId: 'request1', circleId: CIRCLE_ID, authorId: OWNER, start: INSTANT};

  testCircleGets(path, proposal);
  testGroupQueries('proposals');
  testServerOnlyWrites(path, proposal, {start: LATER_INSTANT});
});

describe('responses', () => {
  const path = `${REQUEST_PATH}/responses/proposal1_${OWNER}`;
  const response = {requestId: 'request1', circleId: CIRCLE_ID, userId: OWNER, answer: 'decline'};

  testCircleGets(path, response);
  testGroupQueries('responses');
  testServerOnlyWrites(path, response, {answer: 'confirm'});
});
