import 'react-native-get-random-values';
import {getFirebaseOptions} from './src/config/deployment.js';
import {createNativePlatform} from './src/platform/index.js';
import {registerApp} from './src/platform/registerApp.jsx';

registerApp(createNativePlatform({firebaseOptions: getFirebaseOptions()}));
