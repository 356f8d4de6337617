import '../backend/environment.js';
import {auth} from '../../functions/common/admin.js';
import {createDocumentId, seedDocument} from './documents.js';

export async function seedUser({
  id = createDocumentId(),
  email = `${id.toLowerCase()}@example.com`,
  ...fields
} = {}) {
  await auth.createUser({uid: id, email, emailVerified: true});
  return seedDocument('users', {
    id,
    email,
    displayName: 'Maya',
    birthDate: '1992-04-17',
    ageConfirmedAt: new Date(),
    createdAt: new Date(),
    defaultVisibility: 'private',
    defaultCircleId: null,
    notifStyle: 'discreet',
    appLock: false,
    weekStartsOn: null,
    deletionState: 'active',
    ...fields,
  });
}

export function seedUsers(...displayNames) {
  return Promise.all(displayNames.map(displayName => seedUser({displayName})));
}
