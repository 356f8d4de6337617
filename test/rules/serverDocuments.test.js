import {assertFails} from '@firebase/rules-unit-testing';
import {testAccess, testServerOnlyWrites} from './support/accessTests.js';
import {CIRCLE_ID, MEMBER, OWNER, PENDING_ACCOUNT} from './support/fixtures.js';
import {testPrivateReads} from './support/ownerTests.js';
import {getStoredAs, listAs} from './support/requests.js';

describe('notifications', () => {
  const path = 'notifications/notification1';
  const notification = {userId: OWNER, type: 'message', actorId: MEMBER, circleId: CIRCLE_ID};

  testPrivateReads({
    collection: 'notifications',
    ownerField: 'userId',
    buildDocument: userId => ({...notification, userId}),
  });
  testServerOnlyWrites(path, notification, {type: 'request'});
});

describe('exportJobs', () => {
  describe.each(['exportJobs/job1', 'exportJobs/job1/pages/page1'])('%s', path => {
    testAccess('get', [OWNER], caller => getStoredAs(caller, path, {userId: OWNER}));
    testServerOnlyWrites(path, {userId: OWNER}, {state: 'ready'});

    test('a pending account cannot get its own export', () =>
      assertFails(getStoredAs(PENDING_ACCOUNT, path, {userId: PENDING_ACCOUNT})));
  });

  testAccess('list', [], caller => listAs(caller, 'exportJobs', {userId: OWNER}));
});

describe.each([
  'pendingDepartures',
  'pendingUploads',
  'signInCodes',
  'rateLimits',
  'unknownCollection',
])('%s', collection => {
  const path = `${collection}/${OWNER}`;
  const document = {userId: OWNER, count: 5};

  testAccess('get', [], caller => getStoredAs(caller, path, document));
  testAccess('list', [], caller => listAs(caller, collection, {userId: OWNER}));
  testServerOnlyWrites(path, document, {count: 0});
});
