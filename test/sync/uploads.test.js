import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {randomUUID} from 'node:crypto';
import {seedUser} from '../../dev/factories/users.js';
import {createFileSystem} from '../../dev/standIns/fileSystem.js';
import {eraseUploadFiles, getUploadPath} from '../../src/services/uploadFiles.js';
import {queuePickedImages} from '../../src/services/uploads.js';
import {createTaggedImage} from '../helpers/images.js';
import {startSyncedDevice} from '../helpers/syncedDevice.js';

test('leaves no file of an image that was being prepared during a sign-out', async () => {
  const {session} = await startSyncedDevice(await seedUser());
  const fileSystem = createFileSystem({storage: createAsyncStorage(randomUUID())});
  const bytes = await createTaggedImage({width: 40, height: 30});
  jest.spyOn(fileSystem, 'readBytes').mockImplementation(async () => {
    await session.closeAndEraseAll();
    await eraseUploadFiles(session, {fileSystem});
    return bytes;
  });
  const image = {path: '/cache/picked/photo.jpg', byteCount: bytes.length};
  const writeBytes = jest.spyOn(fileSystem, 'writeBytes');

  await queuePickedImages(session, {fileSystem}, [image], {circleId: 'circle'});

  expect(writeBytes).toHaveBeenCalled();
  expect(await fileSystem.listDirectory(getUploadPath(fileSystem, session.userId))).toEqual([]);
});
