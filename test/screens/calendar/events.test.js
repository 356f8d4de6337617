import {seedCircle} from '../../../dev/factories/circles.js';
import {
  readDocument,
  readDocumentsWhere,
  seedDocument,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {expandOccurrences} from '../../../src/domain/recurrence.js';
import {setSwitch} from '../../helpers/account.js';
import {fillField, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {openCalendarDate, selectCalendarDate} from '../../helpers/calendar.js';
import {launchApp} from '../../helpers/device.jsx';
import {startClockAt} from '../../helpers/systemTime.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const MARCH = {rangeStart: '2027-03-01', rangeEnd: '2027-04-01', timeZone: 'UTC'};

/** Waits until the server's occurrences of `user` in March are `expected`, each as "day time title". */
function waitForStoredOccurrences(user, expected) {
  return waitUntil(async () => {
    const occurrences = expandOccurrences(
      await readDocumentsWhere('events', 'ownerId', user.id),
      MARCH,
    );
    expect(
      occurrences.map(({start, title}) => `${start.slice(8, 10)} ${start.slice(11, 16)} ${title}`),
    ).toEqual(expected);
  });
}

/** Opens the second of three weekly occurrences. */
async function openSeriesOccurrence(fields) {
  const user = await seedUser();
  await seedEvent({
    owner: user,
    title: 'Yoga',
    start: '2027-03-01T18:00:00.000Z',
    rrule: 'FREQ=WEEKLY;COUNT=3',
    ...fields,
  });
  await launchApp({user});
  await openCalendarDate('2027-03-08');
  await pressControl('Yoga');
  return user;
}

async function openOwnEvent(fields) {
  const user = await seedUser();
  const circle = await seedCircle({owner: user});
  const event = await seedEvent({owner: user, title: 'Dentist', ...fields});
  const device = await launchApp({user});
  await pressControl('Dentist');
  return {user, circle, event, device};
}

function waitForStoredFields(event, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`events/${event.id}`)).toMatchObject(expected),
  );
}

test('the form explains an empty title and an end before the start', async () => {
  await launchApp({user: await seedUser()});
  await pressControl('Create your first event');

  await pickDateTime(/^End date/, '2020-01-01');
  await pressControl('Save event');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
});

test('creates a series on chosen weekdays with an interval and a count', async () => {
  startClockAt('2027-02-15T12:00:00Z');
  const user = await seedUser();
  await launchApp({user});
  await openCalendarDate('2027-03-01');
  await pressControl('New event');

  await fillField('Title', 'Swim');
  await pressControl('Repeat');
  await pressControl('Custom…', {role: 'radio'});
  await fillField('Repeat every', '2');
  await pressControl('Thursday', {role: 'checkbox'});
  await pressControl('After…', {role: 'radio'});
  await fillField('Number of times', '3');
  await pressControl('Set repeat');
  await pressControl('Save event');

  await waitForStoredOccurrences(user, ['01 09:00 Swim', '04 09:00 Swim', '15 09:00 Swim']);
});

test.each([
  ['Only this event', ['01 18:00 Yoga', '08 07:00 Run', '15 18:00 Yoga']],
  ['This and following events', ['01 18:00 Yoga', '08 07:00 Run', '15 07:00 Run']],
  ['All events in the series', ['01 07:00 Run', '08 07:00 Run', '15 07:00 Run']],
])('edits "%s" and returns to the edited occurrence', async (scopeLabel, expected) => {
  const user = await openSeriesOccurrence();

  await pressControl('Edit');
  await pressControl(scopeLabel);
  await fillField('Title', 'Run');
  await pickDateTime(/^Start time/, '07:00');
  await pressControl('Save event');

  expect(await screen.findByText(/(8 Mar.*|day|Tomorrow) · 07:00 – 08:00/)).toBeOnTheScreen();
  await waitForStoredOccurrences(user, expected);
});

test.each([
  ['Only this event', ['01 18:00 Yoga', '15 18:00 Yoga']],
  ['This and following events', ['01 18:00 Yoga']],
  ['All events in the series', []],
])('deletes "%s"', async (scopeLabel, expected) => {
  const user = await openSeriesOccurrence();

  await pressControl('Delete event');
  await pressControl(scopeLabel);

  await waitForStoredOccurrences(user, expected);
});

test.each(['Only this event', 'This and following events', 'All events in the series'])(
  'Undo restores "%s"',
  async scopeLabel => {
    await openSeriesOccurrence();
    await pressControl('Delete event');
    await pressControl(scopeLabel);
    await screen.findByText('Nothing planned');

    await pressControl('Undo');

    expect(await screen.findByText('Yoga')).toBeOnTheScreen();
  },
);

test('a split leaves no earlier part without occurrences', async () => {
  const user = await openSeriesOccurrence({
    exceptions: {'2027-03-01T18:00:00.000Z': {cancelled: true}},
  });
  await pressControl('Edit');
  await pressControl('This and following events');

  await fillField('Title', 'Run');
  await pressControl('Save event');

  await waitUntil(async () => {
    const events = await readDocumentsWhere('events', 'ownerId', user.id);
    expect(events.filter(event => !event.deleted)).toMatchObject([{title: 'Run'}]);
  });
});

test('switching all day on and off keeps the times', async () => {
  await openSeriesOccurrence();
  await pressControl('Edit');
  await pressControl('Only this event');

  await setSwitch('All day', true);
  await setSwitch('All day', false);

  expect(await screen.findByRole('button', {name: /^Start time.*18:00/})).toBeOnTheScreen();
});

test('an occurrence moved to another month shows there', async () => {
  await openSeriesOccurrence();
  await pressControl('Edit');
  await pressControl('Only this event');

  await pickDateTime(/^Start date/, '2027-06-10');
  await pressControl('Save event');
  await pressControl('Back');
  await selectCalendarDate('2027-06-10');

  expect(await screen.findByText('Yoga')).toBeOnTheScreen();
});

test('shares an event with a circle', async () => {
  const {circle, event} = await openOwnEvent();

  await pressControl('Who can see this');
  await pressControl(circle.name, {role: 'radio'});
  await pressControl('Save');

  await waitForStoredFields(event, {visibility: 'circle', circleId: circle.id});
});

test('sets a reminder from the detail', async () => {
  const {event} = await openOwnEvent();

  await pressControl('Remind me');
  await pressControl('10 minutes before', {role: 'radio'});

  await waitUntil(async () =>
    expect(await readDocumentsWhere('reminders', 'targetId', event.id)).toMatchObject([
      {offsetMinutes: 10},
    ]),
  );
});

test('duplicates an event with its place', async () => {
  const {user} = await openOwnEvent({place: 'Elm Street'});

  await pressControl('Duplicate');
  await pressControl('Save event');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('events', 'ownerId', user.id)).toMatchObject([
      {place: 'Elm Street'},
      {place: 'Elm Street'},
    ]),
  );
});

test('opens the place in the maps app', async () => {
  const {device} = await openOwnEvent({place: 'Elm Street'});

  await pressControl('Open in maps');

  expect(device.platform.links.openedMaps).toMatchObject([{place: 'Elm Street'}]);
});

test('an edit keeps a field that another device changed while the form was open', async () => {
  const {event} = await openOwnEvent();
  await pressControl('Edit');
  await updateDocument(`events/${event.id}`, {place: 'Oak Street'});
  await screen.findAllByText('Oak Street', {includeHiddenElements: true});

  await fillField('Title', 'Hygienist');
  await pressControl('Save event');

  await waitForStoredFields(event, {title: 'Hygienist', place: 'Oak Street'});
});

test('an edit of an event that another device deleted is saved as a new event', async () => {
  const {user, event} = await openOwnEvent();
  await pressControl('Edit');
  await fillField('Title', 'Hygienist');
  await seedDocument('events', {id: event.id, ownerId: user.id, deleted: true});
  await screen.findByText(/removed on another device/);

  await pressControl('Save event');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('events', 'ownerId', user.id)).toContainEqual(
      expect.objectContaining({title: 'Hygienist'}),
    ),
  );
});

test('another member’s event names its owner and cannot be changed', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  await seedEvent({owner: jonas, circle: await seedCircle({owner: maya, members: [jonas]})});
  await launchApp({user: maya});

  await pressControl('Dentist');

  expect(await screen.findByText("Jonas's event")).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^(Edit|Delete event|Who can see this)$/})).toBeNull();
});

test('a link in an event’s note opens', async () => {
  const {device} = await openOwnEvent({note: 'Join at https://example.com/call.'});

  await pressControl('https://example.com/call', {role: 'link'});

  expect(device.platform.links.openedUrls).toEqual(['https://example.com/call']);
});
