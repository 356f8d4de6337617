import {seedCircle} from '../../factories/circles.js';
import {updateDocument} from '../../factories/documents.js';
import {seedInvite} from '../../factories/invites.js';
import {seedUser, seedUsers} from '../../factories/users.js';
import {seedDemoChat} from '../../seed/chat.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

export async function captureFirstCircle({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Circles', 'tab');
  await phone.waitForText('Create a circle');
  await phone.captureScreen('empty');

  await phone.pressControl('Join with code');
  await phone.fillField('Invite code', 'K7M2Q 9XR4T');
  await phone.pressControl('Join circle');
  await phone.waitForText('Invite no longer valid');
  await phone.captureScreen('join-refused');
  await phone.pressControl('Close');

  await phone.pressControl('Create circle');
  await phone.fillField('Circle name', 'Us two');
  await phone.captureScreen('form');
  await phone.pressControl('Create circle');
  await phone.captureScreen('no-members');
  await phone.pressControl('Invite someone');
  await phone.getText('Sending…').waitFor({state: 'hidden'});
  await phone.captureScreen('no-invites');

  await phone.pressControl('Create invite');
  const code = await phone
    .getText(/^[A-Z\d]{5} [A-Z\d]{5}$/)
    .first()
    .innerText();
  const inviteePhone = await openPhone({user: await seedUser({displayName: 'Jonas'})});
  await inviteePhone.pressControl(/Join with code/);
  await inviteePhone.fillField('Invite code', code);
  await inviteePhone.pressControl('Join circle');
  await phone.waitForText('Jonas joined');
  await phone.captureScreen('joined');
}

export async function captureCircles({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoChat(demo);
  await seedInvite({circle: demo.friends, ageHours: 67});
  await seedInvite({circle: demo.friends});
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.waitForText('1 plan to answer');
  await phone.page.getByLabel('Circles, 3 new').waitFor();
  await phone.captureScreen('list');

  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Plans', 'tab');
  await phone.captureScreen('plans');
  await phone.pressControl('Members', 'tab');
  await phone.captureScreen('members');
  await phone.pressControl('Invite someone');
  await phone.captureScreen('invite');
  await phone.pressControl('Back');

  await phone.pressControl('Circle settings');
  await phone.captureScreen('settings');
  await phone.pressControl(/^Length/);
  await phone.captureScreen('default-length');
  await phone.pressControl('Close');
  await phone.pressControl('Leave circle');
  await phone.captureScreen('leave');
}

export async function captureLostAccess({openPhone}) {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const phone = await openPhone({user: member});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.waitForText('No plans yet');
  await phone.captureScreen('no-plans');
  await updateDocument(`memberships/${circle.id}_${member.id}`, {status: 'removed'});
  await phone.waitForText("You're no longer in this circle");
  await phone.captureScreen('removed');
}
