// A snippet is a short part of a text, as a list of `{text, isMatch}` segments.
import sortBy from 'lodash/sortBy.js';
import {MAX_TITLE_LENGTH} from '../../../functions/shared/limits.js';
import {splitText} from '../notes.js';
import {findSourceIndex, foldText} from './folding.js';
import {findTermIndex, hasTerm} from './matching.js';

const SNIPPET_LENGTH = MAX_TITLE_LENGTH;
const CONTEXT_LENGTH = 28;
/** One character with its combining marks, or one emoji with its modifiers. */
const FIRST_CHARACTER_PATTERN =
  /^.(?:[\u0300-\u036f\u3099\u309a\ufe0f]|[\udc00-\udfff]|\ud83c[\udffb-\udfff]|\u200d.)*/;

function listMatchRanges(text, terms) {
  const folded = foldText(text);
  const ranges = [];
  for (const term of terms) {
    let index = findTermIndex(folded, term);
    while (index !== -1) {
      const lastIndex = findSourceIndex(text, index + term.length - 1);
      const [lastCharacter] = text.slice(lastIndex).match(FIRST_CHARACTER_PATTERN);
      ranges.push({start: findSourceIndex(text, index), end: lastIndex + lastCharacter.length});
      index = findTermIndex(folded, term, index + term.length);
    }
  }
  return sortBy(ranges, ['start', range => -range.end]);
}

function splitAtMatches(text, terms) {
  const segments = [];
  let position = 0;
  for (const {start, end} of listMatchRanges(text, terms)) {
    segments.push(
      {text: text.slice(position, start), isMatch: false},
      {text: text.slice(Math.max(position, start), end), isMatch: true},
    );
    position = Math.max(position, end);
  }
  segments.push({text: text.slice(position), isMatch: false});
  return segments.filter(segment => segment.text !== '');
}

/** Returns the index in `text` of the earliest match of any of `terms`, or -1. */
function findFirstMatchIndex(text, terms) {
  const folded = foldText(text);
  const indexes = terms.map(term => findTermIndex(folded, term)).filter(index => index !== -1);
  return indexes.length > 0 ? findSourceIndex(text, Math.min(...indexes)) : -1;
}

/** Returns one line of `text` around `matchIndex`. It is cut at a space where one is near. */
function cropText(text, matchIndex) {
  const isMatchNearStart = text.length <= SNIPPET_LENGTH || matchIndex <= CONTEXT_LENGTH;
  const [head, remainder] = splitText(text, isMatchNearStart ? 0 : matchIndex - CONTEXT_LENGTH);
  const [middle, tail] = splitText(remainder, SNIPPET_LENGTH);
  const opened = head ? `…${middle.replace(/^\S{0,14}\s+/, '')}` : middle;
  const closed = tail ? `${opened.replace(/\s+\S{0,14}$/, '')}…` : opened;
  return closed.replace(/\s+/g, ' ').trim();
}

/** Crops the first of `details` that holds one of `terms`, or else the first of all. */
function cropDetails(details, terms) {
  for (const detail of details) {
    const matchIndex = findFirstMatchIndex(detail, terms);
    if (matchIndex !== -1) {
      return cropText(detail, matchIndex);
    }
  }
  return cropText(details[0] ?? '', 0);
}

/** Returns the `title` and `detail` snippets of a search entry. `detail` prefers the terms that `title` does not show. */
export function buildSnippets(entry, terms) {
  const title = cropText(entry.title, findFirstMatchIndex(entry.title, terms));
  const foldedTitle = foldText(title);
  const missingTerms = terms.filter(term => !hasTerm(foldedTitle, term));
  const detail = cropDetails(entry.details, missingTerms.length > 0 ? missingTerms : terms);
  return {title: splitAtMatches(title, terms), detail: splitAtMatches(detail, terms)};
}
