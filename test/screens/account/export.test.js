import {seedAlbum, seedMediaItem} from '../../../dev/factories/media.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedUser} from '../../../dev/factories/users.js';
import {removeObject} from '../../../functions/media/objectStore.js';
import {openSetting, signOutFromHome} from '../../helpers/account.js';
import {fillField, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {readSharedZip, startExport} from '../../helpers/exports.js';
import {waitForListeners} from '../../helpers/listeners.js';

async function launchWithImage(itemFields) {
  const owner = await seedUser();
  const item = await seedMediaItem({owner, album: await seedAlbum({owner}), ...itemFields});
  return {owner, item, device: await launchApp({user: owner})};
}

/** Makes downloads wait until the returned `resumeDownloads` is called. */
function pauseDownloads({platform: {fileSystem}}) {
  const {downloadFile} = fileSystem;
  let resumeDownloads;
  const resumption = new Promise(resolve => {
    resumeDownloads = resolve;
  });
  const spy = jest
    .spyOn(fileSystem, 'downloadFile')
    .mockImplementation(options => resumption.then(() => downloadFile(options)));
  return {resumeDownloads, waitForDownload: () => waitFor(() => expect(spy).toHaveBeenCalled())};
}

const listExportFiles = ({platform}) => platform.fileSystem.listDirectory('/cache/exports');

test('reports an image that cannot be fetched, and keeps every record', async () => {
  const {owner, item, device} = await launchWithImage();
  await waitForListeners();
  await seedNote({owner});
  await removeObject(item.storageKey);

  await startExport();
  await screen.findByText(/^1 photo couldn't be downloaded/);
  await pressControl('Save or share');

  const {data, readme} = await readSharedZip(device);
  expect(data).toMatchObject({notes: [{title: 'Door code'}], mediaItems: [{id: item.id}]});
  expect(readme).toContain(data.mediaItems[0].file);
});

test('gives unsafe and equal album titles safe, distinct directories', async () => {
  const owner = await seedUser();
  for (const title of ['../x', 'Lisbon', 'Lisbon']) {
    await seedMediaItem({owner, album: await seedAlbum({owner, title})});
  }
  const device = await launchApp({user: owner});

  await startExport();

  const {files} = await readSharedZip(device);
  const imagePaths = Object.keys(files).filter(path => path.endsWith('.jpg'));
  expect(new Set(imagePaths.map(path => path.split('/')[1])).size).toBe(3);
  imagePaths.forEach(path => expect(path).toMatch(/^images\/0\d (x|Lisbon)\/[\w -]+\.jpg$/));
});

test('warns about 600 MB, then shows progress until the ZIP is ready', async () => {
  const {device} = await launchWithImage({bytes: 600_000_000});
  const {resumeDownloads} = pauseDownloads(device);

  await startExport();
  await screen.findByText('This export is 600 MB');
  await pressControl('Export anyway');
  await screen.findByRole('progressbar');
  resumeDownloads();

  expect((await readSharedZip(device)).data.mediaItems).toHaveLength(1);
});

test('names the space that it needs on a full phone', async () => {
  const {device} = await launchWithImage({bytes: 19_900_000});
  device.platform.fileSystem.setFreeByteCount(30_000_000);

  await startExport();

  expect(await screen.findByText(/needs 40 MB of free space/)).toBeOnTheScreen();
});

test('leaves no file after it is stopped', async () => {
  const {device} = await launchWithImage();
  const {resumeDownloads, waitForDownload} = pauseDownloads(device);
  await startExport();
  await waitForDownload();

  await pressControl('Stop export');
  resumeDownloads();

  await waitFor(async () => expect(await listExportFiles(device)).toEqual([]));
  expect(device.platform.share.sharedItems).toEqual([]);
});

test('fails clearly when the connection is lost during the images', async () => {
  const {device} = await launchWithImage();
  const {resumeDownloads, waitForDownload} = pauseDownloads(device);
  await startExport();
  await waitForDownload();

  device.setOnline(false);
  resumeDownloads();

  expect(await screen.findByText(/^Can't reach Alcove/)).toBeOnTheScreen();
  expect(await listExportFiles(device)).toEqual([]);
});

test('succeeds on Retry after the archive failed', async () => {
  const device = await launchApp({user: await seedUser()});
  device.platform.archive.setNextResult(new Error('ERR_ZIP'));
  await startExport();
  await screen.findByText(/^The export couldn't be finished/);

  await pressControl('Retry');

  expect((await readSharedZip(device)).data.profile.displayName).toBe('Maya');
});

test('includes a change that was still queued', async () => {
  const device = await launchApp({user: await seedUser()});
  await openSetting(/^Maya/);
  device.setOnline(false);
  await fillField('Your name', 'Maya L');
  await pressControl('Save');
  await pressControl('Export everything');

  device.setOnline(true);
  await pressControl('Create export');

  expect((await readSharedZip(device)).data.profile.displayName).toBe('Maya L');
});

test('erases the ZIP on sign-out', async () => {
  const device = await launchApp({user: await seedUser()});
  await startExport();
  await readSharedZip(device);
  await pressControl('Back');
  await pressControl('Back');

  await signOutFromHome();

  await waitFor(async () => expect(await listExportFiles(device)).toEqual([]));
});
