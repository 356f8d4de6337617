import {seedUser} from '../../dev/factories/users.js';
import {addDays} from '../../functions/shared/dates.js';
import {fillField, openTab, pickDateTime, pressControl, screen} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';
import {startClockAt} from '../helpers/systemTime.js';
import {NOW, TODAY} from '../screens/trackers/fixtures.js';

test('check 10: 3 entries in each of the last 2 weeks give a weekly target of 3 a streak of 2', async () => {
  startClockAt(NOW);
  await launchApp({user: await seedUser()});
  await openTab('Trackers');
  await pressControl('New tracker');
  await fillField('Tracker name', 'Swim');
  await pressControl('Weekly', {role: 'radio'});
  await fillField('Target per week', '3');
  await pressControl('Create tracker');
  await pressControl('Swim');

  for (const daysAgo of [16, 14, 12, 9, 7, 5]) {
    await pressControl('Log entry');
    await pickDateTime(/^Day,/, addDays(TODAY, -daysAgo));
    await pressControl('Save entry');
  }

  expect(await screen.findByLabelText('2 week streak')).toBeOnTheScreen();
});
