import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFirestore as getFirestoreLite, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';

/**
 * Creates the Firebase clients of one device. `firestore` serves listeners. `firestoreLite` serves transactions,
 * because one dropped commit in the full SDK also stalls its listeners.
 */
export function createFirebaseClients({options, authPersistence, appName}) {
  const app = initializeApp(options, appName);
  // The lite SDK logs the document contents of a failed request.
  setLogLevel('silent');
  return {
    app,
    auth: initializeAuth(app, {persistence: authPersistence}),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
