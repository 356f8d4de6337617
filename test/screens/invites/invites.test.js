import {act} from '@testing-library/react-native/pure.js';
import {signInWithCustomToken} from 'firebase/auth';
import {createEmulatorToken} from '../../../dev/emulatorConnection.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocument} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {buildInviteLink, formatInviteCode} from '../../../functions/shared/invites.js';
import {
  fillField,
  openCircle,
  openTab,
  pressControl,
  screen,
  waitFor,
} from '../../helpers/actions.js';
import {callAs} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {interceptNextRequest} from '../../helpers/requestInterception.js';

async function seedCircleWithInvite() {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  return {owner, member, circle, invite: await seedInvite({circle})};
}

async function openMembers(user, circle) {
  const device = await launchApp({user});
  await openCircle(circle.name);
  await openTab('Members');
  return device;
}

test('shares an invite as its link and its code', async () => {
  const {owner, circle, invite} = await seedCircleWithInvite();
  const {platform} = await openMembers(owner, circle);

  await pressControl('Invite someone');
  await pressControl('Share link');

  const [{text}] = platform.share.sharedItems;
  expect(text).toContain(buildInviteLink(invite.code));
  expect(text).toContain(formatInviteCode(invite.code));
});

test('revokes a pending invite', async () => {
  const {owner, circle, invite} = await seedCircleWithInvite();
  await openMembers(owner, circle);

  await pressControl('Invite someone');
  await pressControl(/^Revoke/);

  await screen.findByText('One code, one person');
  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'revoked'});
});

test('tells the owner who joined while the invite was on screen', async () => {
  const {owner, circle, invite} = await seedCircleWithInvite();
  await openMembers(owner, circle);
  await pressControl('Invite someone');

  await callAs(await seedUser({displayName: 'Jonas'}), 'redeemInvite', {code: invite.code});

  await waitFor(() => expect(screen.getByText('Jonas joined')).toBeOnTheScreen());
});

test('tells a member that an invite is pending, without its code', async () => {
  const {member, circle, invite} = await seedCircleWithInvite();

  await openMembers(member, circle);

  expect(await screen.findByText(/An invite is pending/)).toBeOnTheScreen();
  expect(screen.queryByText(formatInviteCode(invite.code))).toBeNull();
});

test('explains a malformed code beside the field', async () => {
  await launchApp({user: await seedUser()});

  await pressControl(/Join with code/);
  await fillField('Invite code', 'K7M2Q');
  await pressControl('Join circle');

  expect(await screen.findByText(/A code has 10 letters and digits/)).toBeOnTheScreen();
});

test('says what to do about an invite that is no longer valid', async () => {
  await launchApp({user: await seedUser()});

  await pressControl(/Join with code/);
  await fillField('Invite code', 'K7M2Q 9XR4T');
  await pressControl('Join circle');

  expect(await screen.findByText(/ask the circle's owner for a new one/)).toBeOnTheScreen();
});

test('keeps an invite link through a restart and sign-in, and does not redeem it unasked', async () => {
  const {invite} = await seedCircleWithInvite();
  const onRedemption = jest.fn(sendRequest => sendRequest());
  interceptNextRequest(url => url.endsWith('/redeemInvite'), onRedemption);
  const device = await launchApp();
  await act(async () => device.platform.links.receiveUrl(buildInviteLink(invite.code)));

  await device.restartApp();
  await signInWithCustomToken(
    device.platform.firebase.auth,
    createEmulatorToken((await seedUser()).id),
  );

  expect(await screen.findByDisplayValue(formatInviteCode(invite.code))).toBeOnTheScreen();
  await screen.findByText('Create a circle', {includeHiddenElements: true});
  expect(onRedemption).not.toHaveBeenCalled();
  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'pending'});
});

test('joins the circle of the link that launched the app', async () => {
  const {invite} = await seedCircleWithInvite();
  await launchApp({
    user: await seedUser({displayName: 'Jonas'}),
    preparePlatform: ({links}) => links.setInitialUrl(buildInviteLink(invite.code)),
  });

  await pressControl('Join circle');

  expect(await screen.findByText('You, Tom and Maya')).toBeOnTheScreen();
});
