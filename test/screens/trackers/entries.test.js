import {fillField, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {expectStoredEntries, launchWithTracker, TODAY} from './fixtures.js';

const YESTERDAY = '2027-01-12';

async function openDetail(options) {
  const {tracker} = await launchWithTracker({name: 'Habit', ...options});
  await pressControl('Habit');
  return tracker;
}

test('a chart without entries says what it will show', async () => {
  await openDetail({kind: 'number'});

  expect(await screen.findByText('Each day you log gets a bar here.')).toBeOnTheScreen();
});

test('the amount 72,5 is stored as 72.5', async () => {
  const tracker = await openDetail({kind: 'number'});
  await pressControl('Log entry');

  await fillField('Amount', '72,5');
  await pressControl('Save entry');

  await expectStoredEntries(tracker, [{date: TODAY, value: 72.5}]);
});

test('an ambiguous amount is refused with both of its values', async () => {
  await openDetail({kind: 'number'});
  await pressControl('Log entry');

  await fillField('Amount', '1,500');
  await pressControl('Save entry');

  expect(await screen.findByText(/^That could mean 1500 or 1\.5\./)).toBeOnTheScreen();
});

test('an entry can have a past date and a note', async () => {
  const tracker = await openDetail();
  await pressControl('Log entry');

  await pressControl('One more');
  await pickDateTime(/^Day,/, '2026-11-30');
  await fillField('Note', 'After the hike');
  await pressControl('Save entry');

  await expectStoredEntries(tracker, [{date: '2026-11-30', value: 2, note: 'After the hike'}]);
});

test('the day selected in the chart is the date of a new entry', async () => {
  const tracker = await openDetail();

  await pressControl(/^Tuesday,? 5 January: Nothing logged/);
  await pressControl('Previous day');
  await pressControl(/^Log for/);
  await pressControl('Save entry');

  await expectStoredEntries(tracker, [{date: '2027-01-04'}]);
});

test('editing one of several entries changes the total of its day', async () => {
  await openDetail({kind: 'number', unit: 'km', entries: [{value: 0.1}, {value: 5}]});
  await pressControl('5.1 km');
  await pressControl(/^5 km/);

  await fillField('Amount', '0.2');
  await pressControl('Save entry');

  expect(await screen.findByText('0.3 km')).toBeOnTheScreen();
});

test('deleting an entry closes a changed form without a question', async () => {
  await openDetail({entries: [{value: 3}]});
  await pressControl('3');
  await fillField('Amount', '4');

  await pressControl('Delete entry');

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test.each(['count', 'yesno'])('Undo restores a deleted %s entry with its note', async kind => {
  await openDetail({kind, entries: [{note: 'Before work'}]});
  await pressControl(/Before work$/);
  await pressControl('Delete entry');
  await screen.findByText('No entries yet');

  await pressControl('Undo');

  expect(await screen.findByText('Before work')).toBeOnTheScreen();
});

test('a new date moves a yes-no entry with its note', async () => {
  const tracker = await openDetail({kind: 'yesno', entries: [{note: 'Late'}]});
  await pressControl('Yes');

  await pickDateTime(/^Day,/, YESTERDAY);
  await pressControl('Save entry');

  await expectStoredEntries(tracker, [
    {date: YESTERDAY, value: 1, note: 'Late'},
    {date: TODAY, cleared: true, note: null},
  ]);
});

test('a yes-no entry cannot replace another that has a note', async () => {
  await openDetail({kind: 'yesno', entries: [{date: TODAY}, {date: YESTERDAY, note: 'Late'}]});
  await pressControl('Yes');

  await pickDateTime(/^Day,/, YESTERDAY);
  await pressControl('Save entry');

  expect(await screen.findByText(/^That day already has an entry with a note/)).toBeOnTheScreen();
});
