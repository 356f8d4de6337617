import {addDays, addMonths, getWeekStart, isValidDate} from '../../functions/shared/dates.js';

test('adds days across a year boundary', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('clamps the day when the resulting month is shorter', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
])('finds the week start of a Sunday when weekStartsOn is %i', (weekStartsOn, expectedDate) => {
  expect(getWeekStart('2027-01-10', weekStartsOn)).toBe(expectedDate);
});

test.each(['2027-02-30', '2027-13-01', '27-01-01', undefined])('rejects the date %s', text => {
  expect(isValidDate(text)).toBe(false);
});
