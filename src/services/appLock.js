// The keychain holds the PIN's hash and the failure count. A local value records that there is a PIN, so that a
// missing or unreadable keychain item keeps the app locked.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {getRemainingPinDelayMs} from '../domain/appLock.js';
import {LOCK_SETTINGS_KEY, selectLockSettings} from '../store/appLock.js';
import {createId} from '../utils/ids.js';
import {updateProfile} from './profile.js';

const NO_FAILURES = {failureCount: 0, failedAtMs: 0};

const getPinKey = ({userId}) => `pin.${userId}`;
const getFailuresKey = ({userId}) => `pinFailures.${userId}`;

// A slow hash would add nothing: a million PINs can be enumerated at any cost that a phone can afford per unlock.
function hashPin(pin, salt) {
  return bytesToHex(sha256(utf8ToBytes(`${salt}${pin}`)));
}

function saveLockSettings(session, settings) {
  session.setLocalValue(LOCK_SETTINGS_KEY, settings);
  return session.flushCache();
}

/** Turns the lock back on if the keychain has a PIN whose local value was lost. */
export async function restoreLockSettings(session, {secureStore}) {
  if (
    !selectLockSettings(session.store.getState()) &&
    (await secureStore.getItem(getPinKey(session)))
  ) {
    await saveLockSettings(session, {isBiometricEnabled: false});
  }
}

export async function savePin(session, {secureStore}, {pin, isBiometricEnabled}) {
  const salt = createId();
  await secureStore.setItem(getPinKey(session), JSON.stringify({salt, hash: hashPin(pin, salt)}));
  await secureStore.removeItem(getFailuresKey(session));
  await saveLockSettings(session, {isBiometricEnabled});
  updateProfile(session, {appLock: true});
}

/** Resolves to `{failureCount, failedAtMs}` of the wrong PINs since the last unlock. */
export async function readPinFailures(session, {secureStore}) {
  return JSON.parse(await secureStore.getItem(getFailuresKey(session))) ?? NO_FAILURES;
}

/** Resolves to `{isCorrect, failures}`. During a delay it neither compares nor counts `pin`. */
export async function verifyPin(session, platform, pin) {
  const {secureStore} = platform;
  const storedPin = JSON.parse(await secureStore.getItem(getPinKey(session)));
  if (!storedPin) {
    throw new Error(`the keychain has no item for key "${getPinKey(session)}"`);
  }
  const previousFailures = await readPinFailures(session, platform);
  if (getRemainingPinDelayMs(previousFailures, Date.now()) > 0) {
    return {isCorrect: false, failures: previousFailures};
  }
  // Counted before the comparison, so that quitting the app cannot discard a failure.
  const failures = {failureCount: previousFailures.failureCount + 1, failedAtMs: Date.now()};
  await secureStore.setItem(getFailuresKey(session), JSON.stringify(failures));
  if (hashPin(pin, storedPin.salt) !== storedPin.hash) {
    return {isCorrect: false, failures};
  }
  await secureStore.removeItem(getFailuresKey(session));
  return {isCorrect: true, failures: NO_FAILURES};
}

/** Resolves to the status of `biometrics.authenticate`. A success resets the count of wrong PINs. */
export async function verifyBiometrics(session, {biometrics, secureStore}, prompt) {
  const {status} = await biometrics.authenticate(prompt);
  if (status === 'success') {
    await secureStore.removeItem(getFailuresKey(session));
  }
  return status;
}

/** Resolves to a status of the biometrics adapter. The setting changes only on `success`. */
export async function setBiometricEnabled(session, {biometrics}, {isEnabled, prompt}) {
  if (isEnabled) {
    const {status} = await biometrics.enable(prompt);
    if (status !== 'success') {
      return status;
    }
  } else {
    await biometrics.disable();
  }
  await saveLockSettings(session, {isBiometricEnabled: isEnabled});
  return 'success';
}

/** Removes this phone's PIN. The profile keeps `appLock`, so the next sign-in asks for a new one. */
export async function eraseAppLock(session, {biometrics, secureStore}) {
  await biometrics.disable();
  await secureStore.removeItem(getFailuresKey(session));
  await secureStore.removeItem(getPinKey(session));
}

/** The user's other phones keep their PINs. */
export async function disableAppLock(session, platform) {
  await eraseAppLock(session, platform);
  updateProfile(session, {appLock: false});
  await saveLockSettings(session, null);
}
