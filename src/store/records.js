// Every record that screens can show, with unsent changes applied. The chats' timelines and the trackers' day totals are
// derived from the buckets as they change, so an edit costs the same in a small and a large account.
import {createSelector, createSlice, weakMapMemoize} from '@reduxjs/toolkit';
import {Map as ImmutableMap} from 'immutable';
import isEqual from 'lodash/isEqual.js';
import {OWNER_FIELDS} from '../../functions/shared/collections.js';
import {findBlockedNoteKeys, omitBlockedNote} from './blockedNotes.js';
import {getBucket, listBucketRecords, updateBuckets} from './buckets.js';
import {updateDayTotals} from './dayTotals.js';
import {getIndexKey} from './recordIndexes.js';
import {EMPTY_TIMELINE, updateTimelines} from './timelines.js';

const AUTHOR_FIELDS = {
  ...OWNER_FIELDS,
  notifications: 'actorId',
  planRequests: 'creatorId',
  proposals: 'authorId',
  responses: 'userId',
};

/** An edited record is removed in its previous form and added in its new one. */
function splitChanges(changes, collection) {
  const collectionChanges = changes.filter(change => change.collection === collection);
  return {
    removedRecords: collectionChanges.map(({previousRecord}) => previousRecord).filter(Boolean),
    addedRecords: collectionChanges.map(({record}) => record).filter(Boolean),
  };
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {buckets: ImmutableMap(), timelines: ImmutableMap(), dayTotals: ImmutableMap()},
  reducers: {
    /** `payload` is a list of `{collection, id, record}`, at most one per record. A null `record` removes it. */
    recordsChanged(state, {payload}) {
      const {buckets: previousBuckets, timelines, dayTotals} = state;
      const changes = payload.map(({collection, id, record}) => ({
        collection,
        id,
        record,
        previousRecord: getBucket(previousBuckets, collection).get(id),
      }));
      const buckets = updateBuckets(previousBuckets, changes);
      return {
        buckets,
        timelines: updateTimelines(timelines, splitChanges(changes, 'messages')),
        dayTotals: updateDayTotals(dayTotals, splitChanges(changes, 'trackerEntries'), date =>
          listBucketRecords(getBucket(buckets, getIndexKey('trackerEntries', 'date', date))),
        ),
      };
    },
  },
});

export const {recordsChanged} = recordsSlice.actions;

function selectBucket(state, key) {
  return getBucket(state.records.buckets, key);
}

export const selectBlockedUserIds = createSelector(
  [state => selectBucket(state, 'blocks')],
  blocks =>
    new Set([...blocks.values()].filter(block => block.active).map(block => block.blockedId)),
);

// An equal result keeps its identity, so that a new proposal does not invalidate every list of records.
const selectBlockedNoteKeys = createSelector(
  [
    state => selectBucket(state, 'proposals'),
    state => selectBucket(state, 'planRequests'),
    selectBlockedUserIds,
  ],
  (proposals, requests, blockedUserIds) =>
    blockedUserIds.size > 0
      ? findBlockedNoteKeys([...proposals.values()], [...requests.values()], blockedUserIds)
      : new Set(),
  {memoizeOptions: {resultEqualityCheck: isEqual}},
);

/** Returns `applyBlocks(collection, record)`, which returns what the user can see of `record`, or null. */
const selectBlockFilter = createSelector(
  [selectBlockedUserIds, selectBlockedNoteKeys],
  (blockedUserIds, blockedNoteKeys) => (collection, record) =>
    blockedUserIds.has(record[AUTHOR_FIELDS[collection]])
      ? null
      : omitBlockedNote(collection, record, blockedNoteKeys),
);

const listVisibleRecords = weakMapMemoize((bucket, applyBlocks, collection) =>
  listBucketRecords(bucket)
    .map(record => applyBlocks(collection, record))
    .filter(Boolean),
);

// The selectors below are the only way to read records, and they hide blocked members' content. A returned list
// is unordered, must not be mutated, and keeps its identity until one of its records changes.

/** Returns `id => record | null`. The function keeps its identity until a record of `collection` changes. */
export const selectRecordGetter = createSelector(
  [selectBucket, state => selectBlockFilter(state), (state, collection) => collection],
  (bucket, applyBlocks, collection) => id => {
    const record = bucket.get(id);
    return record ? applyBlocks(collection, record) : null;
  },
);

export function selectRecord(state, collection, id) {
  return selectRecordGetter(state, collection)(id);
}

export function selectRecords(state, collection) {
  return listVisibleRecords(selectBucket(state, collection), selectBlockFilter(state), collection);
}

export function selectRecordsWhere(state, collection, field, value) {
  const bucket = selectBucket(state, getIndexKey(collection, field, value));
  return listVisibleRecords(bucket, selectBlockFilter(state), collection);
}

/** Stops at the first own record, where `selectRecords` would list the collection after each change. */
export const selectHasOwnRecords = createSelector(
  [selectBucket, (state, collection) => OWNER_FIELDS[collection], state => state.userId],
  (bucket, ownerField, userId) => bucket.some(record => record[ownerField] === userId),
);

/**
 * `selectMessages(state, circleId)` is the circle's messages on this device, from the end of the chat backwards. It is a
 * lazy Immutable `Seq`, so a reader pays only for the messages that it takes.
 */
export const selectMessages = createSelector(
  [
    (state, circleId) => state.records.timelines.get(circleId, EMPTY_TIMELINE),
    state => selectBlockFilter(state),
  ],
  (timeline, applyBlocks) =>
    timeline
      .toSeq()
      .reverse()
      .filter(message => applyBlocks('messages', message)),
);
