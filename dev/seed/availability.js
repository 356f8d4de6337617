import {addDays} from '../../functions/shared/dates.js';
import {AVAILABILITY_DAYS} from '../../src/domain/availability.js';
import {expandOccurrences} from '../../src/domain/recurrence.js';
import {seedAvailability} from '../factories/availability.js';
import {readDocumentsWhere, seedDocuments} from '../factories/documents.js';
import {buildEvent} from '../factories/events.js';

/** Gives the other members private routines, and shares their busy times. Run it after every other event is seeded. */
export async function seedDemoAvailability({
  jonas,
  priya,
  tom,
  couple,
  friends,
  today,
  timeZone,
  createSpan,
}) {
  const routines = [
    {owner: jonas, title: 'Studio', rrule: 'FREQ=DAILY', ...createSpan(0, '09:00', 210)},
    {owner: jonas, title: 'Five-a-side', ...createSpan(1, '17:00', 120)},
    {
      owner: priya,
      title: 'Late shift',
      rrule: 'FREQ=DAILY;INTERVAL=4',
      ...createSpan(0, '13:00', 480),
    },
    {owner: priya, title: 'Pottery', ...createSpan(1, '11:00', 150)},
    {owner: tom, title: 'Band practice', ...createSpan(2, '17:30', 120)},
    {owner: tom, title: 'Allotment', ...createSpan(1, '14:00', 120)},
  ];
  await seedDocuments(
    'events',
    routines.map(routine => buildEvent({rrule: 'FREQ=WEEKLY', ...routine})),
  );

  const range = {rangeStart: today, rangeEnd: addDays(today, AVAILABILITY_DAYS + 1), timeZone};
  for (const [user, circle] of [
    [jonas, couple],
    [jonas, friends],
    [priya, friends],
    [tom, friends],
  ]) {
    const events = await readDocumentsWhere('events', 'ownerId', user.id);
    await seedAvailability({user, circle, spans: expandOccurrences(events, range)});
  }
}
