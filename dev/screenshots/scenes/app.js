import {seedUser} from '../../factories/users.js';

/** Runs in the page before the app, and calls `window.preparePlatform` when the entry point publishes its platform. */
function interceptPlatform() {
  Object.defineProperty(window, 'platform', {
    configurable: true,
    set(platform) {
      Object.defineProperty(window, 'platform', {value: platform});
      window.preparePlatform(platform);
    },
  });
}

/** Opens Home, then restarts the app with the changes that `preparePlatform` makes in the page. */
async function restartWithPlatform(openPhone, preparePlatform) {
  const phone = await openPhone({user: await seedUser()});
  await phone.waitForText('Create a circle');
  await phone.page.addInitScript(`window.preparePlatform = ${preparePlatform}`);
  await phone.page.addInitScript(interceptPlatform);
  await phone.restartApp();
  return phone;
}

export async function captureLaunch({openPhone}) {
  const phone = await restartWithPlatform(openPhone, ({storage}) => {
    storage.getAllKeys = () => new Promise(() => {});
  });
  await phone.page.getByRole('progressbar').waitFor();
  await phone.captureScreen('launch');
}

export async function captureLoading({openPhone}) {
  // Only the profile is cached, and no listener starts before the network's state is reported.
  const phone = await restartWithPlatform(openPhone, ({connectivity, storage}) => {
    const allKeys = storage.getAllKeys();
    storage.getAllKeys = async () => (await allKeys).filter(key => key.includes('/users/'));
    connectivity.subscribe = () => () => {};
  });
  await phone.page.getByRole('button', {name: 'Updates'}).waitFor();
  await phone.captureScreen('loading-home');
  await phone.pressControl('Updates');
  await phone.captureScreen('loading-updates');
  await phone.pressControl('Back');
  await phone.pressControl('Search');
  await phone.fillField('Search for', 'cabin');
  await phone.captureScreen('loading-search');
}

export async function captureStorageFailure({openPhone}) {
  const phone = await restartWithPlatform(openPhone, ({storage}) => {
    storage.getAllKeys = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.waitForText("Can't open your planner");
  await phone.captureScreen('storage-failure');
}

export async function captureRenderingError({openPhone}) {
  const phone = await restartWithPlatform(openPhone, ({region}) => {
    // React logs each error that a boundary catches.
    console.error = () => {};
    region.getSettings = () => ({timeZone: 'Mars/Olympus'});
  });
  await phone.waitForText('Something went wrong');
  await phone.captureScreen('rendering-error');
}
