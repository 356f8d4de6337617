import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getMembershipId} from '../../functions/shared/collections.js';
import {COLOR_NAMES} from '../../functions/shared/fieldSchemas.js';
import {MAX_NAME_LENGTH, MAX_REMINDER_OFFSET_MINUTES} from '../../functions/shared/limits.js';
import {testAccess, testServerOnlyWrites} from './support/accessTests.js';
import {seedDocument} from './support/environment.js';
import {
  buildEnumCases,
  buildIntegerCases,
  buildTextCases,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {
  ACTIVE_ACCOUNTS,
  ACTIVE_MEMBERS,
  BLOCKER,
  CIRCLE_ID,
  FORMER_MEMBER,
  INSTANT,
  LATER_INSTANT,
  MEMBER,
  OWNER,
} from './support/fixtures.js';
import {SYNC_FIELD_CASES} from './support/ownerTests.js';
import {
  createAs,
  getAs,
  getMissingAs,
  getStoredAs,
  hardDeleteAs,
  listAs,
  updateAs,
} from './support/requests.js';

const CIRCLE_PATH = `circles/${CIRCLE_ID}`;
const CIRCLE = {
  ownerId: OWNER,
  memberCount: 5,
  createdAt: new Date(INSTANT),
  name: 'Cabin crew',
  color: 'teal',
  icon: 'fire',
  defaultDurationMinutes: 120,
};

describe('circles', () => {
  testAccess('get', ACTIVE_MEMBERS, caller => getStoredAs(caller, CIRCLE_PATH, CIRCLE));
  testAccess('list', [], caller => listAs(caller, 'circles', {}));
  testAccess('create', [], caller => createAs(caller, CIRCLE_PATH, {...CIRCLE, ownerId: caller}));
  testAccess('update', [OWNER], caller => updateAs(caller, CIRCLE_PATH, CIRCLE, {name: 'Crew'}));
  testAccess('hard-delete', [], caller => hardDeleteAs(caller, CIRCLE_PATH, CIRCLE));

  testFields(changes => updateAs(OWNER, CIRCLE_PATH, CIRCLE, changes), {
    ...SYNC_FIELD_CASES,
    name: buildTextCases(1, MAX_NAME_LENGTH),
    color: buildEnumCases(COLOR_NAMES),
    icon: buildEnumCases(['heart', 'home', 'fire', 'sparkles', 'sun', 'music', 'globe', 'book']),
    defaultDurationMinutes: buildIntegerCases(5, 1440),
    defaultReminderMinutes: makeOptional(buildIntegerCases(0, MAX_REMINDER_OFFSET_MINUTES)),
  });

  test.each([
    {ownerId: MEMBER},
    {memberCount: 1},
    {createdAt: new Date(LATER_INSTANT)},
    {pendingInviteExpiresAt: new Date(LATER_INSTANT)},
    {deleted: true},
  ])('rejects the change %j', changes =>
    assertFails(updateAs(OWNER, CIRCLE_PATH, CIRCLE, changes)),
  );

  test('a member cannot make themselves the owner', () =>
    assertFails(updateAs(MEMBER, CIRCLE_PATH, CIRCLE, {ownerId: MEMBER})));

  test('a blocker can get the circle of a blocked owner', () =>
    assertSucceeds(getStoredAs(BLOCKER, CIRCLE_PATH, CIRCLE)));
});

describe('memberships', () => {
  function getPath(circleId, userId) {
    return `memberships/${getMembershipId(circleId, userId)}`;
  }

  function buildMembership(circleId, userId) {
    return {circleId, userId, displayName: 'Sam', role: 'member', status: 'active'};
  }

  testAccess("get the owner's membership", ACTIVE_MEMBERS, caller =>
    getAs(caller, getPath(CIRCLE_ID, OWNER)),
  );
  testAccess("get the owner's missing membership", [OWNER], caller =>
    getMissingAs(caller, getPath('circle4', OWNER)),
  );
  testAccess('get their own missing membership', ACTIVE_ACCOUNTS, caller =>
    getMissingAs(caller, getPath('circle4', caller)),
  );
  testAccess("list the circle's memberships", ACTIVE_MEMBERS, caller =>
    listAs(caller, 'memberships', {circleId: CIRCLE_ID}),
  );
  testAccess('list their own memberships', ACTIVE_ACCOUNTS, caller =>
    listAs(caller, 'memberships', {userId: caller}),
  );
  testAccess("list the owner's memberships", [OWNER], caller =>
    listAs(caller, 'memberships', {userId: OWNER}),
  );
  testAccess('create their own membership', [], caller =>
    createAs(caller, getPath('circle4', caller), buildMembership('circle4', caller)),
  );
  testAccess('change their own role', [], caller =>
    updateAs(caller, getPath('circle4', caller), buildMembership('circle4', caller), {
      role: 'owner',
    }),
  );
  testAccess('hard-delete their own membership', [], caller =>
    hardDeleteAs(caller, getPath('circle4', caller), buildMembership('circle4', caller)),
  );

  test('a former member cannot reactivate their membership', () => {
    const membership = {...buildMembership(CIRCLE_ID, FORMER_MEMBER), status: 'removed'};

    return assertFails(
      updateAs(FORMER_MEMBER, getPath(CIRCLE_ID, FORMER_MEMBER), membership, {status: 'active'}),
    );
  });

  test("a blocker can get a blocked member's membership", () =>
    assertSucceeds(getAs(BLOCKER, getPath(CIRCLE_ID, OWNER))));
});

describe('invites', () => {
  const path = 'invites/invite1';
  const invite = {circleId: CIRCLE_ID, code: 'ABCDEFGHJK', createdBy: OWNER, state: 'pending'};

  beforeAll(() => seedDocument(CIRCLE_PATH, CIRCLE));

  testAccess('get', [OWNER], caller => getStoredAs(caller, path, invite));
  testAccess("list the circle's pending invites", [OWNER], caller =>
    listAs(caller, 'invites', {circleId: CIRCLE_ID, state: 'pending'}),
  );
  testAccess('search by code', [], caller => listAs(caller, 'invites', {code: invite.code}));
  testServerOnlyWrites(path, invite, {state: 'used'});

  test('a previous owner cannot get the invite that they created', () =>
    assertFails(getStoredAs(MEMBER, path, {...invite, createdBy: MEMBER})));
});
