import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {findAuthUser} from '../auth/accounts.js';
import {auth, firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {deleteQueryResults, writeAllQueryResults} from '../common/pagedWrites.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {CHILD_COLLECTIONS, reparentOtherMembersChildren} from '../common/reparentChildren.js';
import {MEDIA_SECRETS, removeObjectsWithPrefix} from '../media/objectStore.js';
import {OWNER_FIELDS, READER_QUERY_FIELDS} from '../shared/collections.js';
import {MINUTE_MS} from '../shared/dates.js';
import {anonymizeRequests} from './anonymizeRequests.js';
import {writeAnonymousTombstone} from './anonymousTombstones.js';
import {closeAccount, listCircleIds} from './closeAccount.js';
import {deleteExportJobs} from './exportJobs.js';
import {deleteOwnedDocuments, queryOwnedDocuments} from './ownedDocuments.js';

/** Outlasts every callable that was running when the account was deleted. */
export const PURGE_DELAY_MS = 15 * MINUTE_MS;

/** The original title is the deleted user's text. */
const REPLACEMENT_PARENT_TITLE = 'Shared with a former member';

function queryWhere(collection, field, value) {
  return firestore.collection(collection).where(field, '==', value);
}

function replaceWithTombstones(query, queryField) {
  return writeAllQueryResults(query, (transaction, snapshot) =>
    writeAnonymousTombstone(transaction, snapshot, queryField),
  );
}

/** Returns other members' children to them, and removes the user's own from every parent. */
async function purgeChildren(userId, parentCollection) {
  const childCollection = CHILD_COLLECTIONS[parentCollection];
  const {docs: parents} = await queryOwnedDocuments(parentCollection, userId).get();
  for (const parent of parents.filter(snapshot => snapshot.get('boundCircleId'))) {
    await reparentOtherMembersChildren(parentCollection, {
      ...toRecord(parent),
      title: REPLACEMENT_PARENT_TITLE,
    });
  }
  const ownParentIds = new Set(parents.map(({id}) => id));
  const queryField = READER_QUERY_FIELDS[childCollection];
  await writeAllQueryResults(queryOwnedDocuments(childCollection, userId), (transaction, child) => {
    // A device drops the children of a parent that disappears, so these need no tombstone.
    if (ownParentIds.has(child.get(queryField))) {
      transaction.delete(child.ref);
    } else {
      writeAnonymousTombstone(transaction, child, queryField);
    }
  });
}

async function purgeOwnedDocuments(userId) {
  await purgeChildren(userId, 'lists');
  await purgeChildren(userId, 'albums');
  await replaceWithTombstones(queryOwnedDocuments('messages', userId), 'circleId');
  for (const collection of [...Object.keys(OWNER_FIELDS), 'notifications']) {
    await deleteOwnedDocuments(collection, userId);
  }
  await deleteExportJobs(queryOwnedDocuments('exportJobs', userId));
}

/** The ID of a plan's event contains its owner's ID, and other members' reminders can name that event. */
async function purgePlanReminders(userId) {
  const {docs: events} = await queryOwnedDocuments('events', userId).select().get();
  for (const {id} of events.filter(event => event.id.endsWith(userId))) {
    await replaceWithTombstones(queryWhere('reminders', 'targetId', id), 'userId');
  }
}

/** Removes the user from the documents that belong to other members or to the server. */
async function purgeReferences(userId) {
  await anonymizeRequests(userId, await listCircleIds(userId));
  await replaceWithTombstones(queryWhere('notifications', 'actorId', userId), 'userId');
  await purgePlanReminders(userId);
  await deleteQueryResults(queryWhere('blocks', 'blockedId', userId));
  await deleteQueryResults(queryWhere('invites', 'createdBy', userId));
  await deleteQueryResults(queryWhere('invites', 'usedBy', userId));
  await deleteQueryResults(queryWhere('rateLimits', 'subjectId', userId));
}

/**
 * Every step can be repeated, and the profile is deleted last, so the next run resumes an interrupted one. A PUT can
 * outlast its URL, so the purge also repeats while an upload is pending, with a profile that holds no personal data.
 */
export async function purgeAccount(userId) {
  const userRef = firestore.doc(`users/${userId}`);
  const {deletionState, deletionRequestedAt} = (await userRef.get()).data() ?? {};
  if (deletionState !== 'pending') {
    return;
  }
  const pendingUploads = await queryOwnedDocuments('pendingUploads', userId).limit(1).get();
  await closeAccount(userId);
  await purgeReferences(userId);
  await purgeOwnedDocuments(userId);
  await removeObjectsWithPrefix(`${userId}/`);
  await deleteQueryResults(queryOwnedDocuments('memberships', userId));
  if (await findAuthUser({uid: userId})) {
    await auth.deleteUser(userId);
  }
  if (pendingUploads.empty) {
    await userRef.delete();
  } else {
    await userRef.set({deletionState, deletionRequestedAt});
  }
}

export function purgeDeletedAccounts() {
  const cutoff = Timestamp.fromMillis(Date.now() - PURGE_DELAY_MS);
  const deletedUsers = firestore.collection('users').where('deletionRequestedAt', '<=', cutoff);
  return processQueryResults(deletedUsers.select(), ({id}) => purgeAccount(id));
}

export const purgeDeletedAccountsOnSchedule = onSchedule(
  {schedule: 'every 60 minutes', timeoutSeconds: 1_800, memory: '512MiB', secrets: MEDIA_SECRETS},
  purgeDeletedAccounts,
);
