import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {check, PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';
import {recordPermissionResult, resolvePermissionStatus} from './permissions.js';

const POSITION_OPTIONS = {enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000};

/** The first permission is sufficient: Android's prompt lets the user choose an approximate location. */
function listPermissions() {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function readPosition() {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({status: 'success', lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        resolve({status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
      POSITION_OPTIONS,
    );
  });
}

export const location = {
  async getPermissionStatus() {
    return resolvePermissionStatus('location', await check(listPermissions()[0]));
  },

  async getCurrentPosition() {
    const permissions = listPermissions();
    const result = (await requestMultiple(permissions))[permissions[0]];
    if (result === RESULTS.UNAVAILABLE) {
      return {status: 'unavailable'};
    }
    await recordPermissionResult('location', result);
    return result === RESULTS.GRANTED ? readPosition() : {status: 'denied'};
  },
};
