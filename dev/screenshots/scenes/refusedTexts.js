import '../../backend/environment.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {seedCircle} from '../../factories/circles.js';
import {seedUsers} from '../../factories/users.js';

export async function captureRefusedMessages({openPhone}) {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const phone = await openPhone({user: member});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(new RegExp(`^${circle.name}`));
  await phone.pressControl(/^Chat/, 'tab');
  await phone.setOnline(false);
  for (const text of ['The ferry leaves at 9:40 from pier 3.', 'I have both tickets.']) {
    await phone.fillField('Message', text);
    await phone.pressControl('Send');
  }
  await phone.pressControl('Back');
  await phone.pressControl(/^Home/, 'tab');
  await endMembership({circleId: circle.id, userId: member.id, status: 'removed'});
  await phone.setOnline(true);
  await phone.waitForText("2 messages weren't sent");
  await phone.captureScreen('home');
}
