import {createStandIns} from '../../dev/standIns/index.js';
import {createNativePlatform} from '../../src/platform/index.js';
import {createMemoryStorage} from './helpers/memoryStorage.js';

jest.mock('@invertase/react-native-apple-authentication', () => ({appleAuth: {}}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/blur', () => ({BlurView: () => null}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({ERROR_CODE: {}}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));
// getReactNativePersistence exists only in the React Native build of firebase/auth.
jest.mock('firebase/auth', () => ({getReactNativePersistence: storage => ({storage})}));
jest.mock('../../src/config/firebaseClients.js', () => ({
  createFirebaseClients: options => options,
}));

const platform = createNativePlatform({firebaseOptions: {projectId: 'demo-alcove'}});
const {firebase, storage, pushService, ...adapters} = platform;

test('persists the Firebase session in the app storage', () => {
  expect(firebase.authPersistence.storage).toBe(storage);
});

test('has no pushService by default', () => {
  expect(pushService).toBeNull();
});

test.each(Object.keys(adapters))('the %s stand-in has every member of the adapter', key => {
  const standIns = createStandIns({storage: createMemoryStorage()});

  expect(Object.keys(standIns[key])).toEqual(expect.arrayContaining(Object.keys(adapters[key])));
});
