import {seedCircle} from '../../../dev/factories/circles.js';
import {updateDocument} from '../../../dev/factories/documents.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {readMembership, seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {waitUntil} from '../../helpers/waitUntil.js';

test('copies a new display name to active memberships only', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const formerCircle = await seedCircle({owner: maya, members: [jonas]});
  await endMembership({circleId: formerCircle.id, userId: jonas.id, status: 'left'});

  await updateDocument(`users/${jonas.id}`, {displayName: 'Jo'});

  await waitUntil(async () => {
    expect(await readMembership(circle, jonas)).toMatchObject({displayName: 'Jo'});
  });
  expect(await readMembership(formerCircle, jonas)).toMatchObject({displayName: 'Jonas'});
});
