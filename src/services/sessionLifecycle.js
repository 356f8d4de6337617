import {onAuthStateChanged, signOut} from 'firebase/auth';
import {openSession} from '../sync/session.js';
import {isAccountDeleted} from './accountDeletion.js';
import {eraseAppLock} from './appLock.js';
import {eraseExports} from './exportFiles.js';
import {eraseCachedImages} from './imageCache.js';
import {eraseNotifications} from './notifications.js';
import {deleteOrphansAfterSync} from './orphans.js';
import {eraseUploadFiles} from './uploadFiles.js';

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

/** Faulty rules can deny a profile too, so unsent changes are erased only if the server confirms a deletion. */
async function handleDeniedAccount(session, platform) {
  const {auth} = platform.firebase;
  if (await isAccountDeleted(session)) {
    await signOutUser(session, platform);
  } else if (auth.currentUser?.uid === session.userId) {
    await signOut(auth);
  }
}

/**
 * Opens and closes the session as users sign in and out, and returns a function that stops doing so. `onStateChange`
 * receives `{status, session}`, where `status` is signedIn, signedOut or failed.
 */
export function watchSession({platform, onStateChange, onNotice}) {
  const {fileSystem, firebase, storage} = platform;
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
      onAccountDenied: () => handleDeniedAccount(session, platform),
    });
    deleteOrphansAfterSync(session);
    onStateChange({status: 'signedIn', session});
  }

  async function endSession() {
    onStateChange({status: 'signedOut'});
    await storage.removeItem(USER_ID_STORAGE_KEY);
    await session.closeAndEraseRecords();
    await Promise.all([
      eraseCachedImages(session, platform),
      eraseExports(platform),
      eraseNotifications(platform),
      // The image picker's copies remain here after a crash.
      fileSystem.removePath(`${fileSystem.cacheDirectory}/picked`),
    ]);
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

  eraseExports(platform);
  queueTransition(restoreSession);
  const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, user =>
    queueTransition(() => applyAuthUser(user)),
  );

  return () => {
    unsubscribeFromAuth();
    queueTransition(() => {
      stopFollowingConnectivity();
      return session?.closeAndKeepCache();
    });
  };
}

/** Signs out at the user's request, and erases everything of theirs from the phone. */
export async function signOutUser(session, platform) {
  const {currentUser} = platform.firebase.auth;
  // The reply to a deletion can arrive after the next user has signed in.
  if (currentUser && currentUser.uid !== session.userId) {
    return;
  }
  try {
    await session.closeAndEraseAll();
    await Promise.all([eraseUploadFiles(session, platform), eraseAppLock(session, platform)]);
  } finally {
    await signOut(platform.firebase.auth);
  }
}
