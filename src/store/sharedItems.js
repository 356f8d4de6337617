// A shared item is `{id, collection, record}` for a record that the user shares with a circle, or
// `{id, collection, parentTitle, records}` for their list items or media items in another member's list or album.
import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import {OWNER_FIELDS, READER_QUERY_FIELDS} from '../../functions/shared/collections.js';
import {selectSharedAvailability} from './availability.js';
import {selectOwnMemberships} from './circles.js';
import {selectRecord, selectRecordsWhere} from './records.js';
import {selectIsLoading} from './syncStatus.js';
import {selectUserId} from './users.js';

const RECORD_COLLECTIONS = ['notes', 'lists', 'albums', 'events'];
const PARENT_COLLECTIONS = {listItems: 'lists', mediaItems: 'albums'};

function filterOwnRecords(records, collection, userId) {
  return records.filter(record => record[OWNER_FIELDS[collection]] === userId);
}

const selectSharedRecords = createSelector(
  [
    (state, collection, circleId) => selectRecordsWhere(state, collection, 'circleId', circleId),
    (state, collection) => collection,
    selectUserId,
  ],
  filterOwnRecords,
);

const selectRecordItems = createSelector(
  [selectSharedRecords, (state, collection) => collection],
  (records, collection) =>
    orderBy(records, [collection === 'events' ? 'start' : 'updatedAt', 'id'], 'desc').map(
      record => ({id: `${collection}/${record.id}`, collection, record}),
    ),
);

export function selectChildren(state, collection, parentId) {
  return selectRecordsWhere(state, collection, READER_QUERY_FIELDS[collection], parentId);
}

function selectChildItems(state, {collection, circleId, hiddenParentIds = []}) {
  const parentCollection = PARENT_COLLECTIONS[collection];
  const visibleParents = selectRecordsWhere(state, parentCollection, 'circleId', circleId);
  const parentIds = new Set([...visibleParents.map(({id}) => id), ...hiddenParentIds]);
  return [...parentIds].sort().flatMap(parentId => {
    const parent = selectRecord(state, parentCollection, parentId);
    if (parent?.[OWNER_FIELDS[parentCollection]] === state.userId) {
      return [];
    }
    const children = selectChildren(state, collection, parentId);
    const records = filterOwnRecords(children, collection, state.userId);
    return records.length > 0
      ? [{id: `${collection}/${parentId}`, collection, parentTitle: parent?.title, records}]
      : [];
  });
}

/** `listIds` and `albumIds` name parents in the circle that the user cannot read. */
function selectAllChildItems(state, circleId, {listIds, albumIds} = {}) {
  return [
    ...selectChildItems(state, {collection: 'mediaItems', circleId, hiddenParentIds: albumIds}),
    ...selectChildItems(state, {collection: 'listItems', circleId, hiddenParentIds: listIds}),
  ];
}

/** Everything of the user's that the members of `circleId` can see, except messages. Events, often many, are last. */
export function selectSharedItems(state, circleId, hiddenParents) {
  const [notes, lists, albums, events] = RECORD_COLLECTIONS.map(collection =>
    selectRecordItems(state, collection, circleId),
  );
  return notes.concat(lists, albums, selectAllChildItems(state, circleId, hiddenParents), events);
}

export function selectSharedItemCount(state) {
  return (
    selectSharedAvailability(state).length +
    sumBy(
      selectOwnMemberships(state),
      ({circleId}) =>
        selectAllChildItems(state, circleId).length +
        sumBy(RECORD_COLLECTIONS, name => selectSharedRecords(state, name, circleId).length),
    )
  );
}

export function selectAreSharedItemsLoading(state) {
  return RECORD_COLLECTIONS.some(collection => selectIsLoading(state, collection));
}
