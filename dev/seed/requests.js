import {MINUTE_MS} from '../../functions/shared/dates.js';
import {seedConfirmedPlan, seedRequest} from '../factories/requests.js';

function createPastDate(ageMinutes) {
  return new Date(Date.now() - ageMinutes * MINUTE_MS);
}

export async function seedDemoRequests({
  maya,
  jonas,
  priya,
  tom,
  couple,
  friends,
  family,
  createSpan,
}) {
  await seedRequest({
    circle: couple,
    creator: jonas,
    invitees: [maya],
    title: 'Dinner at Lupa',
    createdAt: createPastDate(10),
    proposal: {...createSpan(1, '19:30', 150), note: 'The table by the window is free.'},
  });
  await seedRequest({
    circle: friends,
    creator: maya,
    invitees: [jonas, priya, tom],
    title: 'Sunrise hike',
    createdAt: createPastDate(70),
    proposal: {...createSpan(16, '07:00', 240), place: 'Hawk Ridge car park'},
    answers: {[tom.id]: 'confirm', [priya.id]: 'decline'},
    reasons: {[priya.id]: 'I work that morning'},
  });
  await seedConfirmedPlan({
    circle: friends,
    creator: priya,
    invitees: [maya, jonas, tom],
    title: 'Climbing',
    createdAt: createPastDate(1_800),
    proposal: {...createSpan(3, '17:00', 90), place: 'The Depot'},
  });
  await seedConfirmedPlan({
    circle: family,
    creator: tom,
    invitees: [maya, jonas],
    title: 'Family lunch',
    createdAt: createPastDate(340),
    proposal: {...createSpan(2, '12:30', 150), place: 'At Mum’s'},
  });
  await seedConfirmedPlan({
    circle: couple,
    creator: maya,
    invitees: [jonas],
    title: 'Cinema',
    createdAt: createPastDate(5_800),
    proposal: createSpan(-2, '16:00', 135),
  });
}
