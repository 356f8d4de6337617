import {selectOverflowNoteCount} from './notes.js';
import {selectRefusedTexts} from './refusedTexts.js';
import {selectUnsentCount} from './syncStatus.js';
import {selectUploads} from './uploads.js';

/** Counts what exists only on this phone. A connection sends only the queued changes and images. */
export function selectLocalOnlyCountsByKind(state) {
  return {
    queuedCount: selectUnsentCount(state) + selectUploads(state).length,
    overflowNoteCount: selectOverflowNoteCount(state),
    refusedTextCount: selectRefusedTexts(state).length,
  };
}

export function selectLocalOnlyCount(state) {
  const {queuedCount, overflowNoteCount, refusedTextCount} = selectLocalOnlyCountsByKind(state);
  return queuedCount + overflowNoteCount + refusedTextCount;
}
