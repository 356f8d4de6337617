import {seedCircle} from '../../dev/factories/circles.js';
import {readDocument, readDocumentsWhere} from '../../dev/factories/documents.js';
import {seedUsers} from '../../dev/factories/users.js';
import {getMembershipId} from '../../functions/shared/collections.js';
import {createSignedInClient} from './clients.js';

/** Seeds a circle that Maya owns, and that Jonas and then Priya joined. */
export async function seedThreeMemberCircle() {
  const [maya, jonas, priya] = await seedUsers('Maya', 'Jonas', 'Priya');
  const circle = await seedCircle({owner: maya, members: [jonas, priya]});
  return {circle, maya, jonas, priya};
}

export async function callAs(user, functionName, input) {
  return (await createSignedInClient(user)).callFunction(functionName, input);
}

export function leaveCircle(user, circle) {
  return callAs(user, 'leaveCircle', {circleId: circle.id});
}

/** Resolves to the reason for which `call` is refused, or to null if it succeeds. */
export function getRefusalReason(call) {
  return call.then(
    () => null,
    error => error.details?.reason ?? Promise.reject(error),
  );
}

export function readMembership(circle, user) {
  return readDocument(`memberships/${getMembershipId(circle.id, user.id)}`);
}

/** Returns every document of `circle` that its callables write, to compare before and after a call. */
async function readCircleDocuments(circle) {
  const requests = await readDocumentsWhere('planRequests', 'circleId', circle.id);
  const collectionPaths = [
    'memberships',
    'invites',
    'events',
    ...requests.flatMap(({id}) => [`planRequests/${id}/proposals`, `planRequests/${id}/responses`]),
  ];
  return Promise.all([
    requests,
    readDocument(`circles/${circle.id}`),
    ...collectionPaths.map(path => readDocumentsWhere(path, 'circleId', circle.id)),
  ]);
}

/** Asserts that `sendCall()` is refused with `expectedReason` and changes no document of `circle`. */
export async function expectRefusal(circle, expectedReason, sendCall) {
  const documents = await readCircleDocuments(circle);
  expect(await getRefusalReason(sendCall())).toBe(expectedReason);
  expect(await readCircleDocuments(circle)).toEqual(documents);
}

/** Asserts that `sendCall()` changes `circle`, and that a second call succeeds and changes nothing. */
export async function expectIdempotentCall(circle, sendCall) {
  const initialDocuments = await readCircleDocuments(circle);
  await sendCall();
  const documents = await readCircleDocuments(circle);
  expect(documents).not.toEqual(initialDocuments);
  await sendCall();
  expect(await readCircleDocuments(circle)).toEqual(documents);
}
