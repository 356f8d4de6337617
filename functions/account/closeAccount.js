import {findAuthUser} from '../auth/accounts.js';
import {endMembership} from '../circles/endMembership.js';
import {auth} from '../common/admin.js';
import {addUpdatedAt} from '../common/documents.js';
import {deleteQueryResults, writeQueryResults} from '../common/pagedWrites.js';
import {queryOwnedDocuments} from './ownedDocuments.js';

export const FORMER_MEMBER_NAME = 'Former member';

export async function listCircleIds(userId) {
  const {docs} = await queryOwnedDocuments('memberships', userId).get();
  return docs.map(membership => membership.get('circleId'));
}

/** The part of a deletion that happens at once. The purge repeats it, which completes an interrupted run. */
export async function closeAccount(userId) {
  if (await findAuthUser({uid: userId})) {
    await auth.revokeRefreshTokens(userId);
  }
  await deleteQueryResults(queryOwnedDocuments('pushRegistrations', userId));
  await writeQueryResults(queryOwnedDocuments('memberships', userId), (transaction, {ref}) =>
    transaction.update(ref, addUpdatedAt({displayName: FORMER_MEMBER_NAME})),
  );
  for (const circleId of await listCircleIds(userId)) {
    await endMembership({circleId, userId, status: 'left'});
  }
}
