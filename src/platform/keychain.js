import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {installationStorage} from './storage.js';

const {ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE} = Keychain;

const USERNAME = 'alcove';
const BIOMETRIC_SERVICE = 'alcove.biometrics';

const STATUS_BY_ERROR_CODE = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.AUTH_ERROR]: 'denied',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'denied',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'denied',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

// iOS keeps keychain items after an uninstall. A marker in installationStorage identifies this installation's items.

async function writeItem(service, value, options) {
  await installationStorage.setItem(service, 'true');
  const result = await Keychain.setGenericPassword(USERNAME, value, {
    ...options,
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`the keychain did not store service "${service}"`);
  }
  return result;
}

async function deleteItem(service) {
  await Keychain.resetGenericPassword({service});
}

async function readItem(service, options) {
  if (!(await installationStorage.getItem(service))) {
    await deleteItem(service);
    return null;
  }
  const credentials = await Keychain.getGenericPassword({...options, service});
  return credentials ? credentials.password : null;
}

function getService(key) {
  return `alcove.item.${key}`;
}

function toBiometricFailure(error) {
  const status = STATUS_BY_ERROR_CODE[error.code];
  if (!status) {
    throw error;
  }
  return {status};
}

export const secureStore = {
  getItem(key) {
    return readItem(getService(key));
  },

  async setItem(key, value) {
    await writeItem(getService(key), value, {storage: STORAGE_TYPE.AES_GCM_NO_AUTH});
  },

  removeItem(key) {
    return deleteItem(getService(key));
  },
};

/** The keychain has no call that only authenticates, so this reads an item that biometrics protect. */
export const biometrics = {
  getType() {
    return Keychain.getSupportedBiometryType();
  },

  async enable({promptTitle, cancelLabel} = {}) {
    if (!(await Keychain.getSupportedBiometryType())) {
      return {status: 'unavailable'};
    }
    try {
      const {storage} = await writeItem(BIOMETRIC_SERVICE, 'enabled', {
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        storage: STORAGE_TYPE.AES_GCM,
        ...(promptTitle && {authenticationPrompt: {title: promptTitle, cancel: cancelLabel}}),
      });
      // Android stores an unprotected item when no strong biometric is enrolled.
      if (Platform.OS === 'android' && storage !== STORAGE_TYPE.AES_GCM) {
        await deleteItem(BIOMETRIC_SERVICE);
        return {status: 'unavailable'};
      }
      return {status: 'success'};
    } catch (error) {
      return toBiometricFailure(error);
    }
  },

  disable() {
    return deleteItem(BIOMETRIC_SERVICE);
  },

  async authenticate({promptTitle, cancelLabel}) {
    try {
      const value = await readItem(BIOMETRIC_SERVICE, {
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        authenticationPrompt: {title: promptTitle, cancel: cancelLabel},
      });
      return {status: value ? 'success' : 'unavailable'};
    } catch (error) {
      return toBiometricFailure(error);
    }
  },
};
