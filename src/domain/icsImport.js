import {MAX_IMPORT_BYTES, MAX_IMPORT_EVENTS} from '../../functions/shared/limits.js';
import {createReasonError} from '../utils/errors.js';
import {runSteps} from '../utils/steps.js';
import {hasKeyword, parseComponent, splitComponents} from './ics/components.js';
import {buildSkippedEntry, convertEntry} from './ics/convertEntry.js';
import {groupEntries, readUid} from './ics/entries.js';
import {createZoneResolver} from './ics/zoneResolver.js';

/** The part of the progress that parsing takes. Converting takes the rest. */
const PARSING_FRACTION = 0.5;

/** Some programs fold a line after 75 bytes, even before a UTF-8 continuation byte (RFC 5545, section 3.1). */
const FOLD_IN_CHARACTER_PATTERN = /\r?\n[ \t](?=[\x80-\xBF])/g;

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw createReasonError('ics-too-large', {megabytes: MAX_IMPORT_BYTES / 1024 ** 2});
  }
}

/** Returns the text of `byteString`, which has one character per byte of the file. */
export function decodeIcsFile(byteString) {
  try {
    // Hermes has no TextDecoder, and a UTF-8 decoder in JavaScript blocks it for seconds on a large file.
    return decodeURIComponent(escape(byteString.replace(FOLD_IN_CHARACTER_PATTERN, '')));
  } catch (cause) {
    throw createReasonError('ics-not-text', {cause});
  }
}

/** Returns the unparsed components of `text`, so that a file is refused before any of them is parsed. */
function* splitFileInSteps(text) {
  assertImportSize(text.length);
  const sections = [];
  let eventCount = 0;
  let header = null;
  for (const section of splitComponents(text)) {
    if (section.name === 'vcalendar') {
      header = section;
    }
    if (section.name || section.isTruncated) {
      sections.push(section);
    } else if (header) {
      // A property of the calendar, such as X-WR-TIMEZONE, can follow a component.
      header.body += section.body;
    }
    eventCount += section.name === 'vevent' ? 1 : 0;
    if (eventCount > MAX_IMPORT_EVENTS) {
      throw createReasonError('ics-too-many-events', {limit: MAX_IMPORT_EVENTS});
    }
    yield 0;
  }
  if (sections[0]?.name !== 'vcalendar') {
    throw createReasonError('ics-not-calendar');
  }
  return sections;
}

/** Returns the VEVENTs by UID, each with the `calendar` that holds it, and the other entries as skipped ones. */
function* parseSectionsInSteps(sections, timeZone) {
  const componentsByUid = new Map();
  const skippedEntries = [];
  let calendar;
  for (const [index, section] of sections.entries()) {
    const component = parseComponent(section);
    if (section.isTruncated) {
      skippedEntries.push(buildSkippedEntry(component, 'truncated'));
    } else if (section.name === 'vcalendar') {
      calendar = {
        zones: createZoneResolver(component, timeZone),
        isCancellation: hasKeyword(component, 'method', 'CANCEL'),
      };
    } else if (section.name === 'vtimezone') {
      calendar.zones.addDefinition(component);
    } else if (section.name === 'vevent') {
      const uid = readUid(component);
      const components = componentsByUid.get(uid) ?? [];
      components.push({...component, calendar});
      componentsByUid.set(uid, components);
    } else {
      skippedEntries.push(buildSkippedEntry(component, 'not-event'));
    }
    yield (PARSING_FRACTION * index) / sections.length;
  }
  return {componentsByUid, skippedEntries};
}

/** The steps of `parseIcsCalendar`, for `runStepsAsync`. */
export function* parseIcsCalendarInSteps(text, {timeZone, defaultTitle = 'Untitled event'}) {
  const sections = yield* splitFileInSteps(text);
  const {componentsByUid, skippedEntries} = yield* parseSectionsInSteps(sections, timeZone);
  const events = [];
  for (const [index, uid] of [...componentsByUid.keys()].entries()) {
    const {entries, supersededComponents} = groupEntries(uid, componentsByUid.get(uid));
    for (const component of supersededComponents) {
      skippedEntries.push(buildSkippedEntry(component, 'superseded'));
    }
    for (const entry of entries) {
      const result = convertEntry(entry, {defaultTitle});
      events.push(...result.events);
      skippedEntries.push(...result.skippedEntries);
      yield PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / componentsByUid.size;
    }
  }
  return {events, skippedEntries};
}

/**
 * Returns the `{events, skippedEntries}` of an iCalendar file. `options.timeZone` is the device's zone.
 *
 * An event has its stored fields apart from owner and sharing, plus `isConfidential` and `adjustments`, the ways in
 * which it differs from the file. A skipped entry is `{title, date, reason}`. Throws an error with `details.reason` if
 * `text` has no VCALENDAR, or exceeds `MAX_IMPORT_BYTES` or `MAX_IMPORT_EVENTS`.
 */
export function parseIcsCalendar(text, options) {
  return runSteps(parseIcsCalendarInSteps(text, options));
}
