import {TurboModuleRegistry} from 'react-native';
import {installationStorage} from '../../src/platform/storage.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The library's JavaScript runs unchanged over a mock of its native module.
const passwords = new Map();
const keychainManager = {
  getSupportedBiometryType: jest.fn(async () => 'FaceID'),
  setGenericPasswordForOptions: jest.fn(async ({service, storage}, username, password) => {
    passwords.set(service, password);
    return {service, storage};
  }),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => passwords.has(service) && {password: passwords.get(service)},
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}) => passwords.delete(service)),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(keychainManager);
const {biometrics, secureStore} = require('../../src/platform/keychain.js');

const PROMPT = {promptTitle: 'Unlock', cancelLabel: 'Use PIN'};

beforeEach(async () => {
  jest.clearAllMocks();
  passwords.clear();
  await installationStorage.clear();
});

describe('secureStore', () => {
  test('keeps a value per key', async () => {
    await secureStore.setItem('pin', 'hash');
    await secureStore.setItem('attempts', '2');

    expect(await secureStore.getItem('pin')).toBe('hash');
  });

  test('stores items that cannot migrate to another device', async () => {
    await secureStore.setItem('pin', 'hash');

    const [options] = keychainManager.setGenericPasswordForOptions.mock.lastCall;
    expect(options.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
  });

  test('returns null for a removed item', async () => {
    await secureStore.setItem('pin', 'hash');

    await secureStore.removeItem('pin');

    expect(await secureStore.getItem('pin')).toBeNull();
  });

  test('discards an item of an earlier installation', async () => {
    await secureStore.setItem('pin', 'hash');

    await installationStorage.clear();

    expect(await secureStore.getItem('pin')).toBeNull();
    expect(passwords.size).toBe(0);
  });

  test('rejects a failed read instead of reporting a missing item', async () => {
    await secureStore.setItem('pin', 'hash');
    keychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('locked'));

    await expect(secureStore.getItem('pin')).rejects.toThrow('locked');
  });

  test('rejects a write that resolves false', async () => {
    keychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(secureStore.setItem('pin', 'hash')).rejects.toThrow('did not store');
  });
});

describe('biometrics', () => {
  test('authenticates with the given prompt once enabled', async () => {
    await biometrics.enable();

    expect(await biometrics.authenticate(PROMPT)).toEqual({status: 'success'});
    const [options] = keychainManager.getGenericPasswordForOptions.mock.lastCall;
    expect(options.authenticationPrompt).toEqual({title: 'Unlock', cancel: 'Use PIN'});
  });

  test("does not accept the phone's passcode", async () => {
    await biometrics.enable();

    const [options] = keychainManager.setGenericPasswordForOptions.mock.lastCall;
    expect(options.accessControl).toBe('BiometryCurrentSet');
  });

  test('does not authenticate once disabled', async () => {
    await biometrics.enable();

    await biometrics.disable();

    expect(await biometrics.authenticate(PROMPT)).toEqual({status: 'unavailable'});
  });

  test('cannot be enabled without an enrolled biometric', async () => {
    keychainManager.getSupportedBiometryType.mockResolvedValueOnce(null);

    expect(await biometrics.enable()).toEqual({status: 'unavailable'});
  });

  test('deletes an item that Android stored unprotected', async () => {
    setOperatingSystem('android');
    keychainManager.setGenericPasswordForOptions.mockResolvedValueOnce({
      storage: 'KeystoreAESGCM_NoAuth',
    });

    expect(await biometrics.enable()).toEqual({status: 'unavailable'});
    expect(keychainManager.resetGenericPasswordForOptions).toHaveBeenCalled();
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'denied'],
    ['E_BIOMETRIC_LOCKOUT', 'denied'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
  ])('maps the error code %s to %s', async (code, status) => {
    await biometrics.enable();
    keychainManager.getGenericPasswordForOptions.mockRejectedValueOnce({code});

    expect(await biometrics.authenticate(PROMPT)).toEqual({status});
  });

  test('rejects any other error', async () => {
    await biometrics.enable();
    keychainManager.getGenericPasswordForOptions.mockRejectedValueOnce({code: 'E_INTERNAL_ERROR'});

    await expect(biometrics.authenticate(PROMPT)).rejects.toEqual({code: 'E_INTERNAL_ERROR'});
  });
});
