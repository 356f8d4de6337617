import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument} from '../../dev/factories/documents.js';
import {createPicture, seedAlbum, seedMediaItem} from '../../dev/factories/media.js';
import {seedNote} from '../../dev/factories/notes.js';
import {seedUser, seedUsers} from '../../dev/factories/users.js';
import {confirmWithCode, startAccountDeletion} from '../helpers/account.js';
import {pressControl, screen} from '../helpers/actions.js';
import {launchApp} from '../helpers/device.jsx';
import {readSharedZip, startExport} from '../helpers/exports.js';

test('check 11: the export holds the notes as JSON and both image files', async () => {
  const owner = await seedUser();
  await seedNote({owner, body: 'Ring twice.'});
  await seedNote({owner, body: 'Zoë said "yes" 🎉\nC:\\keys'});
  const album = await seedAlbum({owner});
  const subjects = ['coast', 'town'];
  await Promise.all(
    subjects.map(subject => seedMediaItem({owner, album, subject, caption: subject})),
  );
  const device = await launchApp({user: owner});

  await startExport();

  const {files, data} = await readSharedZip(device);
  expect(data.notes.map(note => note.body).sort()).toEqual([
    'Ring twice.',
    'Zoë said "yes" 🎉\nC:\\keys',
  ]);
  expect(data.mediaItems).toHaveLength(2);
  for (const {file, caption} of data.mediaItems) {
    const {bytes} = await createPicture({subject: caption});
    expect(bytes.equals(files[file])).toBe(true);
  }
});

test('check 12: deleting the account signs out and makes the other member the owner', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  const {platform} = await launchApp({user: maya});

  await startAccountDeletion();
  await confirmWithCode(maya.email);
  await pressControl('Delete my account');

  expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
  expect(platform.firebase.auth.currentUser).toBeNull();
  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({
    ownerId: jonas.id,
    memberCount: 1,
  });
  expect(await readDocument(`memberships/${circle.id}_${jonas.id}`)).toMatchObject({role: 'owner'});
});
