import {formatValidationMessage} from '../../../src/locales/phrases.js';
import {createEntrySchema, createTrackerSchema} from '../../../src/screens/trackers/formSchemas.js';
import {getNumberFormatter} from '../../../src/screens/trackers/useNumberFormatter.js';

const numberFormatter = getNumberFormatter('en-GB');
const TODAY = '2027-01-13';

function getErrorMessage(validation) {
  return validation.then(
    () => null,
    error => formatValidationMessage(error.errors[0]),
  );
}

describe('entry schema', () => {
  function validateEntry(kind, fields) {
    const schema = createEntrySchema({
      kind,
      maximumDate: TODAY,
      wouldReplaceNote: () => false,
      numberFormatter,
    });
    return schema.validate({date: TODAY, value: '1', note: '', ...fields});
  }

  test.each([
    ['number', '72,5', 72.5],
    ['number', '-3', -3],
    ['count', '0', 0],
    ['yesno', 0, 0],
    ['scale', 5, 5],
  ])('casts the %s value %j to %d', async (kind, value, expectedValue) => {
    expect(await validateEntry(kind, {value})).toEqual({
      date: TODAY,
      value: expectedValue,
      note: null,
    });
  });

  test.each([
    ['count', ' ', 'Enter an amount.'],
    ['count', '2,5', 'Enter a whole number.'],
    ['count', '-1', 'Enter a number from 0 to 1,000,000,000.'],
    ['count', '1000000001', 'Enter a number from 0 to 1,000,000,000.'],
    ['yesno', 2, 'Enter a number from 0 to 1.'],
    ['scale', 0, 'Enter a number from 1 to 5.'],
    ['scale', 6, 'Enter a number from 1 to 5.'],
    ['scale', null, 'Choose a rating from 1 to 5.'],
    ['number', '72 kg', 'Enter just a number, without letters or symbols.'],
    ['number', '1,250', 'That could mean 1250 or 1.25. Type the one you mean.'],
    ['number', '0.1234567', 'Use 6 decimal places or fewer.'],
  ])('refuses the %s value %j', async (kind, value, expectedMessage) => {
    expect(await getErrorMessage(validateEntry(kind, {value}))).toBe(expectedMessage);
  });

  test('refuses a future date', async () => {
    expect(await getErrorMessage(validateEntry('count', {date: '2027-01-14'}))).toBe(
      'Choose today or an earlier day.',
    );
  });

  test('refuses a note of 501 characters', async () => {
    expect(await getErrorMessage(validateEntry('count', {note: 'a'.repeat(501)}))).toBe(
      'Use 500 characters or fewer.',
    );
  });
});

describe('tracker schema', () => {
  function validateTracker(fields) {
    return createTrackerSchema(numberFormatter).validate({
      name: 'Water',
      kind: 'count',
      period: 'day',
      unit: '',
      target: '',
      ...fields,
    });
  }

  test('casts a blank unit and target to null', async () => {
    expect(await validateTracker()).toMatchObject({unit: null, target: null});
  });

  test('ignores what the hidden fields of a daily yes-no tracker hold', async () => {
    expect(await validateTracker({kind: 'yesno', unit: 'glasses', target: 'many'})).toMatchObject({
      unit: null,
      target: 1,
    });
  });

  test('defaults the target of a weekly yes-no tracker to 1', async () => {
    expect(await validateTracker({kind: 'yesno', period: 'week'})).toMatchObject({target: 1});
  });

  test.each([
    [{target: '0'}, 'Enter a target above 0, or leave it empty.'],
    [{target: '1.5'}, 'Enter a whole number.'],
    [{kind: 'yesno', period: 'week', target: '8'}, 'Enter a number from 1 to 7.'],
    [{kind: 'scale', target: '6'}, 'Enter a number from 1 to 5.'],
    [{name: ' '}, 'Enter a name.'],
    [{unit: 'a'.repeat(21)}, 'Use 20 characters or fewer.'],
  ])('refuses %j', async (fields, expectedMessage) => {
    expect(await getErrorMessage(validateTracker(fields))).toBe(expectedMessage);
  });
});
