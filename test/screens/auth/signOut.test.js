import {signOut} from 'firebase/auth';
import {readDocument} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedUser} from '../../../dev/factories/users.js';
import {MAX_TITLE_LENGTH} from '../../../functions/shared/limits.js';
import {openSetting, signInWithEmail, signOutFromHome} from '../../helpers/account.js';
import {fillField, openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {interceptNextRequest} from '../../helpers/requestInterception.js';
import {waitUntil} from '../../helpers/waitUntil.js';

/** Leaves an offline phone on Home, with a cached event and an unsent change of name. */
async function launchWithUnsentChange() {
  const user = await seedUser();
  await seedEvent({owner: user, title: 'Therapy'});
  const device = await launchApp({user});
  await screen.findByText('Therapy');
  device.setOnline(false);
  await openSetting(/^Maya/);
  await fillField('Your name', 'Unsent name');
  await pressControl('Save');
  await pressControl('Back');
  return {user, device};
}

async function signInAsAnotherUser(device) {
  const otherUser = await seedUser({displayName: 'Jonas'});
  device.setOnline(true);
  await signInWithEmail(otherUser.email);
  await screen.findByText('Create your first event');
  return otherUser;
}

const readName = async ({id}) => (await readDocument(`users/${id}`)).displayName;

test('warns that unsent changes will be lost', async () => {
  await launchWithUnsentChange();

  await openSetting('Sign out');

  expect(await screen.findByText(/^1 change has not been sent yet/)).toBeOnTheScreen();
});

test('warns that the text of a note past its limit will be lost', async () => {
  const user = await seedUser();
  await seedNote({owner: user, title: 'Trip'});
  const device = await launchApp({user});
  await openTab('Library');
  await pressControl(/Trip/);
  await fillField('Title', 'a'.repeat(MAX_TITLE_LENGTH + 1));
  await device.restartApp();

  await openSetting('Sign out');

  expect(await screen.findByText(/A note has text past its length limit/)).toBeOnTheScreen();
});

test("shows and stores nothing of the first user's for the next", async () => {
  const {user, device} = await launchWithUnsentChange();
  await signOutFromHome();

  await signInAsAnotherUser(device);

  expect(screen.queryByText(/Therapy|Unsent name/)).toBeNull();
  const storedText = JSON.stringify(
    await device.storage.getMany(await device.storage.getAllKeys()),
  );
  expect(storedText).not.toMatch(new RegExp(`${user.id}|Therapy|Unsent name`));
});

test('does not send what an involuntary sign-out kept while another user is signed in', async () => {
  const {user, device} = await launchWithUnsentChange();
  await signOut(device.platform.firebase.auth);
  await screen.findByText('Get started');
  const onProfileRequest = jest.fn(sendRequest => sendRequest());
  interceptNextRequest(
    (url, options) => url.includes(':batchGet') && options.body.includes(`users/${user.id}`),
    onProfileRequest,
  );

  const otherUser = await signInAsAnotherUser(device);

  expect(onProfileRequest).not.toHaveBeenCalled();
  expect([await readName(user), await readName(otherUser)]).toEqual(['Maya', 'Jonas']);
});

test('sends what an involuntary sign-out kept when the same user returns', async () => {
  const {user, device} = await launchWithUnsentChange();
  await signOut(device.platform.firebase.auth);
  await screen.findByText('Get started');
  device.setOnline(true);

  await signInWithEmail(user.email);

  await waitUntil(async () => expect(await readName(user)).toBe('Unsent name'));
});
