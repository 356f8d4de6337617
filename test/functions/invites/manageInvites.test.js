import {seedCircle} from '../../../dev/factories/circles.js';
import {createDocumentId, readDocument} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {expireInvites} from '../../../functions/invites/expireInvites.js';
import {HOUR_MS} from '../../../functions/shared/dates.js';
import {
  callAs,
  expectIdempotentCall,
  expectRefusal,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';

async function readPendingExpiryMs(circle) {
  return (await readDocument(`circles/${circle.id}`)).pendingInviteExpiresAt?.toMillis() ?? null;
}

describe('createInvite', () => {
  function createInvite(user, circle, inviteId = createDocumentId()) {
    return callAs(user, 'createInvite', {circleId: circle.id, inviteId});
  }

  test('returns ten characters without look-alikes, valid for 72 hours', async () => {
    const {circle, maya} = await seedThreeMemberCircle();

    const {code, expiresAtMs} = await createInvite(maya, circle);

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
    expect((expiresAtMs - Date.now()) / HOUR_MS).toBeCloseTo(72, 1);
  });

  test('tells the circle that an invite is pending', async () => {
    const {circle, maya} = await seedThreeMemberCircle();

    const {expiresAtMs} = await createInvite(maya, circle);

    expect(await readPendingExpiryMs(circle)).toBe(expiresAtMs);
  });

  test('a replay returns the same invite', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const invite = await createInvite(maya, circle);

    expect(await createInvite(maya, circle, invite.inviteId)).toEqual(invite);
  });

  test("refuses the ID of another circle's invite", async () => {
    const {circle, jonas} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle});
    const otherCircle = await seedCircle({owner: jonas});

    await expectRefusal(circle, 'id-conflict', () => createInvite(jonas, otherCircle, invite.id));
  });

  test('refuses a member who is not the owner', async () => {
    const {circle, jonas} = await seedThreeMemberCircle();

    await expectRefusal(circle, 'not-owner', () => createInvite(jonas, circle));
  });
});

describe('revokeInvite', () => {
  function revokeInvite(user, invite) {
    return callAs(user, 'revokeInvite', {inviteId: invite.id});
  }

  test('revokes the only invite and clears the pending expiry', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle});

    await revokeInvite(maya, invite);

    expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'revoked'});
    expect(await readPendingExpiryMs(circle)).toBeNull();
  });

  test('sets the pending expiry to that of the latest remaining invite', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    await seedInvite({circle, ageHours: 20});
    const remainingInvite = await seedInvite({circle, ageHours: 10});

    await revokeInvite(maya, await seedInvite({circle}));

    expect(await readPendingExpiryMs(circle)).toBe(remainingInvite.expiresAt.getTime());
  });

  test('a replay changes nothing', async () => {
    const {circle, maya} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle});

    await expectIdempotentCall(circle, () => revokeInvite(maya, invite));
  });

  test('refuses an invite that was used', async () => {
    const {circle, maya, priya} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle, state: 'used', usedBy: priya.id});

    await expectRefusal(circle, 'invite-invalid', () => revokeInvite(maya, invite));
  });

  test('refuses an unknown invite', async () => {
    const {circle, maya} = await seedThreeMemberCircle();

    await expectRefusal(circle, 'invite-not-found', () => revokeInvite(maya, {id: 'unknown'}));
  });

  test('refuses a member who is not the owner', async () => {
    const {circle, jonas} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle});

    await expectRefusal(circle, 'not-owner', () => revokeInvite(jonas, invite));
  });
});

describe('expireInvites', () => {
  test('expires an invite created 73 hours ago and clears the pending expiry', async () => {
    const {circle} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle, ageHours: 73});

    await expireInvites();

    expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state: 'expired'});
    expect(await readPendingExpiryMs(circle)).toBeNull();
  });

  test.each([
    ['pending', 71],
    ['used', 73],
  ])('keeps a %s invite created %i hours ago', async (state, ageHours) => {
    const {circle} = await seedThreeMemberCircle();
    const invite = await seedInvite({circle, state, ageHours});

    await expireInvites();

    expect(await readDocument(`invites/${invite.id}`)).toMatchObject({state});
  });
});
