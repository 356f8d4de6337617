import {readInbox} from '../../backend/inbox.js';
import {seedAlbum, seedMediaItem} from '../../factories/media.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';

export async function captureExport({openPhone}) {
  const owner = await seedUser();
  const album = await seedAlbum({owner});
  await seedMediaItem({owner, album, bytes: 612_000_000});
  await seedMediaItem({owner, album, storageKey: `${owner.id}/missing.jpg`});
  const phone = await openPhone({user: owner});
  await phone.pressControl('Settings');
  await phone.pressControl('Export everything');
  await phone.captureScreen('export');

  await phone.setOnline(false);
  await phone.pressControl('Create export');
  await phone.waitForText('Retry');
  await phone.captureScreen('export-failed');
  await phone.setOnline(true);
  await phone.pressControl('Retry');
  await phone.waitForText('Export anyway');
  await phone.captureScreen('export-large');

  await phone.page.route(
    '**/signMediaDownloads',
    route => phone.captureScreen('export-progress').then(() => route.continue()),
    {times: 1},
  );
  await phone.pressControl('Export anyway');
  await phone.waitForText('Your export is ready');
  await phone.captureScreen('export-ready');
}

export async function captureDeletion({openPhone}) {
  const {maya} = await seedDemoBase();
  const phone = await openPhone({user: maya});
  await phone.pressControl('Settings');
  await phone.pressControl('Delete account');
  await phone.waitForText('Jonas becomes the owner');
  await phone.captureScreen('delete');
  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await phone.pressControl('Continue');
  await phone.pressControl('Send me a code');
  await phone.waitForText(/^Send a new code/);
  await phone.fillField('6-digit code', (await readInbox(maya.email))[0].code);
  await phone.waitForText('Delete my account');
  await phone.captureScreen('delete-last-step');
  await phone.pressControl('Delete my account');
  await phone.waitForText(/^Your account is closed/);
  await phone.captureScreen('deleted');
}
