import {addDays} from '../../functions/shared/dates.js';
import {fromWallClock} from '../../functions/shared/timeZones.js';
import {seedTracker, seedTrackerEntries} from '../factories/trackers.js';

/** `values` holds one value a day, from today backwards, and 0 means no entry. `notes` uses the same indexes. */
const DEMO_TRACKERS = [
  {
    name: 'Water',
    unit: 'glasses',
    target: 8,
    values: [
      5, 8, 8, 10, 8, 9, 8, 3, 8, 6, 9, 8, 0, 5, 8, 8, 7, 4, 8, 9, 8, 8, 9, 8, 10, 8, 8, 9, 8, 6,
    ],
    notes: {2: 'Long run day'},
  },
  {
    name: 'Run',
    kind: 'yesno',
    target: 3,
    period: 'week',
    icon: 'energy',
    color: 'rose',
    values: [0, 0, 1, 0, 1, 0, 1, 0, 0, 1, 0, 1, 0, 1, 0, 0, 1, 0, 1, 0, 1, 0, 0, 0, 0, 1, 0, 0, 1],
    notes: {2: 'Along the canal'},
  },
  {
    name: 'Read before bed',
    kind: 'yesno',
    target: 1,
    icon: 'book',
    color: 'violet',
    values: [1, 1, 1, 1, 0, 1, 1, 1, 0, 1, 1, 1, 1, 1],
  },
  {
    name: 'Mood',
    kind: 'scale',
    icon: 'mood',
    color: 'amber',
    values: [4, 3, 5, 4, 4, 2, 3, 0, 4, 5, 5, 3],
  },
  {
    name: 'Sleep',
    kind: 'number',
    unit: 'hours',
    target: 7.5,
    icon: 'sleep',
    color: 'blue',
    values: [0, 7.5, 8.25, 6.5, 7.75, 8, 7, 9, 6.25, 7.5],
  },
  {
    name: 'Spanish practice',
    unit: 'lessons',
    icon: 'study',
    color: 'rose',
    archived: true,
    values: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 3, 0, 2, 2],
  },
];

export async function seedDemoTrackers({maya, today, timeZone}) {
  for (const {values, notes = {}, ...fields} of DEMO_TRACKERS) {
    const tracker = await seedTracker({owner: maya, ...fields});
    const entries = values.map((value, index) => {
      const date = addDays(today, -index);
      return {
        date,
        value,
        note: notes[index] ?? null,
        loggedAt: fromWallClock({date, time: '08:00'}, timeZone),
      };
    });
    await seedTrackerEntries(
      tracker,
      entries.filter(entry => entry.value > 0),
    );
  }
}
