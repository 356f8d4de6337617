// A document that is missing on the server stands in for one that has not synced yet.
import {firestore} from '../../../functions/common/admin.js';
import {seedCircle} from '../../factories/circles.js';
import {seedAlbum, seedMediaItem} from '../../factories/media.js';
import {seedUser} from '../../factories/users.js';

export async function captureUnsyncedMembers({openPhone}) {
  const user = await seedUser();
  const circle = await seedCircle({owner: user, memberCount: 3});
  const phone = await openPhone({user});
  await phone.pressControl('Settings');
  await phone.pressControl('What I share');
  await phone.waitForText('The whole circle');
  await phone.captureScreen('shared-items');
  await phone.pressControl('Back');
  await phone.pressControl('Delete account');
  await phone.captureScreen('delete-account');
  await phone.pressControl('Back');
  await phone.pressControl('Back');

  await phone.pressControl('Circles', 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Circle settings');
  await phone.pressControl('Leave circle');
  await phone.captureScreen('leave');

  const formPhone = await openPhone({user});
  await formPhone.pressControl('New event');
  await formPhone.pressControl(circle.name, 'radio');
  await formPhone.captureScreen('visibility');
}

export async function captureUnsyncedCircle({openPhone}) {
  const owner = await seedUser();
  const circle = await seedCircle({owner});
  await firestore.doc(`circles/${circle.id}`).delete();
  await seedMediaItem({owner, album: await seedAlbum({owner, title: 'Lisbon'})});
  const phone = await openPhone({user: owner});
  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Albums', 'tab');
  await phone.pressControl(/^Lisbon/);
  await phone.page.getByTestId('stored-image').filter({visible: true}).waitFor();
  await phone.pressControl('Photo 1 of 1');
  await phone.pressControl('Share to circle');
  await phone.captureScreen('share-loading');
}
