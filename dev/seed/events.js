import {addDays} from '../../functions/shared/dates.js';
import {seedDocuments} from '../factories/documents.js';
import {buildEvent} from '../factories/events.js';

export async function seedDemoEvents({
  maya,
  jonas,
  tom,
  couple,
  friends,
  family,
  today,
  timeZone,
  createSpan,
}) {
  const createDays = (dayOffset, dayCount) => ({
    allDay: true,
    start: addDays(today, dayOffset),
    end: addDays(today, dayOffset + dayCount),
    timeZone,
  });
  const events = [
    {title: 'Dentist', place: 'Elm Street', ...createSpan(0, '14:00', 60)},
    {title: 'Yearly review', ...createSpan(-4, '09:00', 90)},
    {title: 'Yoga', rrule: 'FREQ=WEEKLY', ...createSpan(-31, '17:00', 75)},
    {title: 'Lisbon', ...createDays(17, 4)},
    {
      title: 'Flat viewing',
      circle: couple,
      place: '14 Linden Road',
      ...createSpan(-1, '10:00', 120),
    },
    {
      title: 'Salsa class',
      circle: couple,
      place: 'Studio Norte',
      note: 'Bring the soft shoes. The side door is open after seven.',
      rrule: 'FREQ=WEEKLY;INTERVAL=2',
      ...createSpan(-9, '19:00', 90),
    },
    {title: '5 years', circle: couple, rrule: 'FREQ=YEARLY', ...createDays(13, 1)},
    {title: 'Cabin weekend', circle: friends, ...createDays(7, 3)},
    {title: 'Sauna', owner: tom, circle: friends, ...createSpan(8, '17:00', 120)},
    {
      title: 'Car service',
      owner: jonas,
      circle: couple,
      place: 'Berg’s garage',
      ...createSpan(0, '14:30', 150),
    },
    {
      title: 'Mum’s birthday',
      owner: tom,
      circle: family,
      rrule: 'FREQ=YEARLY',
      ...createDays(2, 1),
    },
  ];
  await seedDocuments(
    'events',
    events.map(event => buildEvent({owner: maya, ...event})),
  );
}
