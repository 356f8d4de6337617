// A date value is `{date}` for a whole day, or `{date, time, timeZone, isUtc, isZoneUnknown}` with `time` as HH:mm:ss.
import {HOUR_MS, isValidBound, toUtcDate} from '../../../functions/shared/dates.js';
import {fromWallClock} from '../../../functions/shared/timeZones.js';

export const MIDNIGHT = '00:00:00';

const DATE_VALUE_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d)?)?(Z)?$/i;
const MAX_EASTERN_OFFSET_MS = 13 * HOUR_MS;

/** Returns the `{date, time, isUtc}` of a DATE or DATE-TIME, or null if `text` is neither. */
export function parseDateText(text) {
  const [, year, month, day, hour, minute, second = '00', utcSuffix] =
    DATE_VALUE_PATTERN.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isValidBound(date, true)) {
    return null;
  }
  return hour ? {date, time: `${hour}:${minute}:${second}`, isUtc: Boolean(utcSuffix)} : {date};
}

/** Returns the DATE or DATE-TIME notation of an ISO 8601 date, wall-clock time or instant. */
export function formatDateText(isoText) {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/**
 * Returns the date value of `property`, or null if it is malformed. A floating time, or one in an unknown zone, is read
 * in `zones.defaultTimeZone`.
 */
export function readDateValue({parameters, value}, zones) {
  // The rest of an unquoted TZID that contains a colon is parsed as part of the value.
  const segments = value.split(':');
  const dateValue = parseDateText(segments.pop());
  if (!dateValue?.time) {
    return dateValue;
  }
  if (dateValue.isUtc || !parameters.tzid) {
    return {...dateValue, timeZone: dateValue.isUtc ? 'UTC' : zones.defaultTimeZone};
  }
  const timeZone = zones.resolveTzid([parameters.tzid, ...segments].join(':'), dateValue.date);
  return {...dateValue, timeZone: timeZone ?? zones.defaultTimeZone, isZoneUnknown: !timeZone};
}

export function getValueInstant({date, time, timeZone, isUtc}) {
  return isUtc ? `${date}T${time}.000Z` : fromWallClock({date, time}, timeZone);
}

/** Returns the day that `dateValue` means in an all-day series. A UTC time is the midnight of an unnamed zone. */
export function getValueDate(dateValue) {
  return dateValue.isUtc
    ? toUtcDate(Date.parse(getValueInstant(dateValue)) + MAX_EASTERN_OFFSET_MS)
    : dateValue.date;
}
