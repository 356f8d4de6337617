import {selectRecord} from './records.js';
import {selectIsSourceLoaded} from './syncStatus.js';

export function getReadMarkerId(userId, scope) {
  return `${userId}_${scope}`;
}

/** The server time up to which the user has read `scope`, a circle ID or `notifications`. It is 0 without a marker. */
export function selectReadUntilMs(state, scope) {
  return selectRecord(state, 'readMarkers', getReadMarkerId(state.userId, scope))?.readUntilMs ?? 0;
}

export function selectAreReadMarkersLoaded(state) {
  return selectIsSourceLoaded(state, 'readMarkers', 'userId', state.userId);
}
