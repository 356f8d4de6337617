import {getReadMarkerId, selectReadUntilMs} from '../store/readMarkers.js';

/** Advances the read marker of `scope` to the server time `readUntilMs`. A marker never moves back. */
export function markRead(session, scope, readUntilMs) {
  const previousMs = selectReadUntilMs(session.store.getState(), scope);
  if (readUntilMs <= previousMs) {
    return;
  }
  const id = getReadMarkerId(session.userId, scope);
  // With the value as its edit time, the greater of two devices' markers wins the merge.
  const options = {editTimeMs: readUntilMs};
  if (previousMs === 0) {
    session.createRecord('readMarkers', {id, scope, readUntilMs}, options);
  } else {
    session.updateRecord('readMarkers', id, {readUntilMs}, options);
  }
}
