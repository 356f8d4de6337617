// The reference implementation follows the specification word for word, on integer day numbers and hundredths. It
// shares no date or decimal code with the app.
import fc from 'fast-check';
import {computeBestStreak, computeStreak} from '../../../src/domain/streak.js';
import {sumEntriesByDate} from '../../../src/domain/trackerTotals.js';

const RUN_OPTIONS = {seed: 20270113, numRuns: 500};
const MAX_PERIOD_COUNT = 8;
const EPOCH_WEEKDAY = 4;

const HUNDREDTHS_BY_KIND = {
  count: fc.integer({min: 0, max: 4}).map(value => value * 100),
  yesno: fc.constantFrom(0, 100),
  scale: fc.integer({min: 1, max: 5}).map(value => value * 100),
  number: fc.integer({min: -3, max: 12}).map(value => value * 10),
};

const scenarioArbitrary = fc
  .tuple(fc.constantFrom(...Object.keys(HUNDREDTHS_BY_KIND)), fc.constantFrom(1, 7))
  .chain(([kind, periodLength]) =>
    fc.record({
      kind: fc.constant(kind),
      periodLength: fc.constant(periodLength),
      target: fc.option(
        HUNDREDTHS_BY_KIND[kind].filter(value => value > 0).map(value => value * 2),
      ),
      todayNumber: fc.integer({min: 19_000, max: 23_000}),
      weekStartsOn: fc.integer({min: 0, max: 6}),
      entries: fc.array(
        fc.record({
          daysAgo: fc.integer({min: -2, max: MAX_PERIOD_COUNT * periodLength}),
          value: HUNDREDTHS_BY_KIND[kind],
        }),
        {maxLength: 50, size: 'max'},
      ),
    }),
  );

function toHistory({kind, periodLength, target, todayNumber, weekStartsOn, entries}) {
  const toDate = dayNumber => new Date(dayNumber * 86_400_000).toISOString().slice(0, 10);
  return {
    tracker: {kind, period: periodLength === 7 ? 'week' : 'day', target: target && target / 100},
    totalsByDate: sumEntriesByDate(
      entries.map(({daysAgo, value}) => ({
        date: toDate(todayNumber - daysAgo),
        value: value / 100,
      })),
    ),
    today: toDate(todayNumber),
    weekStartsOn,
  };
}

function isPeriodMet({periodLength, target, todayNumber, weekStartsOn, entries}, periodsAgo) {
  const getPeriodIndex = dayNumber =>
    Math.floor((dayNumber + EPOCH_WEEKDAY - weekStartsOn) / periodLength);
  const values = entries
    .filter(
      ({daysAgo}) =>
        getPeriodIndex(todayNumber - daysAgo) === getPeriodIndex(todayNumber) - periodsAgo,
    )
    .map(entry => entry.value);
  return target === null
    ? values.length > 0
    : values.reduce((sum, value) => sum + value, 0) >= target;
}

function countConsecutivePeriods(scenario, periodsAgo) {
  return isPeriodMet(scenario, periodsAgo)
    ? 1 + countConsecutivePeriods(scenario, periodsAgo + 1)
    : 0;
}

test('the streak is the consecutive met periods that end with the current or the previous period', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const expectedStreak = Math.max(
        countConsecutivePeriods(scenario, 0),
        countConsecutivePeriods(scenario, 1),
      );

      expect(computeStreak(toHistory(scenario))).toBe(expectedStreak);
    }),
    RUN_OPTIONS,
  );
});

test('the best streak is the most consecutive met periods that end with any period up to today', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const streaks = Array.from({length: MAX_PERIOD_COUNT + 1}, (_, periodsAgo) =>
        countConsecutivePeriods(scenario, periodsAgo),
      );

      expect(computeBestStreak(toHistory(scenario))).toBe(Math.max(...streaks));
    }),
    RUN_OPTIONS,
  );
});
