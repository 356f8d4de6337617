import {BlurView} from '@react-native-community/blur';
import {getReactNativePersistence} from 'firebase/auth';
import {SIGN_IN_OPTIONS} from '../config/deployment.js';
import {createFirebaseClients} from '../config/firebaseClients.js';
import {appState} from './appState.js';
import {archive} from './archive.js';
import {clipboard} from './clipboard.js';
import {createConnectivity} from './connectivity.js';
import {createDateTimePicker} from './dateTimePicker.jsx';
import {deviceInfo} from './deviceInfo.js';
import {documentPicker} from './documentPicker.js';
import {fileSystem} from './fileSystem.js';
import {downloadFile, uploadFile} from './fileTransfer.js';
import {imageCompressor} from './imageCompressor.js';
import {imagePicker} from './imagePicker.js';
import {biometrics, secureStore} from './keychain.js';
import {links} from './links.js';
import {createLocalNotifications} from './localNotifications.js';
import {location} from './location.js';
import {createPlatformSignIn} from './platformSignIn.js';
import {region} from './region.js';
import {share} from './share.js';
import {appStorage} from './storage.js';

/** Returns the `platform` prop of App. docs/platform.md describes each adapter. */
export function createNativePlatform({firebaseOptions, pushService = null}) {
  return {
    firebase: createFirebaseClients({
      options: firebaseOptions,
      authPersistence: getReactNativePersistence(appStorage),
    }),
    storage: appStorage,
    pushService,
    appState,
    archive,
    biometrics,
    BlurView,
    clipboard,
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    deviceInfo,
    documentPicker,
    fileSystem: {...fileSystem, downloadFile, uploadFile},
    imageCompressor,
    imagePicker,
    links,
    localNotifications: createLocalNotifications(),
    location,
    platformSignIn: createPlatformSignIn(SIGN_IN_OPTIONS),
    region,
    secureStore,
    share,
  };
}
