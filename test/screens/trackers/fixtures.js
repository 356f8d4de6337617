import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedTracker, seedTrackerEntries} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {launchApp} from '../../helpers/device.jsx';
import {startClockAt} from '../../helpers/systemTime.js';
import {waitUntil} from '../../helpers/waitUntil.js';

/** A Wednesday. */
export const TODAY = '2027-01-13';
export const NOW = `${TODAY}T12:00:00.000Z`;

/** Launches the app at the instant `now`, for a new user who has one tracker. */
export async function launchWithTracker({
  entries = [],
  now = NOW,
  timeZone,
  ...trackerFields
} = {}) {
  const user = await seedUser();
  const tracker = await seedTracker({owner: user, ...trackerFields});
  await seedTrackerEntries(
    tracker,
    entries.map(entry => ({date: TODAY, ...entry})),
  );
  startClockAt(now);
  return {user, tracker, device: await launchApp({user, timeZone})};
}

/** Waits until the server's entries of `tracker`, ordered by date, match `expectedEntries`. */
export function expectStoredEntries(tracker, expectedEntries) {
  return waitUntil(async () => {
    const entries = await readDocumentsWhere('trackerEntries', 'trackerId', tracker.id);
    expect(entries.sort((first, second) => first.date.localeCompare(second.date))).toMatchObject(
      expectedEntries,
    );
  });
}
