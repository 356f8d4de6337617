import {seedTracker} from '../../dev/factories/trackers.js';
import {seedUser} from '../../dev/factories/users.js';
import {openPhone} from '../helpers/browser.js';

test('a long tracker name wraps before its log button', async () => {
  const user = await seedUser();
  const {name} = await seedTracker({owner: user, name: 'Money left over after all the bills paid'});
  const phone = await openPhone({user});

  const nameBox = await phone.getText(name).boundingBox();
  const buttonBox = await phone.page.getByRole('button', {name: `Add 1 to ${name}`}).boundingBox();

  expect(nameBox.x + nameBox.width).toBeLessThanOrEqual(buttonBox.x);
});
