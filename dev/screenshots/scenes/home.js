import {seedCircle} from '../../factories/circles.js';
import {seedRequest} from '../../factories/requests.js';
import {seedUser, seedUsers} from '../../factories/users.js';
import {seedDemo} from '../../seed/index.js';

export async function captureEmptyHome({openPhone}) {
  const phone = await openPhone({
    user: await seedUser({displayName: 'Alexandria Featherstonehaugh'}),
  });
  await phone.waitForText('Create a circle');
  await phone.waitForText('Create your first event');
  await phone.captureScreen('empty');
}

export async function captureHome({openPhone}) {
  const {maya} = await seedDemo();
  const phone = await openPhone({user: maya});
  await phone.waitForText('Dinner at Lupa');
  await phone.captureScreen('top');

  await phone.setOnline(false);
  await phone.pressControl('Confirm');
  await phone.captureScreen('offline-answer');
  await phone.page.mouse.wheel(0, 2000);
  await phone.captureScreen('bottom');
}

export async function captureManyRequests({openPhone}) {
  const [creator, invitee] = await seedUsers('Jonas', 'Maya');
  const circle = await seedCircle({owner: creator, members: [invitee]});
  for (const title of ['Dinner', 'Cinema', 'Climbing', 'Board games', 'Concert']) {
    await seedRequest({circle, creator, invitees: [invitee], title});
  }
  const phone = await openPhone({user: invitee});
  await phone.waitForText('Show 2 more');
  await phone.page.getByText('Your week is wide open').scrollIntoViewIfNeeded();
  await phone.captureScreen('many-requests');
}
