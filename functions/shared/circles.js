import {number, string} from 'yup';
import {COLOR_NAMES, nameSchema} from './fieldSchemas.js';
import {MAX_REMINDER_OFFSET_MINUTES} from './limits.js';

const MIN_DEFAULT_DURATION_MINUTES = 5;
const MAX_DEFAULT_DURATION_MINUTES = 1_440;

export const CIRCLE_ICON_NAMES = [
  'heart',
  'home',
  'fire',
  'sparkles',
  'sun',
  'music',
  'globe',
  'book',
];

/** The fields of a circle that its owner edits. */
export const circleFields = {
  name: nameSchema,
  color: string().oneOf(COLOR_NAMES).required(),
  icon: string().oneOf(CIRCLE_ICON_NAMES).required(),
  defaultDurationMinutes: number()
    .integer()
    .min(MIN_DEFAULT_DURATION_MINUTES)
    .max(MAX_DEFAULT_DURATION_MINUTES)
    .default(120),
  defaultReminderMinutes: number()
    .integer()
    .min(0)
    .max(MAX_REMINDER_OFFSET_MINUTES)
    .nullable()
    .default(60),
};
