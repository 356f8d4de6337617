import {addDays} from '../../../functions/shared/dates.js';
import {updateDocument} from '../../factories/documents.js';
import {seedList} from '../../factories/lists.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoLibrary} from '../../seed/library.js';

export async function captureFirstList({openPhone}) {
  const phone = await openPhone({user: (await seedDemoBase()).maya});
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Us two/);
  await phone.pressControl('Lists', 'tab');
  await phone.waitForText('Nothing shared yet');
  await phone.captureScreen('circle-empty');
  await phone.pressControl('Back');

  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Lists', 'tab');
  await phone.captureScreen('empty');
  await phone.pressControl('Create a list');
  await phone.fillField('Title', 'Lisbon');
  await phone.pressControl(/^Packing list/, 'radio');
  await phone.captureScreen('form');
  await phone.pressControl('Create list');
  await phone.captureScreen('no-items');

  await phone.setOnline(false);
  await phone.fillField('Add an item', '[x] Passport\n[x] Sun cream');
  await phone.fillField('Add an item', 'Something for the rain. '.repeat(25));
  await phone.getText('Undo').waitFor({state: 'hidden'});
  await phone.captureScreen('offline-too-long');
}

export async function captureLists({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoLibrary(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Lists', 'tab');
  await phone.waitForText('3 of 7');
  await phone.captureScreen('all');

  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Lists', 'tab');
  await phone.captureScreen('circle');
  await phone.pressControl(/^Cabin weekend/);
  await phone.captureScreen('tasks');
  await phone.pressControl(/^Big food shop/);
  await phone.captureScreen('own-task');
  await phone.pressControl('Close');
  await phone.pressControl(/^Borrow snow chains/);
  await phone.captureScreen('member-task');
  await phone.pressControl('Close');

  await phone.fillField('Add a task', 'Bring the kettle');
  await phone.pressControl('Assign to someone');
  await phone.pressControl('Priya', 'radio');
  await phone.pressControl('Due date');
  await phone.pressControl('Tomorrow');
  await phone.captureScreen('adding');
  await phone.pressControl('More options');
  await phone.captureScreen('menu');
  await phone.pressControl('Rename or share');
  await phone.captureScreen('edit');
  await phone.pressControl('Close');
  await phone.pressControl('More options');
  await phone.pressControl('Duplicate');
  await phone.pressControl('Family', 'radio');
  await phone.captureScreen('duplicate');
}

export async function captureDueTasks({openPhone}) {
  const {maya, family, today} = await seedDemoBase();
  const title = "Everything that has to happen before Grandma's ninetieth birthday in the garden";
  const items = [
    'Ask the neighbours for their long table, both benches and the big parasol',
    'Order the cake',
    'Print the photos',
    'Mow the lawn',
    'Buy candles',
    'Collect Aunt Vera',
  ].map((text, index) => ({text, dueAt: addDays(today, index - 2)}));
  await seedList({owner: maya, circle: family, type: 'tasks', title, items});
  const phone = await openPhone({user: maya});
  await phone.getText('Buy candles').scrollIntoViewIfNeeded();
  await phone.captureScreen('home');
  await phone.pressControl('Show all 6');
  await phone.captureScreen('due-tasks');
  await phone.pressControl(/^Order the cake/);
  await updateDocument(`memberships/${family.id}_${maya.id}`, {status: 'left'});
  await phone.waitForText('Make private');
  await phone.captureScreen('former-circle');
}
