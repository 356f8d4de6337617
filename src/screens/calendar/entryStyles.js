import {isDayLong} from '../../domain/calendarLayout.js';
import {getTint} from '../../theme.js';

/** Returns whether `entry` is drawn on its full colour instead of a tint or an outline. */
export function isFilled(entry) {
  return !entry.requestId && isDayLong(entry);
}

/** Returns the background of a bar or block. An open request is a dashed outline. */
export function getSurfaceStyle(entry, colors) {
  const color = colors[entry.color];
  if (entry.requestId) {
    return {borderWidth: 1, borderStyle: 'dashed', borderColor: color};
  }
  return {backgroundColor: isFilled(entry) ? color : getTint(color)};
}

/** Returns the style that places a view over `spanCount` of `columnCount` equal columns, from `index`. */
export function getColumnStyle({index, spanCount = 1, columnCount}) {
  return {
    position: 'absolute',
    left: `${(100 * index) / columnCount}%`,
    width: `${(100 * spanCount) / columnCount}%`,
  };
}
