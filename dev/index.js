// The entry point of debug builds: the native adapters against the development backend.
import 'react-native-get-random-values';
import {createNativePlatform} from '../src/platform/index.js';
import {registerApp} from '../src/platform/registerApp.jsx';
import {getServiceUrl} from './addresses.js';
import {connectToEmulators, EMULATOR_FIREBASE_OPTIONS} from './emulatorConnection.js';
import {createDevPushService} from './pushService.js';

const platform = createNativePlatform({
  firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
  pushService: createDevPushService(getServiceUrl('push')),
});
connectToEmulators(platform.firebase);
registerApp(platform);
