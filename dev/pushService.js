import {createId} from '../src/utils/ids.js';
import {createEmitter} from './standIns/emitter.js';

/** Returns the development `PushService`, which long-polls dev/backend/pushServer.js while the app runs. */
export function createDevPushService(serverUrl) {
  const emitter = createEmitter();
  let token = createId();
  let pollController = null;
  let nextIndex = 0;

  async function sendRequest(query, options) {
    const response = await fetch(`${serverUrl}/${token}${query}`, options);
    if (!response.ok) {
      throw new Error(`push server answered with status ${response.status}`);
    }
    return response.json();
  }

  async function pollPayloads(signal) {
    try {
      while (!signal.aborted) {
        const payloads = await sendRequest(`?from=${nextIndex}`, {signal});
        nextIndex += payloads.length;
        payloads.forEach(emitter.emit);
      }
    } catch {
      // The connection ended. The app registers again on reconnecting, which restarts the poll.
    }
  }

  return {
    async register() {
      await sendRequest('', {method: 'PUT'});
      pollController?.abort();
      pollController = new AbortController();
      pollPayloads(pollController.signal);
      return {status: 'success', token};
    },

    async unregister() {
      pollController?.abort();
      await sendRequest('', {method: 'DELETE'});
      token = createId();
      nextIndex = 0;
    },

    onMessage: emitter.subscribe,
  };
}
