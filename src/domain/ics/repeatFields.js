// Reads RRULE, RDATE, EXDATE and overrides (the VEVENTs with a RECURRENCE-ID) into an event's repeat fields.
import {MAX_RRULE_LENGTH, MAX_SERIES_EXCEPTIONS} from '../../../functions/shared/limits.js';
import {createReasonError} from '../../utils/errors.js';
import {pickChangedFields} from '../../utils/objects.js';
import {isRuleStart} from '../recurrence.js';
import {getOccurrenceBounds, getStartOnDate, readSeries} from '../series.js';
import {getProperty, hasKeyword, listProperties} from './components.js';
import {
  formatDateText,
  getValueDate,
  getValueInstant,
  MIDNIGHT,
  parseDateText,
  readDateValue,
} from './dateValues.js';
import {readContent, readSpan} from './eventFields.js';

/** Rule parts that exporters write and that change nothing. */
const REDUNDANT_PART_PATTERN = /^$|=$|^COUNT=(0|-\d+)$|^RSCALE=GREGORIAN$|^SKIP=OMIT$|^X-/;

/** Outlook ends an all-day series at midnight of its last day, converted to UTC from a zone that it does not name. */
function convertUntilToDate(part) {
  const untilValue = part.startsWith('UNTIL=') && parseDateText(part.slice('UNTIL='.length));
  return untilValue ? `UNTIL=${formatDateText(getValueDate(untilValue))}` : part;
}

function readRrule(component, span) {
  const [text, ...otherTexts] = new Set(listProperties(component, 'rrule').map(({value}) => value));
  // Apple and Thunderbird copy a series' rule into its overrides.
  if (!text || getProperty(component, 'recurrence-id')) {
    return null;
  }
  const isOutlookAllDay =
    span.allDay && hasKeyword(component, 'x-microsoft-cdo-alldayevent', 'TRUE');
  const parts = text
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .filter(part => !REDUNDANT_PART_PATTERN.test(part))
    .map(part => (isOutlookAllDay ? convertUntilToDate(part) : part));
  const rrule = parts.join(';');
  const isSupported =
    otherTexts.length === 0 &&
    !getProperty(component, 'exrule') &&
    !/RSCALE=|SKIP=/.test(rrule) &&
    rrule.length <= MAX_RRULE_LENGTH;
  const rule = isSupported && readSeries({...span, rrule}).rule;
  if (!rule) {
    throw createReasonError('unsupported-rule');
  }
  // The calendar would search for an unreachable COUNT on every launch.
  return rule.lastDate ? rrule : parts.filter(part => !part.startsWith('COUNT=')).join(';');
}

export function isSeriesStart(series, start) {
  return start === series.start || series.rdates.includes(start) || isRuleStart(series, start);
}

/** Returns the start in `series` that an RDATE, EXDATE or RECURRENCE-ID `property` names, whatever its value type. */
function readOriginalStart(property, series, {zones}) {
  const dateValue = readDateValue(property, {...zones, defaultTimeZone: series.timeZone});
  if (!dateValue) {
    throw createReasonError('invalid-date');
  }
  if (series.allDay) {
    return getValueDate(dateValue);
  }
  return dateValue.time ? getValueInstant(dateValue) : getStartOnDate(series, dateValue.date);
}

/** As `readOriginalStart`, for the RECURRENCE-ID of `override`. Outlook can name an occurrence by its day's midnight. */
export function readOverriddenStart(override, series, context) {
  const property = getProperty(override, 'recurrence-id');
  const start = readOriginalStart(property, series, context);
  const {date, time} = readDateValue(property, context.zones);
  return time === MIDNIGHT && !isSeriesStart(series, start) ? getStartOnDate(series, date) : start;
}

/** Returns the span of an RDATE of the form start/end or start/duration. */
function readPeriod({parameters, value}, context) {
  const [startText, endText] = value.split('/');
  const properties = {
    dtstart: [{parameters, value: startText}],
    [parseDateText(endText) ? 'dtend' : 'duration']: [{parameters, value: endText}],
  };
  const {allDay, start, end} = readSpan({properties}, context);
  return {allDay, start, end};
}

export function assertExceptionCount(exceptionCount) {
  if (exceptionCount > MAX_SERIES_EXCEPTIONS) {
    throw createReasonError('too-many-exceptions');
  }
}

/** Returns the `{rrule, rdates, exceptions}` of `component`, whose first occurrence is `span`. */
export function readRepeatFields(component, span, context) {
  const series = {...span, rrule: readRrule(component, span)};
  const rdateProperties = listProperties(component, 'rdate');
  const exdateProperties = listProperties(component, 'exdate');
  assertExceptionCount(Math.max(rdateProperties.length, exdateProperties.length));

  const rdates = new Set();
  const exceptions = {};
  for (const property of rdateProperties) {
    const [value, periodEndText] = property.value.split('/');
    const start = readOriginalStart({...property, value}, series, context);
    rdates.add(start);
    if (periodEndText) {
      exceptions[start] = readPeriod(property, context);
    }
  }
  for (const property of exdateProperties) {
    exceptions[readOriginalStart(property, series, context)] = {cancelled: true};
  }
  return {rrule: series.rrule, rdates: [...rdates].sort(), exceptions};
}

/** Returns the fields in which `override` differs from the occurrence of `series` at `originalStart`. */
export function readException(override, {series, originalStart}, context) {
  if (hasKeyword(override, 'status', 'CANCELLED')) {
    return {cancelled: true};
  }
  const originalSpan = {allDay: series.allDay, ...getOccurrenceBounds(series, originalStart)};
  const {allDay, start, end} = getProperty(override, 'dtstart')
    ? readSpan(override, context, series)
    : originalSpan;
  const content = readContent(override, {...context, allDay, defaultTitle: series.title});
  const hasOwnSpan =
    start !== originalStart || end !== originalSpan.end || !isSeriesStart(series, originalStart);
  return {...pickChangedFields(series, content), ...(hasOwnSpan && {allDay, start, end})};
}
