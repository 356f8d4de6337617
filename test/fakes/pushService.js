import {randomUUID} from 'node:crypto';

/** Returns a `PushService` without a server. Its token stays valid if `unregister` runs while `isReachable` is false. */
export function createFakePushService() {
  const listeners = new Set();
  const service = {
    token: randomUUID(),
    isReachable: true,
    register: async () => ({status: 'success', token: service.token}),
    async unregister() {
      if (!service.isReachable) {
        throw new Error('isReachable is false');
      }
      service.token = randomUUID();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Resolves when the app has handled `payload`. */
    deliverPayload: payload => Promise.all([...listeners].map(listener => listener(payload))),
  };
  return service;
}
