import {selectLocalValue} from './localValues.js';

export const LOCK_SETTINGS_KEY = 'appLock';

/** `{isBiometricEnabled}` if the user has chosen a PIN on this phone, else null. */
export function selectLockSettings(state) {
  return selectLocalValue(state, LOCK_SETTINGS_KEY);
}
