import Geolocation from 'react-native-geolocation-service';
import {check, PERMISSIONS, requestMultiple} from 'react-native-permissions';
import {location} from '../../src/platform/location.js';
import {installationStorage} from '../../src/platform/storage.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {getCurrentPosition: jest.fn()},
  PositionError: {PERMISSION_DENIED: 1},
}));

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

beforeEach(async () => {
  await installationStorage.clear();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 51.5, longitude: -0.1}}),
  );
});

test('returns the position', async () => {
  expect(await location.getCurrentPosition()).toEqual({status: 'success', lat: 51.5, lng: -0.1});
});

test('accepts an approximate location on Android', async () => {
  setOperatingSystem('android');
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_COARSE_LOCATION]: 'granted',
    [ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await location.getCurrentPosition()).toMatchObject({status: 'success'});
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the permission result %s to %s', async (result, status) => {
  requestMultiple.mockResolvedValueOnce({[PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: result});

  expect(await location.getCurrentPosition()).toEqual({status});
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('maps the position error code %i to %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) => onError({code}));

  expect(await location.getCurrentPosition()).toEqual({status});
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('maps the check result %s to the permission status %s', async (result, expectedStatus) => {
  check.mockResolvedValueOnce(result);

  expect(await location.getPermissionStatus()).toBe(expectedStatus);
});

test('remembers a refusal on Android, whose check does not report it', async () => {
  setOperatingSystem('android');
  requestMultiple.mockResolvedValueOnce({[ACCESS_COARSE_LOCATION]: 'denied'});
  check.mockResolvedValueOnce('denied');

  await location.getCurrentPosition();

  expect(await location.getPermissionStatus()).toBe('denied');
});
