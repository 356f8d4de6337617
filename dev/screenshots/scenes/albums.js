import {seedCircle} from '../../factories/circles.js';
import {updateDocument} from '../../factories/documents.js';
import {createPicture, seedAlbum, seedMediaItem} from '../../factories/media.js';
import {seedUser, seedUsers} from '../../factories/users.js';
import {seedDemoAlbums} from '../../seed/albums.js';
import {seedDemoBase} from '../../seed/index.js';

const FULL_IMAGE_URL = /full\.jpg/;

async function openAlbums(phone) {
  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Albums', 'tab');
}

function waitForImages({page}, imageCount) {
  return page
    .getByTestId('stored-image')
    .filter({visible: true})
    .nth(imageCount - 1)
    .waitFor();
}

async function addPictures(phone, pictureCount) {
  const files = await Promise.all(
    Array.from({length: pictureCount}, async (_, variant) => ({
      name: `${variant}.jpg`,
      mimeType: 'image/jpeg',
      buffer: (await createPicture({subject: 'coast', variant})).bytes,
    })),
  );
  await phone.pressControl('Add photos');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose from library');
  await (await fileChooser).setFiles(files);
}

export async function captureAlbums({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoAlbums(demo);
  const phone = await openPhone({user: demo.maya});
  await openAlbums(phone);
  await waitForImages(phone, 4);
  await phone.captureScreen('library');

  await phone.pressControl(/^Hawk Ridge/);
  await waitForImages(phone, 14);
  await phone.captureScreen('album');
  await phone.pressControl('More options');
  await phone.pressControl('Select photos');
  await phone.pressControl('Photo 1 of 14', 'checkbox');
  await phone.pressControl('Photo 5 of 14', 'checkbox');
  await phone.captureScreen('select');
  await phone.pressControl('Done');
  await phone.pressControl('More options');
  await phone.pressControl(/^Edit album/);
  await phone.pressControl('Only me', 'radio');
  await phone.captureScreen('edit');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');
  await phone.pressControl('Back');

  await phone.pressControl(/^Garden ideas/);
  await waitForImages(phone, 5);
  await phone.captureScreen('collection');
  await phone.pressControl('More options');
  await phone.captureScreen('menu');
  await phone.pressControl('Arrange');
  await phone.pressControl(/^Photo 2/, 'checkbox');
  await phone.captureScreen('arrange');
  await phone.pressControl('Done');
  await phone.pressControl(/^Photo 2/);
  await phone.page
    .getByTestId(/^full-image/)
    .nth(1)
    .waitFor();
  await phone.captureScreen('viewer');
  await phone.pressControl('Edit caption');
  await phone.captureScreen('caption');
  await phone.pressControl('Save');
  await phone.pressControl('Share to circle');
  await phone.captureScreen('share');
}

export async function captureFirstAlbum({openPhone}) {
  const user = await seedUser();
  await seedCircle({owner: user});
  const phone = await openPhone({user});
  await openAlbums(phone);
  await phone.waitForText('No albums yet');
  await phone.captureScreen('library-empty');
  await phone.pressControl(/^Circles/, 'tab');
  await phone.pressControl(/^Cabin crew/);
  await phone.pressControl('Albums', 'tab');
  await phone.waitForText('No shared albums yet');
  await phone.captureScreen('circle-empty');

  await phone.pressControl('New shared album');
  await phone.fillField(
    'Title',
    'The long weekend at the cabin when it snowed and nobody wanted to drive home',
  );
  await phone.captureScreen('form');
  await phone.pressControl('Create album');
  await phone.captureScreen('album-empty');
  await phone.pressControl('Add photos');
  await phone.captureScreen('source');
  await phone.page.evaluate(() => window.platform.imagePicker.setNextResult({status: 'denied'}));
  await phone.pressControl('Take a photo');
  await phone.captureScreen('denied');
  await phone.pressControl('Not now');
  await phone.pressControl('Back');
  await phone.captureScreen('circle');
}

export async function captureUploads({openPhone}) {
  const [owner, user] = await seedUsers('Tom', 'Maya');
  const album = await seedAlbum({owner, circle: await seedCircle({owner, members: [user]})});
  await seedMediaItem({owner, album});
  const phone = await openPhone({user});
  await openAlbums(phone);
  await phone.pressControl(/^Hawk Ridge/);
  await waitForImages(phone, 1);
  await phone.setOnline(false);
  await addPictures(phone, 4);
  await phone.waitForText('4 photos waiting for connection');
  await phone.captureScreen('upload-offline');

  let endStall;
  const stall = new Promise(resolve => (endStall = resolve));
  await phone.page.route(FULL_IMAGE_URL, route => stall.then(() => route.fulfill({status: 503})));
  await phone.page.route(FULL_IMAGE_URL, route => route.continue(), {times: 2});
  await phone.setOnline(true);
  await phone.waitForText('Adding 3 of 4 photos');
  await phone.captureScreen('upload-progress');
  endStall();
  await phone.waitForText(/^2 photos didn't upload/);
  await phone.captureScreen('upload-failed');

  await phone.pressControl('Photo 3 of 3');
  await phone.waitForText("The full photo didn't load.");
  await phone.getText(/^Photo storage/).waitFor({state: 'hidden'});
  await phone.captureScreen('viewer-failed');
  await phone.pressControl('Close');
  await updateDocument(`albums/${album.id}`, {visibility: 'private', circleId: null});
  await phone.waitForText('This is no longer here');
  await phone.captureScreen('unavailable');
  await phone.pressControl('Go back');
  await phone.waitForText(/^2 photos weren't sent/);
  await phone.waitForText('Only me');
  await phone.captureScreen('upload-undeliverable');
}
