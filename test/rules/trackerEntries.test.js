import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {buildTombstone} from '../../functions/shared/collections.js';
import {MAX_TRACKER_NOTE_LENGTH, MAX_TRACKER_VALUE} from '../../functions/shared/limits.js';
import {seedDocument} from './support/environment.js';
import {
  BOOLEAN_CASES,
  buildIntegerCases,
  buildNumberCases,
  buildTextCases,
  DATE_CASES,
  INSTANT_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {DATE, INSTANT, MEMBER, OWNER, PENDING_ACCOUNT} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testReservedIds,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs, replaceAs, updateAs} from './support/requests.js';

const PATH = 'trackerEntries/entry1';

function getTrackerId(userId, kind) {
  return `${userId}-${kind}`;
}

function getYesNoEntryId(userId) {
  return `${getTrackerId(userId, 'yesno')}_${DATE}`;
}

function buildEntry(userId, kind = 'count') {
  return {userId, trackerId: getTrackerId(userId, kind), date: DATE, value: 1, loggedAt: INSTANT};
}

describe('trackerEntries', () => {
  const tombstone = buildTombstone('trackerEntries', buildEntry(OWNER));

  beforeAll(async () => {
    for (const userId of [OWNER, MEMBER, PENDING_ACCOUNT]) {
      for (const kind of ['count', 'yesno', 'scale', 'number']) {
        await seedDocument(`trackers/${getTrackerId(userId, kind)}`, {userId, kind});
      }
    }
    await seedDocument('trackers/deletedTracker', {userId: OWNER, deleted: true});
  });

  const options = {collection: 'trackerEntries', buildDocument: buildEntry};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);

  testFields(fields => createAs(OWNER, PATH, {...buildEntry(OWNER), ...fields}), {
    trackerId: {
      valid: [],
      invalid: [getTrackerId(MEMBER, 'count'), 'deletedTracker', 'missing', undefined],
    },
    date: DATE_CASES,
    note: makeOptional(buildTextCases(0, MAX_TRACKER_NOTE_LENGTH)),
    loggedAt: INSTANT_CASES,
    cleared: makeOptional(BOOLEAN_CASES),
  });

  describe.each([
    ['count', buildIntegerCases(0, MAX_TRACKER_VALUE)],
    ['scale', buildIntegerCases(1, 5)],
    ['number', buildNumberCases(-MAX_TRACKER_VALUE, MAX_TRACKER_VALUE)],
  ])('of a %s tracker', (kind, valueCases) => {
    testFields(changes => updateAs(OWNER, PATH, buildEntry(OWNER, kind), changes), {
      value: valueCases,
    });

    test('rejects an ID that is derived from the date', () =>
      assertFails(
        createAs(
          OWNER,
          `trackerEntries/${getTrackerId(OWNER, kind)}_${DATE}`,
          buildEntry(OWNER, kind),
        ),
      ));
  });

  describe('of a yes-no tracker', () => {
    const path = `trackerEntries/${getYesNoEntryId(OWNER)}`;
    const entry = buildEntry(OWNER, 'yesno');

    testReservedIds({...options, getId: getYesNoEntryId});
    testFields(fields => createAs(OWNER, path, {...entry, ...fields}), {
      value: buildIntegerCases(0, 1),
    });

    test('rejects an ID that is not derived from the date', () =>
      assertFails(createAs(OWNER, PATH, entry)));

    test('the date cannot change', () =>
      assertFails(updateAs(OWNER, path, entry, {date: '2027-03-11'})));
  });

  describe('of a deleted tracker', () => {
    const entry = {...buildEntry(OWNER), trackerId: 'deletedTracker'};

    test.each(['entry1', `deletedTracker_${DATE}`])('the owner can delete %s', id =>
      assertSucceeds(replaceAs(OWNER, `trackerEntries/${id}`, entry, tombstone)),
    );

    test('the owner can delete a yes-no entry that never reached the server', () =>
      assertSucceeds(createAs(OWNER, `trackerEntries/deletedTracker_${DATE}`, tombstone)));
  });
});
