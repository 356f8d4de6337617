// Reads the fields of one VEVENT. `adjustments` is a set that collects each way in which they differ from the file.
import ICAL from 'ical.js';
import {
  addDays,
  addMinutes,
  DAY_MS,
  isValidBound,
  toInstant,
} from '../../../functions/shared/dates.js';
import {
  MAX_EVENT_NOTE_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../functions/shared/limits.js';
import {getDayStartInstant, toWallClock} from '../../../functions/shared/timeZones.js';
import {createReasonError} from '../../utils/errors.js';
import {getOccurrenceBounds, isValidSpan} from '../series.js';
import {getProperty, getValue, hasKeyword, listProperties} from './components.js';
import {getValueInstant, MIDNIGHT, readDateValue} from './dateValues.js';

const DEFAULT_DURATION_MINUTES = 30;

function readDateProperty(component, name, {zones, adjustments}) {
  const property = getProperty(component, name);
  const dateValue = property && readDateValue(property, zones);
  if (property && !dateValue) {
    throw createReasonError('invalid-date');
  }
  if (dateValue?.isZoneUnknown) {
    adjustments.add('unknown-time-zone');
  }
  return dateValue;
}

/** Returns the end that `durationText` gives, or null if it is malformed. Days follow the wall clock; hours are exact. */
function addDuration(startValue, durationText, allDay) {
  try {
    const duration = ICAL.Duration.fromString(durationText.toUpperCase());
    const durationMs = duration.toSeconds() * 1000;
    if (allDay) {
      return addDays(startValue.date, Math.ceil(durationMs / DAY_MS));
    }
    const dayCount = duration.weeks * 7 + duration.days;
    const lastDayStart = getValueInstant({...startValue, date: addDays(startValue.date, dayCount)});
    return toInstant(Date.parse(lastDayStart) + durationMs - dayCount * DAY_MS);
  } catch {
    return null;
  }
}

/** Returns the exclusive end of an all-day event. A local time after midnight, such as 23:59, includes its day. */
function getAllDayEnd({date, time = MIDNIGHT, isUtc}) {
  return time === MIDNIGHT || isUtc ? date : addDays(date, 1);
}

function readEnd(component, {startValue, allDay}, context) {
  const endValue = readDateProperty(component, 'dtend', context);
  if (endValue) {
    return allDay
      ? getAllDayEnd(endValue)
      : getValueInstant({time: MIDNIGHT, timeZone: startValue.timeZone, ...endValue});
  }
  const durationText = getValue(component, 'duration');
  return durationText ? addDuration(startValue, durationText, allDay) : null;
}

/** An event must end after its start, and a deadline at 23:59 must not reach into the next day. */
function getDefaultEnd(start, timeZone) {
  const nextMidnight = getDayStartInstant(addDays(toWallClock(start, timeZone).date, 1), timeZone);
  return [addMinutes(start, DEFAULT_DURATION_MINUTES), nextMidnight].sort()[0];
}

/** Returns the time span of `component`. An override without an end takes the duration of its `series`. */
export function readSpan(component, context, series) {
  const startValue = readDateProperty(component, 'dtstart', context);
  if (!startValue) {
    throw createReasonError('missing-start');
  }
  const allDay =
    !startValue.time ||
    (startValue.time === MIDNIGHT && hasKeyword(component, 'x-microsoft-cdo-alldayevent', 'TRUE'));
  const start = allDay ? startValue.date : getValueInstant(startValue);
  // UTC says nothing about where an event happens, but a rule that starts in UTC repeats in it.
  const hasOwnZone = !allDay && (!startValue.isUtc || getProperty(component, 'rrule'));
  const timeZone = hasOwnZone ? startValue.timeZone : context.zones.defaultTimeZone;

  let end = readEnd(component, {startValue, allDay}, context);
  if (!end && series?.allDay === allDay) {
    end = getOccurrenceBounds(series, start).end;
  }
  if (!isValidBound(end, allDay) || end <= start) {
    const isSingleDay = allDay && (!end || end === start);
    if (!isSingleDay) {
      context.adjustments.add('default-end');
    }
    end = allDay ? addDays(start, 1) : getDefaultEnd(start, timeZone);
  }
  const span = {allDay, start, end, timeZone};
  if (!isValidSpan(span)) {
    throw createReasonError('invalid-date');
  }
  return span;
}

function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function readFullTitle(component) {
  return getValue(component, 'summary').replaceAll('\n', ' ');
}

export function readTitle(component) {
  return truncateText(readFullTitle(component), MAX_TITLE_LENGTH);
}

function readCoordinates(component) {
  const [lat, lng] = listProperties(component, 'geo').map(({value}) => Number(value));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : {lat: null, lng: null};
}

/** Returns null where TRANSP is absent or agrees with the default: free if `allDay`, else busy. */
function readIsFree(component, allDay) {
  return hasKeyword(component, 'transp', allDay ? 'OPAQUE' : 'TRANSPARENT') ? !allDay : null;
}

/** Returns the fields of `component` besides its times. A title or place past its limit is kept whole in the note. */
export function readContent(component, {allDay, defaultTitle, adjustments}) {
  const fullTitle = readFullTitle(component);
  const fullPlace = getValue(component, 'location').replaceAll('\n', ', ');
  const description = getValue(component, 'description');
  const url = getValue(component, 'url');

  const paragraphs = [];
  if (fullTitle.length > MAX_TITLE_LENGTH) {
    adjustments.add('long-title');
    paragraphs.push(fullTitle);
  }
  if (fullPlace.length > MAX_PLACE_LENGTH) {
    adjustments.add('long-place');
    paragraphs.push(fullPlace);
  }
  const fullNote = [...paragraphs, description, !description.includes(url) && url]
    .filter(Boolean)
    .join('\n\n');
  if (fullNote.length > MAX_EVENT_NOTE_LENGTH) {
    adjustments.add('long-note');
  }

  return {
    title: readTitle(component) || defaultTitle,
    place: truncateText(fullPlace, MAX_PLACE_LENGTH) || null,
    ...readCoordinates(component),
    note: truncateText(fullNote, MAX_EVENT_NOTE_LENGTH) || null,
    isFree: readIsFree(component, allDay),
  };
}
