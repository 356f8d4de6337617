import {selectRecord} from './records.js';
import {selectIsSourceLoaded} from './syncStatus.js';

export function selectUserId(state) {
  return state.userId;
}

export function selectProfile(state) {
  return selectRecord(state, 'users', state.userId);
}

/** Returns `ready`, `missing` for a user who has not chosen a name yet, or `loading`. */
export function selectProfileState(state) {
  if (selectProfile(state)) {
    return 'ready';
  }
  return selectIsSourceLoaded(state, 'users', 'id', state.userId) ? 'missing' : 'loading';
}
