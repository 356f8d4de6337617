// A field's cases are `{valid, invalid}`: two lists of values, in which `undefined` is an absent field.
import {inspect} from 'node:util';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {MAX_ID_LENGTH} from '../../../functions/shared/limits.js';
import {DATE, INSTANT, MEMBER, OWNER} from './fixtures.js';

const THREE_BYTE_CHARACTER = '語';

export function buildTextCases(minLength, maxLength) {
  const tooShortTexts = minLength > 0 ? ['a'.repeat(minLength - 1)] : [];
  return {
    valid: ['a'.repeat(minLength), THREE_BYTE_CHARACTER.repeat(maxLength)],
    invalid: [...tooShortTexts, 'a'.repeat(maxLength + 1), ['a'], undefined],
  };
}

export function buildNumberCases(min, max) {
  return {valid: [min, min + 0.5, max], invalid: [min - 0.5, max + 0.5, NaN, '1', undefined]};
}

export function buildIntegerCases(min, max) {
  return {valid: [min, max], invalid: [min - 1, min + 0.5, max + 1, undefined]};
}

export function buildEnumCases(values) {
  return {valid: values, invalid: ['unknown', undefined]};
}

export function buildListCases(element, maxSize) {
  return {
    valid: [[], Array(maxSize).fill(element)],
    invalid: [Array(maxSize + 1).fill(element), 'a', undefined],
  };
}

export function makeOptional({valid, invalid}) {
  return {
    valid: [...valid, null, undefined],
    invalid: invalid.filter(value => value !== undefined),
  };
}

export const BOOLEAN_CASES = {valid: [true, false], invalid: ['true', undefined]};
export const ID_CASES = buildTextCases(1, MAX_ID_LENGTH);
export const ORDER_CASES = {valid: [-1.5, 1_800_000_000_000], invalid: ['1', undefined]};
export const DATE_CASES = {
  valid: [DATE],
  invalid: ['2027-13-01', '2027-03-32', INSTANT, undefined],
};
export const INSTANT_CASES = {
  valid: [INSTANT],
  invalid: ['2027-13-10T18:00:00.000Z', '2027-03-10T18:00:00Z', new Date(INSTANT), undefined],
};
export const STORAGE_KEY_CASES = {
  valid: [`${OWNER}/image1.jpg`, `${OWNER}/image1/thumbnail-1_a.jpg`],
  invalid: [
    `${MEMBER}/image1.jpg`,
    `${OWNER}2/image1.jpg`,
    `${OWNER}/../${MEMBER}/image1.jpg`,
    `${OWNER}/%2e%2e/${MEMBER}/image1.jpg`,
    `${OWNER}/${'a'.repeat(512)}`,
    undefined,
  ],
};

function formatValue(value) {
  const text = inspect(value, {breakLength: Infinity});
  return text.length <= 60 ? text : `of size ${Object.keys(value).length}`;
}

/** Defines one test per value. `writeFields(fields)` writes an otherwise valid document with `fields`. */
export function testFields(writeFields, casesByField) {
  for (const [field, {valid, invalid}] of Object.entries(casesByField)) {
    for (const value of valid) {
      test(`accepts ${field} ${formatValue(value)}`, () =>
        assertSucceeds(writeFields({[field]: value})));
    }
    for (const value of invalid) {
      test(`rejects ${field} ${formatValue(value)}`, () =>
        assertFails(writeFields({[field]: value})));
    }
  }
}
