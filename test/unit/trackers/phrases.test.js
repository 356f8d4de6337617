import {formatStatus} from '../../../src/screens/trackers/trackerPhrases.js';

test.each([
  ['count', 1, 'glasses', '1 today'],
  ['count', 1, 'cups of tea', '1 today'],
  ['count', 2, 'glasses', '2 glasses today'],
  ['number', 1, 'hours', '1 (hours) today'],
  ['number', 1, 'km', '1 km today'],
])('a %s of %d with the unit "%s" is formatted as "%s"', (kind, total, unit, expectedText) => {
  const tracker = {kind, unit, period: 'day', target: null};

  expect(formatStatus(tracker, total, String)).toBe(expectedText);
});
