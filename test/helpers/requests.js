import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument} from '../../dev/factories/documents.js';
import {seedUsers} from '../../dev/factories/users.js';
import {waitUntil} from './waitUntil.js';

/** Seeds a circle of three, and returns the options of `seedRequest` in which Tom asks Maya and Jonas. */
export async function seedParticipants() {
  const [creator, ...invitees] = await seedUsers('Tom', 'Maya', 'Jonas');
  return {creator, invitees, circle: await seedCircle({owner: creator, members: invitees})};
}

export function waitForStoredRequest(request, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`planRequests/${request.id}`)).toMatchObject(expected),
  );
}
