import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {object} from 'yup';
import {requireCircleOwner} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {toRecord} from '../common/documents.js';
import {HOUR_MS} from '../shared/dates.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {INVITE_VALIDITY_HOURS} from '../shared/limits.js';
import {generateUniqueInviteCode} from './inviteCodes.js';
import {addPendingInvite, getInviteRef} from './pendingInvites.js';

const schema = object({circleId: idSchema, inviteId: idSchema});

export const createInvite = defineCallable({schema}, async ({input, user}) => {
  const {circleId, inviteId} = input;
  const {code, expiresAt} = await firestore.runTransaction(async transaction => {
    await requireCircleOwner(transaction, circleId, user.id);
    const existingInvite = toRecord(await transaction.get(getInviteRef(inviteId)));
    const isReplay = existingInvite?.createdBy === user.id && existingInvite.circleId === circleId;
    if (isReplay) {
      return existingInvite;
    }
    if (existingInvite) {
      throw createRefusal('already-exists', 'id-conflict');
    }
    const invite = {
      circleId,
      code: await generateUniqueInviteCode(transaction),
      createdBy: user.id,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: Timestamp.fromMillis(Date.now() + INVITE_VALIDITY_HOURS * HOUR_MS),
      state: 'pending',
      usedBy: null,
    };
    addPendingInvite(transaction, inviteId, invite);
    return invite;
  });
  return {inviteId, code, expiresAtMs: expiresAt.toMillis()};
});
