import {seedUser} from '../../../dev/factories/users.js';
import {screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';

test('the greeting wraps a long name instead of truncating it', async () => {
  await launchApp({user: await seedUser({displayName: 'Alexandria Featherstonehaugh'})});

  const greeting = await screen.findByText(/^Good \w+, Alexandria Featherstonehaugh$/);

  expect(greeting).not.toHaveProp('numberOfLines');
});
