import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {
  connectToEmulators,
  createEmulatorToken,
  EMULATOR_FIREBASE_OPTIONS,
} from '../../dev/emulatorConnection.js';
import {seedUser} from '../../dev/factories/users.js';
import {createFirebaseClients} from '../../src/config/firebaseClients.js';
import {addTeardown} from './teardown.js';

/** Returns signed-out Firebase clients, and `callFunction(name, data)`, which resolves to the callable's result. */
export function createClient({ports} = {}) {
  const firebase = createFirebaseClients({
    options: EMULATOR_FIREBASE_OPTIONS,
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectToEmulators(firebase, {ports});
  addTeardown(() => deleteApp(firebase.app));

  async function callFunction(name, data) {
    return (await httpsCallable(firebase.functions, name)(data)).data;
  }

  return {firebase, callFunction};
}

/** Returns a client that is signed in as `user`, or as a new user. */
export async function createSignedInClient(user) {
  const client = {...createClient(), user: user ?? (await seedUser())};
  await signInWithCustomToken(client.firebase.auth, createEmulatorToken(client.user.id));
  return client;
}
