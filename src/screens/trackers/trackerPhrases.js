// `formatNumber` comes from `useNumberFormatter`.
import {VALUE_RANGES} from '../../domain/trackers.js';
import {t} from '../../locales/i18n.js';

const PLURAL_UNIT_PATTERN = /s(\s|$)/i;

/** A unit is the user's own text and has no known singular, so "1 glasses" becomes "1", and "1 hours" "1 (hours)". */
function formatOneWithPluralUnit({kind, unit}, number) {
  return kind === 'count' ? number : t('trackers.amountWithBracketedUnit', {number, unit});
}

/** Formats a sum or a target, such as "8 glasses" or "3 days". */
function formatAmount({kind, unit}, value, formatNumber) {
  if (kind === 'yesno') {
    return t('dates.days', {count: value});
  }
  if (kind === 'scale') {
    return t('trackers.points', {count: value});
  }
  const number = formatNumber(value);
  if (value === 1 && unit && PLURAL_UNIT_PATTERN.test(unit)) {
    return formatOneWithPluralUnit({kind, unit}, number);
  }
  return unit ? t('trackers.amountWithUnit', {number, unit}) : number;
}

/** Formats the value of one entry, or the total of one day, which can be null. */
export function formatValue(tracker, value, formatNumber) {
  if (value === null) {
    return t('trackers.nothingLogged');
  }
  if (tracker.kind === 'yesno') {
    return t(value ? 'trackers.yes' : 'trackers.no');
  }
  if (tracker.kind === 'scale' && value <= VALUE_RANGES.scale.max) {
    return t('trackers.rating', {value});
  }
  return formatAmount(tracker, value, formatNumber);
}

/** Formats `total` against the tracker's target, such as "5 of 8 glasses". */
export function formatProgress(tracker, total, formatNumber) {
  return t('trackers.progress', {
    total: formatNumber(total ?? 0),
    target: formatAmount(tracker, tracker.target, formatNumber),
  });
}

/** Formats the target and its period, such as "8 glasses a day". */
export function formatGoal(tracker, formatNumber) {
  const {kind, period, target} = tracker;
  if (kind === 'yesno' && period === 'day') {
    return t('trackers.goals.everyDay');
  }
  return target
    ? t(`trackers.goals.${period}`, {amount: formatAmount(tracker, target, formatNumber)})
    : t('trackers.goals.noTarget', {kind: t(`trackers.kinds.${kind}`)});
}

/** Formats `total`, the sum of the current period, such as "5 of 8 glasses today". */
export function formatStatus(tracker, total, formatNumber) {
  const {kind, period, target} = tracker;
  if (kind === 'yesno' && period === 'day') {
    return t(total ? 'trackers.status.done' : 'trackers.status.notDone');
  }
  if (kind === 'scale' && period === 'day') {
    return total === null
      ? t('trackers.status.unrated')
      : t('trackers.status.day', {amount: formatValue(tracker, total, formatNumber)});
  }
  if (target) {
    return t(`trackers.status.${period}`, {amount: formatProgress(tracker, total, formatNumber)});
  }
  const amount =
    total === null ? t('trackers.nothingLogged') : formatAmount(tracker, total, formatNumber);
  return t(`trackers.status.${period}`, {amount});
}
