import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectFirestoreLiteEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {HOST, PORTS, PROJECT_ID} from './addresses.js';

export const EMULATOR_FIREBASE_OPTIONS = {projectId: PROJECT_ID, apiKey: 'emulator'};

/** Points the clients of `createFirebaseClients` at the emulators. */
export function connectToEmulators(
  {auth, firestore, firestoreLite, functions},
  {host = HOST, ports = PORTS} = {},
) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

/** Returns an unsigned custom token, which only the Auth emulator accepts. */
export function createEmulatorToken(userId) {
  return JSON.stringify({uid: userId});
}
