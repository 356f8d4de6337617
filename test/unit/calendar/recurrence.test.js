import fc from 'fast-check';
import ICAL from 'ical.js';
import range from 'lodash/range.js';
import {addDays, getWeekday, listDates} from '../../../functions/shared/dates.js';
import {fromWallClock} from '../../../functions/shared/timeZones.js';
import {buildRrule, REPEAT_FREQUENCIES} from '../../../src/domain/repeatSettings.js';
import {computeLastEnd} from '../../../src/domain/series.js';
import {createTimedSpan} from '../../../src/domain/timeSpans.js';
import {buildSeries, listOccurrences, listStarts} from './fixtures.js';

describe('time zones', () => {
  test.each(['Asia/Tokyo', 'America/New_York', 'Pacific/Kiritimati'])(
    'an all-day event from Tokyo is on its own date only in %s',
    timeZone => {
      const event = buildSeries('2027-03-10', null, {timeZone: 'Asia/Tokyo'});

      const dates = listDates('2027-03-08', 5).filter(
        date =>
          listStarts(event, {rangeStart: date, rangeEnd: addDays(date, 1), timeZone}).length > 0,
      );

      expect(dates).toEqual(['2027-03-10']);
    },
  );

  test.each(['America/Los_Angeles', 'Europe/Berlin'])(
    'a Los Angeles series keeps 09:00 across daylight saving, viewed in %s',
    timeZone => {
      const event = buildSeries('2027-03-08T17:00:00.000Z', 'FREQ=WEEKLY;COUNT=2', {
        timeZone: 'America/Los_Angeles',
      });

      expect(listStarts(event, {timeZone})).toEqual([
        '2027-03-08T17:00:00.000Z',
        '2027-03-15T16:00:00.000Z',
      ]);
    },
  );

  test('weekdays are those of the event’s zone', () => {
    const event = buildSeries('2027-01-03T22:00:00.000Z', 'FREQ=WEEKLY;BYDAY=MO;COUNT=2', {
      timeZone: 'Asia/Tokyo',
    });

    expect(listStarts(event).at(-1)).toBe('2027-01-10T22:00:00.000Z');
  });

  test.each([
    ['2027-01-02T02:00:00.000Z', 1],
    ['2027-01-02T00:00:00.000Z', 0],
  ])('a weekly event from 22:00 to %s has %i occurrences on the next weekday', (end, count) => {
    const event = buildSeries('2027-01-01T22:00:00.000Z', 'FREQ=WEEKLY', {end});

    expect(listStarts(event, {rangeStart: '2027-01-09', rangeEnd: '2027-01-10'})).toHaveLength(
      count,
    );
  });

  test.each([
    ['20270103', 3],
    ['20270104T020000Z', 3],
    ['20270104T015959Z', 2],
    ['20270103T210000', 3],
    ['20270103T205900', 2],
  ])('UNTIL=%s leaves %i occurrences at 21:00 in New York', (until, count) => {
    const event = buildSeries('2027-01-02T02:00:00.000Z', `FREQ=DAILY;UNTIL=${until}`, {
      timeZone: 'America/New_York',
    });

    expect(listStarts(event)).toHaveLength(count);
  });

  test.each([
    ['Europe/Berlin', '20270102T230000Z'],
    ['America/New_York', '20270103T000000Z'],
  ])('an all-day series in %s with UNTIL=%s ends on 3 January', (timeZone, until) => {
    expect(
      listStarts(buildSeries('2027-01-01', `FREQ=DAILY;UNTIL=${until}`, {timeZone})).at(-1),
    ).toBe('2027-01-03');
  });
});

describe('rules', () => {
  test.each([
    ['FREQ=MONTHLY', '2027-01-31 2027-03-31 2027-05-31'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31 2027-02-28 2027-03-31'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '2027-01-30 2027-02-28 2027-03-30'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29 2027-02-26 2027-03-31'],
    ['FREQ=MONTHLY;BYDAY=5FR', '2027-01-29 2027-04-30 2027-07-30'],
    ['FREQ=MONTHLY;INTERVAL=24;BYMONTH=3', '2027-03-05 2029-03-05 2031-03-05'],
    ['FREQ=YEARLY', '2028-02-29 2032-02-29 2036-02-29'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=TH;BYSETPOS=4', '2027-11-25 2028-11-23 2029-11-22'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO', '2027-01-05 2027-01-10 2027-01-19'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '2027-01-05 2027-01-17 2027-01-19'],
    ['FREQ=DAILY;BYDAY=MO,FR', '2027-01-01 2027-01-04 2027-01-08'],
  ])('%s gives %s', (rrule, datesText) => {
    const expected = datesText.split(' ');

    expect(
      listStarts(buildSeries(expected[0], `${rrule};COUNT=3`), {rangeEnd: '2040-01-01'}),
    ).toEqual(expected);
  });

  test('a start that does not match the rule counts as the first occurrence', () => {
    expect(listStarts(buildSeries('2027-01-01', 'FREQ=WEEKLY;BYDAY=MO;COUNT=2'))).toEqual([
      '2027-01-01',
      '2027-01-04',
    ]);
  });

  test('expansion equals plain iteration from DTSTART', () => {
    const series = fc.record({
      dayOffset: fc.nat(1500),
      freq: fc.constantFrom(...REPEAT_FREQUENCIES),
      interval: fc.integer({min: 1, max: 5}),
      count: fc.option(fc.integer({min: 1, max: 150})),
      weekdays: fc.subarray(range(7)),
      weekStartsOn: fc.constantFrom(0, 1, 6),
      monthlyMode: fc.constantFrom('date', 'weekday'),
      timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Australia/Lord_Howe'),
    });

    const property = fc.property(
      series,
      fc.integer({min: -40, max: 900}),
      ({dayOffset, timeZone, ...settings}, rangeOffset) => {
        const date = addDays('2024-03-01', dayOffset);
        // The iterator turns a yearly 29 February into 1 March.
        fc.pre(!date.endsWith('02-29'));
        const time = '18:30';
        const span = createTimedSpan({date, time, durationMinutes: 60, timeZone});
        const rrule = buildRrule(
          {...settings, weekdays: [getWeekday(date), ...settings.weekdays]},
          span,
        );
        const rangeStart = addDays(date, rangeOffset);
        const rangeEnd = addDays(rangeStart, 90);

        const iterator = ICAL.Recur.fromString(rrule).iterator(ICAL.Time.fromDateString(date));
        const dates = [];
        for (
          let next = iterator.next();
          next && next.toString() < rangeEnd;
          next = iterator.next()
        ) {
          dates.push(next.toString());
        }
        const expected = dates
          .filter(day => day >= rangeStart)
          .map(day => fromWallClock({date: day, time}, timeZone));

        expect(listStarts({...span, rrule}, {rangeStart, rangeEnd, timeZone})).toEqual(expected);
      },
    );
    fc.assert(property, {seed: 20270108, numRuns: 300});
  });
});

describe('exceptions', () => {
  const buildWeekly = fields => buildSeries('2027-01-04', 'FREQ=WEEKLY;COUNT=3', fields);
  const movedEvent = buildWeekly({
    exceptions: {'2027-01-11': {start: '2027-06-01', end: '2027-06-02'}},
  });

  test('a cancelled occurrence is left out', () => {
    expect(listStarts(buildWeekly({exceptions: {'2027-01-11': {cancelled: true}}}))).toEqual([
      '2027-01-04',
      '2027-01-18',
    ]);
  });

  test('a key with seconds matches its occurrence', () => {
    const event = buildSeries('2027-01-04T09:00:30.000Z', 'FREQ=DAILY;COUNT=2', {
      exceptions: {'2027-01-05T09:00:30.000Z': {cancelled: true}},
    });

    expect(listStarts(event)).toEqual([event.start]);
  });

  test('an occurrence moved out of the range is left out', () => {
    expect(listStarts(movedEvent, {rangeEnd: '2027-02-01'})).toEqual(['2027-01-04', '2027-01-18']);
  });

  test('an occurrence moved into the range keeps its original start', () => {
    expect(listOccurrences(movedEvent, {rangeStart: '2027-06-01'})).toMatchObject([
      {start: '2027-06-01', originalStart: '2027-01-11'},
    ]);
  });

  test('lastEnd covers a moved occurrence', () => {
    expect(computeLastEnd(movedEvent)).toBe('2027-06-02');
  });

  test('rdates add occurrences without repeating those of the rule', () => {
    expect(listStarts(buildWeekly({rdates: ['2027-01-11', '2027-01-12']}))).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-12',
      '2027-01-18',
    ]);
  });

  test('an exception cannot replace the owner or put a non-text value in the title', () => {
    const event = buildWeekly({
      ownerId: 'tom',
      exceptions: {'2027-01-04': {ownerId: 'maya', title: {}}},
    });

    expect(listOccurrences(event)[0]).toMatchObject({ownerId: 'tom', title: 'Yoga'});
  });
});

describe('malformed events', () => {
  test.each([
    'every tuesday',
    'FREQ=SECONDLY',
    'FREQ=DAILY;BYDAY',
    'FREQ=DAILY;UNTIL=soon',
    'FREQ=DAILY;INTERVAL=999999999999',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=40;COUNT=5',
    'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
    'FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO',
  ])('the rule "%s" leaves only the first occurrence', rrule => {
    expect(listStarts(buildSeries('2027-02-01', rrule))).toEqual(['2027-02-01']);
  });

  test('an event on an impossible date is left out', () => {
    expect(listStarts({allDay: true, start: '2027-02-30', end: '2027-13-01'})).toEqual([]);
  });

  test('arbitrary repeat fields never hide the first occurrence', () => {
    const exception = fc.oneof(
      fc.jsonValue(),
      fc.dictionary(
        fc.constantFrom('start', 'end', 'allDay', 'title'),
        fc.oneof(fc.jsonValue(), fc.constantFrom('2027-03-01', '9999-12-31T23:59:59.000Z')),
      ),
    );
    const fields = fc.record({
      timeZone: fc.string(),
      rrule: fc.oneof(fc.string(), fc.constant('FREQ=MONTHLY')),
      rdates: fc.array(fc.jsonValue()),
      exceptions: fc.dictionary(
        fc.oneof(fc.string(), fc.constant('2027-03-01T09:00:00.000Z')),
        exception,
      ),
    });
    const start = '2027-02-01T09:00:00.000Z';

    const property = fc.property(fields, values => {
      expect(listStarts(buildSeries(start, null, values))).toContain(start);
    });
    fc.assert(property, {seed: 20270108});
  });
});
