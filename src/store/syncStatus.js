import {createSlice} from '@reduxjs/toolkit';
import {OWNER_FIELDS} from '../../functions/shared/collections.js';

/** Names the server query for the documents of `collection` whose `field` equals `value`. */
export function getSourceKey(collection, field, value) {
  return `${collection}/${field}/${value}`;
}

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    isConnected: true,
    isServerReachable: true,
    isStorageFailing: false,
    unsentCount: 0,
    loadedSources: {},
  },
  reducers: {
    syncStatusChanged(state, {payload}) {
      Object.assign(state, payload);
    },
    sourceLoaded(state, {payload: {sourceKey, partialRange}}) {
      state.loadedSources[sourceKey] = partialRange;
    },
    sourceRemoved(state, {payload: sourceKey}) {
      delete state.loadedSources[sourceKey];
    },
  },
});

export const {sourceLoaded, sourceRemoved, syncStatusChanged} = syncStatusSlice.actions;

/** True when the phone has no network, or the server did not answer the last unsent change. */
export function selectIsOffline({syncStatus}) {
  return !syncStatus.isConnected || (!syncStatus.isServerReachable && syncStatus.unsentCount > 0);
}

export function selectUnsentCount(state) {
  return state.syncStatus.unsentCount;
}

export function selectIsStorageFailing(state) {
  return state.syncStatus.isStorageFailing;
}

/** True once the server has answered the query on this device, in this run or an earlier one. */
export function selectIsSourceLoaded(state, collection, field, value) {
  return getSourceKey(collection, field, value) in state.syncStatus.loadedSources;
}

/**
 * True while the first result is awaited for the user's own documents in `collection`, or for those of `circleId`.
 * It is false offline, where a skeleton would never end.
 */
export function selectIsLoading(state, collection, circleId) {
  const [field, value] = circleId
    ? ['circleId', circleId]
    : [OWNER_FIELDS[collection] ?? 'userId', state.userId];
  return !selectIsOffline(state) && !selectIsSourceLoaded(state, collection, field, value);
}

/** The `{oldestVersion, newestVersion}` that is loaded of a paged source, in microseconds, or null if no page remains. */
export function selectPartialRange(state, collection, field, value) {
  return state.syncStatus.loadedSources[getSourceKey(collection, field, value)] ?? null;
}

export function selectHasOlderRecords(state, collection, field, value) {
  return selectPartialRange(state, collection, field, value) !== null;
}
