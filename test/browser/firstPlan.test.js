import {randomUUID} from 'node:crypto';
import {readInbox} from '../../dev/backend/inbox.js';
import {openPhone} from '../helpers/browser.js';

async function signUpUser(displayName) {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();
  await phone.pressControl('Get started');
  await phone.pickDateTime(/Date of birth/, '1990-05-20');
  await phone.pressControl('Continue');
  await phone.fillField('Your e-mail', email);
  await phone.pressControl('Send me a code');
  await phone.waitForText('Check your e-mail');
  const [{code}] = await readInbox(email);
  await phone.fillField('6-digit code', code);
  await phone.fillField('Your name', displayName);
  await phone.pressControl('Start planning');
  await phone.pressControl('Not now');
  return phone;
}

async function createCircleAndInvite(phone) {
  await phone.pressControl('Create a circle');
  await phone.fillField('Circle name', 'Us two');
  await phone.pressControl('Create circle');
  await phone.pressControl('Invite someone');
  await phone.pressControl('Create invite');
  const code = await phone
    .getText(/^[A-Z\d]{5} [A-Z\d]{5}$/)
    .first()
    .textContent();
  await phone.pressControl('Back');
  return code;
}

test('two new users form a circle and agree on a plan, with the last answer given offline', async () => {
  const maya = await signUpUser('Maya');
  const jonas = await signUpUser('Jonas');

  const inviteCode = await createCircleAndInvite(maya);
  await jonas.pressControl(/Join with code/);
  await jonas.fillField('Invite code', inviteCode.toLowerCase());
  await jonas.pressControl('Join circle');

  await maya.pressControl('Suggest a plan');
  await maya.fillField("What's the plan?", 'Dinner at Lupa');
  await maya.pressControl('Send request');
  await jonas.pressControl('Counter-propose');
  await jonas.pickDateTime(/^Start time/, '20:30');
  await jonas.pressControl('Send counter-proposal');
  await maya.waitForText('2 proposals');

  await maya.setOnline(false);
  await maya.pressControl('Confirm');
  await maya.waitForText('Waiting for connection');
  await maya.restartApp();
  await maya.waitForText('Waiting for connection');
  await maya.setOnline(true);

  await jonas.restartApp();
  for (const phone of [maya, jonas]) {
    await phone.waitForText('Next 7 days');
    await phone.getText('Waiting for your answer').waitFor({state: 'detached'});
    await phone.waitForText(/20:30/);
    expect(await phone.getText('Dinner at Lupa').count()).toBe(1);
    expect(phone.consoleErrors).toEqual([]);
  }
}, 300_000);
