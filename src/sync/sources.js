// Decides which server queries a device follows. A source is `{key, mode, collection, field, value}`:
// - `document` follows one document.
// - `cursor` reads only what changed since the last run. It suits queries that a document never leaves.
// - `snapshot` reads its whole result on each start, and so also sees un-shared documents disappear.
import {OWNER_FIELDS} from '../../functions/shared/collections.js';
import {getSourceKey} from '../store/syncStatus.js';

const OWN_CURSOR_COLLECTIONS = Object.keys(OWNER_FIELDS).filter(
  collection => !['blocks', 'messages'].includes(collection),
);
const SHARED_FILTER = ['visibility', '==', 'circle'];
const PAGE_SIZE = 30;

/** A change in one of these collections can change the result of `listSources`. */
export const SOURCE_DEFINING_COLLECTIONS = ['users', 'memberships', 'lists', 'albums'];

function createSource(mode, collection, field, value, options) {
  return {key: getSourceKey(collection, field, value), mode, collection, field, value, ...options};
}

function listCircleSources({circleId, role}, eventHorizon) {
  const createCircleSource = (mode, collection, options) =>
    createSource(mode, collection, 'circleId', circleId, options);
  return [
    createSource('document', 'circles', 'id', circleId),
    createCircleSource('snapshot', 'memberships'),
    ...(role === 'owner'
      ? [createCircleSource('snapshot', 'invites', {filters: [['state', '==', 'pending']]})]
      : []),
    createCircleSource('cursor', 'planRequests'),
    createCircleSource('cursor', 'proposals', {isCollectionGroup: true}),
    createCircleSource('cursor', 'responses', {isCollectionGroup: true}),
    // A message's `sentAt` equals its `updatedAt` and a tombstone has none, so older pages skip tombstones.
    createCircleSource('cursor', 'messages', {pageSize: PAGE_SIZE, olderPageField: 'sentAt'}),
    createCircleSource('snapshot', 'events', {
      filters: [SHARED_FILTER, ['lastEnd', '>=', eventHorizon]],
    }),
    ...['notes', 'lists', 'albums', 'availability'].map(collection =>
      createCircleSource('snapshot', collection, {filters: [SHARED_FILTER]}),
    ),
  ];
}

/** Returns the IDs of the lists or albums that can hold other members' items. */
function listParentIds({collection, userId, circleIds, replica}) {
  const sourceKeys = [
    getSourceKey(collection, OWNER_FIELDS[collection], userId),
    ...circleIds.map(circleId => getSourceKey(collection, 'circleId', circleId)),
  ];
  const parents = sourceKeys
    .flatMap(replica.listDocuments)
    .filter(({data}) => circleIds.includes(data.boundCircleId));
  return [...new Set(parents.map(({id}) => id))];
}

export function listOwnMemberships({userId, replica}) {
  return replica.listDocuments(getSourceKey('memberships', 'userId', userId)).map(({data}) => data);
}

/**
 * Returns every source that `userId` may read. It looks only at documents that the server has confirmed, because the
 * rules would deny a query that depends on an unsent one. Shared events that ended before `eventHorizon` are left out.
 */
export function listSources({userId, replica, eventHorizon}) {
  const profileSource = createSource('document', 'users', 'id', userId);
  if (replica.listDocuments(profileSource.key).length === 0) {
    return [profileSource];
  }
  const memberships = listOwnMemberships({userId, replica}).filter(
    ({status}) => status === 'active',
  );
  const circleIds = memberships.map(({circleId}) => circleId);
  return [
    profileSource,
    createSource('snapshot', 'memberships', 'userId', userId),
    // An account purge deletes the blocks of that user without a tombstone.
    createSource('snapshot', 'blocks', 'blockerId', userId),
    createSource('cursor', 'notifications', 'userId', userId, {pageSize: PAGE_SIZE}),
    ...OWN_CURSOR_COLLECTIONS.map(collection =>
      createSource('cursor', collection, OWNER_FIELDS[collection], userId),
    ),
    ...memberships.flatMap(membership => listCircleSources(membership, eventHorizon)),
    ...listParentIds({collection: 'lists', userId, circleIds, replica}).map(listId =>
      createSource('cursor', 'listItems', 'listId', listId),
    ),
    ...listParentIds({collection: 'albums', userId, circleIds, replica}).map(albumId =>
      createSource('cursor', 'mediaItems', 'albumId', albumId),
    ),
  ];
}

/** Returns the key of the source that will deliver a document that this device wrote. */
export function getWrittenDocumentSourceKey({collection, id, data}) {
  if (collection === 'messages') {
    return getSourceKey(collection, 'circleId', data.circleId);
  }
  const ownerField = OWNER_FIELDS[collection];
  return ownerField
    ? getSourceKey(collection, ownerField, data[ownerField])
    : getSourceKey(collection, 'id', id);
}
