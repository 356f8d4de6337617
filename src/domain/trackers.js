import {MAX_TRACKER_VALUE} from '../../functions/shared/limits.js';

/** The entry values that each tracker kind accepts. firestore.rules repeats them. */
export const VALUE_RANGES = {
  count: {min: 0, max: MAX_TRACKER_VALUE, isInteger: true},
  yesno: {min: 0, max: 1, isInteger: true},
  scale: {min: 1, max: 5, isInteger: true},
  number: {min: -MAX_TRACKER_VALUE, max: MAX_TRACKER_VALUE, isInteger: false},
};

export const TRACKER_KINDS = Object.keys(VALUE_RANGES);

export const PERIOD_DAY_COUNTS = {day: 1, week: 7};

export const CHART_DAY_COUNT = 30;

export function hasUnit(kind) {
  return kind === 'count' || kind === 'number';
}

/** Two offline devices that log the same day write the same document. */
export function getYesNoEntryId(trackerId, date) {
  return `${trackerId}_${date}`;
}
