import {seedUser} from '../../../dev/factories/users.js';
import {fillField, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

test('a line break that is pasted into a title becomes a space', async () => {
  await launchApp({user: await seedUser()});
  await pressControl('New event');

  await fillField('Title', 'Salsa\r\nclass');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salsa class');
});
