import {seedCircle} from '../../factories/circles.js';
import {seedEvent} from '../../factories/events.js';
import {seedConfirmedPlan, seedRequest} from '../../factories/requests.js';
import {seedUsers} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoRequests} from '../../seed/requests.js';

export async function captureRequestForm({openPhone}) {
  const {maya} = await seedDemoBase();
  const phone = await openPhone({user: maya});
  await phone.pressControl('New request');
  await phone.pressControl('Cabin crew', 'radio');
  await phone.pressControl('Send request');
  await phone.captureScreen('form-error');
  await phone.fillField("What's the plan?", 'Board games night');
  await phone.captureScreen('form');

  await phone.page.evaluate(() => window.platform.location.setNextResult({status: 'denied'}));
  await phone.pressControl('Use my current location');
  await phone.getText(/can see this request/).scrollIntoViewIfNeeded();
  await phone.captureScreen('location-denied');
  await phone.pressControl('Close');
  await phone.captureScreen('discard');
}

export async function captureAnswers({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl(/^Dinner at Lupa/);
  await phone.captureScreen('detail');
  await phone.pressControl('Decline');
  await phone.captureScreen('decline');
  await phone.pressControl('Close');

  await phone.pressControl('Counter-propose');
  await phone.pickDateTime(/^Start time/, '20:30');
  await phone.captureScreen('counter-form');
  await phone.setOnline(false);
  await phone.pressControl('Send counter-proposal');
  await phone.captureScreen('countered-offline');

  await phone.pressControl('Back');
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl(/^Sunrise hike/);
  await phone.captureScreen('mixed-answers');
}

export async function captureLongestContent({openPhone}) {
  const [creator, ...invitees] = await seedUsers(
    'Maximiliane Featherstonehaugh-Villanueva',
    'Maya',
    'Jonas',
    'Priya',
    'Tom',
    'Ana',
    'Bartholomew',
    'Chen',
    'Dara',
    'Eli',
    'Femi',
    'Greta',
  );
  const circle = await seedCircle({
    owner: creator,
    members: invitees,
    name: 'The Thursday Evening Chamber Music Group',
  });
  const title = 'Dress rehearsal for the spring concert, with supper afterwards at the old bakery';
  await seedRequest({
    circle,
    creator,
    invitees,
    title,
    answers: Object.fromEntries(
      invitees.slice(1, 8).map(({id}, index) => [id, index < 5 ? 'confirm' : 'decline']),
    ),
    proposal: {place: 'St Bartholomew’s parish hall, side entrance on Wellington Crescent'},
  });
  const phone = await openPhone({user: invitees[0]});
  await phone.waitForText(title);
  await phone.captureScreen('longest-card');
  await phone.pressControl(/^Dress rehearsal/);
  await phone.captureScreen('longest-detail');
}

export async function captureRescheduling({openPhone}) {
  const {maya, jonas, priya, friends, createSpan} = await seedDemoBase();
  await seedConfirmedPlan({
    circle: friends,
    creator: jonas,
    invitees: [maya, priya],
    title: 'Climbing',
    proposal: {...createSpan(3, '17:00', 90), place: 'The Depot'},
  });
  await seedEvent({owner: maya, title: 'Choir', ...createSpan(3, '19:30', 60)});
  const creatorPhone = await openPhone({user: jonas});
  await creatorPhone.pressControl(/Climbing/);
  await creatorPhone.pressControl('Request and history');
  await creatorPhone.captureScreen('confirmed');
  await creatorPhone.pressControl('Propose a new time');
  await creatorPhone.pickDateTime(/^Start time/, '19:00');
  await creatorPhone.captureScreen('new-time-form');
  await creatorPhone.pressControl('Send proposal');

  const phone = await openPhone({user: maya});
  await phone.waitForText(/^Clashes with/);
  await phone.captureScreen('new-time-card');
  await phone.pressControl(/^Climbing/);
  await phone.captureScreen('new-time-detail');
}

export async function captureDeclinedRequest({openPhone}) {
  const [creator, invitee] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: creator, members: [invitee]});
  await seedRequest({
    circle,
    creator,
    invitees: [invitee],
    state: 'declined',
    answers: {[invitee.id]: 'decline'},
  });
  const phone = await openPhone({user: creator});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(new RegExp(`^${circle.name}`));
  await phone.pressControl(/^Dinner/);
  await phone.captureScreen('declined');
}
