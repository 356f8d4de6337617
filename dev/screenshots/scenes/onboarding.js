import {readInbox} from '../../backend/inbox.js';
import {createDocumentId} from '../../factories/documents.js';

export async function captureSignUp({openPhone}) {
  const email = `maya.${createDocumentId().slice(0, 4).toLowerCase()}@example.com`;
  const phone = await openPhone();
  await phone.waitForText('Get started');
  await phone.captureScreen('welcome');

  await phone.pressControl('Get started');
  await phone.pickDateTime(/Date of birth/, `${new Date().getFullYear() - 16}-05-20`);
  await phone.pressControl('Continue');
  await phone.captureScreen('underage');
  await phone.pickDateTime(/Date of birth/, '1992-04-17');
  await phone.pressControl('Continue');

  await phone.fillField('Your e-mail', email);
  await phone.captureScreen('email');
  await phone.setOnline(false);
  await phone.pressControl('Send me a code');
  await phone.waitForText('Waiting for connection');
  await phone.captureScreen('email-offline');
  await phone.setOnline(true);

  await phone.waitForText('Check your e-mail');
  const [{code}] = await readInbox(email);
  await phone.fillField('6-digit code', code === '482916' ? '482917' : '482916');
  await phone.waitForText(/tries left/);
  await phone.captureScreen('wrong-code');
  await phone.fillField('6-digit code', code);

  await phone.fillField('Your name', 'Maya');
  await phone.captureScreen('name');
  await phone.pressControl('Start planning');
  await phone.waitForText('Set up app lock');
  await phone.captureScreen('lock-offer');
}

export async function captureSignInTimeout({openPhone}) {
  const phone = await openPhone();
  await phone.page.route('**/requestCode', route =>
    route.fulfill({status: 504, headers: {'access-control-allow-origin': '*'}}),
  );
  await phone.pressControl('I already have an account');
  await phone.fillField('Your e-mail', 'robin@example.com');
  await phone.pressControl('Send me a code');
  await phone.waitForText(/took too long/);
  await phone.captureScreen('email-timeout');

  await phone.pressControl('I already have a code');
  await phone.fillField('6-digit code', '482916');
  await phone.waitForText(/already used/);
  await phone.captureScreen('expired-code');
}

export async function captureGoogleSignUp({openPhone}) {
  const phone = await openPhone();
  await phone.waitForText('Get started');
  await phone.page.evaluate(email => {
    window.platform.platformSignIn.setProvider('google');
    window.platform.platformSignIn.setAccount({email, displayName: 'Robin'});
  }, `${createDocumentId().toLowerCase()}@example.com`);
  await phone.pressControl('I already have an account');
  await phone.captureScreen('google');
  await phone.pressControl('Continue with Google');
  await phone.waitForText('Start planning');
  await phone.captureScreen('name-and-birth-date');
}
