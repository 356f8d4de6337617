import {seedBlock, seedCircle} from '../../../dev/factories/circles.js';
import {
  createDocumentId,
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {generateInviteCode} from '../../../functions/invites/inviteCodes.js';
import {formatInviteCode} from '../../../functions/shared/invites.js';
import {
  callAs,
  expectIdempotentCall,
  expectRefusal,
  getRefusalReason,
  readMembership,
} from '../../helpers/circleCallables.js';

async function seedInvitedUser({memberCount = 1, ...inviteFields} = {}) {
  const [invitee, owner, ...members] = await seedUsers('Sam', ...Array(memberCount).fill('Maya'));
  const circle = await seedCircle({owner, members});
  return {circle, owner, invitee, invite: await seedInvite({circle, ...inviteFields})};
}

function redeemInvite(user, {code}) {
  return callAs(user, 'redeemInvite', {code});
}

test('admits the caller as a member and consumes the code', async () => {
  const {circle, invitee, invite} = await seedInvitedUser();

  await redeemInvite(invitee, invite);

  expect(await readMembership(circle, invitee)).toMatchObject({
    role: 'member',
    status: 'active',
    displayName: 'Sam',
  });
  expect(await readDocument(`invites/${invite.id}`)).toMatchObject({
    state: 'used',
    usedBy: invitee.id,
  });
  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({
    memberCount: 2,
    pendingInviteExpiresAt: null,
  });
});

test('accepts a code in lower case with a space', async () => {
  const {circle, invitee, invite} = await seedInvitedUser();

  const result = await redeemInvite(invitee, {code: formatInviteCode(invite.code).toLowerCase()});

  expect(result).toEqual({circleId: circle.id});
});

test('a replay changes nothing', async () => {
  const {circle, invitee, invite} = await seedInvitedUser();

  await expectIdempotentCall(circle, () => redeemInvite(invitee, invite));
});

test.each([{ageHours: 73}, {state: 'used'}, {state: 'revoked'}])(
  'refuses an invite with %j',
  async fields => {
    const {circle, invitee, invite} = await seedInvitedUser(fields);

    expect(await getRefusalReason(redeemInvite(invitee, invite))).toBe('invite-invalid');
    expect(await readMembership(circle, invitee)).toBeNull();
  },
);

test('a removed member cannot return with the code that they used', async () => {
  const {circle, owner, invitee, invite} = await seedInvitedUser();
  await redeemInvite(invitee, invite);
  await callAs(owner, 'removeMember', {circleId: circle.id, userId: invitee.id});

  await expectRefusal(circle, 'invite-invalid', () => redeemInvite(invitee, invite));
});

test('a former member can return with a new code', async () => {
  const {circle, invitee, invite} = await seedInvitedUser();
  await redeemInvite(invitee, invite);
  await callAs(invitee, 'leaveCircle', {circleId: circle.id});

  await redeemInvite(invitee, await seedInvite({circle}));

  expect(await readMembership(circle, invitee)).toMatchObject({status: 'active'});
});

test('refuses a 13th member without consuming the code', async () => {
  const {circle, owner, invitee} = await seedInvitedUser({memberCount: 12});
  const invite = await callAs(owner, 'createInvite', {
    circleId: circle.id,
    inviteId: createDocumentId(),
  });

  await expectRefusal(circle, 'circle-full', () => redeemInvite(invitee, invite));
});

test('refuses a member without consuming the code', async () => {
  const {circle, owner, invite} = await seedInvitedUser();

  await expectRefusal(circle, 'already-member', () => redeemInvite(owner, invite));
});

test('refuses the invite of a user whom the caller blocked', async () => {
  const {circle, owner, invitee, invite} = await seedInvitedUser();
  await seedBlock({blocker: invitee, blocked: owner});

  await expectRefusal(circle, 'invite-invalid', () => redeemInvite(invitee, invite));
});

test('refuses a caller whom the owner blocked, without revealing the block', async () => {
  const {circle, owner, invitee, invite} = await seedInvitedUser();
  await seedBlock({blocker: owner, blocked: invitee});

  await expectRefusal(circle, 'invite-invalid', () => redeemInvite(invitee, invite));
});

test('ignores a block that was undone', async () => {
  const {circle, owner, invitee, invite} = await seedInvitedUser();
  const block = await seedBlock({blocker: invitee, blocked: owner});
  await updateDocument(`blocks/${block.id}`, {active: false});

  expect(await redeemInvite(invitee, invite)).toEqual({circleId: circle.id});
});

test('refuses even a valid code after ten failures in an hour', async () => {
  const {circle, invitee, invite} = await seedInvitedUser();
  for (const code of Array.from({length: 10}, generateInviteCode)) {
    expect(await getRefusalReason(redeemInvite(invitee, {code}))).toBe('invite-invalid');
  }

  await expectRefusal(circle, 'rate-limited', () => redeemInvite(invitee, invite));
});

test('concurrent redemptions of one code admit exactly one user', async () => {
  const {circle, invite} = await seedInvitedUser();
  const users = await seedUsers('Jonas', 'Priya', 'Theo');

  const reasons = await Promise.all(
    users.map(user => getRefusalReason(redeemInvite(user, invite))),
  );

  expect(reasons.filter(Boolean)).toEqual(['invite-invalid', 'invite-invalid']);
  expect(await readDocumentsWhere('memberships', 'circleId', circle.id)).toHaveLength(2);
});

test('concurrent redemptions for the 12th seat admit exactly one user', async () => {
  const {circle} = await seedInvitedUser({memberCount: 11});
  const users = await seedUsers('Jonas', 'Priya', 'Theo');
  const invites = await Promise.all(users.map(() => seedInvite({circle})));

  const reasons = await Promise.all(
    users.map((user, index) => getRefusalReason(redeemInvite(user, invites[index]))),
  );

  expect(reasons.filter(Boolean)).toEqual(['circle-full', 'circle-full']);
  expect(await readDocumentsWhere('memberships', 'circleId', circle.id)).toHaveLength(12);
});
