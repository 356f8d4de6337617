import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {createPlatformSignIn} from '../../src/platform/platformSignIn.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  statusCodes: {PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE'},
}));

const OPTIONS = {isAppleEnabled: true, googleWebClientId: 'web-client'};

function requestCredential(operatingSystem) {
  setOperatingSystem(operatingSystem);
  return createPlatformSignIn(OPTIONS).requestCredential();
}

test.each([
  ['ios', OPTIONS, 'apple'],
  ['android', OPTIONS, 'google'],
  ['ios', {...OPTIONS, isAppleEnabled: false}, null],
  ['android', {...OPTIONS, googleWebClientId: ''}, null],
])('on %s with %j, the provider is %s', (operatingSystem, options, expectedProvider) => {
  setOperatingSystem(operatingSystem);

  expect(createPlatformSignIn(options).provider).toBe(expectedProvider);
});

describe('Apple', () => {
  test('returns the ID token with the unhashed nonce', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw',
      fullName: {givenName: 'Ada'},
    });

    expect(await requestCredential('ios')).toEqual({
      status: 'success',
      idToken: 'token',
      rawNonce: 'raw',
      displayName: 'Ada',
    });
  });

  test('reports a cancelled request', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1001'});

    expect(await requestCredential('ios')).toEqual({status: 'cancelled'});
  });

  test('rejects any other error', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1000'});

    await expect(requestCredential('ios')).rejects.toEqual({code: '1000'});
  });
});

describe('Google', () => {
  test('returns an ID token for the configured client', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: {idToken: 'token', user: {givenName: 'Ada'}},
    });

    expect(await requestCredential('android')).toEqual({
      status: 'success',
      idToken: 'token',
      displayName: 'Ada',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({webClientId: 'web-client'});
  });

  test('reports a cancelled request', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await requestCredential('android')).toEqual({status: 'cancelled'});
  });

  test('reports a phone without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce({code: 'PLAY_SERVICES_NOT_AVAILABLE'});

    expect(await requestCredential('android')).toEqual({status: 'unavailable'});
  });

  test('rejects any other error', async () => {
    GoogleSignin.signIn.mockRejectedValue(new Error('DEVELOPER_ERROR'));

    await expect(requestCredential('android')).rejects.toThrow('DEVELOPER_ERROR');
  });
});
