import {seedCircle} from '../../../dev/factories/circles.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {firestore} from '../../../functions/common/admin.js';
import {DAY_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

async function seedCouple() {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  return {maya, jonas, circle: await seedCircle({owner: maya, members: [jonas]})};
}

test.each([
  {start: '2027-02-31T10:00:00.000Z', end: '9999-12-31T23:59:59.999Z'},
  {start: '0000-01-01', end: '9999-12-31', allDay: true},
  {start: 'soon', end: 'whenever'},
])('shows the other events beside one from $start to $end', async span => {
  const {maya, jonas, circle} = await seedCouple();
  await seedEvent({owner: jonas, circle, title: 'Malformed', ...span});
  await seedEvent({owner: jonas, circle, title: 'Dentist'});

  await launchApp({user: maya});

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('shows an all-day request in a time zone that the phone does not know', async () => {
  const {maya, jonas, circle} = await seedCouple();
  const proposal = {allDay: true, start: toUtcDate(Date.now() + 2 * DAY_MS)};
  const {id} = await seedRequest({circle, creator: jonas, invitees: [maya], proposal});
  await firestore.doc(`planRequests/${id}`).update({'currentProposal.timeZone': 'Mars/Olympus'});

  await launchApp({user: maya});

  expect(await screen.findByText('Dinner')).toBeOnTheScreen();
});
