import {getDurationMinutes, suggestTimes} from '../../../src/domain/timeSuggestions.js';

const KNOWN_RANGE = {start: '2027-03-01T00:00:00.000Z', end: '2027-04-26T00:00:00.000Z'};

/** `dayAndTime` is `DDTHH:mm` in March 2027, in UTC. */
function toMarchInstant(dayAndTime) {
  return `2027-03-${dayAndTime}:00.000Z`;
}

function buildSchedule(...intervals) {
  const busyIntervals = intervals.map(([start, end]) => ({
    start: toMarchInstant(start),
    end: toMarchInstant(end),
  }));
  return {status: 'current', knownRange: KNOWN_RANGE, busyIntervals};
}

function suggestStarts(schedules, {now = '01T08:00', ...options} = {}) {
  return suggestTimes(schedules, {
    dayPart: 'evening',
    durationMinutes: 120,
    nowMs: Date.parse(toMarchInstant(now)),
    timeZone: 'UTC',
    ...options,
  }).map(({start}) => start);
}

test.each([
  ['morning', '10:00'],
  ['afternoon', '14:00'],
  ['evening', '19:00'],
])('suggests the %s of three free days at %s', (dayPart, time) => {
  expect(suggestStarts([buildSchedule()], {dayPart})).toEqual(
    ['01', '02', '03'].map(day => toMarchInstant(`${day}T${time}`)),
  );
});

test('finds a gap that exactly fits between two members’ events', () => {
  const schedules = [
    buildSchedule(['01T12:00', '01T18:00']),
    buildSchedule(['01T20:00', '01T23:00']),
  ];

  expect(suggestStarts(schedules)[0]).toBe(toMarchInstant('01T18:00'));
});

test('skips a day whose gap is too short', () => {
  const schedule = buildSchedule(['01T12:00', '01T18:00'], ['01T19:59', '01T23:00']);

  expect(suggestStarts([schedule])[0]).toBe(toMarchInstant('02T19:00'));
});

test('starts at least an hour from now', () => {
  expect(suggestStarts([buildSchedule()], {now: '01T18:45'})[0]).toBe(toMarchInstant('01T20:00'));
});

test('suggests no time that overlaps the excluded span', () => {
  const excludedSpan = {start: toMarchInstant('01T19:00'), end: toMarchInstant('01T21:00')};

  expect(suggestStarts([buildSchedule()], {excludedSpan})[0]).toBe(toMarchInstant('01T17:00'));
});

test('avoids the busy times of a stale schedule', () => {
  const schedule = {...buildSchedule(['01T00:00', '05T00:00']), status: 'stale'};

  expect(suggestStarts([schedule])[0]).toBe(toMarchInstant('05T19:00'));
});

test('suggests nothing past the range of a current schedule', () => {
  const knownRange = {...KNOWN_RANGE, end: toMarchInstant('02T12:00')};

  expect(suggestStarts([{...buildSchedule(), knownRange}])).toEqual([toMarchInstant('01T19:00')]);
});

test('suggests nothing before the range of a current schedule', () => {
  const knownRange = {...KNOWN_RANGE, start: toMarchInstant('02T00:00')};

  expect(suggestStarts([{...buildSchedule(), knownRange}])[0]).toBe(toMarchInstant('02T19:00'));
});

test('keeps the local time across a daylight saving change', () => {
  expect(suggestStarts([buildSchedule()], {now: '27T08:00', timeZone: 'Europe/Berlin'})).toEqual(
    ['27T18:00', '28T17:00', '29T17:00'].map(toMarchInstant),
  );
});

test('suggests wholly free dates for an all-day plan', () => {
  const schedule = buildSchedule(['03T09:00', '03T09:30']);

  expect(suggestStarts([schedule], {allDay: true, durationMinutes: 2 * 24 * 60})).toEqual([
    '2027-03-04',
    '2027-03-05',
    '2027-03-06',
  ]);
});

test('an inverted time span has the default length', () => {
  expect(
    getDurationMinutes({start: toMarchInstant('01T10:00'), end: toMarchInstant('01T09:00')}),
  ).toBe(60);
});
