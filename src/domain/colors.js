import {COLOR_NAMES} from '../../functions/shared/fieldSchemas.js';

/** Returns the first of the colours that the fewest of `records` have, as the default for a new record. */
export function findLeastUsedColor(records) {
  const recordCounts = COLOR_NAMES.map(
    color => records.filter(record => record.color === color).length,
  );
  return COLOR_NAMES[recordCounts.indexOf(Math.min(...recordCounts))];
}
