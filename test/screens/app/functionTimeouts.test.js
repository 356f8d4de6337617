import {readInbox} from '../../../dev/backend/inbox.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {resetCallerRateLimit} from '../../../dev/factories/signIn.js';
import {seedUser} from '../../../dev/factories/users.js';
import {formatInviteCode} from '../../../functions/shared/invites.js';
import {
  confirmWithCode,
  enterEmail,
  signInWithEmail,
  startAccountDeletion,
} from '../../helpers/account.js';
import {fillField, openCircle, openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {readSharedZip, startExport} from '../../helpers/exports.js';
import {
  interceptNextRequest,
  TIMEOUT_CASES,
  timeOutNextCall,
} from '../../helpers/requestInterception.js';

const TIMEOUT_MESSAGE = 'Alcove took too long to answer. Please try again.';

describe('requesting a code', () => {
  async function submitEmail() {
    const {email} = await seedUser();
    await launchApp();
    await enterEmail(email);
    await resetCallerRateLimit();
    await pressControl('Send me a code');
    return email;
  }

  test('names a timeout, and succeeds on the next attempt', async () => {
    timeOutNextCall('requestCode', {isApplied: false});
    await submitEmail();
    await screen.findByText(TIMEOUT_MESSAGE);

    await pressControl('Send me a code');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });

  test('accepts a code that was mailed before the timeout', async () => {
    timeOutNextCall('requestCode', {isApplied: true});
    const email = await submitEmail();

    await pressControl('I already have a code');
    await fillField('6-digit code', (await readInbox(email))[0].code);

    expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
  });

  test('asks for another attempt when the function crashes while the phone is online', async () => {
    interceptNextRequest(
      url => url.endsWith('/requestCode'),
      async () => new Response('', {status: 500}),
    );

    await submitEmail();

    expect(await screen.findByText(/^Can't reach Alcove/)).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  async function submitCodeTwice(timeoutOptions) {
    await launchApp();
    timeOutNextCall('verifyCode', timeoutOptions);
    await signInWithEmail((await seedUser()).email);
    await screen.findByText(TIMEOUT_MESSAGE);
    await pressControl('Continue');
  }

  test('signs in with the same code after a timeout', async () => {
    await submitCodeTwice({isApplied: false});

    expect(await screen.findByText('Create a circle')).toBeOnTheScreen();
  });

  test('asks for a new code when the call that timed out has used it', async () => {
    await submitCodeTwice({isApplied: true});

    expect(await screen.findByText(/was already used. Send a new one.$/)).toBeOnTheScreen();
  });
});

describe('creating an invite', () => {
  async function createInvite(timeoutOptions) {
    const owner = await seedUser();
    const circle = await seedCircle({owner});
    await launchApp({user: owner});
    await openCircle(circle.name);
    await openTab('Members');
    timeOutNextCall('createInvite', timeoutOptions);
    await pressControl('Invite someone');
    await pressControl(/^Create/);
    await screen.findByText(TIMEOUT_MESSAGE);
    return circle;
  }

  test('succeeds on the next attempt after a timeout', async () => {
    await createInvite({isApplied: false});

    await pressControl(/^Create/);

    expect(await screen.findByText('Share link')).toBeOnTheScreen();
  });

  test('shows the code that was created before the timeout', async () => {
    const circle = await createInvite({isApplied: true});

    const [{code}] = await readDocumentsWhere('invites', 'circleId', circle.id);
    expect(await screen.findAllByText(formatInviteCode(code))).not.toEqual([]);
  });
});

describe.each(TIMEOUT_CASES)('after a timeout %s', (_, timeoutOptions) => {
  test('the typed invite code joins the circle on the next attempt', async () => {
    const circle = await seedCircle({owner: await seedUser()});
    const {code} = await seedInvite({circle});
    await launchApp({user: await seedUser()});
    await openTab('Circles');
    await pressControl(/^Join with/);
    await fillField('Invite code', code);
    timeOutNextCall('redeemInvite', timeoutOptions);
    await pressControl('Join circle');
    await screen.findByText(TIMEOUT_MESSAGE);

    await pressControl('Join circle');

    expect(await screen.findByRole('tab', {name: /^Members/})).toBeOnTheScreen();
  });

  test('an export succeeds on Retry', async () => {
    const owner = await seedUser();
    const {id} = await seedNote({owner});
    const device = await launchApp({user: owner});
    timeOutNextCall('createExport', timeoutOptions);
    await startExport();
    await screen.findByText(TIMEOUT_MESSAGE);

    await pressControl('Retry');

    expect((await readSharedZip(device)).data.notes).toMatchObject([{id}]);
  });
});

describe('deleting the account', () => {
  async function deleteAccount(timeoutOptions) {
    const user = await seedUser();
    await launchApp({user});
    await startAccountDeletion();
    await confirmWithCode(user.email);
    timeOutNextCall('deleteAccount', timeoutOptions);
    await pressControl('Delete my account');
  }

  test('succeeds on the next attempt after a timeout', async () => {
    await deleteAccount({isApplied: false});
    await screen.findByText(TIMEOUT_MESSAGE);

    await pressControl('Delete my account');

    expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
  });

  test('confirms a deletion whose call timed out', async () => {
    await deleteAccount({isApplied: true});

    expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
  });

  test('confirms a deletion that signed the phone out before its call timed out', async () => {
    await deleteAccount({isApplied: true, beforeResponse: () => screen.findByText('Get started')});

    expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
  });
});
