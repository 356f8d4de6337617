import {seedTracker, seedTrackerEntries} from '../../../dev/factories/trackers.js';
import {openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';
import {expectStoredEntries, launchWithTracker, TODAY} from './fixtures.js';

const READING = {name: 'Reading', kind: 'yesno', target: 1};

function toggleReading(view) {
  return pressControl('Reading done today', {role: 'checkbox', view});
}

test('each tap on Home adds one to a count', async () => {
  await launchWithTracker({unit: 'glasses', target: 8});

  await pressControl('Add 1 to Water');
  await pressControl('Add 1 to Water');

  expect(screen.getByText('2 of 8 glasses today')).toBeOnTheScreen();
});

test('a screen reader announces the streak chip as a streak', async () => {
  await launchWithTracker({entries: [{date: '2027-01-12'}, {date: TODAY}]});

  expect(await screen.findByLabelText('2-day streak')).toBeOnTheScreen();
});

test('Undo removes the entry that a tap added', async () => {
  await launchWithTracker();
  await pressControl('Add 1 to Water');

  await pressControl('Undo');

  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
});

test('an entry logged at 20:25 on 1 January in New York is dated 1 January', async () => {
  const {tracker} = await launchWithTracker({
    now: '2027-01-02T01:25:00Z',
    timeZone: 'America/New_York',
  });

  await pressControl('Add 1 to Water');

  await expectStoredEntries(tracker, [{date: '2027-01-01'}]);
});

test('the quick-add sheet logs in one tap', async () => {
  const {tracker} = await launchWithTracker();
  await screen.findByText('Water');
  await pressControl('Log a tracker');
  await screen.findByText('Log for today');

  await pressControl('Add 1 to Water');

  await expectStoredEntries(tracker, [{date: TODAY, value: 1}]);
});

test('Home shows a tracker beyond its first five once it has an entry today', async () => {
  const {user} = await launchWithTracker({createdAt: '2026-01-01T00:00:00.000Z'});
  await waitForListeners();
  await Promise.all(
    [...'ABCD'].map(name =>
      seedTracker({owner: user, name, createdAt: '2026-01-02T00:00:00.000Z'}),
    ),
  );
  const tracker = await seedTracker({owner: user, name: 'Sixth'});

  await seedTrackerEntries(tracker, [{date: TODAY}]);

  expect(await screen.findByText('Sixth')).toBeOnTheScreen();
});

test('a second rating replaces the first', async () => {
  const {tracker} = await launchWithTracker({name: 'Mood', kind: 'scale'});

  await pressControl('Mood: 4 out of 5', {role: 'radio'});
  await pressControl('Mood: 2 out of 5', {role: 'radio'});

  await expectStoredEntries(tracker, [{value: 2}]);
});

test('a yes-no day can be checked again after it was unchecked', async () => {
  const {tracker} = await launchWithTracker(READING);
  await toggleReading();
  await toggleReading();
  await expectStoredEntries(tracker, [{cleared: true}]);

  await toggleReading();

  await expectStoredEntries(tracker, [{value: 1, cleared: false}]);
});

test('unchecking a yes-no day keeps its note', async () => {
  const {tracker} = await launchWithTracker({...READING, entries: [{note: 'Chapter 3'}]});
  await screen.findByText(/^Done today/);

  await toggleReading();

  await expectStoredEntries(tracker, [{value: 0, note: 'Chapter 3'}]);
});

test('a tap on a past day of the list checks that day', async () => {
  const {tracker} = await launchWithTracker(READING);
  await openTab('Trackers');

  await pressControl('Monday, Reading, Nothing logged');

  await expectStoredEntries(tracker, [{date: '2027-01-11', value: 1}]);
});

test('two offline devices that check the same day store one entry', async () => {
  const {user, tracker, device} = await launchWithTracker(READING);
  const devices = [device, await launchApp({user})];
  for (const {view, setOnline} of devices) {
    await view.findByText('Reading');
    setOnline(false);
  }
  await toggleReading(devices[0].view);
  jest.setSystemTime(Date.parse(`${TODAY}T12:05:00Z`));
  await toggleReading(devices[1].view);

  devices[0].setOnline(true);
  await expectStoredEntries(tracker, [{value: 1}]);
  devices[1].setOnline(true);

  await expectStoredEntries(tracker, [{value: 1, loggedAt: expect.stringMatching(/T12:05/)}]);
});
