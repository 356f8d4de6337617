import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {buildTombstone, getSharingFields} from '../../functions/shared/collections.js';
import {MAX_EVENT_NOTE_LENGTH} from '../../functions/shared/limits.js';
import {testAccess} from './support/accessTests.js';
import {buildEvent, OPTIONAL_PLAN_FIELDS} from './support/events.js';
import {BOOLEAN_CASES, buildTextCases, makeOptional, testFields} from './support/fieldTests.js';
import {
  EARLIER_INSTANT,
  FORMER_MEMBER,
  OWNER,
  PRIVATE,
  SECOND_CIRCLE_ID,
  SHARED,
} from './support/fixtures.js';
import {testReservedIds} from './support/ownerTests.js';
import {createAs, replaceAs, updateAs} from './support/requests.js';
import {testCircleGets} from './support/sharingTests.js';

function getId(userId) {
  return `request1_${userId}`;
}

function buildPlanEvent(userId, sharingFields = SHARED) {
  return {
    ...buildEvent(userId),
    ...OPTIONAL_PLAN_FIELDS,
    ...sharingFields,
    sourceRequestId: 'request1',
  };
}

function updateOwnEvent(userId, sharingFields, changes) {
  return updateAs(
    userId,
    `events/${getId(userId)}`,
    buildPlanEvent(userId, sharingFields),
    changes,
  );
}

function deleteOwnEvent(userId, sharingFields) {
  const event = buildPlanEvent(userId, sharingFields);
  return replaceAs(userId, `events/${getId(userId)}`, event, buildTombstone('events', event));
}

describe('events', () => {
  const path = `events/${getId(OWNER)}`;

  testReservedIds({collection: 'events', buildDocument: buildEvent, getId});
  testCircleGets(path, buildPlanEvent(OWNER));

  test('a user cannot create their own plan event', () =>
    assertFails(createAs(OWNER, path, buildPlanEvent(OWNER))));

  test('a user cannot create a tombstone for their own plan event', () =>
    assertFails(createAs(OWNER, path, buildTombstone('events', buildPlanEvent(OWNER)))));

  test('an event that the server has detached from its plan can be moved', () => {
    const event = {...buildPlanEvent(OWNER, PRIVATE), sourceRequestId: null};

    return assertSucceeds(updateAs(OWNER, path, event, {start: EARLIER_INSTANT}));
  });

  describe("an active member's plan event", () => {
    testAccess('edit the note', [OWNER], caller =>
      updateAs(caller, path, buildPlanEvent(OWNER), {note: 'Edited'}),
    );

    testFields(changes => updateOwnEvent(OWNER, SHARED, changes), {
      note: makeOptional(buildTextCases(0, MAX_EVENT_NOTE_LENGTH)),
      isFree: makeOptional(BOOLEAN_CASES),
    });

    test.each([
      {start: EARLIER_INSTANT},
      {title: 'Edited'},
      {place: 'Station'},
      {rrule: 'FREQ=DAILY'},
      {sourceRequestId: null},
      PRIVATE,
      getSharingFields(SECOND_CIRCLE_ID),
    ])('rejects the change %j', changes => assertFails(updateOwnEvent(OWNER, SHARED, changes)));

    test('cannot be deleted', () => assertFails(deleteOwnEvent(OWNER, SHARED)));
  });

  describe("a former member's plan event", () => {
    test('can be made private', () =>
      assertSucceeds(updateOwnEvent(FORMER_MEMBER, SHARED, PRIVATE)));

    test('can be deleted', () => assertSucceeds(deleteOwnEvent(FORMER_MEMBER, SHARED)));

    test('cannot be edited', () =>
      assertFails(updateOwnEvent(FORMER_MEMBER, SHARED, {note: 'Edited'})));

    test('cannot be moved while it is made private', () =>
      assertFails(updateOwnEvent(FORMER_MEMBER, SHARED, {...PRIVATE, start: EARLIER_INSTANT})));
  });

  describe('a private plan event', () => {
    test('can have its note edited', () =>
      assertSucceeds(updateOwnEvent(OWNER, PRIVATE, {note: 'Edited'})));

    test('can be deleted', () => assertSucceeds(deleteOwnEvent(OWNER, PRIVATE)));

    test('cannot be shared again', () => assertFails(updateOwnEvent(OWNER, PRIVATE, SHARED)));
  });
});
