import {seedDemoBase} from '../../seed/index.js';

export async function captureBlocking({openPhone}) {
  const demo = await seedDemoBase();
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Members', 'tab');
  await phone.pressControl('Options for Tom');
  await phone.captureScreen('member-options');
  await phone.pressControl('Block');
  await phone.captureScreen('confirmation');
  await phone.pressControl('Block');
  await phone.captureScreen('members');

  await phone.restartApp();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Blocked members/);
  await phone.captureScreen('list');
  await phone.pressControl('Unblock Tom');
  await phone.pressControl('Unblock');
  await phone.captureScreen('empty');
}
