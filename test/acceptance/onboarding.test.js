import {addDays, addMonths, toUtcDate} from '../../functions/shared/dates.js';
import {seedUser} from '../../dev/factories/users.js';
import {pickDateTime, pressControl, screen} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';

test('check 1: a 17-year-old sees an error and cannot reach sign-in', async () => {
  const {platform} = await launchApp();
  const birthDate = addDays(addMonths(toUtcDate(Date.now()), -18 * 12), 1);

  await pressControl('Get started');
  await pickDateTime('Date of birth', birthDate);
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
