import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {MAX_NAME_LENGTH} from '../../functions/shared/limits.js';
import {testAccess} from './support/accessTests.js';
import {
  BOOLEAN_CASES,
  buildEnumCases,
  buildIntegerCases,
  buildTextCases,
  ID_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {INSTANT, LATER_INSTANT, OWNER, PENDING_ACCOUNT} from './support/fixtures.js';
import {SYNC_FIELD_CASES} from './support/ownerTests.js';
import {
  createAs,
  getMissingAs,
  getStoredAs,
  hardDeleteAs,
  listAs,
  updateAs,
} from './support/requests.js';

const PATH = `users/${OWNER}`;
const USER = {
  email: 'maya@example.com',
  birthDate: '1992-04-17',
  ageConfirmedAt: new Date(INSTANT),
  createdAt: new Date(INSTANT),
  deletionState: 'active',
  displayName: 'Maya',
  defaultVisibility: 'private',
  notifStyle: 'discreet',
  appLock: false,
};

describe('users', () => {
  testAccess('get', [OWNER], caller => getStoredAs(caller, PATH, USER));
  testAccess('search by e-mail address', [], caller =>
    listAs(caller, 'users', {email: USER.email}),
  );
  testAccess('update', [OWNER], caller => updateAs(caller, PATH, USER, {displayName: 'May'}));
  testAccess('hard-delete', [], caller => hardDeleteAs(caller, PATH, USER));

  testFields(changes => updateAs(OWNER, PATH, USER, changes), {
    ...SYNC_FIELD_CASES,
    displayName: buildTextCases(1, MAX_NAME_LENGTH),
    defaultVisibility: buildEnumCases(['private', 'circle']),
    defaultCircleId: makeOptional(ID_CASES),
    notifStyle: buildEnumCases(['discreet', 'detailed', 'off']),
    appLock: BOOLEAN_CASES,
    weekStartsOn: makeOptional(buildIntegerCases(0, 6)),
  });

  test.each([
    {email: 'sam@example.com'},
    {birthDate: '1990-01-01'},
    {ageConfirmedAt: new Date(LATER_INSTANT)},
    {createdAt: new Date(LATER_INSTANT)},
    {deletionState: 'pending'},
    {role: 'owner'},
    {deleted: true},
  ])('rejects the change %j', changes => assertFails(updateAs(OWNER, PATH, USER, changes)));

  describe('a pending account', () => {
    const path = `users/${PENDING_ACCOUNT}`;
    const user = {...USER, deletionState: 'pending'};

    test('cannot get its profile', () => assertFails(getStoredAs(PENDING_ACCOUNT, path, user)));

    test('cannot edit its profile', () =>
      assertFails(updateAs(PENDING_ACCOUNT, path, user, {displayName: 'May'})));

    test('cannot reactivate itself', () =>
      assertFails(updateAs(PENDING_ACCOUNT, path, user, {deletionState: 'active'})));
  });

  describe('an account without a profile', () => {
    test('can get its missing profile', () =>
      assertSucceeds(getMissingAs('newUser', 'users/newUser')));

    test("cannot get another user's missing profile", () =>
      assertFails(getMissingAs('newUser', 'users/missing')));

    test('cannot create its profile', () =>
      assertFails(createAs('newUser', 'users/newUser', USER)));

    test('cannot read other collections', () =>
      assertFails(listAs('newUser', 'notes', {userId: 'newUser'})));
  });
});
