import {formatDuration} from '../../src/locales/phrases.js';

test.each([
  [90, '90 minutes'],
  [120, '2 hours'],
  [150, '2 h 30 min'],
  [1440, '1 day'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
