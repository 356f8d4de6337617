import {fromWallClock, isValidTimeZone, toWallClock} from '../../functions/shared/timeZones.js';

test('converts an instant to the date of the given zone', () => {
  expect(toWallClock('2027-03-09T15:30:00.000Z', 'Asia/Tokyo')).toEqual({
    date: '2027-03-10',
    time: '00:30',
  });
});

test.each([
  ['standard time', '2027-03-08', '09:00', '2027-03-08T17:00:00.000Z'],
  ['daylight saving time', '2027-03-15', '09:00', '2027-03-15T16:00:00.000Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T10:30:00.000Z'],
  ['the hour after a transition', '2027-03-14', '03:00', '2027-03-14T10:00:00.000Z'],
  ['a repeated time', '2027-11-07', '01:30', '2027-11-07T08:30:00.000Z'],
])('converts %s in Los Angeles to an instant', (_, date, time, expectedInstant) => {
  expect(fromWallClock({date, time}, 'America/Los_Angeles')).toBe(expectedInstant);
});

test('rejects an unknown zone name', () => {
  expect(isValidTimeZone('Mars/Olympus')).toBe(false);
});
