import {createArchive} from './archive.js';
import BlurView from './BlurView.jsx';
import {createClipboard} from './clipboard.js';
import Picker from './dateTimePicker/Picker.jsx';
import {createAppState, createConnectivity, createDeviceInfo, createRegion} from './deviceState.js';
import {createFileSystem} from './fileSystem.js';
import {createFileTransfer} from './fileTransfer.js';
import {createImageCompressor} from './imageCompressor.js';
import {createBiometrics, createSecureStore} from './keychain.js';
import {createLinks} from './links.js';
import {createLocalNotifications} from './localNotifications.js';
import {createLocation} from './location.js';
import {createDocumentPicker, createImagePicker} from './pickers.js';
import {createPlatformSignIn} from './platformSignIn.js';
import {createShare} from './share.js';

/**
 * Returns every key of `createNativePlatform` except `firebase`, `storage` and `pushService`. A second call with the
 * same `storage` is the same phone after a restart. `hooks` connects the stand-ins to a browser.
 */
export function createStandIns({storage, timeZone = 'UTC', locale = 'en-GB', hooks = {}}) {
  const {chooseImages, chooseDocument, resizeImageBytes, onCopyText, onShareText, onShareFile} =
    hooks;
  const connectivity = createConnectivity();
  const fileSystem = createFileSystem({storage});

  return {
    appState: createAppState(),
    archive: createArchive({fileSystem}),
    biometrics: createBiometrics({storage}),
    BlurView,
    clipboard: createClipboard({onCopyText}),
    connectivity,
    dateTimePicker: {isInline: true, Picker},
    deviceInfo: createDeviceInfo(),
    documentPicker: createDocumentPicker({fileSystem, chooseDocument}),
    fileSystem: {...fileSystem, ...createFileTransfer({fileSystem, connectivity})},
    imageCompressor: createImageCompressor({fileSystem, resizeImageBytes}),
    imagePicker: createImagePicker({fileSystem, chooseImages}),
    links: createLinks(),
    localNotifications: createLocalNotifications({storage}),
    location: createLocation({storage}),
    platformSignIn: createPlatformSignIn(),
    region: createRegion({locale, timeZone}),
    secureStore: createSecureStore({storage}),
    share: createShare({fileSystem, onShareText, onShareFile}),
  };
}
