import {readInbox} from '../../../dev/backend/inbox.js';
import {getServiceUrl, PROJECT_ID} from '../../../dev/addresses.js';
import {
  createEmail,
  resetCallerRateLimit,
  resetEmailRateLimit,
  seedSignInCode,
} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {computeKeyedHash, getSignInCodeRef} from '../../../functions/auth/signInCodes.js';
import {CALLER_RATE_LIMIT, EMAIL_RATE_LIMIT} from '../../../functions/auth/signInRateLimits.js';
import {getRateLimitRef} from '../../../functions/common/rateLimits.js';
import {MINUTE_MS} from '../../../functions/shared/dates.js';
import {getRefusalReason} from '../../helpers/circleCallables.js';
import {createClient} from '../../helpers/clients.js';

beforeEach(resetCallerRateLimit);

function requestCode(email) {
  return createClient().callFunction('requestCode', {email});
}

function verifyCode(email, code) {
  return createClient().callFunction('verifyCode', {
    email,
    code,
    birthDate: '1992-04-17',
    timeZone: 'UTC',
  });
}

async function seedAttempts(limit, subject, {count, ageMinutes}) {
  const attemptTimesMs = Array(count).fill(Date.now() - ageMinutes * MINUTE_MS);
  await getRateLimitRef(limit, computeKeyedHash(subject)).set({attemptTimesMs});
}

test('mails a working code to the trimmed, lower-cased address', async () => {
  const email = createEmail();

  await requestCode(` ${email.toUpperCase()} `);

  const [{code}] = await readInbox(email);
  expect(await verifyCode(email, code)).toEqual({token: expect.any(String)});
});

test('names neither the app nor the code in the subject', async () => {
  const email = createEmail();

  await requestCode(email);

  expect(await readInbox(email)).toMatchObject([{subject: 'Your sign-in code'}]);
});

test('answers the same for a known and an unknown address', async () => {
  const user = await seedUser();

  expect(await requestCode(user.email)).toEqual(await requestCode(createEmail()));
});

test('stores only a hash, which expires in ten minutes', async () => {
  const email = createEmail();

  await requestCode(email);

  const snapshot = await getSignInCodeRef(email).get();
  const {expiresAt, ...fields} = snapshot.data();
  expect(fields).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    failedAttemptCount: 0,
  });
  expect((expiresAt.toMillis() - snapshot.createTime.toMillis()) / MINUTE_MS).toBeCloseTo(10, 0);
});

test('a new code replaces the earlier one', async () => {
  const email = createEmail();
  await requestCode(email);
  await resetEmailRateLimit(email);

  await requestCode(email);

  const [, earlierMail] = await readInbox(email);
  expect(await getRefusalReason(verifyCode(email, earlierMail.code))).toBe('code-wrong');
});

test('concurrent requests for one address send one mail', async () => {
  const email = createEmail();

  const reasons = await Promise.all([requestCode(email), requestCode(email)].map(getRefusalReason));

  expect(new Set(reasons)).toEqual(new Set([null, 'rate-limited']));
  expect(await readInbox(email)).toHaveLength(1);
});

test('refuses a sixth request within an hour, and says when to retry', async () => {
  const email = createEmail();
  await seedAttempts(EMAIL_RATE_LIMIT, email, {count: 5, ageMinutes: 20});

  await expect(requestCode(email)).rejects.toMatchObject({
    details: {reason: 'rate-limited', retryAfterSeconds: expect.closeTo(40 * 60, -2)},
  });
});

test('does not count requests that are older than an hour', async () => {
  const email = createEmail();
  await seedAttempts(EMAIL_RATE_LIMIT, email, {count: 5, ageMinutes: 61});

  await requestCode(email);

  expect(await readInbox(email)).toHaveLength(1);
});

test('a forged X-Forwarded-For entry does not lift the per-caller limit', async () => {
  await seedAttempts(CALLER_RATE_LIMIT, '203.0.113.7', {count: 100, ageMinutes: 1});

  const response = await fetch(
    `${getServiceUrl('functions')}/${PROJECT_ID}/us-central1/requestCode`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json', 'x-forwarded-for': '198.51.100.1, 203.0.113.7'},
      body: JSON.stringify({data: {email: createEmail()}}),
    },
  );

  expect((await response.json()).error.details.reason).toBe('rate-limited');
});

test('a failed mail does not count against the resend limit', async () => {
  const email = createEmail('undeliverable.example');

  expect(await getRefusalReason(requestCode(email))).toBe('mail-failed');
  expect(await getRefusalReason(requestCode(email))).toBe('mail-failed');
});

test('a failed mail leaves the earlier code valid', async () => {
  const {email, code} = await seedSignInCode({email: createEmail('undeliverable.example')});

  await getRefusalReason(requestCode(email));

  expect(await verifyCode(email, code)).toEqual({token: expect.any(String)});
});

test('refuses a list of addresses and mails nobody', async () => {
  const email = createEmail();

  expect(await getRefusalReason(requestCode(`${email},${createEmail()}`))).toBe('invalid-input');
  expect(await readInbox(email)).toHaveLength(0);
});

test.each([null, 42, {}, ['maya@example.com']].map(email => [email]))(
  'refuses the address %j',
  async email => {
    expect(await getRefusalReason(requestCode(email))).toBe('invalid-input');
  },
);
