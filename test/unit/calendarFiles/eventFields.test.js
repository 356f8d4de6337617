import {buildComponentText, buildEventText} from '../../../dev/factories/calendarFiles.js';
import {parseCalendar, parseEvent} from './fixtures.js';

const START_LINE = 'DTSTART;VALUE=DATE:20270310';

describe('time zones', () => {
  function buildZoneText(daylightRule) {
    return buildComponentText(
      'VTIMEZONE',
      'TZID:Customized Time Zone',
      buildComponentText(
        'STANDARD',
        'DTSTART:16010101T030000',
        'TZOFFSETFROM:+0200',
        'TZOFFSETTO:+0100',
        'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
      ),
      buildComponentText(
        'DAYLIGHT',
        'DTSTART:16010101T020000',
        'TZOFFSETFROM:+0100',
        'TZOFFSETTO:+0200',
        `RRULE:${daylightRule}`,
      ),
    );
  }
  const customZoneEvent = buildEventText('DTSTART;TZID=Customized Time Zone:20270701T090000');

  test.each([
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ['W. Europe Standard Time', 'Europe/Berlin'],
    ['/mozilla.org/20070129_1/Europe/Lisbon', 'Europe/Lisbon'],
    ['"(UTC-08:00) Pacific Time (US & Canada)"', 'America/Los_Angeles'],
    ['(GMT+10:00) Canberra, Melbourne, Sydney', 'Australia/Sydney'],
  ])('resolves the TZID %s without a VTIMEZONE', (tzid, timeZone) => {
    expect(parseEvent(`DTSTART;TZID=${tzid}:20270310T090000`, 'DURATION:PT1H')).toMatchObject({
      timeZone,
      adjustments: [],
    });
  });

  test('resolves a custom TZID by a VTIMEZONE that follows the event', () => {
    const {events} = parseCalendar(
      customZoneEvent,
      buildZoneText('FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3'),
    );

    expect(events).toMatchObject([{start: '2027-07-01T07:00:00.000Z', timeZone: 'Europe/Berlin'}]);
  });

  test('terminates for a VTIMEZONE whose rule never matches', () => {
    const {events} = parseCalendar(
      buildZoneText('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
      customZoneEvent,
    );

    expect(events).toHaveLength(1);
  });

  test.each(['Middle Earth', 'BST'])(
    "reports that it reads the TZID %s in the device's zone",
    tzid => {
      expect(parseEvent(`DTSTART;TZID=${tzid}:20270310T090000`, 'DURATION:PT1H')).toMatchObject({
        start: '2027-03-10T14:00:00.000Z',
        adjustments: ['unknown-time-zone'],
      });
    },
  );

  test("reads a floating time in the device's zone", () => {
    expect(parseEvent('DTSTART:20270310T090000').start).toBe('2027-03-10T14:00:00.000Z');
  });
});

describe('ends', () => {
  test.each([
    ['an all-day event without an end', [START_LINE], '2027-03-11'],
    ['an all-day event that ends on its start', [START_LINE, 'DTEND:20270310'], '2027-03-11'],
    [
      'an all-day event that ends at 23:59',
      ['DTSTART:20270310T000000', 'DTEND:20270312T235900', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
      '2027-03-13',
    ],
    ['a duration in weeks', [START_LINE, 'DURATION:P1W'], '2027-03-17'],
    [
      'a day across a clock change',
      ['DTSTART:20270313T090000', 'DURATION:P1D'],
      '2027-03-14T13:00:00.000Z',
    ],
    [
      '24 hours across a clock change',
      ['DTSTART:20270313T090000', 'DURATION:PT24H'],
      '2027-03-14T14:00:00.000Z',
    ],
    [
      'an end in another zone',
      ['DTSTART:20270310T090000', 'DTEND;TZID=Europe/London:20270310T210000'],
      '2027-03-10T21:00:00.000Z',
    ],
    ['a timed event without an end', ['DTSTART:20270310T090000Z'], '2027-03-10T09:30:00.000Z'],
    [
      'a deadline at 23:59',
      ['DTSTART:20270310T235900', 'DTEND:20270310T235900'],
      '2027-03-11T05:00:00.000Z',
    ],
  ])('computes the end of %s', (_, lines, expectedEnd) => {
    expect(parseEvent(lines).end).toBe(expectedEnd);
  });

  test("reads Outlook's midnight-to-midnight event as all-day", () => {
    const event = parseEvent(
      'DTSTART;TZID=Asia/Tokyo:20270310T000000',
      'DTEND;TZID=Asia/Tokyo:20270312T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    );

    expect(event).toMatchObject({allDay: true, start: '2027-03-10', end: '2027-03-12'});
  });
});

test.each([
  ['PUBLIC', false],
  ['PRIVATE', true],
  ['CONFIDENTIAL', true],
  ['X-PERSONAL', true],
])('with CLASS:%s, isConfidential is %s', (className, isConfidential) => {
  expect(parseEvent(START_LINE, `CLASS:${className}`).isConfidential).toBe(isConfidential);
});

describe('text', () => {
  test('names an event without a title', () => {
    expect(parseEvent(START_LINE, 'SUMMARY: ').title).toBe('Untitled event');
  });

  test('truncates a long title between characters, and keeps all of it in the note', () => {
    const title = '🎂'.repeat(50);

    expect(parseEvent(START_LINE, `SUMMARY:${title}`, 'DESCRIPTION:Bring candles')).toMatchObject({
      title: `${'🎂'.repeat(39)}…`,
      note: `${title}\n\nBring candles`,
      adjustments: ['long-title'],
    });
  });

  test('reports a note that it truncates', () => {
    expect(parseEvent(START_LINE, `DESCRIPTION:${'a'.repeat(10_001)}`)).toMatchObject({
      note: `${'a'.repeat(9_999)}…`,
      adjustments: ['long-note'],
    });
  });

  test('adds the URL to the note', () => {
    expect(parseEvent(START_LINE, 'URL:https://example.com/call').note).toBe(
      'https://example.com/call',
    );
  });
});
