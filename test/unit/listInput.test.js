import {findItemsError, parseItemLines} from '../../src/domain/listInput.js';

const parseTexts = input => parseItemLines(input).map(({text}) => text);

test.each([
  'Milk\nEggs',
  'Milk\r\nEggs\r\n',
  'Milk\rEggs',
  'Milk\u2028Eggs',
  '\uFEFF  Milk\u00A0\n\n\tEggs ',
  '- Milk\n* Eggs\n-',
  '•Milk\n\t•\tEggs',
  '1. Milk\n2) Eggs',
  '- [ ] Milk\n☐ Eggs',
])('parses %j as two plain items', input => {
  expect(parseItemLines(input)).toEqual([
    {text: 'Milk', done: false},
    {text: 'Eggs', done: false},
  ]);
});

test.each(['- [x] Milk', '[X] Milk', '✓ Milk', '☑️ Milk', '✅Milk'])('parses %j as done', input => {
  expect(parseItemLines(input)).toEqual([{text: 'Milk', done: true}]);
});

test('keeps leading numbers and signs that are content', () => {
  const lines = [
    '1.5 kg flour',
    '2 eggs',
    '-18 °C sleeping bag',
    '3. May: call Tom',
    '*really* hot',
  ];

  expect(parseTexts(lines.join('\n'))).toEqual(lines);
});

test('accepts 500 items of 500 characters', () => {
  expect(findItemsError(parseItemLines(`${'a'.repeat(500)}\n`.repeat(500)))).toBeNull();
});

test('names the item that is too long', () => {
  expect(findItemsError(parseItemLines(`Milk\n${'a'.repeat(501)}`))).toEqual({
    key: 'lists.itemTooLong',
    values: {max: 500, itemNumber: 2},
  });
});

test('refuses 501 items', () => {
  expect(findItemsError(parseItemLines('a\n'.repeat(501))).key).toBe('lists.tooManyLines');
});
