import {getServiceUrl} from '../addresses.js';
import {createDocumentId, readDocumentsWhere, seedDocument} from './documents.js';

export function buildNotification({user, actor, circle, createdAt = new Date(), ...fields}) {
  return {
    userId: user.id,
    actorId: actor?.id ?? null,
    circleId: circle?.id ?? null,
    targetId: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function seedNotification(options) {
  return seedDocument('notifications', buildNotification(options));
}

export function readNotifications(user) {
  return readDocumentsWhere('notifications', 'userId', user.id);
}

/** Registers a phone of `user` with the push stand-in, and returns the registration with its `token`. */
export async function seedPushRegistration(user) {
  const [installationId, token] = [createDocumentId(), createDocumentId()];
  await fetch(`${getServiceUrl('push')}/${token}`, {method: 'PUT'});
  return seedDocument('pushRegistrations', {
    id: `${user.id}_${installationId}`,
    userId: user.id,
    installationId,
    token,
    systemName: 'iOS',
    model: 'iPhone',
    appVersion: '1.0',
  });
}

/** Returns the payloads that were sent to `token`, oldest first, or null if it is not registered. */
export async function readPushPayloads(token) {
  return (await fetch(`${getServiceUrl('push')}/${token}`)).json();
}
