import {buildCalendarText, buildEventText} from '../../../dev/factories/calendarFiles.js';
import {parseIcsCalendar} from '../../../src/domain/icsImport.js';

/** Parses a calendar of `lines` on a phone in New York. */
export function parseCalendar(...lines) {
  return parseIcsCalendar(buildCalendarText(...lines), {timeZone: 'America/New_York'});
}

export function parseEvent(...lines) {
  return parseCalendar(buildEventText(...lines)).events[0];
}
