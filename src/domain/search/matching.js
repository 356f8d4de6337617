import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import {foldText} from './folding.js';

const OUTER_PUNCTUATION_PATTERN = /^["“”„«»(¿¡]+|["“”«»).,;:!?。、]+$/g;

/** Returns the folded words of `query`, without the sentence punctuation around them. Other symbols are literal. */
export function parseQuery(query) {
  const words = foldText(query).text.split(' ').filter(Boolean);
  const strippedWords = words
    .map(word => word.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter(Boolean);
  return [...new Set(strippedWords.length > 0 ? strippedWords : words)];
}

/** Digits and folded Latin, Greek, Cyrillic and Armenian letters. Other scripts omit spaces or attach particles. */
function isWordCharacter(character) {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= '0' && character <= '9') ||
    (character >= '\u0100' && character <= '\u058f')
  );
}

function isInsideWord({text, apostropheIndexes}, index) {
  return (
    isWordCharacter(text.charAt(index - 1)) &&
    isWordCharacter(text[index]) &&
    !apostropheIndexes.includes(index)
  );
}

/** Returns the first index from `fromIndex` at which `term` starts a word of `folded`, a result of `foldText`, or -1. */
export function findTermIndex(folded, term, fromIndex = 0) {
  let index = folded.text.indexOf(term, fromIndex);
  while (index !== -1 && isInsideWord(folded, index)) {
    index = folded.text.indexOf(term, index + 1);
  }
  return index;
}

export function hasTerm(folded, term) {
  return findTermIndex(folded, term) !== -1;
}

/** Keeps the order of `entries`, in which those of one record are adjacent, but puts matches of the title first. */
function filterEntries(entries, terms) {
  const titleMatches = [];
  const otherMatches = [];
  // A native substring search rules out most entries of a large account.
  const longestTerm = maxBy(terms, 'length');
  const candidates = entries.filter(
    ({foldedTitle, foldedDetails}) =>
      foldedTitle.text.includes(longestTerm) || foldedDetails.text.includes(longestTerm),
  );
  let lastMatchedRecord = null;
  for (const entry of candidates) {
    const {record, foldedTitle, foldedDetails} = entry;
    if (
      record !== lastMatchedRecord &&
      terms.every(term => hasTerm(foldedTitle, term) || hasTerm(foldedDetails, term))
    ) {
      lastMatchedRecord = record;
      (terms.every(term => hasTerm(foldedTitle, term)) ? titleMatches : otherMatches).push(entry);
    }
  }
  return titleMatches.concat(otherMatches);
}

/**
 * Returns `{group, entries}` for each group of `searchIndex` with entries that hold all of `terms`. A series is one
 * result, and so is a plan whose event and request both match.
 */
export function findResults(searchIndex, terms) {
  if (terms.length === 0) {
    return [];
  }
  const matches = mapValues(searchIndex, entries => filterEntries(entries, terms));
  const planIds = new Set(matches.events.map(({record}) => record.sourceRequestId));
  matches.requests = matches.requests.filter(({record}) => !planIds.has(record.id));
  return Object.entries(matches)
    .map(([group, entries]) => ({group, entries}))
    .filter(({entries}) => entries.length > 0);
}
