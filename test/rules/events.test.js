import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {where} from 'firebase/firestore';
import {addDays} from '../../functions/shared/dates.js';
import {
  MAX_EVENT_NOTE_LENGTH,
  MAX_IMPORT_UID_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_RRULE_LENGTH,
  MAX_SERIES_EXCEPTIONS,
  MAX_TITLE_LENGTH,
} from '../../functions/shared/limits.js';
import {buildEvent, OPTIONAL_PLAN_FIELDS} from './support/events.js';
import {
  BOOLEAN_CASES,
  buildListCases,
  buildNumberCases,
  buildTextCases,
  ID_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {
  DATE,
  EARLIER_INSTANT,
  INSTANT,
  LATER_INSTANT,
  MEMBER,
  OWNER,
  SHARED,
} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs, listAs, updateAs} from './support/requests.js';
import {testSharing} from './support/sharingTests.js';

const PATH = 'events/event1';
const ALL_DAY_FIELDS = {allDay: true, start: DATE, end: '2027-03-11'};

function createEvent(fields) {
  return createAs(OWNER, PATH, {...buildEvent(OWNER), ...fields});
}

function buildExceptions(count) {
  return Object.fromEntries(
    Array.from({length: count}, (_, index) => [addDays(DATE, index), {cancelled: true}]),
  );
}

describe('events', () => {
  const options = {collection: 'events', buildDocument: buildEvent};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);
  testSharing(options);

  testFields(createEvent, {
    title: buildTextCases(1, MAX_TITLE_LENGTH),
    start: {valid: [INSTANT], invalid: [DATE, LATER_INSTANT, undefined]},
    end: {valid: [LATER_INSTANT], invalid: ['2027-03-11', EARLIER_INSTANT, undefined]},
    allDay: {valid: [false], invalid: [true, 0, null, undefined]},
    timeZone: ID_CASES,
    lastEnd: {valid: [LATER_INSTANT, '9999-12-31'], invalid: ['never', undefined]},
    place: makeOptional(buildTextCases(0, MAX_PLACE_LENGTH)),
    lat: makeOptional(buildNumberCases(-90, 90)),
    lng: makeOptional(buildNumberCases(-180, 180)),
    note: makeOptional(buildTextCases(0, MAX_EVENT_NOTE_LENGTH)),
    rrule: makeOptional(buildTextCases(0, MAX_RRULE_LENGTH)),
    rdates: makeOptional(buildListCases(INSTANT, MAX_SERIES_EXCEPTIONS)),
    exceptions: makeOptional({
      valid: [buildExceptions(MAX_SERIES_EXCEPTIONS)],
      invalid: [buildExceptions(MAX_SERIES_EXCEPTIONS + 1), [DATE]],
    }),
    isFree: makeOptional(BOOLEAN_CASES),
    importUid: makeOptional(buildTextCases(0, MAX_IMPORT_UID_LENGTH)),
    seriesId: makeOptional(ID_CASES),
    sourceRequestId: {valid: [null], invalid: ['request1']},
  });

  describe('all-day', () => {
    testFields(fields => createEvent({...ALL_DAY_FIELDS, ...fields}), {
      start: {valid: [DATE], invalid: [INSTANT]},
      end: {valid: ['2027-03-12'], invalid: [DATE, LATER_INSTANT]},
    });
  });

  test('accepts a title of surrogate pairs at the limit of the form', () =>
    assertSucceeds(createEvent({title: '😀'.repeat(MAX_TITLE_LENGTH / 2)})));

  test('an update with every field stays within the limit of 1,000 expressions', () =>
    assertSucceeds(
      updateAs(OWNER, PATH, buildEvent(OWNER), {
        ...SHARED,
        ...OPTIONAL_PLAN_FIELDS,
        rrule: 'FREQ=WEEKLY;COUNT=3',
        rdates: [LATER_INSTANT],
        exceptions: buildExceptions(1),
        importUid: 'event1@example.com',
        seriesId: 'event0',
      }),
    ));

  test('an event cannot be attached to a plan', () =>
    assertFails(updateAs(OWNER, PATH, buildEvent(OWNER), {sourceRequestId: 'request1'})));

  test("a member can list the circle's events by lastEnd", () =>
    assertSucceeds(listAs(MEMBER, 'events', SHARED, [where('lastEnd', '>=', DATE)])));
});
