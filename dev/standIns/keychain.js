import {createNamespacedStorage} from './namespacedStorage.js';
import {createResultQueue} from './resultQueue.js';

export function createSecureStore({storage}) {
  const items = createNamespacedStorage(storage, 'secureStore');
  return {
    getItem: items.getValue,
    removeItem: items.removeValue,

    async setItem(key, value) {
      if (typeof value !== 'string' || value === '') {
        throw new Error(`the value of key "${key}" must be a non-empty string`);
      }
      await items.setValue(key, value);
    },
  };
}

export function createBiometrics({storage}) {
  const state = createNamespacedStorage(storage, 'biometrics');
  const {setNextResult, takeResult} = createResultQueue();
  const prompts = [];
  let type = 'FaceID';

  return {
    getType: async () => type,

    async enable() {
      const result = takeResult() ?? {status: type ? 'success' : 'unavailable'};
      if (result.status === 'success') {
        await state.setValue('isEnabled', true);
      }
      return result;
    },

    disable: () => state.removeValue('isEnabled'),

    async authenticate(prompt) {
      if (!type || !(await state.getValue('isEnabled'))) {
        return {status: 'unavailable'};
      }
      prompts.push(prompt);
      return takeResult() ?? {status: 'success'};
    },

    // Test controls and records.
    prompts,
    setNextResult,

    setType(value) {
      type = value;
    },
  };
}
