import {nanoid} from 'nanoid';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {MAX_IMAGE_EDGE_PIXELS} from '../../functions/shared/limits.js';
import {fileSystem} from './fileSystem.js';
import {toPath} from './fileUris.js';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_EDGE_PIXELS,
  maxHeight: MAX_IMAGE_EDGE_PIXELS,
  // A quality below 1 forces re-encoding, which drops GPS metadata.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};
const LIBRARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

async function moveToPickedDirectory({uri, width, height, fileSize}) {
  const sourcePath = toPath(uri);
  const extension = sourcePath.slice(sourcePath.lastIndexOf('.'));
  const path = `${fileSystem.cacheDirectory}/picked/${nanoid()}${extension}`;
  await fileSystem.moveFile(sourcePath, path);
  return {path, width, height, byteCount: fileSize};
}

/** On Android the library leaves a copy of each original, with its metadata, in the cache. */
async function removeOriginalCopies() {
  const entries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  const copies = entries.filter(({name}) => name.startsWith(LIBRARY_FILE_PREFIX));
  await Promise.all(copies.map(({path}) => fileSystem.removePath(path)));
}

async function processResponse({didCancel, errorCode, errorMessage, assets}) {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'denied'};
  }
  if (errorCode === 'camera_unavailable') {
    return {status: 'unavailable'};
  }
  if (errorCode) {
    throw new Error(`image picker failed with errorCode "${errorCode}": ${errorMessage}`);
  }
  // iOS returns an asset without a size when it cannot load one, such as a cloud photo while offline.
  const loadedAssets = assets.filter(({fileSize}) => fileSize > 0);
  if (loadedAssets.length === 0) {
    return {status: 'unavailable'};
  }
  const images = await Promise.all(loadedAssets.map(moveToPickedDirectory));
  await removeOriginalCopies();
  return {status: 'success', images, failedCount: assets.length - images.length};
}

export const imagePicker = {
  async pickImages({limit}) {
    return processResponse(await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: limit}));
  },

  async takePhoto() {
    // On iOS the library shows a black viewfinder after a denial. Android's camera app needs no permission.
    if (Platform.OS === 'ios') {
      const result = await request(PERMISSIONS.IOS.CAMERA);
      if (result !== RESULTS.GRANTED) {
        return {status: result === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied'};
      }
    }
    return processResponse(await launchCamera(PICKER_OPTIONS));
  },
};
