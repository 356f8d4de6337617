import {seedCircle} from '../../../dev/factories/circles.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {pressControl, screen, waitFor} from '../../helpers/actions.js';
import {openChat, sendText} from '../../helpers/chat.js';
import {launchApp} from '../../helpers/device.jsx';

async function launchWithRefusedMessage(text) {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const device = await launchApp({user: member});
  await openChat(circle);
  device.setOnline(false);
  await sendText(text);
  await endMembership({circleId: circle.id, userId: member.id, status: 'removed'});
  await device.restartApp();
  device.setOnline(true);
  await screen.findByText("A message wasn't sent");
  return device;
}

test('copies the text of a refused message', async () => {
  const {platform} = await launchWithRefusedMessage('Gate 4');

  await pressControl('Copy text');

  await waitFor(() => expect(platform.clipboard.copiedTexts).toEqual(['Gate 4']));
});

test('discards the text of a refused message', async () => {
  await launchWithRefusedMessage('Gate 4');

  await pressControl('Discard');

  await waitFor(() => expect(screen.queryByText('Gate 4')).not.toBeOnTheScreen());
});
