import {DAY_MS} from '../../../functions/shared/dates.js';
import {seedList} from '../../factories/lists.js';
import {seedAlbum} from '../../factories/media.js';
import {seedMessage} from '../../factories/messages.js';
import {seedRequest} from '../../factories/requests.js';
import {seedTracker} from '../../factories/trackers.js';
import {seedDemoEvents} from '../../seed/events.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoLibrary} from '../../seed/library.js';

async function seedCabinRecords() {
  const demo = await seedDemoBase();
  const {maya, jonas, tom, friends: circle} = demo;
  await seedDemoEvents(demo);
  await seedDemoLibrary(demo);
  await seedRequest({
    circle,
    creator: tom,
    invitees: [maya],
    title: 'Planning evening for the cabin, the drive up and who brings what for breakfast',
    proposal: {place: 'Café Søren'},
  });
  await seedList({
    owner: maya,
    title: 'To buy',
    items: [{text: 'Cabin slippers'}, {text: 'Candles for the cabin'}],
  });
  await seedTracker({
    owner: maya,
    name: 'Cabin fund',
    kind: 'number',
    icon: 'money',
    color: 'amber',
  });
  await seedAlbum({owner: jonas, circle, title: 'Last winter at the cabin'});
  const messages = [
    {sender: maya, text: 'Is there anywhere to swim?'},
    {sender: tom, text: 'The lake is two minutes from the cabin, and there is a ladder.'},
    {sender: jonas, text: 'In January?'},
  ];
  for (const [index, message] of messages.entries()) {
    await seedMessage({circle, sentAtMs: Date.now() - DAY_MS + index * 1_000, ...message});
  }
  return maya;
}

export async function captureSearch({openPhone}) {
  const phone = await openPhone({user: await seedCabinRecords()});
  await phone.waitForText('Car service');
  await phone.pressControl('Search');
  await phone.captureScreen('blank');

  await phone.fillField('Search for', 'cabin');
  await phone.waitForText('Show all 4');
  await phone.captureScreen('results');
  await phone.getText('Show all 4').hover();
  await phone.page.mouse.wheel(0, 2_000);
  await phone.page.getByRole('button', {name: /The lake/}).scrollIntoViewIfNeeded();
  await phone.captureScreen('results-end');
  await phone.pressControl(/The lake/);
  await phone.waitForText('Show later messages');
  await phone.captureScreen('message');
  await phone.pressControl('Back');

  await phone.pressControl('Show all 4');
  await phone.captureScreen('group');
  await phone.pressControl(/Book the cabin/);
  await phone.captureScreen('list-item');
  await phone.pressControl('Close');
  await phone.pressControl('Back');
  await phone.fillField('Search for', 'yoga');
  await phone.waitForText('Nothing in Lists');
  await phone.captureScreen('group-empty');

  await phone.pressControl('Search everything');
  await phone.setOnline(false);
  await phone.fillField('Search for', 'zeppelin');
  await phone.waitForText('Nothing matches');
  await phone.captureScreen('empty-offline');
}
