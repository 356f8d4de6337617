import {buildEventText} from '../../../dev/factories/calendarFiles.js';
import {listOccurrences, listStarts} from '../calendar/fixtures.js';
import {parseCalendar, parseEvent} from './fixtures.js';

/** Mondays at 18:00 in Berlin, on 4, 11 and 18 January. */
function buildSeriesText(...lines) {
  return buildEventText(
    'UID:a',
    'SUMMARY:Yoga',
    'DTSTART;TZID=Europe/Berlin:20270104T180000',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270118T170000Z',
    lines,
  );
}

function buildOverrideText(...lines) {
  return buildEventText('UID:a', 'RECURRENCE-ID:20270111T170000Z', lines);
}

/** Returns each occurrence's day of January and UTC hour. */
function listDayHours({events}) {
  return listStarts(events).map(start => start.slice(8, 13));
}

test.each([
  'EXDATE;TZID=Europe/Berlin:20270111T180000',
  'EXDATE:20270111T170000Z',
  'EXDATE:20270111T180000',
  'EXDATE;VALUE=DATE:20270111',
])('cancels the occurrence of %s', line => {
  expect(listDayHours(parseCalendar(buildSeriesText(line)))).toEqual(['04T17', '18T17']);
});

test('adds an RDATE period with its own end', () => {
  const {events} = parseCalendar(buildSeriesText('RDATE;VALUE=PERIOD:20270120T080000Z/PT3H'));

  expect(listOccurrences(events).at(-1)).toMatchObject({
    start: '2027-01-20T08:00:00.000Z',
    end: '2027-01-20T11:00:00.000Z',
  });
});

test('moves an occurrence whose override comes first and repeats the rule', () => {
  const override = buildOverrideText('DTSTART:20270112T090000Z', 'RRULE:FREQ=WEEKLY');

  expect(listDayHours(parseCalendar(override, buildSeriesText()))).toEqual([
    '04T17',
    '12T09',
    '18T17',
  ]);
});

test('cancels an occurrence whose override is cancelled', () => {
  expect(
    listDayHours(parseCalendar(buildSeriesText(), buildOverrideText('STATUS:CANCELLED'))),
  ).toEqual(['04T17', '18T17']);
});

test('stores only the fields that an override changes', () => {
  const {events} = parseCalendar(
    buildSeriesText(),
    buildOverrideText('DTSTART:20270111T170000Z', 'SUMMARY:Pilates'),
  );

  expect(events[0].exceptions).toEqual({'2027-01-11T17:00:00.000Z': {title: 'Pilates'}});
});

test('matches a RECURRENCE-ID at midnight to the occurrence of that day', () => {
  const override = buildEventText(
    'UID:a',
    'RECURRENCE-ID;TZID=Europe/Berlin:20270111T000000',
    'DTSTART:20270112T090000Z',
  );

  expect(listDayHours(parseCalendar(buildSeriesText(), override))).toEqual([
    '04T17',
    '12T09',
    '18T17',
  ]);
});

test('moves an all-day occurrence whose RECURRENCE-ID has a time', () => {
  const {events} = parseCalendar(
    buildEventText('UID:a', 'DTSTART;VALUE=DATE:20270104', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    buildEventText(
      'UID:a',
      'RECURRENCE-ID;TZID=Tokyo Standard Time:20270111T000000',
      'DTSTART;VALUE=DATE:20270113',
    ),
  );

  expect(listStarts(events)).toEqual(['2027-01-04', '2027-01-13']);
});

test("keeps the last day of Outlook's all-day series on a device west of its zone", () => {
  const event = parseEvent(
    'DTSTART;VALUE=DATE:20270104',
    'RRULE:FREQ=WEEKLY;UNTIL=20270110T230000Z',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  );

  expect(listStarts(event)).toEqual(['2027-01-04', '2027-01-11']);
});

test('drops the COUNT of a rule that never matches', () => {
  const rrule = 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30';

  expect(parseEvent('DTSTART:20270104', `RRULE:${rrule};COUNT=5`).rrule).toBe(rrule);
});

test('imports an override without its series as a single event', () => {
  const override = buildOverrideText('DTSTART:20270112T090000Z', 'RRULE:FREQ=WEEKLY');

  expect(listDayHours(parseCalendar(override))).toEqual(['12T09']);
});

test.each([
  ['moves', 'DTSTART:20270112T090000Z', ['04T17', '12T09', '19T09']],
  ['cancels', 'STATUS:CANCELLED', ['04T17']],
])('%s the later occurrences with RANGE=THISANDFUTURE', (_, line, expectedDayHours) => {
  const override = buildEventText(
    'UID:a',
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270111T170000Z',
    line,
  );

  expect(listDayHours(parseCalendar(buildSeriesText(), override))).toEqual(expectedDayHours);
});

test('takes the version with the highest SEQUENCE', () => {
  const result = parseCalendar(
    buildEventText('UID:a', 'SEQUENCE:2', 'DTSTART:20270105T090000Z'),
    buildSeriesText('SEQUENCE:1'),
  );

  expect(listDayHours(result)).toEqual(['05T09']);
  expect(result.skippedEntries).toMatchObject([{title: 'Yoga', reason: 'superseded'}]);
});

test.each([
  ['one UID', ['UID:a']],
  ['no UID', []],
])('gives different events with %s distinct UIDs that do not depend on their order', (_, lines) => {
  const texts = ['20270104', '20270105'].map(date => buildEventText(lines, `DTSTART:${date}`));
  const collectUids = eventTexts =>
    new Set(parseCalendar(eventTexts).events.map(({importUid}) => importUid));

  expect(collectUids(texts).size).toBe(2);
  expect(collectUids(texts.toReversed())).toEqual(collectUids(texts));
});
