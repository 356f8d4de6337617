import {getRemainingPinDelayMs, hasLockTimedOut} from '../../src/domain/appLock.js';

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 300_000],
  [8, 900_000],
  [14, 3_600_000],
  [15, Infinity],
])('%d wrong PINs bring a delay of %d ms', (failureCount, expectedMs) => {
  expect(getRemainingPinDelayMs({failureCount, failedAtMs: 1_000}, 1_000)).toBe(expectedMs);
});

test('a delay counts down from the last wrong PIN', () => {
  expect(getRemainingPinDelayMs({failureCount: 5, failedAtMs: 1_000}, 21_000)).toBe(10_000);
});

test('a clock that was set back does not end a delay', () => {
  expect(getRemainingPinDelayMs({failureCount: 5, failedAtMs: 900_000}, 0)).toBe(30_000);
});

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %d ms in the background, the timeout is %s', (elapsedMs, isExpected) => {
  expect(hasLockTimedOut(5_000, 5_000 + elapsedMs)).toBe(isExpected);
});
