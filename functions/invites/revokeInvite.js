import {object} from 'yup';
import {requireCircleOwner} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {toRecord} from '../common/documents.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {closeInvite, getInviteRef} from './pendingInvites.js';

const schema = object({inviteId: idSchema});

export const revokeInvite = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const invite = toRecord(await transaction.get(getInviteRef(input.inviteId)));
    if (!invite) {
      throw createRefusal('not-found', 'invite-not-found');
    }
    await requireCircleOwner(transaction, invite.circleId, user.id);
    // Success would tell the owner that nobody joined with the code.
    if (invite.state === 'used') {
      throw createRefusal('failed-precondition', 'invite-invalid');
    }
    if (invite.state === 'pending') {
      await closeInvite(transaction, invite, {state: 'revoked'});
    }
  }),
);
