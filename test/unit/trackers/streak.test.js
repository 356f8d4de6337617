import {
  computeBestStreak,
  computeCompletionRate,
  computeStreak,
} from '../../../src/domain/streak.js';
import {listRecentDays, sumEntriesByDate} from '../../../src/domain/trackerTotals.js';

const SUNDAY = 0;
const MONDAY = 1;

/** `values` maps a day of January 2027 to its value or values. Today is Wednesday the 13th. */
function buildHistory({values, period = 'day', target = null, weekStartsOn = MONDAY}) {
  const entries = Object.entries(values).flatMap(([day, dayValues]) =>
    [dayValues].flat().map(value => ({date: `2027-01-${day.padStart(2, '0')}`, value})),
  );
  return {
    tracker: {period, target},
    totalsByDate: sumEntriesByDate(entries),
    today: '2027-01-13',
    weekStartsOn,
  };
}

describe('computeStreak', () => {
  test.each([
    ['is 0 without entries', {values: {}}, 0],
    ['includes a met current period', {values: {12: 1, 13: 1}}, 2],
    [
      'ends with the previous period while the current one is unmet',
      {target: 2, values: {11: 2, 12: 2, 13: 1}},
      2,
    ],
    ['is 0 when the previous period was missed too', {values: {10: 1, 11: 1}}, 0],
    ['stops at a period below the target', {target: 2, values: {11: 2, 12: 1, 13: 2}}, 1],
    ['counts an entry of 0 without a target', {values: {13: 0}}, 1],
    [
      'counts Sunday with the following days in a week that starts on Sunday',
      {period: 'week', target: 3, values: {10: 1, 11: 1, 13: 1}, weekStartsOn: SUNDAY},
      1,
    ],
    [
      'counts Sunday with the preceding days in a week that starts on Monday',
      {period: 'week', target: 3, values: {10: 1, 11: 1, 13: 1}, weekStartsOn: MONDAY},
      0,
    ],
    [
      'meets a weekly target of 10 with 4, 3 and 3',
      {period: 'week', target: 10, values: {11: 4, 12: 3, 13: 3}},
      1,
    ],
    ['meets a target of 0.8 with 0.1 and 0.7', {target: 0.8, values: {13: [0.1, 0.7]}}, 1],
    ['subtracts negative values', {target: 5, values: {13: [6, -2]}}, 0],
    ['needs an entry to meet a target of 0', {target: 0, values: {13: 0}}, 1],
  ])('%s', (_title, options, expectedStreak) => {
    expect(computeStreak(buildHistory(options))).toBe(expectedStreak);
  });
});

describe('computeBestStreak', () => {
  test('finds a streak that has ended', () => {
    expect(computeBestStreak(buildHistory({values: {2: 1, 3: 1, 4: 1, 13: 1}}))).toBe(3);
  });

  test('ignores periods after today', () => {
    expect(computeBestStreak(buildHistory({values: {13: 1, 14: 1}}))).toBe(1);
  });
});

describe('computeCompletionRate', () => {
  test.each([
    ['is 0 without entries', {values: {}}, 0],
    ['starts at the first entry', {values: {10: 1, 11: 1, 13: 1}}, 0.75],
    ['leaves out an unmet current period', {values: {11: 1, 12: 1}}, 1],
    ['counts weeks for a weekly tracker', {period: 'week', target: 2, values: {5: 1, 12: 2}}, 0.5],
  ])('%s', (_title, options, expectedRate) => {
    expect(computeCompletionRate(buildHistory(options))).toBe(expectedRate);
  });

  test('covers at most 30 days', () => {
    const history = buildHistory({values: {11: 1, 12: 1, 13: 1}});
    const totalsByDate = new Map([['2026-06-01', 1], ...history.totalsByDate]);

    expect(computeCompletionRate({...history, totalsByDate})).toBe(0.1);
  });
});

describe('listRecentDays', () => {
  test('compares each day with a daily target', () => {
    const days = listRecentDays(buildHistory({target: 8, values: {11: [4, 4], 13: 5}}), 3);

    expect(days.map(day => day.status)).toEqual(['complete', 'empty', 'partial']);
  });

  test('restarts the running total each week', () => {
    const history = buildHistory({period: 'week', target: 9, values: {5: 2, 10: 1, 12: 4, 13: 1}});

    expect(listRecentDays(history, 4).map(day => day.runningTotal)).toEqual([3, null, 4, 5]);
  });
});
