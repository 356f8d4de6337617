import {getServiceUrl} from '../addresses.js';

/** The development `PushSender`, a client of dev/backend/pushServer.js. */
export const devPushSender = {
  async send({token, payload}) {
    const response = await fetch(`${getServiceUrl('push')}/${encodeURIComponent(token)}`, {
      method: 'POST',
      body: JSON.stringify(payload),
    });
    return {status: response.ok ? 'success' : 'unregistered'};
  },
};
