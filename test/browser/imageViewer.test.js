import {seedAlbum, seedMediaItem} from '../../dev/factories/media.js';
import {seedUser} from '../../dev/factories/users.js';
import {openPhone} from '../helpers/browser.js';
import {waitUntil} from '../helpers/waitUntil.js';

const STEP_COUNT = 12;
const RELEASE_DELAY_SECONDS = 0.5;
const TOUCH_Y = 420;

async function openViewer() {
  const owner = await seedUser();
  const album = await seedAlbum({owner, kind: 'collection'});
  const items = await Promise.all([0, 1, 2, 3].map(order => seedMediaItem({owner, album, order})));
  const phone = await openPhone({user: owner, hasTouch: true});
  const signedUrls = [];
  phone.page.on('response', response => {
    if (response.url().endsWith('signMediaDownloads') && response.status() === 200) {
      signedUrls.push(
        response.json().then(
          ({result}) => result.urls,
          () => [],
        ),
      );
    }
  });
  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Albums', 'tab');
  await phone.pressControl(/^Hawk Ridge/);
  await phone.pressControl('Photo 1 of 4');
  const images = items.map(({id}) => phone.page.getByTestId(`full-image-${id}`));
  await images[0].waitFor();
  return {...phone, images, listSignedUrls: async () => (await Promise.all(signedUrls)).flat()};
}

/** Drags one finger per `[startX, endX]` of `paths`. */
async function dragFingers(page, paths) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y: TOUCH_Y,
      })),
    });
  }
  // A late release has no velocity. Chromium would otherwise fling, and on a fast machine skip a page.
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    timestamp: Date.now() / 1000 + RELEASE_DELAY_SECONDS,
    touchPoints: [],
  });
}

test('a pinch enlarges the image', async () => {
  const {page, images} = await openViewer();
  const {width} = await images[0].boundingBox();

  await dragFingers(page, [
    [160, 30],
    [230, 360],
  ]);

  await waitUntil(async () =>
    expect((await images[0].boundingBox()).width).toBeGreaterThan(width * 1.5),
  );
});

test('swiping loads further images after every URL signed so far has expired', async () => {
  const {page, images, listSignedUrls, waitForText} = await openViewer();
  const expiredUrls = await listSignedUrls();
  await page.route(
    url => expiredUrls.includes(url.href),
    route => route.fulfill({status: 403}),
  );

  for (const position of [2, 3, 4]) {
    await dragFingers(page, [[360, 30]]);
    await waitForText(`${position} of 4`);
    await waitUntil(async () =>
      expect((await images[position - 1].boundingBox()).x).toBeCloseTo(0),
    );
  }
});
