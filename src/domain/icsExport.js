// Properties and components are in jCal form (RFC 7265), which ical.js escapes and folds.
import ICAL from 'ical.js';
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import {toInstant} from '../../functions/shared/dates.js';
import {fromWallClock, toWallClock} from '../../functions/shared/timeZones.js';
import {DESIGN_SET} from './ics/components.js';
import {formatDateText} from './ics/dateValues.js';
import {buildZoneDefinition} from './ics/zoneDefinitions.js';
import {findOccurrence, isBusy} from './recurrence.js';
import {readSeries} from './series.js';

export const ICS_MIME_TYPE = 'text/calendar';

const HEADER_LINES = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Alcove//Alcove//EN'];
const MIN_ZONE_YEAR = 1970;

/** Returns the UID that `event` has in a file. All copies of a plan share one. */
export function getEventUid({id, importUid, sourceRequestId}) {
  return importUid ?? `${sourceRequestId ?? id}@alcove`;
}

/** Only a rule depends on its zone. Other times are written in UTC, which every reader understands. */
function getWrittenZone(event) {
  const {rule, timeZone} = readSeries(event);
  return rule && !event.allDay ? timeZone : 'UTC';
}

function buildZonedProperty(name, instant, timeZone) {
  const {date, time} = toWallClock(instant, timeZone);
  const wallClock = {date, time: time + instant.slice(16, 19)};
  // A wall-clock time cannot name the second pass of a repeated hour.
  if (name !== 'dtstart' && fromWallClock(wallClock, timeZone) !== instant) {
    return null;
  }
  return [name, {tzid: timeZone}, 'date-time', formatDateText(`${date}T${wallClock.time}`)];
}

/** `bound` is a date or an instant. */
function buildDateProperty(name, bound, timeZone) {
  if (!bound.includes('T')) {
    return [name, {}, 'date', formatDateText(bound)];
  }
  const zonedProperty = timeZone === 'UTC' ? null : buildZonedProperty(name, bound, timeZone);
  return zonedProperty ?? [name, {}, 'date-time', formatDateText(bound)];
}

function buildTextProperty(name, text) {
  // ical.js does not escape a carriage return, which would end the line.
  return text && [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function listOccurrenceProperties(occurrence, timeZone) {
  const {title, start, end, place, lat, lng, note} = occurrence;
  return [
    buildTextProperty('summary', title),
    buildDateProperty('dtstart', start, timeZone),
    buildDateProperty('dtend', end, timeZone),
    buildTextProperty('location', place),
    Number.isFinite(lat) && Number.isFinite(lng) && ['geo', {}, 'float', [lat, lng]],
    buildTextProperty('description', note),
    buildTextProperty('transp', isBusy(occurrence) ? 'OPAQUE' : 'TRANSPARENT'),
  ].filter(Boolean);
}

/** Returns the properties of each VEVENT of `event`, without UID and DTSTAMP. Equivalent events give equal results. */
export function listEventProperties(event) {
  const {rule, rdates, exceptions} = readSeries(event);
  const timeZone = getWrittenZone(event);
  const exceptionStarts = Object.keys(exceptions).sort();
  const masterProperties = [
    ...listOccurrenceProperties(event, timeZone),
    ...(rule ? [['rrule', {}, 'recur', event.rrule]] : []),
    ...[...rdates].sort().map(start => buildDateProperty('rdate', start, timeZone)),
    ...exceptionStarts
      .filter(start => exceptions[start].cancelled)
      .map(start => buildDateProperty('exdate', start, timeZone)),
  ];
  const overrideProperties = exceptionStarts
    .map(start => findOccurrence(event, start))
    .filter(Boolean)
    .map(occurrence => [
      buildDateProperty('recurrence-id', occurrence.originalStart, timeZone),
      ...listOccurrenceProperties(occurrence, 'UTC'),
    ]);
  return [masterProperties, ...overrideProperties];
}

function formatComponent(component) {
  return ICAL.stringify.component(component, DESIGN_SET);
}

function getZoneYears(events, nowMs) {
  const currentYear = new Date(nowMs).getUTCFullYear();
  const earliestYear = Number(
    events
      .map(({start}) => start)
      .sort()[0]
      .slice(0, 4),
  );
  return {
    firstYear: clamp(earliestYear - 1, MIN_ZONE_YEAR, currentYear),
    lastYear: currentYear + 1,
  };
}

/** Returns the iCalendar text of `events`. It is a generator of steps, for `runStepsAsync`. */
export function* formatIcsCalendarInSteps(events, {nowMs}) {
  const validEvents = [];
  const eventTexts = [];
  for (const [index, event] of events.entries()) {
    if (readSeries(event)) {
      const identity = [
        buildTextProperty('uid', getEventUid(event)),
        buildDateProperty('dtstamp', toInstant(nowMs), 'UTC'),
      ];
      for (const properties of listEventProperties(event)) {
        eventTexts.push(formatComponent(['vevent', [...identity, ...properties], []]));
      }
      validEvents.push(event);
    }
    yield index / events.length;
  }

  const zoneTexts = [];
  for (const [timeZone, zoneEvents] of Object.entries(groupBy(validEvents, getWrittenZone))) {
    if (timeZone !== 'UTC') {
      zoneTexts.push(
        formatComponent(buildZoneDefinition(timeZone, getZoneYears(zoneEvents, nowMs))),
      );
      yield 1;
    }
  }
  return [...HEADER_LINES, ...zoneTexts, ...eventTexts, 'END:VCALENDAR', ''].join('\r\n');
}
