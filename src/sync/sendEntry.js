import {getSharingFields} from '../../functions/shared/collections.js';
import {callFunction} from './callables.js';
import {buildFieldChange} from './changes.js';
import {commitChange} from './commitChange.js';
import {getWrittenDocumentSourceKey} from './sources.js';

const PRIVATE_FALLBACK_COLLECTIONS = ['events', 'notes', 'lists', 'albums'];

function isRefusedWrite(error) {
  return error.code === 'permission-denied' || error.code === 'invalid-argument';
}

/** Resolves to the commit's result, or to null if the server refuses `change`. */
async function tryCommit(firebase, change) {
  try {
    return await commitChange(firebase, change);
  } catch (error) {
    // Without a signed-in user the denial says nothing about the change.
    if (isRefusedWrite(error) && firebase.auth.currentUser) {
      return null;
    }
    throw error;
  }
}

/** Returns `change` made private if it shares a document or writes a shared note's body, else null. */
function buildPrivateChange(change, record) {
  const {collection, id, type} = change;
  const isSharedWriting =
    change.fields.visibility === 'circle' || ('body' in change.fields && record?.circleId);
  if (!PRIVATE_FALLBACK_COLLECTIONS.includes(collection) || !isSharedWriting) {
    return null;
  }
  const {boundCircleId, ...fields} = change.fields;
  const unshare = buildFieldChange({
    collection,
    id,
    type,
    fields: getSharingFields(null),
    record,
    nowMs: Date.now(),
  });
  return {
    ...change,
    fields: {...fields, ...unshare.fields},
    editTimes: {...unshare.editTimes, ...change.editTimes},
  };
}

/** Returns `{change, noticeType}` for a version of the refused `change` that the server may accept, or null. */
function buildFallback(change, record) {
  if (change.collection === 'listItems' && change.fields.assigneeId) {
    const fields = {...change.fields, assigneeId: null};
    return {change: {...change, fields}, noticeType: 'keptUnassigned'};
  }
  const privateChange = buildPrivateChange(change, record);
  return privateChange && {change: privateChange, noticeType: 'keptPrivate'};
}

async function sendChange({firebase, replica, change}) {
  // An edit that races a delete is denied once, and finds the tombstone on its second attempt.
  let result = (await tryCommit(firebase, change)) ?? (await tryCommit(firebase, change));
  const fallback = result ? null : buildFallback(change, replica.getRecord(change));
  if (fallback) {
    result = await tryCommit(firebase, fallback.change);
  }
  if (!result) {
    return {type: 'refused', reason: 'write-refused'};
  }
  if (result.serverDocument) {
    replica.addDocuments(getWrittenDocumentSourceKey(result.serverDocument), [
      result.serverDocument,
    ]);
  }
  if (fallback) {
    return {type: fallback.noticeType};
  }
  return result.hasConflictCopy ? {type: 'conflictCopy'} : null;
}

async function sendCall({firebase, replica, entry: {call, changes}}) {
  const versionsBeforeCall = changes.map(replica.getDocumentVersion);
  try {
    await callFunction(firebase, call.name, call.data);
  } catch (error) {
    const reason = error.details?.reason;
    if (!reason || reason === 'sign-in-required') {
      throw error;
    }
    return {type: 'refused', reason};
  }
  replica.addAcknowledgedChanges(
    changes.filter(
      (change, index) => replica.getDocumentVersion(change) === versionsBeforeCall[index],
    ),
  );
  return null;
}

/**
 * Sends one outbox entry. It resolves when the entry is finished, accepted or refused, to a notice for the user or to
 * null. It rejects when the entry must be sent again.
 */
export function sendEntry({firebase, replica, entry}) {
  return entry.call
    ? sendCall({firebase, replica, entry})
    : sendChange({firebase, replica, change: entry.changes[0]});
}
