import {seedAvailability} from '../../factories/availability.js';
import {seedCircle} from '../../factories/circles.js';
import {seedUsers} from '../../factories/users.js';
import {seedDemoAvailability} from '../../seed/availability.js';
import {seedDemoEvents} from '../../seed/events.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

async function openTomorrowOfCircle(phone, circleName) {
  await phone.pressControl('Calendar', 'tab');
  await phone.pressControl('Day', 'tab');
  await phone.pressControl('Next day');
  await phone.pressControl(circleName, 'radio');
}

export async function captureSharedTimes({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoEvents(demo);
  await seedDemoAvailability(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl('Settings');
  await phone.pressControl(/^What I share/);
  await phone.pressControl('Cabin crew', 'radio');
  await phone.pressControl("When I'm busy", 'switch');
  await phone.captureScreen('shared-items');
  await phone.pressControl('Back');
  await phone.pressControl('Back');

  await openTomorrowOfCircle(phone, 'Cabin crew');
  await phone.captureScreen('day');
  await phone.pressControl('My day', 'radio');
  await phone.captureScreen('own-day');

  await phone.pressControl(/^Home/, 'tab');
  await phone.pressControl('New request');
  await phone.fillField("What's the plan?", 'Board games night');
  await phone.pressControl('Cabin crew', 'radio');
  await phone.captureScreen('suggestions');
  await phone.pressControl('Send request');
  await phone.captureScreen('reminder');
  await phone.pressControl('Nudge');
  await phone.captureScreen('reminder-sent');
  await phone.pressControl('Back');

  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Circle settings');
  await phone.setOnline(false);
  await phone.pressControl("When I'm busy", 'switch');
  await phone.captureScreen('turned-off-offline');
}

export async function captureIncompleteTimes({openPhone}) {
  const {maya, jonas, priya, tom, friends, createSpan} = await seedDemoBase();
  await seedAvailability({
    user: jonas,
    circle: friends,
    spans: Array.from({length: 56}, (_, dayOffset) => createSpan(dayOffset, '08:00', 240)),
  });
  await seedAvailability({
    user: priya,
    circle: friends,
    spans: [createSpan(1, '11:00', 150)],
    ageDays: 12,
  });
  const singers = await seedUsers(
    'Ana',
    'Bartholomew',
    'Chen',
    'Dara',
    'Eli',
    'Femi',
    'Greta',
    'Hugo',
  );
  const choir = await seedCircle({
    owner: maya,
    members: [jonas, priya, ...singers, tom],
    name: 'Choir',
    color: 'blue',
  });
  for (const [index, user] of [jonas, ...singers].entries()) {
    await seedAvailability({
      user,
      circle: choir,
      spans: [createSpan(1, `1${index % 5}:00`, 60 + index * 20)],
    });
  }

  const phone = await openPhone({user: maya, locale: 'en-US'});
  await openTomorrowOfCircle(phone, 'Choir');
  await phone.captureScreen('day-twelve-members');
  await phone.pressControl('Cabin crew', 'radio');
  await phone.captureScreen('day-incomplete');
  await phone.pressControl(/^Suggest a plan on/);
  await phone.pressControl('Evening', 'radio');
  await phone.captureScreen('suggestions-incomplete');
  await phone.pressControl('Morning', 'radio');
  await phone.captureScreen('suggestions-empty');
  await phone.pressControl('Jonas', 'checkbox');
  await phone.pressControl('All day', 'switch');
  await phone.captureScreen('suggestions-all-day');
}
