import {act, fireEvent} from '@testing-library/react-native/pure.js';
import {seedCircle} from '../../../dev/factories/circles.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {addDays, DAY_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {fillField, openTab, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {openCalendarDate} from '../../helpers/calendar.js';
import {launchApp} from '../../helpers/device.jsx';
import {startClockAt} from '../../helpers/systemTime.js';

function enterForeground({platform}) {
  act(() => platform.appState.setState('active'));
}

afterEach(() => jest.restoreAllMocks());

test('an all-day event created in Tokyo stays on its date in every view in New York', async () => {
  startClockAt('2027-02-15T12:00:00Z');
  const device = await launchApp({user: await seedUser(), timeZone: 'Asia/Tokyo'});
  await openCalendarDate('2027-03-10');
  await pressControl('New event');
  await fillField('Title', 'Holiday');
  await pickDateTime(/^Start time/, '00:30');
  fireEvent(screen.getByLabelText('All day'), 'valueChange', true);
  await pressControl('Save event');

  device.platform.region.setSettings({timeZone: 'America/New_York'});
  enterForeground(device);

  expect(await screen.findByLabelText(/1 event$/)).toHaveAccessibleName(/10 March/);
  await pressControl('Week', {role: 'tab'});
  expect(screen.getAllByLabelText(/^Holiday,/)).toHaveLength(1);
  await pressControl('Day', {role: 'tab'});
  expect(screen.getByLabelText(/^Holiday,/)).toBeOnTheScreen();
  await pressControl('Previous day');
  expect(screen.queryByLabelText(/^Holiday,/)).toBeNull();
});

test('the count of simultaneous events in the week view opens their day', async () => {
  const user = await seedUser();
  const date = toUtcDate(Date.now() + 30 * DAY_MS);
  for (const title of ['Call 1', 'Call 2', 'Call 3']) {
    await seedEvent({owner: user, title, start: `${date}T12:00:00.000Z`});
  }
  await launchApp({user});
  await openCalendarDate(date);
  await pressControl('Week', {role: 'tab'});

  await pressControl('Show 2 more');

  expect(screen.getAllByLabelText(/^Call \d,/)).toHaveLength(3);
});

test('Home shows times in the phone’s new zone', async () => {
  const user = await seedUser();
  await seedEvent({owner: user, start: `${toUtcDate(Date.now() + 3 * DAY_MS)}T12:00:00.000Z`});
  const device = await launchApp({user});
  await screen.findByText('12:00');

  device.platform.region.setSettings({timeZone: 'Asia/Tokyo'});
  enterForeground(device);

  expect(await screen.findByText('21:00')).toBeOnTheScreen();
});

test('Home shows only the start time of an upcoming overnight event', async () => {
  const user = await seedUser();
  const date = toUtcDate(Date.now() + 3 * DAY_MS);
  await seedEvent({
    owner: user,
    start: `${date}T21:00:00.000Z`,
    end: `${addDays(date, 1)}T01:00:00.000Z`,
  });

  await launchApp({user});

  expect(await screen.findByText('21:00')).toBeOnTheScreen();
});

test('Home moves on to the next 7 days at midnight', async () => {
  const user = await seedUser();
  const today = toUtcDate(Date.now());
  await seedEvent({owner: user, allDay: true, start: addDays(today, 8)});
  const device = await launchApp({user});
  await screen.findByText('Add an event');
  const midnightMs = Date.parse(addDays(today, 2));
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(midnightMs - 100);
  enterForeground(device);
  expect(screen.queryByText('Dentist')).toBeNull();

  dateNow.mockReturnValue(midnightMs);

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('the filter hides a circle’s events and keeps private ones', async () => {
  const user = await seedUser();
  const circle = await seedCircle({owner: user});
  const {start} = await seedEvent({owner: user, circle, title: 'Sauna'});
  await seedEvent({owner: user, title: 'Dentist', start});
  await launchApp({user});
  await openCalendarDate(start.slice(0, 10));
  await screen.findByText('Sauna');

  await pressControl('Calendar options');
  fireEvent(await screen.findByLabelText(circle.name), 'valueChange', false);
  await pressControl('Close');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  expect(screen.queryByText('Sauna')).toBeNull();
});

test('Today returns from another month', async () => {
  await launchApp({user: await seedUser()});
  await openTab('Calendar');
  await pressControl('Next month');

  await pressControl('Today');

  expect(screen.getByLabelText(/Today, No events/)).toBeChecked();
});

test('a month years ago loads another member’s events', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  await seedEvent({owner: jonas, circle, allDay: true, start: '2021-05-05'});
  await launchApp({user: maya});

  await openCalendarDate('2021-05-05');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('an open request shows as being decided and opens its detail', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const request = await seedRequest({circle, creator: jonas, invitees: [maya]});
  await launchApp({user: maya});
  await openCalendarDate(request.currentProposal.start.slice(0, 10));

  await pressControl(/Being decided/);

  expect(await screen.findByText('Answers')).toBeOnTheScreen();
});

test('another member’s event with malformed repeat fields opens', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  await seedEvent({
    owner: jonas,
    circle,
    timeZone: 'Mars',
    rrule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    rdates: [7],
    exceptions: {soon: null},
  });
  await launchApp({user: maya});

  await pressControl('Dentist');

  expect(await screen.findByText('Repeats on its own schedule')).toBeOnTheScreen();
});
