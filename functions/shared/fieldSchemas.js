// Yup schemas for fields that several forms and callables share. A message is a translation key, or `{key, values}`.
import {boolean, number, string} from 'yup';
import {isValidBound, isValidDate} from './dates.js';
import {
  MAX_EVENT_NOTE_LENGTH,
  MAX_ID_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.js';
import {isValidTimeZone} from './timeZones.js';

export const COLOR_NAMES = ['rose', 'teal', 'violet', 'amber', 'blue'];

/** Trims the text. Yup's own `trim` throws a TypeError on an object. */
function createTextSchema(maxLength) {
  return string()
    .transform(value => (typeof value === 'string' ? value.trim() : value))
    .max(maxLength, {key: 'validation.tooLong', values: {max: maxLength}});
}

/** Casts missing or blank text to null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform(text => (text === '' ? null : text))
    .nullable()
    .default(null);
}

/** A document ID. The pattern excludes `/`, so an ID cannot address another path. */
export const idSchema = string()
  .max(MAX_ID_LENGTH)
  .matches(/^[A-Za-z0-9][\w-]*$/)
  .required();

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).required('validation.nameRequired');

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).required('validation.titleRequired');

export const dateSchema = string()
  .required('validation.dateRequired')
  .test('date', 'validation.dateInvalid', isValidDate);

export const timeZoneSchema = string().required().test('timeZone', isValidTimeZone);

const timeSpanBoundSchema = string()
  .required('validation.dateRequired')
  .test('format', 'validation.dateInvalid', (value, {parent}) =>
    isValidBound(value, parent.allDay),
  );

export const timeSpanFields = {
  allDay: boolean().required(),
  start: timeSpanBoundSchema,
  end: timeSpanBoundSchema.test(
    'order',
    'validation.endNotAfterStart',
    (end, {parent}) => end > parent.start,
  ),
  timeZone: timeZoneSchema,
};

export const placeAndNoteFields = {
  place: createOptionalTextSchema(MAX_PLACE_LENGTH),
  lat: number().min(-90).max(90).nullable().default(null),
  lng: number().min(-180).max(180).nullable().default(null),
  note: createOptionalTextSchema(MAX_EVENT_NOTE_LENGTH),
};
