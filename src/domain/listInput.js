import {MAX_LIST_ITEM_LENGTH} from '../../functions/shared/limits.js';
import {MAX_ITEM_BATCH_SIZE} from '../../functions/shared/lists.js';

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;
const BULLET_PATTERN = /^(?:[-*–—](?:\s+|$)|[•◦▪·]\s*)/;
const NUMBER_PATTERN = /^(\d+)[.)]\s+/;
const CHECKBOX_PATTERN = /^(?:\[[ x]?\]|[☐☑☒✓✔✅])\uFE0F?\s*/i;
const TICKED_CHECKBOX_PATTERN = /^(?:\[x\]|[☑☒✓✔✅])/i;

export function hasLineBreak(text) {
  return LINE_BREAK_PATTERN.test(text);
}

/** Only lines that count up from 1 are a numbered list. Any other leading number, such as a date, is content. */
function removeNumbering(lines) {
  const isNumbered =
    lines.length > 1 &&
    lines.every((line, index) => Number(NUMBER_PATTERN.exec(line)?.[1]) === index + 1);
  return isNumbered ? lines.map(line => line.replace(NUMBER_PATTERN, '')) : lines;
}

/** Returns a `{text, done}` for each non-blank line of `input`, without its bullet, number or checkbox. */
export function parseItemLines(input) {
  const lines = input
    .split(LINE_BREAK_PATTERN)
    .map(line => line.trim())
    .filter(Boolean);
  return removeNumbering(lines)
    .map(line => line.replace(BULLET_PATTERN, ''))
    .map(line => ({
      text: line.replace(CHECKBOX_PATTERN, ''),
      done: TICKED_CHECKBOX_PATTERN.test(line),
    }))
    .filter(({text}) => text !== '');
}

/** Returns the validation message for the first limit that `items` exceed, or null. */
export function findItemsError(items) {
  if (items.length > MAX_ITEM_BATCH_SIZE) {
    return {key: 'lists.tooManyLines', values: {max: MAX_ITEM_BATCH_SIZE}};
  }
  const index = items.findIndex(({text}) => text.length > MAX_LIST_ITEM_LENGTH);
  if (index === -1) {
    return null;
  }
  return {
    key: items.length === 1 ? 'validation.tooLong' : 'lists.itemTooLong',
    values: {max: MAX_LIST_ITEM_LENGTH, itemNumber: index + 1},
  };
}
