import {readDocument, seedDocument, updateDocument} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedUser} from '../../../dev/factories/users.js';
import {getMembershipId, getSharingFields} from '../../../functions/shared/collections.js';
import {
  expectIdempotentCall,
  expectRefusal,
  leaveCircle,
  readMembership,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';

async function seedTask({circleId, author, assignee}) {
  const list = await seedDocument('lists', {
    userId: author.id,
    ...getSharingFields(circleId),
    boundCircleId: circleId,
    type: 'tasks',
    title: 'Chores',
  });
  return seedDocument('listItems', {
    userId: author.id,
    listId: list.id,
    text: 'Firewood',
    done: false,
    order: 1,
    assigneeId: assignee.id,
  });
}

test("ends the membership and keeps the circle's name on it", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();

  await leaveCircle(jonas, circle);

  expect(await readMembership(circle, jonas)).toMatchObject({
    status: 'left',
    circleName: circle.name,
  });
});

test('passes ownership to the earliest member', async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();

  await leaveCircle(maya, circle);

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ownerId: jonas.id});
  expect(await readMembership(circle, jonas)).toMatchObject({role: 'owner'});
  expect(await readMembership(circle, maya)).toMatchObject({role: 'member'});
});

test('the remaining member owns the circle after two concurrent departures', async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();

  await Promise.all([leaveCircle(maya, circle), leaveCircle(jonas, circle)]);

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({
    ownerId: priya.id,
    memberCount: 1,
  });
});

test("revokes a departing owner's invites", async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const invite = await seedInvite({circle});

  await leaveCircle(maya, circle);

  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'revoked'});
  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({pendingInviteExpiresAt: null});
});

test("keeps the owner's invites when a member leaves", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const invite = await seedInvite({circle});

  await leaveCircle(jonas, circle);

  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'pending'});
});

test("keeps the former member's items shared", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const event = await seedEvent({owner: jonas, circle});

  await leaveCircle(jonas, circle);

  expect(await readDocument(`events/${event.id}`)).toMatchObject(getSharingFields(circle.id));
});

test("stops sharing the former member's availability", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const {id} = await seedDocument('availability', {
    id: getMembershipId(circle.id, jonas.id),
    userId: jonas.id,
    ...getSharingFields(circle.id),
    busyIntervals: [{start: '2027-03-10T09:00:00.000Z', end: '2027-03-10T10:00:00.000Z'}],
  });

  await leaveCircle(jonas, circle);

  expect(await readDocument(`availability/${id}`)).toMatchObject({
    visibility: 'private',
    busyIntervals: [],
  });
});

test('resets a default visibility that names the circle', async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  await updateDocument(`users/${jonas.id}`, {
    defaultVisibility: 'circle',
    defaultCircleId: circle.id,
  });

  await leaveCircle(jonas, circle);

  expect(await readDocument(`users/${jonas.id}`)).toMatchObject({
    defaultVisibility: 'private',
    defaultCircleId: null,
  });
});

test("unassigns the former member's tasks in that circle only", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const task = await seedTask({circleId: circle.id, author: maya, assignee: jonas});
  const otherTask = await seedTask({circleId: 'otherCircle', author: maya, assignee: jonas});

  await leaveCircle(jonas, circle);

  expect(await readDocument(`listItems/${task.id}`)).toMatchObject({assigneeId: null});
  expect(await readDocument(`listItems/${otherTask.id}`)).toMatchObject({assigneeId: jonas.id});
});

test('a replay changes nothing', async () => {
  const {circle, maya} = await seedThreeMemberCircle();

  await expectIdempotentCall(circle, () => leaveCircle(maya, circle));
});

test('refuses a stranger', async () => {
  const {circle} = await seedThreeMemberCircle();
  const stranger = await seedUser();

  await expectRefusal(circle, 'not-member', () => leaveCircle(stranger, circle));
});
