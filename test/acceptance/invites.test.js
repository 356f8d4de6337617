import {seedCircle} from '../../dev/factories/circles.js';
import {seedInvite} from '../../dev/factories/invites.js';
import {seedUser, seedUsers} from '../../dev/factories/users.js';
import {fillField, openCircle, openTab, pressControl, screen} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';

async function redeemAsNewUser(code) {
  await launchApp({user: await seedUser()});
  await pressControl(/Join with code/);
  await fillField('Invite code', code);
  await pressControl('Join circle');
}

test('check 3: a 13th member is refused', async () => {
  const [owner, ...members] = await seedUsers(...'ABCDEFGHIJKL');
  await seedCircle({owner, members, name: 'Choir'});
  await launchApp({user: owner});
  await openCircle('Choir');
  await openTab('Members');
  await pressControl('Invite someone');
  await pressControl('Create invite');
  const [codeText] = await screen.findAllByText(/^[A-Z\d]{5} [A-Z\d]{5}$/);

  await redeemAsNewUser(codeText.props.children);

  expect(await screen.findByText('Circle is full (12)')).toBeOnTheScreen();
});

test('check 4: an invite created 73 hours ago is refused', async () => {
  const circle = await seedCircle({owner: await seedUser()});
  const invite = await seedInvite({circle, ageHours: 73});

  await redeemAsNewUser(invite.code);

  expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
});
