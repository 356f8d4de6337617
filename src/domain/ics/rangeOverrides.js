// RANGE=THISANDFUTURE changes an occurrence and all later ones. As in the editor, that splits the series in two.
import keyBy from 'lodash/keyBy.js';
import mapKeys from 'lodash/mapKeys.js';
import {addDays, countDaysBetween} from '../../../functions/shared/dates.js';
import {isRuleStart} from '../recurrence.js';
import {WEEKDAY_CODES} from '../recurrenceRules.js';
import {formatUntilPart} from '../repeatSettings.js';
import {getDateOfStart, getOccurrenceBounds, getStartOnDate, readSeries} from '../series.js';
import {sliceSeries} from '../seriesEdits.js';

function countShiftedDays(series, {originalStart, exception: {start = originalStart}}) {
  return countDaysBetween(getDateOfStart(series, originalStart), getDateOfStart(series, start));
}

/** Returns whether one rule can describe the occurrences that `rangeOverride` (`{originalStart, exception}`) changes. */
export function canSplitSeries(series, rangeOverride) {
  const {allDay = series.allDay} = rangeOverride.exception;
  if (allDay !== series.allDay || !isRuleStart(series, rangeOverride.originalStart)) {
    return false;
  }
  const {freq, parts} = readSeries(series).rule;
  const hasOnlyWeekdays =
    ['DAILY', 'WEEKLY'].includes(freq) && Object.keys(parts).every(name => name === 'BYDAY');
  return (
    hasOnlyWeekdays || !series.rrule.includes('BY') || countShiftedDays(series, rangeOverride) === 0
  );
}

function shiftRule(series, dayCount) {
  const {count, lastDate, parts, weekStartsOn} = readSeries(series).rule;
  const shiftWeekday = weekday => WEEKDAY_CODES.at((weekday + dayCount) % 7);
  const shiftedParts = [];
  if (lastDate && !count) {
    shiftedParts.push(formatUntilPart(addDays(lastDate, dayCount), series));
  }
  if (parts.BYDAY && dayCount !== 0) {
    const codes = parts.BYDAY.map(code => shiftWeekday(WEEKDAY_CODES.indexOf(code)));
    shiftedParts.push(`BYDAY=${codes.join(',')}`, `WKST=${shiftWeekday(weekStartsOn)}`);
  }
  const partsByName = keyBy(
    [...series.rrule.split(';'), ...shiftedParts],
    part => part.split('=')[0],
  );
  return Object.values(partsByName).join(';');
}

/** Returns the occurrences of `series` from `rangeOverride` on, with its changes, as a series of their own. */
export function buildLaterPart(series, rangeOverride) {
  const {originalStart, exception} = rangeOverride;
  const slice = sliceSeries(series, originalStart);
  const dayCount = countShiftedDays(series, rangeOverride);
  const laterPart = {...slice, ...exception, rrule: shiftRule(slice, dayCount)};
  const shift = {allDay: series.allDay, start: originalStart, end: laterPart.start};

  function shiftStart(start) {
    return isRuleStart(series, start)
      ? getStartOnDate(laterPart, addDays(getDateOfStart(series, start), dayCount))
      : getOccurrenceBounds(shift, start).end;
  }

  return {
    ...laterPart,
    rdates: slice.rdates.map(shiftStart),
    exceptions: mapKeys(slice.exceptions, (_, start) => shiftStart(start)),
  };
}
