import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {randomUUID} from 'node:crypto';
import {seedCircle} from '../../dev/factories/circles.js';
import {readDocumentsWhere} from '../../dev/factories/documents.js';
import {seedUser} from '../../dev/factories/users.js';
import {createAppState, createConnectivity} from '../../dev/standIns/deviceState.js';
import {createFileSystem} from '../../dev/standIns/fileSystem.js';
import {createFileTransfer} from '../../dev/standIns/fileTransfer.js';
import {deleteOwnMessages} from '../../src/services/messages.js';
import {discardUploads, queuePickedImages, retryUploads} from '../../src/services/uploads.js';
import {startUploadSender} from '../../src/services/uploadSender.js';
import {selectUploads} from '../../src/store/uploads.js';
import {createTaggedImage} from '../helpers/images.js';
import {loseNextCommitResponse, runBeforeNextWrite} from '../helpers/requestInterception.js';
import {expectOnlyTombstoneStored, expectStoredFields} from '../helpers/storedFields.js';
import {startSyncedDevice, waitForRecord} from '../helpers/syncedDevice.js';
import {addTeardown} from '../helpers/teardown.js';
import {waitUntil} from '../helpers/waitUntil.js';

function createPlatform() {
  const fileSystem = createFileSystem({storage: createAsyncStorage(randomUUID())});
  const fileTransfer = createFileTransfer({fileSystem, connectivity: createConnectivity()});
  return {appState: createAppState(), fileSystem: {...fileSystem, ...fileTransfer}};
}

/** Queues a photo for a chat. `sendUploads` starts sending, and resolves when the queue is empty. */
async function queueChatPhoto() {
  const user = await seedUser();
  const circle = await seedCircle({owner: user});
  const device = await startSyncedDevice(user);
  await waitForRecord(device, 'circles', circle.id);
  const {session} = device;
  const platform = createPlatform();
  const bytes = await createTaggedImage({width: 40, height: 30});
  const image = {path: '/cache/picked/photo.jpg', byteCount: bytes.length};
  await platform.fileSystem.writeBytes(image.path, bytes);
  await queuePickedImages(session, platform, [image], {circleId: circle.id});
  const [upload] = selectUploads(device.getState());

  function sendUploads({onFailure = () => {}} = {}) {
    addTeardown(startUploadSender(session, platform, {onFailure}));
    return waitUntil(() => expect(selectUploads(device.getState())).toEqual([]));
  }

  const discardPhoto = () => discardUploads(session, platform, [upload]);
  return {session, platform, upload, path: `messages/${upload.id}`, sendUploads, discardPhoto};
}

test('never delivers a photo that is discarded after its transfer and before its write', async () => {
  const {path, sendUploads, discardPhoto} = await queueChatPhoto();
  runBeforeNextWrite(path, discardPhoto);

  await sendUploads();

  await expectOnlyTombstoneStored(path);
});

test('deletes a discarded photo whose write succeeded without an acknowledgement', async () => {
  const {path, sendUploads, discardPhoto} = await queueChatPhoto();
  loseNextCommitResponse(path);

  await sendUploads({onFailure: discardPhoto});

  await expectStoredFields(path, {deleted: true});
});

test('deletes a photo that was sent while its Discard menu was open', async () => {
  const {path, sendUploads, discardPhoto} = await queueChatPhoto();
  await sendUploads();

  await discardPhoto();

  await expectStoredFields(path, {deleted: true});
});

test('a retry finishes an upload whose write succeeded without an acknowledgement', async () => {
  const {session, upload, path, sendUploads} = await queueChatPhoto();
  loseNextCommitResponse(path);
  const onFailure = jest.fn(() => retryUploads(session, [upload]));

  await sendUploads({onFailure});

  expect(onFailure).toHaveBeenCalledTimes(1);
  await expectStoredFields(path, {mediaKey: upload.files.full.key});
});

test("never delivers a queued photo after all of the user's messages were deleted", async () => {
  const {session, platform, upload, sendUploads} = await queueChatPhoto();

  await deleteOwnMessages(session, platform, upload.circleId);
  await sendUploads();

  expect(await readDocumentsWhere('messages', 'circleId', upload.circleId)).toEqual([]);
});
