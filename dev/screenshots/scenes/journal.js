import {updateDocument} from '../../factories/documents.js';
import {seedNote} from '../../factories/notes.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoLibrary} from '../../seed/library.js';

export async function captureFirstEntry({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Library', 'tab');
  await phone.waitForText('A quiet place to write');
  await phone.captureScreen('empty');
  await phone.pressControl('New entry');
  await phone.captureScreen('types');
  await phone.pressControl(/^Diary/);
  await phone.captureScreen('new');
  await phone.fillField(
    'Title',
    'The day we missed the last ferry, slept in the waiting room and saw the sun rise over the harbour',
  );
  await phone.captureScreen('too-long');
}

export async function captureJournal({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoLibrary(demo);
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl('Library', 'tab');
  await phone.waitForText('Note · Tom');
  await phone.captureScreen('entries');
  await phone.pressControl(/The long way home/);
  await phone.captureScreen('diary');
  await phone.pressControl('Back');

  await phone.pressControl(/Anniversary ideas/);
  await phone.pressControl(/^Who can see this/);
  await phone.pressControl('Us two', 'radio');
  await phone.captureScreen('visibility');
  await phone.pressControl('Save');
  await phone.captureScreen('idea');
  await phone.pressControl('Back');

  await phone.pressControl(/Cabin: how to get in/);
  await phone.captureScreen('read-only');
}

export async function captureNotices({openPhone}) {
  const {maya, family} = await seedDemoBase();
  const note = await seedNote({owner: maya, circle: family, pinned: true});
  await seedNote({owner: maya, body: 'Ring once, then knock.', conflictOfId: note.id});
  await updateDocument(`memberships/${family.id}_${maya.id}`, {status: 'left'});
  const phone = await openPhone({user: maya});
  await phone.pressControl('Library', 'tab');
  await phone.waitForText('Other version');
  await phone.captureScreen('pinned');
  await phone.pressControl(/Other version/);
  await phone.captureScreen('conflict');
  await phone.pressControl('Back');
  await phone.pressControl(/Former circle/);
  await phone.captureScreen('former-circle');
}
