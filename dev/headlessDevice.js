import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore, setLogLevel, terminate} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {createFirebaseClients} from '../src/config/firebaseClients.js';
import {selectRecord, selectRecords} from '../src/store/records.js';
import {selectUnsentCount} from '../src/store/syncStatus.js';
import {openSession} from '../src/sync/session.js';
import {HOST} from './addresses.js';
import {
  connectToEmulators,
  createEmulatorToken,
  EMULATOR_FIREBASE_OPTIONS,
} from './emulatorConnection.js';
import {startNetworkProxy} from './networkProxy.js';

/** Runs the app's real sync for `user` without screens, on its own storage, network and clock. */
export async function startHeadlessDevice({user, clockOffsetMs = 0}) {
  const proxy = await startNetworkProxy();
  const storage = createAsyncStorage(randomUUID());
  const firebase = createFirebaseClients({
    options: EMULATOR_FIREBASE_OPTIONS,
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectToEmulators(firebase, {ports: proxy.ports});
  // The SDK logs an error for every simulated outage.
  setLogLevel('silent');
  await signInWithCustomToken(firebase.auth, createEmulatorToken(user.id));

  const device = {
    user,
    proxy,
    storage,
    isOnline: true,
    notices: [],
    getState: () => device.session.store.getState(),
    getRecord: (collection, id) => selectRecord(device.getState(), collection, id),
    listRecords: collection => selectRecords(device.getState(), collection),
    getUnsentCount: () => selectUnsentCount(device.getState()),
    setOnline(isOnline) {
      device.isOnline = isOnline;
      proxy.setMode(isOnline ? 'online' : 'offline');
      return device.session.setConnected(isOnline);
    },
    /** Starts again from storage alone. `whileStopped` runs in between. */
    async restartApp(whileStopped) {
      await device.session.closeAndKeepCache();
      await terminate(firebase.firestore);
      await whileStopped?.();
      firebase.firestore = getFirestore(firebase.app);
      connectFirestoreEmulator(firebase.firestore, HOST, proxy.ports.firestore);
      await startSession();
    },
    async close() {
      await device.session.closeAndKeepCache();
      await deleteApp(firebase.app);
      proxy.close();
    },
  };

  async function startSession() {
    device.session = await openSession({
      firebase: {...firebase},
      storage,
      userId: user.id,
      getNowMs: () => Date.now() + clockOffsetMs,
      onNotice: notice => device.notices.push(notice),
      onAccountDenied: () => device.notices.push({type: 'accountDenied'}),
    });
    await device.session.setConnected(device.isOnline);
  }

  await startSession();
  return device;
}
