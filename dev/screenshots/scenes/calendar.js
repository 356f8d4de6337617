import {addDays} from '../../../functions/shared/dates.js';
import {seedDocuments} from '../../factories/documents.js';
import {buildEvent} from '../../factories/events.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoEvents} from '../../seed/events.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

/** The time grid opens at the current time, which need not be where a scene's events are. */
function scrollToHour(phone, labelText) {
  return phone
    .getText(labelText)
    .last()
    .evaluate(hourLabel => hourLabel.scrollIntoView());
}

export async function captureViews({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoEvents(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.waitForText('Car service');
  await phone.captureScreen('home');
  await phone.pressControl('Calendar', 'tab');
  await phone.captureScreen('month');
  await phone.pressControl('Week', 'tab');
  await scrollToHour(phone, '8');
  await phone.captureScreen('week');
  await phone.pressControl('Day', 'tab');
  await phone.captureScreen('day');

  await phone.pressControl('Month', 'tab');
  await phone.pressControl('Calendar options');
  await phone.pressControl('Us two', 'switch');
  await phone.captureScreen('filter');
}

export async function captureEmptyCalendar({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.waitForText('Create your first event');
  await phone.setOnline(false);
  await phone.pressControl('Calendar', 'tab');
  await phone.pressControl('Next month');
  await phone.captureScreen('empty-offline');
}

export async function captureCrowdedDay({openPhone}) {
  const {maya, jonas, couple, today, createSpan} = await seedDemoBase();
  const title = 'Dress rehearsal for the spring concert, with supper afterwards at the old bakery';
  const events = [
    ...['Half term', 'Bins out', 'Rent due', 'Ana visits'].map((allDayTitle, index) => ({
      title: allDayTitle,
      allDay: true,
      start: addDays(today, index - 3),
      end: addDays(today, 1),
    })),
    {title, owner: jonas, circle: couple, ...createSpan(0, '17:00', 180)},
    {title: 'Call the bank', ...createSpan(0, '17:30', 15)},
    {title: 'Pick up parcel', ...createSpan(0, '17:45', 60)},
    {title: 'Vet', ...createSpan(0, '17:45', 30)},
    {title: 'Supper', ...createSpan(0, '19:00', 90)},
    {title: 'Night train', ...createSpan(0, '22:00', 480)},
  ];
  await seedDocuments(
    'events',
    events.map(event => buildEvent({owner: maya, ...event})),
  );
  const phone = await openPhone({user: maya, locale: 'en-US'});
  await phone.waitForText(title);
  await phone.page.evaluate(() => {
    window.platform.region.setSettings({uses24HourClock: false, weekStartsOn: 0});
    window.platform.appState.setState('active');
  });
  await phone.pressControl('Calendar', 'tab');
  await phone.captureScreen('crowded-month');
  await phone.pressControl('Week', 'tab');
  await scrollToHour(phone, /^4\sPM$/);
  await phone.captureScreen('crowded-week');
  await phone.pressControl('Day', 'tab');
  await scrollToHour(phone, /^4\sPM$/);
  await phone.captureScreen('crowded-day');
}
