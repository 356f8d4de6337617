import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {fileSystem} from '../../src/platform/fileSystem.js';
import {imagePicker} from '../../src/platform/imagePicker.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('react-native-fs', () => require('./helpers/reactNativeFsMock.js'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});

async function createAsset(name) {
  const path = `${fileSystem.cacheDirectory}/rn_image_picker_lib_temp_${name}.jpg`;
  await fileSystem.writeText(path, name);
  return {uri: `file://${path}`, width: 2560, height: 1920, fileSize: name.length};
}

test('returns a readable path and the size of each image', async () => {
  launchImageLibrary.mockResolvedValue({assets: [await createAsset('resized')]});

  const {images} = await imagePicker.pickImages({limit: 5});

  expect(images).toMatchObject([{width: 2560, height: 1920, byteCount: 7}]);
  expect(await fileSystem.readByteString(images[0].path)).toBe('resized');
});

test('requests re-encoded images of at most 2560 pixels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await imagePicker.pickImages({limit: 5});

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 2560, maxHeight: 2560, quality: 0.8, selectionLimit: 5}),
  );
});

test('removes the copies of originals that the library leaves in the cache', async () => {
  await createAsset('original');
  launchImageLibrary.mockResolvedValue({assets: [await createAsset('resized')]});

  await imagePicker.pickImages({limit: 1});

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toMatchObject([
    {name: 'picked'},
  ]);
});

test('counts an asset that failed to load', async () => {
  launchImageLibrary.mockResolvedValue({assets: [await createAsset('a'), {uri: 'file:///b.jpg'}]});

  expect(await imagePicker.pickImages({limit: 2})).toMatchObject({
    images: [{byteCount: 1}],
    failedCount: 1,
  });
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{assets: [{uri: 'file:///b.jpg'}]}, 'unavailable'],
])('maps the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.takePhoto()).toEqual({status});
});

test('rejects any other errorCode', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

  await expect(imagePicker.pickImages({limit: 1})).rejects.toThrow('Activity error');
});

test('does not open the camera on iOS after a denial', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await imagePicker.takePhoto()).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('requests no camera permission on Android', async () => {
  setOperatingSystem('android');
  launchCamera.mockResolvedValue({assets: [await createAsset('a')]});

  expect(await imagePicker.takePhoto()).toMatchObject({status: 'success'});
  expect(request).not.toHaveBeenCalled();
});
