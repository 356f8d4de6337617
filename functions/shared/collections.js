/** The field that names the owner, for each collection whose documents a user creates. */
export const OWNER_FIELDS = {
  albums: 'ownerId',
  availability: 'userId',
  blocks: 'blockerId',
  events: 'ownerId',
  listItems: 'userId',
  lists: 'userId',
  mediaItems: 'ownerId',
  messages: 'senderId',
  notes: 'userId',
  pushRegistrations: 'userId',
  readMarkers: 'userId',
  reminders: 'userId',
  trackerEntries: 'userId',
  trackers: 'userId',
};

/** Collections whose documents have `visibility` and `circleId`. */
export const SHAREABLE_COLLECTIONS = ['events', 'notes', 'lists', 'albums', 'availability'];

/** The field by which other users query a collection, and which a tombstone therefore keeps. */
export const READER_QUERY_FIELDS = {
  listItems: 'listId',
  mediaItems: 'albumId',
  messages: 'circleId',
};

export function getMembershipId(circleId, userId) {
  return `${circleId}_${userId}`;
}

export function getBlockId(blockerId, blockedId) {
  return `${blockerId}_${blockedId}`;
}

/** Returns the sharing fields for `circleId`, which is null for a private document. */
export function getSharingFields(circleId) {
  return {visibility: circleId ? 'circle' : 'private', circleId: circleId ?? null};
}

/** Returns what remains of `document` after a delete, without `updatedAt`. */
export function buildTombstone(collection, document) {
  const retainedFields = [OWNER_FIELDS[collection], READER_QUERY_FIELDS[collection]].filter(
    Boolean,
  );
  return {
    ...Object.fromEntries(retainedFields.map(field => [field, document[field]])),
    deleted: true,
  };
}

/** Returns an edit time that wins over the current values of `fieldNames`, even if `nowMs` is from a slow clock. */
export function getNextEditTime(document, fieldNames, nowMs) {
  // The rules do not check these values, so another member's can be of any type.
  const editTimes = fieldNames
    .map(field => document?.fieldUpdatedAt?.[field])
    .filter(Number.isFinite);
  return Math.max(nowMs, ...editTimes.map(editTime => editTime + 1));
}
