import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {getCountry, getTimeZone} from 'react-native-localize';
import {appState} from '../../src/platform/appState.js';
import {createConnectivity} from '../../src/platform/connectivity.js';
import {deviceInfo} from '../../src/platform/deviceInfo.js';
import {region} from '../../src/platform/region.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'GB'),
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: () => true,
}));
jest.mock('react-native-device-info', () => ({
  getSystemName: () => 'Android',
  getModel: () => 'Pixel 9',
  getVersion: () => '1.2.3',
}));

describe('connectivity', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected});

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  test('disables the reachability requests', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('region', () => {
  test.each([
    ['US', 0],
    ['GB', 1],
    ['DE', 1],
    ['EG', 6],
  ])('starts the week in %s on day %i', (country, weekStartsOn) => {
    getCountry.mockReturnValueOnce(country);

    expect(region.getSettings()).toMatchObject({locale: `en-${country}`, weekStartsOn});
  });

  test('reads the time zone on each call', () => {
    region.getSettings();
    getTimeZone.mockReturnValueOnce('Asia/Tokyo');

    expect(region.getSettings().timeZone).toBe('Asia/Tokyo');
  });
});

test('appState.subscribe returns the function that removes its listener', () => {
  const listener = jest.fn();

  const unsubscribe = appState.subscribe(listener);
  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenLastCalledWith('change', listener);
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test('deviceInfo describes the phone and the app version', () => {
  expect(deviceInfo.getDetails()).toEqual({
    systemName: 'Android',
    model: 'Pixel 9',
    appVersion: '1.2.3',
  });
});
