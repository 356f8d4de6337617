import {getErrorReason} from '../utils/errors.js';
import {t} from './i18n.js';

/** Joins `names` as "Jonas, Priya and Tom". */
export function formatNameList(names) {
  if (names.length < 2) {
    return names.join('');
  }
  return t('common.nameList', {names: names.slice(0, -1).join(', '), lastName: names.at(-1)});
}

/** Formats `minutes` in the largest unit that divides it, or past two hours as hours and minutes. */
export function formatDuration(minutes) {
  if (minutes % (24 * 60) === 0) {
    return t('dates.days', {count: minutes / (24 * 60)});
  }
  if (minutes % 60 === 0) {
    return t('dates.hours', {count: minutes / 60});
  }
  return minutes > 2 * 60
    ? t('dates.hoursAndMinutes', {hours: Math.floor(minutes / 60), minutes: minutes % 60})
    : t('dates.minutes', {count: minutes});
}

/** Formats how long before an event its reminder fires. A null `offsetMinutes` means no reminder. */
export function formatReminderOffset(offsetMinutes) {
  if (offsetMinutes === null) {
    return t('common.none');
  }
  return offsetMinutes === 0
    ? t('dates.atStart')
    : t('dates.before', {duration: formatDuration(offsetMinutes)});
}

/** Translates a Yup message, which is a key or `{key, values}`. */
export function formatValidationMessage(message) {
  return typeof message === 'string' ? t(message) : t(message.key, message.values);
}

export function formatRefusalReason(reason, details) {
  return t([`errors.${reason}`, 'errors.unknown'], {replace: details});
}

/** Returns the sentence for a failed server call. */
export function formatError(error) {
  const reason = getErrorReason(error);
  if (reason === 'rate-limited') {
    const seconds = error.details.retryAfterSeconds;
    const duration =
      seconds < 60 ? t('dates.seconds', {count: seconds}) : formatDuration(Math.ceil(seconds / 60));
    return t('errors.rate-limited', {duration});
  }
  if (reason === 'code-wrong') {
    return t('errors.code-wrong', {count: error.details.remainingAttempts});
  }
  return formatRefusalReason(reason, error.details);
}
