import {MAX_REMINDER_OFFSET_MINUTES} from '../../functions/shared/limits.js';
import {
  BOOLEAN_CASES,
  buildEnumCases,
  buildIntegerCases,
  ID_CASES,
  INSTANT_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {INSTANT, OWNER} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';

const PATH = 'reminders/reminder1';

function buildReminder(userId) {
  return {
    userId,
    targetType: 'event',
    targetId: 'event1',
    fireAt: INSTANT,
    repeat: 'none',
    delivered: false,
  };
}

describe('reminders', () => {
  const options = {collection: 'reminders', buildDocument: buildReminder};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);

  testFields(fields => createAs(OWNER, PATH, {...buildReminder(OWNER), ...fields}), {
    targetType: buildEnumCases(['event', 'task', 'tracker']),
    targetId: ID_CASES,
    fireAt: INSTANT_CASES,
    repeat: buildEnumCases(['none', 'daily', 'weekly']),
    delivered: BOOLEAN_CASES,
    timeZone: makeOptional(ID_CASES),
    offsetMinutes: makeOptional(buildIntegerCases(0, MAX_REMINDER_OFFSET_MINUTES)),
    dismissedUntil: makeOptional(INSTANT_CASES),
    snoozedUntil: makeOptional(INSTANT_CASES),
  });
});
