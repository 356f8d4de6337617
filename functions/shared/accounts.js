import {string} from 'yup';
import {addMonths} from './dates.js';
import {MAX_EMAIL_LENGTH, MINIMUM_AGE_YEARS, SIGN_IN_CODE_LENGTH} from './limits.js';

/** One plain address. Yup's pattern excludes lists, display names and line breaks, but accepts a dotless domain. */
export const emailSchema = string()
  .transform(value => (typeof value === 'string' ? value.trim().toLowerCase() : value))
  .required('validation.emailRequired')
  .max(MAX_EMAIL_LENGTH, 'validation.emailInvalid')
  .email('validation.emailInvalid')
  .matches(/\.[^.@]+$/, {message: 'validation.emailInvalid', excludeEmptyString: true});

export const signInCodeSchema = string()
  .transform(value => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .required('validation.codeInvalid')
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'validation.codeInvalid');

/** Both parameters are dates. A birth date of 29 February reaches the minimum age on 1 March. */
export function isAdult(birthDate, today) {
  return birthDate <= addMonths(today, -12 * MINIMUM_AGE_YEARS);
}
