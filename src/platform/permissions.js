// Android answers a check with DENIED both before the first request and after a refusal, so refusals are recorded.
import {RESULTS} from 'react-native-permissions';
import {installationStorage} from './storage.js';

function getRefusalKey(permissionName) {
  return `isRefused:${permissionName}`;
}

/** Maps a check's `result` from react-native-permissions to 'granted', 'denied' or 'undetermined'. */
export async function resolvePermissionStatus(permissionName, result) {
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  const isRefused = (await installationStorage.getItem(getRefusalKey(permissionName))) === 'true';
  return result === RESULTS.DENIED && !isRefused ? 'undetermined' : 'denied';
}

export async function recordPermissionResult(permissionName, result) {
  await installationStorage.setItem(
    getRefusalKey(permissionName),
    String(result !== RESULTS.GRANTED),
  );
}
