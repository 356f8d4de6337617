import '../backend/environment.js';
import {generateInviteCode} from '../../functions/invites/inviteCodes.js';
import {HOUR_MS} from '../../functions/shared/dates.js';
import {INVITE_VALIDITY_HOURS} from '../../functions/shared/limits.js';
import {seedDocument, updateDocument} from './documents.js';

/** Seeds an invite that the owner of `circle` created `ageHours` ago. Seed a circle's invites oldest first. */
export async function seedInvite({circle, ageHours = 0, ...fields}) {
  const createdAtMs = Date.now() - ageHours * HOUR_MS;
  const invite = await seedDocument('invites', {
    circleId: circle.id,
    code: generateInviteCode(),
    createdBy: circle.ownerId,
    createdAt: new Date(createdAtMs),
    expiresAt: new Date(createdAtMs + INVITE_VALIDITY_HOURS * HOUR_MS),
    state: 'pending',
    usedBy: null,
    ...fields,
  });
  if (invite.state === 'pending') {
    await updateDocument(`circles/${circle.id}`, {pendingInviteExpiresAt: invite.expiresAt});
  }
  return invite;
}
