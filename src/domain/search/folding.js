// Folding removes the differences that search ignores: case, accents, character width, apostrophes and kinds of space.
// The patterns list ranges because Babel expands a Unicode property escape such as `\p{L}` to about 10 kB.
import deburr from 'lodash/deburr.js';

const APOSTROPHES = "'`´‘’ʼ′＇";
/** Everything but surrogates and the ASCII characters that need only lower-casing. */
const FOLDABLE_PATTERN = /[^ -&(-,.-_a-~\ud800-\udfff]/g;
/** Hebrew and Arabic vowel marks, variation selectors and invisible formatting. */
const IGNORED_PATTERN =
  /[\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACE_OR_DASH_PATTERN = /[\s\u2010-\u2015-]/g;

// On Hermes each `normalize` call goes to the operating system.
const foldedCharacters = new Map([...APOSTROPHES].map(apostrophe => [apostrophe, '']));

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    // Upper-casing first unifies the letters that have two lower-case forms, such as σ and ς.
    const lowerCaseText = character.normalize('NFKD').toUpperCase().toLowerCase();
    const foldedText = deburr(lowerCaseText)
      .replace(IGNORED_PATTERN, '')
      .replace(SPACE_OR_DASH_PATTERN, ' ');
    foldedCharacters.set(character, foldedText);
  }
  return foldedCharacters.get(character);
}

/** Returns the folded `text` of `sourceText`, and the `apostropheIndexes` in it at which an apostrophe was removed. */
export function foldText(sourceText) {
  const apostropheIndexes = [];
  let lengthChange = 0;
  const text = sourceText.replace(FOLDABLE_PATTERN, (character, index) => {
    const replacement = foldCharacter(character);
    if (APOSTROPHES.includes(character)) {
      apostropheIndexes.push(index + lengthChange);
    }
    lengthChange += replacement.length - 1;
    return replacement;
  });
  return {text: text.toLowerCase(), apostropheIndexes};
}

/** Returns the index of the code unit of `sourceText` that gives the one at `foldedIndex` of its folded text. */
export function findSourceIndex(sourceText, foldedIndex) {
  let lengthChange = 0;
  for (const {index} of sourceText.matchAll(FOLDABLE_PATTERN)) {
    const foldedStart = index + lengthChange;
    if (foldedIndex < foldedStart) {
      break;
    }
    const foldedLength = foldCharacter(sourceText[index]).length;
    if (foldedIndex < foldedStart + foldedLength) {
      return index;
    }
    lengthChange += foldedLength - 1;
  }
  return foldedIndex - lengthChange;
}
