import {selectRecords} from '../store/records.js';
import {selectIsLoading, selectIsSourceLoaded} from '../store/syncStatus.js';
import {waitForState} from '../store/waitForState.js';
import {createReasonError} from '../utils/errors.js';

const FIRST_SYNC_TIMEOUT_MS = 30_000;

/** Resolves to all of the user's own events. Before the first sync, an export would lack some and an import duplicate them. */
export async function waitForOwnEvents({store, userId}) {
  await waitForState(store, state => !selectIsLoading(state, 'events'), FIRST_SYNC_TIMEOUT_MS);
  if (!selectIsSourceLoaded(store.getState(), 'events', 'ownerId', userId)) {
    throw createReasonError('calendar-not-loaded');
  }
  return selectRecords(store.getState(), 'events').filter(({ownerId}) => ownerId === userId);
}
