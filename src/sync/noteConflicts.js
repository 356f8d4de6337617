import {getSharingFields} from '../../functions/shared/collections.js';

/**
 * Returns `{id, data}` of a private note with the losing text if `change` and another device both edited the body of
 * the note `stored` without seeing each other's edit. Returns null otherwise. `merged` is `stored` after `change`.
 */
export function buildConflictCopy({change, stored, merged}) {
  if (
    change.collection !== 'notes' ||
    change.type !== 'update' ||
    !('body' in change.fields) ||
    !stored ||
    stored.deleted
  ) {
    return null;
  }
  const hasSeenStoredBody = change.baseEditTimes.body === (stored.fieldUpdatedAt?.body ?? 0);
  const losingBody = merged.body === stored.body ? change.fields.body : stored.body;
  if (hasSeenStoredBody || merged.body.includes(losingBody)) {
    return null;
  }
  return {
    // A replay of the same change addresses the same copy.
    id: change.changeId,
    data: {
      userId: merged.userId,
      ...getSharingFields(null),
      type: merged.type,
      title: merged.title,
      entryDate: merged.entryDate ?? null,
      body: losingBody,
      conflictOfId: change.id,
    },
  };
}
