import {emailSchema, isAdult, signInCodeSchema} from '../../functions/shared/accounts.js';

test('trims and lower-cases an address', () => {
  expect(emailSchema.validateSync(" Maya.O'Neil+plans@Example.COM\n")).toBe(
    "maya.o'neil+plans@example.com",
  );
});

test.each(['', '  ', undefined])('reports the address %p as missing', text => {
  expect(() => emailSchema.validateSync(text)).toThrow('validation.emailRequired');
});

test.each([
  ['no domain', 'maya'],
  ['a dotless domain', 'maya@example'],
  ['a second address', 'maya@example.com,jonas@example.com'],
  ['a display name', 'Maya <maya@example.com>'],
  ['a header', 'maya@example.com\r\nBcc: jonas@example.com'],
  ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
])('rejects an address with %s', (_, text) => {
  expect(() => emailSchema.validateSync(text)).toThrow('validation.emailInvalid');
});

test.each(['048213', '048 213', ' 048-213\n'])('reads the sign-in code %p', text => {
  expect(signInCodeSchema.validateSync(text)).toBe('048213');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the sign-in code %p', text => {
  expect(() => signInCodeSchema.validateSync(text)).toThrow('validation.codeInvalid');
});

test.each([
  ['2009-01-08', '2027-01-08', true],
  ['2009-01-09', '2027-01-08', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['2010-03-01', '2028-02-29', false],
])('isAdult(%p, %p) is %p', (birthDate, today, expectedResult) => {
  expect(isAdult(birthDate, today)).toBe(expectedResult);
});
