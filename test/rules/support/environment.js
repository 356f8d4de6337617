// Gives the importing test file its own emulator project, in which no Cloud Function is triggered.
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import {HOST, PORTS} from '../../../dev/addresses.js';
import {INITIAL_DOCUMENTS, SIGNED_OUT} from './fixtures.js';

/** dev/mutateRules.js sets the variable. */
const RULES_PATH = process.env.ALCOVE_RULES_PATH ?? 'firestore.rules';

const firestoreByCaller = new Map();
let environment;
let adminFirestore;

beforeAll(async () => {
  const projectId = `demo-${randomUUID()}`;
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {host: HOST, port: PORTS.firestore, rules: readFileSync(RULES_PATH, 'utf8')},
  });
  // The emulator skips the rules for this token. `withSecurityRulesDisabled` would reconnect for each document.
  adminFirestore = getFirestore(initializeApp({projectId}));
  connectFirestoreEmulator(adminFirestore, HOST, PORTS.firestore, {mockUserToken: 'owner'});
  await Promise.all(INITIAL_DOCUMENTS.map(([path, fields]) => seedDocument(path, fields)));
});

afterAll(async () => {
  await environment.cleanup();
  await deleteApp(adminFirestore.app);
});

export function getFirestoreAs(caller) {
  if (!firestoreByCaller.has(caller)) {
    const context =
      caller === SIGNED_OUT
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller);
    firestoreByCaller.set(caller, context.firestore());
  }
  return firestoreByCaller.get(caller);
}

/** Writes a document past the rules. */
export function seedDocument(path, fields) {
  return setDoc(doc(adminFirestore, path), {updatedAt: serverTimestamp(), ...fields});
}

/** Deletes a document past the rules. */
export function removeDocument(path) {
  return deleteDoc(doc(adminFirestore, path));
}
