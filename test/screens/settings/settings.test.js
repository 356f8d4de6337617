import {Appearance} from 'react-native';
import {seedCircle} from '../../../dev/factories/circles.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {COLORS_BY_SCHEME} from '../../../src/theme.js';
import {openSetting} from '../../helpers/account.js';
import {fillField, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {expectStoredFields} from '../../helpers/storedFields.js';

async function launchMember() {
  const [user, owner] = await seedUsers('Maya', 'Tom');
  const circle = await seedCircle({owner, members: [user]});
  const device = await launchApp({user});
  await pressControl('Settings');
  await screen.findByText('Leave a circle');
  return {
    device,
    circle,
    profilePath: `users/${user.id}`,
    membershipPath: `memberships/${circle.id}_${user.id}`,
  };
}

test('a new name reaches the circle', async () => {
  const {membershipPath} = await launchMember();
  await pressControl(/^Maya/);

  await fillField('Your name', ' Maya Lin ');
  await pressControl('Save');

  await expectStoredFields(membershipPath, {displayName: 'Maya Lin'});
});

test('the default visibility names one circle', async () => {
  const {circle, profilePath} = await launchMember();

  await pressControl('New items are for');
  await pressControl('Cabin crew', {role: 'radio'});

  await expectStoredFields(profilePath, {defaultVisibility: 'circle', defaultCircleId: circle.id});
});

test('Sunday is stored as the first weekday 0', async () => {
  const {profilePath} = await launchMember();

  await pressControl('Week starts on');
  await pressControl('Sunday', {role: 'radio'});

  await expectStoredFields(profilePath, {weekStartsOn: 0});
});

test('the dark appearance lasts through a restart', async () => {
  const {device} = await launchMember();
  await pressControl('Appearance');
  await pressControl('Dark', {role: 'radio'});

  await device.restartApp();

  await openSetting('Who can see what');
  expect(await screen.findByText('Only you')).toHaveStyle({color: COLORS_BY_SCHEME.dark.text});
});

test.each([
  ['Light', 'light'],
  ['Automatic', 'unspecified'],
])('the appearance %s sets the native colour scheme to %s', async (label, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchMember();
  await pressControl('Appearance');
  await pressControl('Dark', {role: 'radio'});

  await pressControl('Appearance');
  await pressControl(label, {role: 'radio'});

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a circle can be left', async () => {
  const {membershipPath} = await launchMember();

  await pressControl('Leave a circle');
  await pressControl('Cabin crew');
  await pressControl(/^Leave/);

  await expectStoredFields(membershipPath, {status: 'left'});
});
