import {toWallClock} from '../../../functions/shared/timeZones.js';
import {createTimedSpan, setSpanEnd} from '../../../src/domain/timeSpans.js';

const timeZone = 'America/Los_Angeles';

/** Applies `changes` to the end of a span that starts on 9 January at 21:00, and returns the resulting wall clock. */
function editEnd({durationMinutes, changes}) {
  const span = createTimedSpan({date: '2027-01-09', time: '21:00', durationMinutes, timeZone});
  const {end} = setSpanEnd(span, {...toWallClock(span.end, timeZone), ...changes}, timeZone);
  return toWallClock(end, timeZone);
}

test('an end time after midnight moves the end to the next day', () => {
  const end = editEnd({durationMinutes: 60, changes: {time: '01:00'}});

  expect(end).toMatchObject({date: '2027-01-10', time: '01:00'});
});

test('an end time before midnight moves an overnight end back to the start date', () => {
  const end = editEnd({durationMinutes: 240, changes: {time: '23:00'}});

  expect(end).toMatchObject({date: '2027-01-09', time: '23:00'});
});

test('an end time just before the start does not make a span of 23 hours', () => {
  const end = editEnd({durationMinutes: 60, changes: {time: '20:00'}});

  expect(end).toMatchObject({date: '2027-01-09', time: '20:00'});
});

test('a new end time keeps the end date of a multi-day span', () => {
  const end = editEnd({durationMinutes: 48 * 60, changes: {time: '23:00'}});

  expect(end).toMatchObject({date: '2027-01-11', time: '23:00'});
});

test('a new end date is used as given', () => {
  const end = editEnd({durationMinutes: 60, changes: {date: '2027-01-10'}});

  expect(end).toMatchObject({date: '2027-01-10', time: '22:00'});
});
