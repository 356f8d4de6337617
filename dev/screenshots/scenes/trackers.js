import {addDays} from '../../../functions/shared/dates.js';
import {updateDocument} from '../../factories/documents.js';
import {seedTracker, seedTrackerEntries} from '../../factories/trackers.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoTrackers} from '../../seed/trackers.js';

async function openDemoPhone(openPhone) {
  const demo = await seedDemoBase();
  await seedDemoTrackers(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.waitForText(/^5 of 8 glasses/);
  return phone;
}

export async function captureFirstTracker({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Log a tracker');
  await phone.waitForText('Create your own');
  await phone.captureScreen('empty');
  await phone.pressControl('Archived trackers');
  await phone.captureScreen('archive-empty');
  await phone.pressControl('Back');

  await phone.pressControl('Create your own');
  await phone.captureScreen('form');
  await phone.pressControl('Sleep');
  await phone.fillField('Target per day', '7,500');
  await phone.pressControl('Create tracker');
  await phone.pressControl('Moon', 'radio');
  await phone.captureScreen('form-error');
  await phone.fillField('Target per day', '7,5');
  await phone.pressControl('Create tracker');
  await phone.pressControl(/^Sleep .*today/);
  await phone.captureScreen('detail-empty');
  await phone.pressControl('Log entry');
  await phone.fillField('Amount', '1,250');
  await phone.pressControl('Save entry');
  await phone.captureScreen('entry-error');
}

export async function captureTrackers({openPhone}) {
  const phone = await openDemoPhone(openPhone);
  await phone.getText('Sleep').scrollIntoViewIfNeeded();
  await phone.captureScreen('home');
  await phone.pressControl('Log a tracker');
  await phone.captureScreen('quick-log');
  await phone.pressControl(/^Run/);
  await phone.captureScreen('entry-yes-no');
  await phone.pressControl('Close');

  await phone.pressControl('Trackers', 'tab');
  await phone.captureScreen('list');
  await phone.pressControl('Archived trackers');
  await phone.captureScreen('archive');
  await phone.pressControl(/^Spanish practice/);
  await phone.captureScreen('detail-archived');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.pressControl(/^Run/);
  await phone.pressControl(/: Yes$/);
  await phone.captureScreen('detail-weekly');
  await phone.pressControl('Back');

  await phone.pressControl(/^Water/);
  await phone.captureScreen('detail');
  await phone.pressControl('More options');
  await phone.captureScreen('menu');
  await phone.pressControl('Close');
  await phone.pressControl('Back');
  await phone.setOnline(false);
  await phone.pressControl('Add 1 to Water');
  await phone.captureScreen('logged-offline');
  await phone.pressControl(/^Today, Water/);
  await phone.captureScreen('day');
  await phone.pressControl(/^\+5/);
  await phone.captureScreen('entry-edit');
}

export async function captureExtremeValues({openPhone}) {
  const {maya, today} = await seedDemoBase();
  const tracker = await seedTracker({
    owner: maya,
    name: 'Money left over after all the bills paid',
    kind: 'number',
    unit: 'Norwegian kroner',
    target: 12500.5,
    icon: 'money',
  });
  await seedTrackerEntries(
    tracker,
    [18250.75, -9000, 4000].map((value, index) => ({date: addDays(today, -index), value})),
  );
  const phone = await openPhone({user: maya});
  await phone.pressControl('Trackers', 'tab');
  await phone.waitForText(/^Money left/);
  await phone.captureScreen('long-name');
  await phone.pressControl(/^Money left/);
  await phone.captureScreen('detail-negative');
  await updateDocument(`trackers/${tracker.id}`, {deleted: true});
  await phone.waitForText('This tracker was deleted.');
  await phone.captureScreen('deleted');
}
