import {onAuthStateChanged, signOut} from 'firebase/auth';
import {openSession} from '../sync/session.js';

const USER_ID_STORAGE_KEY = 'device/userId';

/** Tells `session` about every network change and every return to the foreground. Returns an unsubscribe function. */
function followConnectivity(session, {appState, connectivity}) {
  let isConnected = true;
  const unsubscribeFunctions = [
    connectivity.subscribe(isNowConnected => {
      isConnected = isNowConnected;
      session.setConnected(isConnected);
    }),
    appState.subscribe(state => state === 'active' && session.setConnected(isConnected)),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

/**
 * Opens and closes the session as users sign in and out, and returns a function that stops doing so. `onStateChange`
 * receives `{status, session}`, where `status` is signedIn, signedOut or failed.
 */
export function watchSession({platform, onStateChange, onNotice}) {
  const {firebase, storage} = platform;
  let session = null;
  let stopFollowingConnectivity = () => {};
  let lastTransition = Promise.resolve();

  function queueTransition(transition) {
    lastTransition = lastTransition.then(transition).catch(() => onStateChange({status: 'failed'}));
  }

  async function startSession(userId) {
    session = await openSession({
      firebase,
      storage,
      userId,
      onNotice,
      onAccountDenied: () => signOut(firebase.auth),
    });
    onStateChange({status: 'signedIn', session});
  }

  async function endSession() {
    onStateChange({status: 'signedOut'});
    await storage.removeItem(USER_ID_STORAGE_KEY);
    await session.closeAndEraseRecords();
    session = null;
  }

  // Firebase Auth contacts the server before it reports the stored user, and the cache must not wait for that.
  async function restoreSession() {
    const userId = await storage.getItem(USER_ID_STORAGE_KEY);
    if (userId) {
      await startSession(userId);
    }
  }

  async function applyAuthUser(user) {
    stopFollowingConnectivity();
    if (session && session.userId !== user?.uid) {
      await endSession();
    }
    if (!user) {
      onStateChange({status: 'signedOut'});
      return;
    }
    if (!session) {
      await storage.setItem(USER_ID_STORAGE_KEY, user.uid);
      await startSession(user.uid);
    }
    stopFollowingConnectivity = followConnectivity(session, platform);
  }

  queueTransition(restoreSession);
  const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, user =>
    queueTransition(() => applyAuthUser(user)),
  );

  return () => {
    unsubscribeFromAuth();
    queueTransition(() => {
      stopFollowingConnectivity();
      return session?.close();
    });
  };
}

/** Signs out at the user's request, and erases everything of theirs from the phone. */
export async function signOutUser(session, platform) {
  try {
    await session.closeAndEraseAll();
  } finally {
    await signOut(platform.firebase.auth);
  }
}
