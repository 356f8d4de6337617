import {createDocumentId, readDocument} from '../../../dev/factories/documents.js';
import {seedUser} from '../../../dev/factories/users.js';
import {NOTIFICATIONS_READ_SCOPE} from '../../../functions/shared/notifications.js';
import {
  callAs,
  expectIdempotentCall,
  expectRefusal,
  readMembership,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';

function createCircle(user, circle, fields) {
  return callAs(user, 'createCircle', {
    circleId: circle.id,
    name: 'Us two',
    color: 'rose',
    icon: 'heart',
    ...fields,
  });
}

async function seedOwner() {
  return {owner: await seedUser(), circle: {id: createDocumentId()}};
}

test('creates the circle with its defaults', async () => {
  const {owner, circle} = await seedOwner();

  await createCircle(owner, circle, {name: ' Us two '});

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({
    name: 'Us two',
    defaultDurationMinutes: 120,
    defaultReminderMinutes: 60,
    pendingInviteExpiresAt: null,
  });
});

test("gives the caller the owner's membership", async () => {
  const {owner, circle} = await seedOwner();

  await createCircle(owner, circle);

  expect(await readMembership(circle, owner)).toMatchObject({
    role: 'owner',
    status: 'active',
    displayName: owner.displayName,
  });
});

test('ignores forged server fields', async () => {
  const {owner, circle} = await seedOwner();

  await createCircle(owner, circle, {ownerId: 'forged', memberCount: 0});

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({
    ownerId: owner.id,
    memberCount: 1,
  });
});

test('a replay changes nothing', async () => {
  const {owner, circle} = await seedOwner();

  await expectIdempotentCall(circle, () => createCircle(owner, circle));
});

test("refuses the ID of another user's circle", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();

  await expectRefusal(circle, 'id-conflict', () => createCircle(jonas, circle));
});

test('refuses the ID of a deleted circle', async () => {
  const {owner, circle} = await seedOwner();
  await createCircle(owner, circle);
  await callAs(owner, 'leaveCircle', {circleId: circle.id});

  await expectRefusal(circle, 'id-conflict', () => createCircle(owner, circle));
});

test("refuses the scope of every user's notification read marker as an ID", async () => {
  const {owner} = await seedOwner();
  const circle = {id: NOTIFICATIONS_READ_SCOPE};

  await expectRefusal(circle, 'invalid-input', () => createCircle(owner, circle));
});

test.each([{name: ''}, {name: ['Us']}, {icon: 'rocket'}, {circleId: 'a/b/c'}])(
  'refuses %j',
  async fields => {
    const {owner, circle} = await seedOwner();

    await expectRefusal(circle, 'invalid-input', () => createCircle(owner, circle, fields));
  },
);
