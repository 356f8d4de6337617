import {seedCircle} from '../../../dev/factories/circles.js';
import {seedConfirmedPlan, seedRequest} from '../../../dev/factories/requests.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {openTab, screen} from '../../helpers/actions.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';

async function launchCircles(user) {
  await launchApp({user});
  await openTab('Circles');
}

test('counts a request that waits for other members', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  await seedRequest({circle, creator: maya, invitees: [jonas]});

  await launchCircles(maya);

  expect(await screen.findByText('1 plan being decided')).toBeOnTheScreen();
});

test('does not show a plan of other members as the user’s next plan', async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  await seedConfirmedPlan({circle, creator: jonas, invitees: [priya]});

  await launchCircles(maya);

  expect(await screen.findByText('Nothing planned for you')).toBeOnTheScreen();
});

test('counts the members of a circle of more than four', async () => {
  const [owner, ...members] = await seedUsers('Maya', 'Jonas', 'Priya', 'Tom', 'Ana');
  await seedCircle({owner, members});

  await launchCircles(owner);

  expect(await screen.findByText('5 members')).toBeOnTheScreen();
});
