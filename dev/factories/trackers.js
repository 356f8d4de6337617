import {toInstant, toUtcDate} from '../../functions/shared/dates.js';
import {getYesNoEntryId} from '../../src/domain/trackers.js';
import {seedDocument, seedDocuments} from './documents.js';

/** By default the tracker is a daily count without a target. */
export function seedTracker({owner, ...fields}) {
  return seedDocument('trackers', {
    userId: owner.id,
    name: 'Water',
    kind: 'count',
    unit: null,
    target: null,
    period: 'day',
    icon: 'drink',
    color: 'teal',
    archived: false,
    createdAt: toInstant(Date.now()),
    ...fields,
  });
}

/** By default each item of `entries` has the value 1 and today's UTC date. */
export function seedTrackerEntries(tracker, entries) {
  return seedDocuments(
    'trackerEntries',
    entries.map(({date = toUtcDate(Date.now()), ...fields}) => ({
      ...(tracker.kind === 'yesno' && {id: getYesNoEntryId(tracker.id, date)}),
      userId: tracker.userId,
      trackerId: tracker.id,
      date,
      value: 1,
      loggedAt: `${date}T00:00:00.000Z`,
      ...fields,
    })),
  );
}
