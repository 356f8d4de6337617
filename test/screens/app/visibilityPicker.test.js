import {seedCircle} from '../../../dev/factories/circles.js';
import {seedUser} from '../../../dev/factories/users.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

test('the visibility hint says that a circle has no other member yet', async () => {
  const user = await seedUser();
  const circle = await seedCircle({owner: user});
  await launchApp({user});
  await pressControl('New event');

  await pressControl(circle.name, {role: 'radio'});

  expect(await screen.findByText('Just you so far. Only you can edit it.')).toBeOnTheScreen();
});
