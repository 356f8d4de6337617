import {Linking} from 'react-native';
import {links} from '../../src/platform/links.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

test('passes a received URL to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'alcove://invite/K7M2P9XQ4T'});

  expect(listener).toHaveBeenCalledWith('alcove://invite/K7M2P9XQ4T');
});

test.each([
  ['ios', {place: 'A&B #2'}, 'https://maps.apple.com/?q=A%26B%20%232'],
  ['ios', {place: 'Park', lat: 51.5, lng: 0}, 'https://maps.apple.com/?q=Park&ll=51.5,0'],
  ['android', {place: 'A&B #2', lat: null, lng: null}, 'geo:0,0?q=A%26B%20%232'],
  ['android', {place: 'Park', lat: 51.5, lng: 0}, 'geo:0,0?q=51.5,0'],
])('opens a map on %s for %j', async (operatingSystem, destination, expectedUrl) => {
  setOperatingSystem(operatingSystem);

  expect(await links.openMap(destination)).toEqual({status: 'success'});
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  expect(await links.openUrl('geo:0,0')).toEqual({status: 'unavailable'});
});
