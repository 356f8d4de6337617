import {getSharingFields} from '../../functions/shared/collections.js';
import {callFunction} from './callables.js';
import {buildFieldChange} from './changes.js';
import {commitChange} from './commitChange.js';
import {getWrittenDocumentSourceKey} from './sources.js';

const PRIVATE_FALLBACK_COLLECTIONS = ['events', 'notes', 'lists', 'albums'];
const WRITE_REFUSED_NOTICE = {type: 'refused', reason: 'write-refused'};

function isRefusedWrite(error) {
  return error.code === 'permission-denied' || error.code === 'invalid-argument';
}

/** Resolves to the commit's result, or to null if the server refuses `change`. */
async function tryCommit(firebase, change, options) {
  try {
    return await commitChange(firebase, change, options);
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

async function sendChange({firebase, replica, outbox, entry}) {
  const [change] = entry.changes;
  const attemptCommit = () =>
    tryCommit(firebase, change, {isCancelled: () => !outbox.hasEntry(entry)});
  // An edit that races a delete is denied once, and finds the tombstone on its second attempt.
  const result = (await attemptCommit()) ?? (await attemptCommit());
  if (!result) {
    const fallback = !entry.noticeType && buildFallback(change, replica.getRecord(change));
    return fallback
      ? {fallbackEntry: {...entry, changes: [fallback.change], noticeType: fallback.noticeType}}
      : {notice: WRITE_REFUSED_NOTICE};
  }
  const {serverDocument, hasConflictCopy} = result;
  if (!serverDocument) {
    // The change edits a document whose create was refused.
    return {notice: WRITE_REFUSED_NOTICE};
  }
  replica.addDocuments(getWrittenDocumentSourceKey(serverDocument), [serverDocument]);
  const noticeType = entry.noticeType ?? (hasConflictCopy ? 'conflictCopy' : null);
  return {notice: noticeType && {type: noticeType}};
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
    return {notice: {type: 'refused', reason}};
  }
  replica.addAcknowledgedChanges(
    changes.filter(
      (change, index) => replica.getDocumentVersion(change) === versionsBeforeCall[index],
    ),
  );
  return {};
}

/**
 * Sends one outbox entry. It resolves to `{notice}` when the entry is finished, accepted or refused, or to
 * `{fallbackEntry}`, which replaces a refused entry. It rejects when the same entry must be sent again.
 */
export function sendEntry({firebase, replica, outbox, entry}) {
  return entry.call
    ? sendCall({firebase, replica, entry})
    : sendChange({firebase, replica, outbox, entry});
}
