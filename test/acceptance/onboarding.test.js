import {seedUser} from '../../dev/factories/users.js';
import {pickDateTime, pressControl, screen} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';
import {startClockAt} from '../helpers/systemTime.js';

test('check 1: a 17-year-old sees an error and cannot reach sign-in', async () => {
  startClockAt('2027-01-13T12:00:00Z');
  const {platform} = await launchApp();

  await pressControl('Get started');
  await pickDateTime('Date of birth', '2009-01-14');
  await pressControl('Continue');

  expect(await screen.findByText('You must be 18 or older')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your e-mail')).toBeNull();
  expect(platform.firebase.auth.currentUser).toBeNull();
});

test('check 2: an empty Home offers a first event and a circle', async () => {
  await launchApp({user: await seedUser()});

  expect(await screen.findByRole('button', {name: 'Create your first event'})).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Create a circle'})).toBeOnTheScreen();
});
