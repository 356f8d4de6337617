// `numberFormatter` comes from `useNumberFormatter`.
import {mixed, object} from 'yup';
import {
  createOptionalTextSchema,
  dateSchema,
  nameSchema,
} from '../../../functions/shared/fieldSchemas.js';
import {
  MAX_TRACKER_NOTE_LENGTH,
  MAX_TRACKER_UNIT_LENGTH,
  MAX_TRACKER_VALUE,
} from '../../../functions/shared/limits.js';
import {
  exceedsDecimalPlaces,
  MAX_DECIMAL_PLACES,
  parseNumberCandidates,
} from '../../domain/decimals.js';
import {hasUnit, PERIOD_DAY_COUNTS, VALUE_RANGES} from '../../domain/trackers.js';

function getUnparsedTextMessage(text, {decimalSeparator, formatInputText}) {
  const [first, second] = parseNumberCandidates(text, decimalSeparator).map(formatInputText);
  return second
    ? {key: 'trackers.validation.ambiguous', values: {first, second}}
    : 'trackers.validation.notNumber';
}

function getRangeMessage(value, {min, max, isInteger, isPositive}, {formatNumber}) {
  if (isPositive && value <= 0) {
    return 'trackers.validation.targetNotPositive';
  }
  if (value < min || value > max) {
    return {
      key: 'trackers.validation.outOfRange',
      values: {min: formatNumber(min), max: formatNumber(max)},
    };
  }
  if (isInteger && !Number.isInteger(value)) {
    return 'trackers.validation.notInteger';
  }
  if (exceedsDecimalPlaces(value)) {
    return {key: 'trackers.validation.tooPrecise', values: {max: MAX_DECIMAL_PLACES}};
  }
  return null;
}

/** Casts typed text to a number in `range`, and blank text to the default. Other text stays a string, and fails. */
function createNumberSchema(range, numberFormatter) {
  return mixed()
    .transform(input => {
      if (typeof input !== 'string') {
        return input;
      }
      const candidates = parseNumberCandidates(input, numberFormatter.decimalSeparator);
      return candidates.length === 1 ? candidates[0] : input.trim() || undefined;
    })
    .test({
      name: 'number',
      skipAbsent: true,
      test(value, {createError}) {
        const message =
          typeof value === 'string'
            ? getUnparsedTextMessage(value, numberFormatter)
            : getRangeMessage(value, range, numberFormatter);
        return message ? createError({message}) : true;
      },
    });
}

/** Replaces whatever a hidden field holds with `value`. */
function createConstantSchema(value) {
  return mixed()
    .transform(() => value)
    .nullable()
    .default(value);
}

/** A yes-no tracker always has a target, because without one a logged "No" would extend its streak. */
function createTargetSchema(kind, period, numberFormatter) {
  if (kind === 'yesno' && period === 'day') {
    return createConstantSchema(1);
  }
  const {max, isInteger} = VALUE_RANGES[kind];
  const range = {
    min: isInteger ? 1 : 0,
    max: Math.min(max * PERIOD_DAY_COUNTS[period], MAX_TRACKER_VALUE),
    isInteger,
    isPositive: true,
  };
  return createNumberSchema(range, numberFormatter)
    .nullable()
    .default(kind === 'yesno' ? 1 : null);
}

export function createTrackerSchema(numberFormatter) {
  return object({
    name: nameSchema,
    unit: mixed().when('kind', ([kind]) =>
      hasUnit(kind)
        ? createOptionalTextSchema(MAX_TRACKER_UNIT_LENGTH)
        : createConstantSchema(null),
    ),
    target: mixed().when(['kind', 'period'], ([kind, period]) =>
      createTargetSchema(kind, period, numberFormatter),
    ),
  });
}

/** `wouldReplaceNote(date)` tells whether saving on `date` would overwrite another entry that has a note. */
export function createEntrySchema({kind, maximumDate, wouldReplaceNote, numberFormatter}) {
  return object({
    value: createNumberSchema(VALUE_RANGES[kind], numberFormatter).required(
      kind === 'scale'
        ? 'trackers.validation.ratingRequired'
        : 'trackers.validation.amountRequired',
    ),
    date: dateSchema
      .test('maximum', 'trackers.validation.futureDate', date => date <= maximumDate)
      .test('note', 'trackers.validation.dayHasNote', date => !wouldReplaceNote(date)),
    note: createOptionalTextSchema(MAX_TRACKER_NOTE_LENGTH),
  });
}
