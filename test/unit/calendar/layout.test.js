import {listDates} from '../../../functions/shared/dates.js';
import {cascadeBlocks, layOutBars, layOutBlocks} from '../../../src/domain/calendarLayout.js';
import {listVisibleDates} from '../../../src/domain/calendarPeriods.js';
import {createTimedSpan, getSpanDates} from '../../../src/domain/timeSpans.js';

const WEEK_DATES = listDates('2027-01-04', 7);

function buildDays(firstDate, lastDate = firstDate) {
  return {firstDate, lastDate};
}

function buildTimed(time, durationMinutes, {date = '2027-01-04', timeZone = 'UTC'} = {}) {
  const span = createTimedSpan({date, time, durationMinutes, timeZone});
  return {...span, ...getSpanDates(span, timeZone)};
}

test('a multi-day entry is one bar, cut at the edge of the week', () => {
  const {bars} = layOutBars([buildDays('2027-01-08', '2027-01-13')], WEEK_DATES, 3);

  expect(bars).toMatchObject([{firstIndex: 4, lastIndex: 6}]);
});

test('a bar reuses a lane that has become free', () => {
  const entries = [
    buildDays('2027-01-04', '2027-01-05'),
    buildDays('2027-01-05'),
    buildDays('2027-01-06'),
  ];

  expect(layOutBars(entries, WEEK_DATES, 3).bars.map(bar => bar.laneIndex)).toEqual([0, 1, 0]);
});

test.each([
  [3, 0],
  [4, 2],
])(
  'of %i entries on a date with three lanes, %i are counted instead of drawn',
  (entryCount, hiddenCount) => {
    const {bars, hiddenCounts} = layOutBars(
      Array(entryCount).fill(buildDays('2027-01-04')),
      WEEK_DATES,
      3,
    );

    expect([bars.length, hiddenCounts[0]]).toEqual([entryCount - hiddenCount, hiddenCount]);
  },
);

test('overlapping blocks share the width, and an adjacent one does not', () => {
  const entries = [buildTimed('09:00', 120), buildTimed('10:00', 60), buildTimed('11:00', 60)];

  expect(layOutBlocks(entries, '2027-01-04', 'UTC')).toMatchObject([
    {laneIndex: 0, laneCount: 2},
    {laneIndex: 1, laneCount: 2},
    {laneIndex: 0, laneCount: 1},
  ]);
});

test('cascaded blocks that start 30 minutes apart keep the full width', () => {
  const entries = ['09:00', '09:30', '10:00'].map(time => buildTimed(time, 120));

  expect(cascadeBlocks(entries, '2027-01-04', 'UTC')).toMatchObject([
    {depth: 0, laneCount: 1},
    {depth: 1, laneCount: 1},
    {depth: 2, laneCount: 1},
  ]);
});

test('the depth of a cascaded block excludes blocks that have ended', () => {
  const entries = [buildTimed('09:00', 480), buildTimed('10:00', 60), buildTimed('11:00', 60)];

  expect(cascadeBlocks(entries, '2027-01-04', 'UTC').map(block => block.depth)).toEqual([0, 1, 1]);
});

test('the text of a cascaded block ends where a later block covers it', () => {
  const entries = [buildTimed('09:00', 480), buildTimed('10:00', 60)];

  expect(cascadeBlocks(entries, '2027-01-04', 'UTC')[0].textEndMinute).toBe(600);
});

test('two cascaded blocks that start together share the width', () => {
  const entries = [buildTimed('09:00', 60), buildTimed('09:15', 60)];

  expect(cascadeBlocks(entries, '2027-01-04', 'UTC')).toMatchObject([
    {entry: entries[0], laneIndex: 0, laneCount: 2},
    {entry: entries[1], laneIndex: 1, laneCount: 2},
  ]);
});

test('of three cascaded blocks that start together, two become a count that spans both', () => {
  const entries = [buildTimed('09:00', 60), buildTimed('09:00', 30), buildTimed('09:15', 105)];

  expect(cascadeBlocks(entries, '2027-01-04', 'UTC')).toMatchObject([
    {entry: entries[0], laneCount: 2},
    {hiddenCount: 2, startMinute: 540, endMinute: 660},
  ]);
});

test('an event from 22:00 to 02:00 has a block on both days', () => {
  const blocks = WEEK_DATES.flatMap(date => layOutBlocks([buildTimed('22:00', 240)], date, 'UTC'));

  expect(blocks).toMatchObject([
    {startMinute: 1320, endMinute: 1440},
    {startMinute: 0, endMinute: 120},
  ]);
});

test('an event that ends at midnight has no block on the next day', () => {
  expect(layOutBlocks([buildTimed('22:00', 120)], '2027-01-05', 'UTC')).toEqual([]);
});

test('a block sits at its wall-clock time on the day that daylight saving starts', () => {
  const day = {date: '2027-03-14', timeZone: 'America/New_York'};

  expect(layOutBlocks([buildTimed('09:00', 60, day)], day.date, day.timeZone)).toMatchObject([
    {startMinute: 540},
  ]);
});

test.each([
  [1, '2026-12-28', 35],
  [0, '2026-12-27', 42],
])(
  'with first weekday %i, January 2027 starts on %s and has %i cells',
  (weekStartsOn, firstDate, cellCount) => {
    expect(listVisibleDates('month', '2027-01-20', weekStartsOn)).toEqual(
      listDates(firstDate, cellCount),
    );
  },
);
