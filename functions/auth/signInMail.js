import {defineSecret, defineString} from 'firebase-functions/params';
import {createTransport} from 'nodemailer';
import {SIGN_IN_CODE_VALIDITY_MINUTES} from '../shared/limits.js';

/** Nodemailer's default timeouts exceed the callable's, which would end the call before it reports the failure. */
const SMTP_TIMEOUT_MS = 15_000;

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

export async function sendSignInMail(email, code) {
  const transport = createTransport({
    url: smtpUrl.value(),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: {address: email},
    // A lock screen shows the subject, so it names neither the app nor the code.
    subject: 'Your sign-in code',
    text: [
      `Your sign-in code is ${code}.`,
      `Enter it in Alcove within ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. It works once.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  });
}
