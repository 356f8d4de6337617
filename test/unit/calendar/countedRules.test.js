import fc from 'fast-check';
import {addDays} from '../../../functions/shared/dates.js';
import {parseRule, WEEKDAY_CODES} from '../../../src/domain/recurrenceRules.js';

const ALL_MONTHS_PART = 'BYMONTH=1,2,3,4,5,6,7,8,9,10,11,12';

const getLastDate = (rrule, date) => parseRule(rrule, {date}, 'UTC').lastDate;

test('computes the last date of a plain rule as counting an equivalent rule does', () => {
  const frequencies = fc.oneof(
    fc.constant('DAILY'),
    fc.shuffledSubarray(WEEKDAY_CODES, {minLength: 1}).map(codes => `WEEKLY;BYDAY=${codes}`),
  );
  const rules = fc
    .tuple(
      frequencies,
      fc.integer({min: 1, max: 4}),
      fc.integer({min: 1, max: 30}),
      fc.constantFrom(...WEEKDAY_CODES),
    )
    .map(
      ([freq, interval, count, wkst]) =>
        `FREQ=${freq};INTERVAL=${interval};COUNT=${count};WKST=${wkst}`,
    );
  fc.assert(
    fc.property(rules, fc.nat(365), (rrule, dayOffset) => {
      const date = addDays('2027-01-01', dayOffset);

      expect(getLastDate(rrule, date)).toBe(getLastDate(`${rrule};${ALL_MONTHS_PART}`, date));
    }),
    {seed: 1, numRuns: 200},
  );
});

test('treats a COUNT past the limit as endless', () => {
  expect(getLastDate('FREQ=WEEKLY;BYDAY=MO,TU,WE;COUNT=5001', '2027-01-04')).toBeNull();
});
