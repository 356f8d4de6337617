import fc from 'fast-check';
import {
  addDecimals,
  exceedsDecimalPlaces,
  parseNumberCandidates,
} from '../../../src/domain/decimals.js';
import {getNumberFormatter} from '../../../src/screens/trackers/useNumberFormatter.js';

const RUN_OPTIONS = {seed: 725, numRuns: 500};
const millionthsArbitrary = fc.integer({min: -1e15, max: 1e15});

describe('parseNumberCandidates', () => {
  test.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    [' 72,50 ', 72.5],
    [',5', 0.5],
    ['5.', 5],
    ['007', 7],
    ['+3', 3],
    ['−2,5', -2.5],
    ['-0', 0],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['10 000', 10_000],
    ['10\u202f000,5', 10_000.5],
    ['10’000', 10_000],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1_234_567],
    ['1,00,000', 100_000],
    ['７２．５', 72.5],
    ['٧٢٫٥', 72.5],
  ])('reads %j as %d in every region', (text, expectedValue) => {
    expect(parseNumberCandidates(text, '.')).toEqual([expectedValue]);
    expect(parseNumberCandidates(text, ',')).toEqual([expectedValue]);
  });

  test.each([
    '',
    '-',
    '.',
    'ten',
    '72 kg',
    '1e3',
    '0x10',
    '1,2,3',
    '1..2',
    '7 5',
    '7:30',
    'Infinity',
  ])('finds no number in %j', text => {
    expect(parseNumberCandidates(text, '.')).toEqual([]);
  });

  test.each([
    ['1,500', '.'],
    ['1.500', ','],
  ])('finds two numbers in %j where the decimal separator is %j', (text, decimalSeparator) => {
    expect(parseNumberCandidates(text, decimalSeparator)).toEqual([1500, 1.5]);
  });

  test('reads back every value that a form prefills', () => {
    fc.assert(
      fc.property(millionthsArbitrary, fc.constantFrom('en-GB', 'en-DE'), (millionths, locale) => {
        const {decimalSeparator, formatInputText} = getNumberFormatter(locale);
        const value = millionths / 1e6;

        expect(parseNumberCandidates(formatInputText(value), decimalSeparator)).toEqual([value]);
      }),
      {
        ...RUN_OPTIONS,
        examples: [
          [3_125_000, 'en-DE'],
          [3_125_000, 'en-GB'],
        ],
      },
    );
  });
});

test('addDecimals equals the sum of the millionths', () => {
  fc.assert(
    fc.property(millionthsArbitrary, millionthsArbitrary, (first, second) => {
      expect(addDecimals(first / 1e6, second / 1e6)).toBe((first + second) / 1e6);
    }),
    RUN_OPTIONS,
  );
});

test('exceedsDecimalPlaces accepts six decimal places at every magnitude', () => {
  fc.assert(
    fc.property(millionthsArbitrary, millionths => {
      expect(exceedsDecimalPlaces(millionths / 1e6)).toBe(false);
    }),
    RUN_OPTIONS,
  );
});
