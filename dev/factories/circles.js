import {getBlockId, getMembershipId} from '../../functions/shared/collections.js';
import {DAY_MS} from '../../functions/shared/dates.js';
import {seedDocument, seedDocuments} from './documents.js';

/** Seeds a circle of `owner` and `members`, who joined in that order. */
export async function seedCircle({owner, members = [], ...fields}) {
  const createdAtMs = Date.now() - 60 * DAY_MS;
  const circle = await seedDocument('circles', {
    name: 'Cabin crew',
    ownerId: owner.id,
    color: 'teal',
    icon: 'fire',
    memberCount: members.length + 1,
    defaultDurationMinutes: 120,
    defaultReminderMinutes: 60,
    pendingInviteExpiresAt: null,
    createdAt: new Date(createdAtMs),
    ...fields,
  });
  await seedDocuments(
    'memberships',
    [owner, ...members].map((user, index) => ({
      id: getMembershipId(circle.id, user.id),
      circleId: circle.id,
      userId: user.id,
      displayName: user.displayName,
      role: user === owner ? 'owner' : 'member',
      status: 'active',
      joinedAt: new Date(createdAtMs + index * DAY_MS),
    })),
  );
  return circle;
}

export function seedBlock({blocker, blocked}) {
  return seedDocument('blocks', {
    id: getBlockId(blocker.id, blocked.id),
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName: blocked.displayName,
    active: true,
    createdAt: new Date().toISOString(),
  });
}
