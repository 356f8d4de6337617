import {seedList} from '../../dev/factories/lists.js';
import {fillField, openTab, pressControl} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';
import {waitForListeners} from '../helpers/listeners.js';
import {launchWithTracker} from '../screens/trackers/fixtures.js';

async function openList(title, {view}) {
  await openTab('Library', {view});
  await openTab('Lists', {view});
  await pressControl(title, {view});
}

// bench/rows/sync.js measures the check's limit of 10 seconds.
test('check 9: a checklist item and a tracker entry added offline reach a second device after reconnecting', async () => {
  const {user, device: firstDevice} = await launchWithTracker({unit: 'glasses', target: 8});
  await waitForListeners();
  await seedList({owner: user, title: 'Groceries'});
  const secondDevice = await launchApp({user});
  const {view} = firstDevice;
  await view.findByText('0 of 8 glasses today');
  await openList('Groceries', firstDevice);

  firstDevice.setOnline(false);
  await fillField('Add an item', 'Tea', {view});
  await pressControl('Add', {view});
  await pressControl('Back', {view});
  await openTab('Trackers', {view});
  await pressControl('Add 1 to Water', {view});
  await view.findByText('Offline · 2 changes to send');
  await secondDevice.view.findByText('0 of 8 glasses today');
  firstDevice.setOnline(true);

  expect(await secondDevice.view.findByText('1 of 8 glasses today')).toBeOnTheScreen();
  await openList('Groceries', secondDevice);
  expect(await secondDevice.view.findByRole('checkbox', {name: 'Tea'})).toBeOnTheScreen();
});
