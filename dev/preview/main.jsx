// The browser entry point. Query parameters: `device` names the simulated phone's storage, `user` signs in as a user
// ID, `ports` (JSON) replaces the backend's ports, and `offline` starts without a connection.
import '@fontsource-variable/inter';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence, signInWithCustomToken} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import App from '../../App.jsx';
import {createFirebaseClients} from '../../src/config/firebaseClients.js';
import {HOST, PORTS} from '../addresses.js';
import {
  connectToEmulators,
  createEmulatorToken,
  EMULATOR_FIREBASE_OPTIONS,
} from '../emulatorConnection.js';
import {createDevPushService} from '../pushService.js';
import {createBrowserStandIns} from '../standIns/browser/index.js';
import PhoneInsetsProvider from '../standIns/PhoneInsetsProvider.jsx';

const parameters = new URLSearchParams(window.location.search);
const deviceName = parameters.get('device') ?? 'first';
const ports = {...PORTS, ...JSON.parse(parameters.get('ports'))};

const firebase = createFirebaseClients({
  options: EMULATOR_FIREBASE_OPTIONS,
  authPersistence: browserLocalPersistence,
  appName: deviceName,
});
connectToEmulators(firebase, {ports});

const platform = {
  ...createBrowserStandIns({storage: createAsyncStorage(`stand-ins-${deviceName}`)}),
  firebase,
  storage: createAsyncStorage(`alcove-${deviceName}`),
  pushService: createDevPushService(`http://${HOST}:${ports.push}`),
};
// Scripts and the browser console control the stand-ins through this global.
window.platform = platform;

if (parameters.has('offline')) {
  platform.connectivity.setConnected(false);
}
if (parameters.has('user')) {
  await signInWithCustomToken(firebase.auth, createEmulatorToken(parameters.get('user')));
}

createRoot(document.getElementById('root')).render(
  <App platform={platform} InsetsProvider={PhoneInsetsProvider} />,
);
