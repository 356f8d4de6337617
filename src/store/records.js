// Every record that screens can show, with unsent changes applied. `buckets` maps a bucket key to the bucket's records
// by ID, and `timelines` holds each chat in order. All are persistent, so an edit costs the same in any size of account.
import {createSelector, createSlice, weakMapMemoize} from '@reduxjs/toolkit';
import {Map as ImmutableMap} from 'immutable';
import isEqual from 'lodash/isEqual.js';
import {OWNER_FIELDS} from '../../functions/shared/collections.js';
import {findBlockedNoteKeys, omitBlockedNote} from './blockedNotes.js';
import {getIndexKey, listBucketKeys} from './recordIndexes.js';
import {EMPTY_TIMELINE, updateTimelines} from './timelines.js';

const EMPTY_BUCKET = ImmutableMap();

const AUTHOR_FIELDS = {
  ...OWNER_FIELDS,
  notifications: 'actorId',
  planRequests: 'creatorId',
  proposals: 'authorId',
  responses: 'userId',
};

function updateBuckets(buckets, changes) {
  const changedBuckets = {};
  const getMutableBucket = key =>
    (changedBuckets[key] ??= buckets.get(key, EMPTY_BUCKET).asMutable());

  for (const {collection, id, record} of changes) {
    const previousRecord = getMutableBucket(collection).get(id);
    if (previousRecord) {
      listBucketKeys(collection, previousRecord).forEach(key => getMutableBucket(key).delete(id));
    }
    if (record) {
      listBucketKeys(collection, record).forEach(key => getMutableBucket(key).set(id, record));
    }
  }
  return buckets.merge(
    Object.entries(changedBuckets).map(([key, bucket]) => [key, bucket.asImmutable()]),
  );
}

function listMessages(buckets, ids) {
  const messages = buckets.get('messages', EMPTY_BUCKET);
  return [...ids].map(id => messages.get(id)).filter(Boolean);
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {buckets: ImmutableMap(), timelines: ImmutableMap()},
  reducers: {
    /** `payload` is a list of `{collection, id, record}`; a null `record` removes it. */
    recordsChanged(state, {payload}) {
      const messageIds = new Set(
        payload.filter(({collection}) => collection === 'messages').map(({id}) => id),
      );
      const removedMessages = listMessages(state.buckets, messageIds);
      state.buckets = updateBuckets(state.buckets, payload);
      const addedMessages = listMessages(state.buckets, messageIds);
      state.timelines = updateTimelines(state.timelines, {removedMessages, addedMessages});
    },
  },
});

export const {recordsChanged} = recordsSlice.actions;

function selectBucket(state, key) {
  return state.records.buckets.get(key, EMPTY_BUCKET);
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

// A bucket's `forEach` is several times faster than its iterator in an interpreter.
const listVisibleRecords = weakMapMemoize((bucket, applyBlocks, collection) => {
  const records = [];
  bucket.forEach(record => {
    records.push(applyBlocks(collection, record));
  });
  return records.filter(Boolean);
});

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
