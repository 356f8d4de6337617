import {seedEvent} from '../../factories/events.js';
import {seedList} from '../../factories/lists.js';
import {seedAlbum, seedMediaItem} from '../../factories/media.js';
import {seedNote} from '../../factories/notes.js';
import {seedConfirmedPlan} from '../../factories/requests.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';

async function seedSharedItems() {
  const {maya: owner, jonas, tom, friends: circle, family} = await seedDemoBase();
  await seedEvent({owner, circle, title: 'Cabin weekend'});
  await seedNote({owner, circle, title: 'Cabin: how to get in'});
  await seedList({
    owner,
    circle,
    title: 'Cabin weekend',
    type: 'tasks',
    items: [{}, {author: tom}],
  });
  await seedMediaItem({owner, album: await seedAlbum({owner, circle})});
  await seedMediaItem({owner, album: await seedAlbum({owner: tom, circle, title: 'Lisbon'})});
  await seedConfirmedPlan({circle, creator: jonas, invitees: [owner], title: 'Board games'});
  await seedNote({
    owner,
    circle: family,
    title: "Everything we still need to sort out for Grandma's ninetieth birthday in May",
  });
  await seedList({owner: tom, circle: family, items: [{author: owner}, {author: owner}]});
  return owner;
}

export async function captureSettings({openPhone}) {
  const phone = await openPhone({user: await seedSharedItems()});
  await phone.pressControl('Settings');
  await phone.waitForText('8 items');
  await phone.captureScreen('top');
  await phone.pressControl(/^Maya/);
  await phone.captureScreen('name');
  await phone.pressControl('Close');
  await phone.pressControl('Who can see what');
  await phone.captureScreen('guide');
  await phone.pressControl('Back');
  await phone.getText(/^Alcove \d/).scrollIntoViewIfNeeded();
  await phone.captureScreen('bottom');
  await phone.pressControl('Leave a circle');
  await phone.pressControl('Family');
  await phone.pressControl(/^Leave/);

  await phone.pressControl(/^What I share/);
  await phone.pressControl('Family (left)', 'radio');
  await phone.waitForText("In someone else's list");
  await phone.captureScreen('shared-former');
  await phone.pressControl('Cabin crew', 'radio');
  await phone.captureScreen('shared');
  await phone.pressControl('Us two', 'radio');
  await phone.setOnline(false);
  await phone.captureScreen('shared-nothing-offline');
}

export async function captureNoCircles({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Settings');
  await phone.pressControl('What I share');
  await phone.waitForText("It's all yours");
  await phone.captureScreen('shared-no-circles');
}
