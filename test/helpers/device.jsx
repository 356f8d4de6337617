import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {act, render, screen, within} from '@testing-library/react-native/pure.js';
import {signInWithCustomToken} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore, terminate} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {View} from 'react-native';
import App from '../../App.jsx';
import {HOST} from '../../dev/addresses.js';
import {createEmulatorToken} from '../../dev/emulatorConnection.js';
import {startNetworkProxy} from '../../dev/networkProxy.js';
import {createStandIns} from '../../dev/standIns/index.js';
import PhoneInsetsProvider from '../../dev/standIns/PhoneInsetsProvider.jsx';
import {createClient} from './clients.js';
import {addTeardown} from './teardown.js';

// The testing library fires events only in its latest tree, so all running apps share one.
const runningApps = new Map();

function renderRunningApps({isFirst}) {
  const apps = [...runningApps].map(([appId, platform]) => (
    <View key={appId} testID={appId}>
      <App platform={platform} InsetsProvider={PhoneInsetsProvider} />
    </View>
  ));
  (isFirst ? render : screen.rerender)(<View>{apps}</View>);
}

/**
 * Renders the whole app on a simulated phone with its own storage and network, signed in as `user` if given.
 * `preparePlatform(platform, ports)` runs before each start. The global `screen` spans all devices; with several,
 * query `device.view`.
 */
export async function launchApp({user, timeZone, locale, preparePlatform} = {}) {
  const proxy = await startNetworkProxy();
  addTeardown(proxy.close);
  const storage = createAsyncStorage(randomUUID());
  const standInStorage = createAsyncStorage(randomUUID());
  const {firebase} = createClient({ports: proxy.ports});
  const device = {proxy, storage, restartApp, setOnline};
  const appId = randomUUID();
  let isOnline = true;

  async function startApp() {
    device.platform = {
      ...createStandIns({storage: standInStorage, timeZone, locale}),
      firebase: {...firebase},
      storage,
      pushService: null,
    };
    device.platform.connectivity.setConnected(isOnline);
    await preparePlatform?.(device.platform, proxy.ports);
    runningApps.set(appId, device.platform);
    renderRunningApps({isFirst: runningApps.size === 1});
    device.view = within(screen.getByTestId(appId));
  }

  async function stopApp() {
    runningApps.delete(appId);
    renderRunningApps({isFirst: false});
    await setImmediate();
    await terminate(firebase.firestore);
  }

  /** Starts again from storage alone. Only the signed-in Auth user carries over, as its persistence would ensure. */
  async function restartApp() {
    await stopApp();
    firebase.firestore = getFirestore(firebase.app);
    connectFirestoreEmulator(firebase.firestore, HOST, proxy.ports.firestore);
    await startApp();
  }

  function setOnline(isNowOnline) {
    isOnline = isNowOnline;
    proxy.setMode(isOnline ? 'online' : 'offline');
    act(() => device.platform.connectivity.setConnected(isOnline));
  }

  if (user) {
    await signInWithCustomToken(firebase.auth, createEmulatorToken(user.id));
  }
  await startApp();
  addTeardown(stopApp);
  return device;
}
