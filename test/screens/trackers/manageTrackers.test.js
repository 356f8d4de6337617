import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {fillField, openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {launchWithTracker} from './fixtures.js';

async function openArchivedTracker() {
  await openTab('Trackers');
  await pressControl('Archived trackers');
  await pressControl(/^Water/);
}

test('a template creates a tracker', async () => {
  await launchApp({user: await seedUser()});
  await pressControl('Log a tracker');

  await pressControl(/^Exercise/);
  await pressControl('Create tracker');

  expect(await screen.findByText('0 of 3 days this week')).toBeOnTheScreen();
});

test('the form stores every field of a new tracker', async () => {
  const user = await seedUser();
  await launchApp({user});
  await openTab('Trackers');
  await pressControl('New tracker');

  await fillField('Tracker name', ' Cycling ');
  for (const name of ['Number', 'Weekly', 'Blue', 'Sun']) {
    await pressControl(name, {role: 'radio'});
  }
  await fillField('Unit', 'km');
  await fillField('Target per week', '42,5');
  await pressControl('Create tracker');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('trackers', 'userId', user.id)).toMatchObject([
      {
        name: 'Cycling',
        kind: 'number',
        unit: 'km',
        target: 42.5,
        period: 'week',
        color: 'blue',
        icon: 'sun',
      },
    ]),
  );
});

test('an edit keeps a field that another device changed while the form was open', async () => {
  const {tracker} = await launchWithTracker({target: 8});
  await pressControl('Water');
  await pressControl('Edit tracker');
  await waitForListeners();
  await updateDocument(`trackers/${tracker.id}`, {name: 'Tea'});
  await screen.findAllByText('Tea', {includeHiddenElements: true});

  await fillField('Target per day', '6');
  await pressControl('Save');

  await waitUntil(async () =>
    expect(await readDocument(`trackers/${tracker.id}`)).toMatchObject({name: 'Tea', target: 6}),
  );
});

test('archiving takes a tracker off Home', async () => {
  await launchWithTracker();
  await pressControl('Water');

  await pressControl('More options');
  await pressControl(/^Archive tracker/);

  await screen.findByRole('button', {name: 'Log a tracker'});
  expect(screen.queryByText('Water')).not.toBeOnTheScreen();
});

test("an archived tracker's chart does not open a day without entries", async () => {
  await launchWithTracker({archived: true});
  await openArchivedTracker();

  await pressControl(/^Tuesday,? 5 January: Nothing logged/);

  expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Nothing logged/})).not.toBeOnTheScreen();
});

test("an archived tracker's day offers no further entry", async () => {
  await launchWithTracker({archived: true, entries: [{value: 3}, {value: 4}]});
  await openArchivedTracker();

  await pressControl('7');

  expect(await screen.findByText('+4')).toBeOnTheScreen();
  expect(screen.queryByText('Add another entry')).not.toBeOnTheScreen();
});

test("a reminder set on a tracker's screen repeats daily by default", async () => {
  const {user, tracker} = await launchWithTracker();
  await pressControl('Water');

  await pressControl('Remind me');
  await pressControl('Save reminder');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('reminders', 'userId', user.id)).toMatchObject([
      {targetType: 'tracker', targetId: tracker.id, repeat: 'daily'},
    ]),
  );
});

test('restoring an archived tracker returns it to the list with its history', async () => {
  await launchWithTracker({archived: true, entries: [{value: 3}]});
  await openTab('Trackers');
  await pressControl('Archived trackers');

  await pressControl('Restore Water');
  await pressControl('Back');

  expect(await screen.findByText('3 today')).toBeOnTheScreen();
});

test('deleting a tracker deletes its entries', async () => {
  const {user} = await launchWithTracker({entries: [{value: 3}]});
  await pressControl('Water');

  await pressControl('More options');
  await pressControl('Delete tracker');
  await pressControl('Delete');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('trackerEntries', 'userId', user.id)).toMatchObject([
      {deleted: true},
    ]),
  );
});

test.each([
  ['teal', 'Rose'],
  ['rose', 'Teal'],
])('after a %s tracker, the default colour is %s', async (color, expectedLabel) => {
  await launchWithTracker({color});
  await screen.findByText('Water');
  await openTab('Trackers');

  await pressControl('New tracker');

  expect(screen.getByRole('radio', {name: expectedLabel})).toBeChecked();
});
