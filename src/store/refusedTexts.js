// Text that the user wrote and the server refused. It stays on this device until the user discards it.
import sortBy from 'lodash/sortBy.js';
import {selectLocalKeys, selectLocalValue} from './localValues.js';

const KEY_PREFIX = 'refusedText/';

export function getRefusedTextKey(id) {
  return KEY_PREFIX + id;
}

/** Each `{id, collection, sequence, text}`, in the outbox's order. The result is not memoised. */
export function selectRefusedTexts(state) {
  return sortBy(
    selectLocalKeys(state, KEY_PREFIX).map(key => selectLocalValue(state, key)),
    'sequence',
  );
}
