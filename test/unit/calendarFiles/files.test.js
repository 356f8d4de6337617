import fc from 'fast-check';
import {
  buildCalendarText,
  buildComponentText,
  buildEventText,
  buildHistoryText,
} from '../../../dev/factories/calendarFiles.js';
import {MAX_IMPORT_BYTES, MAX_IMPORT_EVENTS} from '../../../functions/shared/limits.js';
import {parseIcsCalendar} from '../../../src/domain/icsImport.js';
import {startClockAt} from '../../helpers/systemTime.js';
import {parseCalendar, parseEvent} from './fixtures.js';

const START_LINE = 'DTSTART:20270310T090000Z';
const DENTIST = buildEventText('UID:a', 'SUMMARY:Den\r\n tist', START_LINE);

const parseText = text => parseIcsCalendar(text, {timeZone: 'UTC'});

test.each([
  ['a byte-order mark', text => `\uFEFF${text}`],
  ['LF line ends', text => text.replaceAll('\r\n', '\n')],
  ['CR line ends', text => text.replaceAll('\r\n', '\r')],
  ['blank lines', text => `\n${text.replaceAll('\r\n', '\r\n\r\n')}`],
  ['lower-case names', text => text.replace(/^[A-Z]+/gm, name => name.toLowerCase())],
  ['no final line end', text => text.trimEnd()],
])('reads a file with %s', (_, transformText) => {
  const result = parseText(transformText(buildCalendarText(DENTIST)));

  expect(result).toMatchObject({
    events: [{title: 'Dentist', start: '2027-03-10T09:00:00.000Z'}],
    skippedEntries: [],
  });
});

test.each([
  ['ics-not-calendar', 'Subject,Start Date\nDentist,10/03/2027'],
  ['ics-too-large', buildCalendarText(`X-PADDING:${'x'.repeat(MAX_IMPORT_BYTES)}`)],
  ['ics-too-many-events', buildCalendarText(Array(MAX_IMPORT_EVENTS + 1).fill(DENTIST))],
])('refuses a file with %s', (reason, text) => {
  expect(() => parseText(text)).toThrow(reason);
});

test('reads every calendar of a file in its own default zone', () => {
  const texts = ['Asia/Tokyo', 'Europe/Berlin'].map(timeZone =>
    buildCalendarText(
      `X-WR-TIMEZONE:${timeZone}`,
      buildEventText(`UID:${timeZone}`, 'DTSTART:20270310T090000'),
    ),
  );

  expect(parseText(texts.join('')).events).toMatchObject([
    {start: '2027-03-10T00:00:00.000Z'},
    {start: '2027-03-10T08:00:00.000Z'},
  ]);
});

test('reads an X-WR-TIMEZONE that follows a VTIMEZONE', () => {
  const {events} = parseCalendar(
    buildComponentText('VTIMEZONE', 'TZID:Asia/Tokyo'),
    'X-WR-TIMEZONE:Asia/Tokyo',
    buildEventText('DTSTART:20270310T090000'),
  );

  expect(events).toMatchObject([{start: '2027-03-10T00:00:00.000Z'}]);
});

test('keeps the complete events of a truncated file, and reports the truncation', () => {
  const result = parseText(`BEGIN:VCALENDAR\r\n${DENTIST}\r\nBEGIN:VEVENT\r\nSUMMARY:Yo`);

  expect(result).toMatchObject({
    events: [{title: 'Dentist'}],
    skippedEntries: [{title: 'Yo', reason: 'truncated'}],
  });
});

test.each([
  ['not-event', 'VTODO', [START_LINE]],
  ['missing-start', 'VEVENT', []],
  ['invalid-date', 'VEVENT', ['DTSTART:20270230T090000Z']],
  ['malformed', 'VEVENT', ['DTSTART;TZID="Europe/Berlin:20270310T090000']],
  ['cancelled', 'VEVENT', [START_LINE, 'STATUS:CANCELLED']],
  ['unsupported-rule', 'VEVENT', [START_LINE, 'RRULE:FREQ=SECONDLY']],
  ['unsupported-rule', 'VEVENT', [START_LINE, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY']],
  ['too-many-exceptions', 'VEVENT', [START_LINE, ...Array(1001).fill('RDATE:20270311T090000Z')]],
])('lists an entry as skipped with %s, and reads the next one', (reason, name, lines) => {
  const result = parseCalendar(buildComponentText(name, 'SUMMARY:Other', lines), DENTIST);

  expect(result).toMatchObject({
    events: [{title: 'Dentist'}],
    skippedEntries: [{title: 'Other', reason}],
  });
});

test('keeps the lines of a description that were not folded', () => {
  const event = parseEvent(
    'DESCRIPTION:Agenda',
    'Note: be early',
    'https://example.com',
    START_LINE,
  );

  expect(event.note).toBe('Agenda\nNote: be early\nhttps://example.com');
});

test("does not take an alarm's description as the note", () => {
  expect(
    parseEvent(buildComponentText('VALARM', 'DESCRIPTION:Reminder'), START_LINE).note,
  ).toBeNull();
});

test('returns only storable events, wherever a file is damaged', () => {
  startClockAt('2027-01-10T12:00:00.000Z');
  const text = buildHistoryText(2);
  const damageIndex = fc.integer({min: 'BEGIN:VCALENDAR\r\n'.length, max: text.length});
  fc.assert(
    fc.property(
      damageIndex,
      fc.nat(12),
      fc.stringMatching(/^[0-9:;=",/\nTZ-]{0,3}$/),
      (index, length, insertion) => {
        const {events} = parseText(text.slice(0, index) + insertion + text.slice(index + length));

        expect(events.filter(({title, start, end}) => !title || end <= start)).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
