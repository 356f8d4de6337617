import {readDocument} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {
  callAs,
  expectIdempotentCall,
  expectRefusal,
  readMembership,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';

function removeMember(caller, circle, member) {
  return callAs(caller, 'removeMember', {circleId: circle.id, userId: member.id});
}

test('ends the membership and frees its seat', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();

  await removeMember(maya, circle, jonas);

  expect(await readMembership(circle, jonas)).toMatchObject({status: 'removed'});
  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({memberCount: 2});
});

test('a replay changes nothing', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();

  await expectIdempotentCall(circle, () => removeMember(maya, circle, jonas));
});

test('refuses a member who is not the owner', async () => {
  const {circle, jonas, priya} = await seedThreeMemberCircle();

  await expectRefusal(circle, 'not-owner', () => removeMember(jonas, circle, priya));
});

test('refuses a stranger', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const stranger = await seedUser();

  await expectRefusal(circle, 'not-member', () => removeMember(stranger, circle, jonas));
});

test('refuses to remove the caller', async () => {
  const {circle, maya} = await seedThreeMemberCircle();

  await expectRefusal(circle, 'cannot-remove-self', () => removeMember(maya, circle, maya));
});

test('refuses to remove a user who never joined', async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const stranger = await seedUser();

  await expectRefusal(circle, 'member-not-found', () => removeMember(maya, circle, stranger));
});
