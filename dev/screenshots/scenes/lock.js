import {seedUser} from '../../factories/users.js';

async function enterPin(phone, pin) {
  for (const digit of pin) {
    await phone.pressControl(digit);
  }
}

export async function captureLock({openPhone}) {
  const phone = await openPhone({user: await seedUser({appLock: true})});
  await phone.waitForText('Choose a PIN');
  await phone.captureScreen('choose');
  await enterPin(phone, '135790');
  await enterPin(phone, '135790');
  await phone.captureScreen('biometrics');
  await phone.pressControl('Use Face ID');
  await phone.pressControl('Settings');
  await phone.getText('Change PIN').scrollIntoViewIfNeeded();
  await phone.captureScreen('settings');
  await phone.pressControl('Use Face ID', 'switch');
  await phone.pressControl('Change PIN');
  await phone.captureScreen('change');

  await phone.restartApp();
  await enterPin(phone, '000');
  await phone.captureScreen('locked');
  await enterPin(phone, '000');
  for (let failureCount = 1; failureCount < 5; failureCount += 1) {
    await phone.page.getByLabel('0 of 6 digits entered').waitFor();
    await enterPin(phone, '000000');
  }
  await phone.captureScreen('delay');
  await phone.pressControl('Forgot your PIN?');
  await phone.captureScreen('reset');
  await phone.pressControl('Send me a code');
  await phone.waitForText(/^Send a new code/);
  await phone.captureScreen('reset-code');
}
