import {createNamespacedStorage} from './namespacedStorage.js';
import {createResultQueue} from './resultQueue.js';

const DEFAULT_POSITION = {status: 'success', lat: 51.5074, lng: -0.1278};

export function createLocation({storage}) {
  const permissions = createNamespacedStorage(storage, 'permissions');
  const {setNextResult, takeResult} = createResultQueue();

  async function getPermissionStatus() {
    return (await permissions.getValue('location')) ?? 'undetermined';
  }

  function setPermissionStatus(status) {
    return permissions.setValue('location', status);
  }

  return {
    getPermissionStatus,

    async getCurrentPosition() {
      const isDenied = (await getPermissionStatus()) === 'denied';
      const result = takeResult() ?? (isDenied ? {status: 'denied'} : DEFAULT_POSITION);
      await setPermissionStatus(result.status === 'denied' ? 'denied' : 'granted');
      return result;
    },

    // Test controls.
    setNextResult,
    setPermissionStatus,
  };
}
