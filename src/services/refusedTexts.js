import {getRefusedTextKey} from '../store/refusedTexts.js';

/** Returns an undo function. */
export function discardRefusedTexts(session, refusedTexts) {
  refusedTexts.forEach(({id}) => session.setLocalValue(getRefusedTextKey(id), null));
  return () =>
    refusedTexts.forEach(refusedText =>
      session.setLocalValue(getRefusedTextKey(refusedText.id), refusedText),
    );
}
