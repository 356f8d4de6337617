import {seedCircle} from '../../../dev/factories/circles.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {createSignedInClient} from '../../helpers/clients.js';

test("names only the lists that hold the caller's items", async () => {
  const [owner, member] = await seedUsers('Tom', 'Maya');
  const circle = await seedCircle({owner, members: [member]});
  const list = await seedList({owner, circle, items: [{author: member}]});
  await seedList({owner, circle, items: [{author: owner}]});
  const client = await createSignedInClient(member);

  const result = await client.callFunction('findSharedParents', {circleId: circle.id});

  expect(result).toEqual({isCircleDeleted: false, listIds: [list.id], albumIds: []});
});

test('refuses a caller who was never a member', async () => {
  const circle = await seedCircle({owner: await seedUser()});
  const client = await createSignedInClient();

  const call = client.callFunction('findSharedParents', {circleId: circle.id});

  await expect(call).rejects.toMatchObject({details: {reason: 'not-member'}});
});
