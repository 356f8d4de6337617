import fc from 'fast-check';
import {addMinutes} from '../../../functions/shared/dates.js';
import {MAX_BUSY_INTERVALS} from '../../../functions/shared/limits.js';
import {
  buildAvailabilityFields,
  getAvailabilityStatus,
  hasOverlap,
  listUnknownIntervals,
  mergeIntervals,
  parseAvailability,
} from '../../../src/domain/availability.js';

const RANGE_START = '2027-03-01T00:00:00.000Z';
const RANGE_END = '2027-04-26T00:00:00.000Z';
const OPTIONS = {utcDate: '2027-03-01', timeZone: 'Europe/Berlin'};

function buildInterval(startMinute, endMinute) {
  return {start: addMinutes(RANGE_START, startMinute), end: addMinutes(RANGE_START, endMinute)};
}

const intervalArbitrary = fc
  .tuple(fc.nat(200), fc.integer({min: 1, max: 30}))
  .map(([startMinute, length]) => buildInterval(startMinute, startMinute + length));

test('merged intervals overlap exactly what the originals overlap', () => {
  const property = fc.property(
    fc.array(intervalArbitrary),
    intervalArbitrary,
    (intervals, probe) => {
      const expected = intervals.some(({start, end}) => start < probe.end && end > probe.start);
      expect(hasOverlap(mergeIntervals(intervals), probe)).toBe(expected);
    },
  );
  fc.assert(property, {seed: 7, numRuns: 500});
});

describe('buildAvailabilityFields', () => {
  test('reveals neither the content nor the number of adjacent events', () => {
    const occurrences = [
      {id: 'first', title: 'Therapy', place: 'Clinic', ...buildInterval(60, 120)},
      {id: 'second', title: 'Lawyer', ...buildInterval(120, 180)},
    ];

    expect(buildAvailabilityFields(occurrences, OPTIONS)).toStrictEqual({
      busyIntervals: [buildInterval(60, 180)],
      computedAt: RANGE_START,
      rangeEnd: RANGE_END,
    });
  });

  test.each([
    ['an event marked free', {...buildInterval(0, 60), isFree: true}],
    ['an all-day event', {allDay: true, start: '2027-03-02', end: '2027-03-03'}],
    ['an event without length', buildInterval(60, 60)],
    ['an event after the range', {start: RANGE_END, end: addMinutes(RANGE_END, 60)}],
  ])('leaves out %s', (_, occurrence) => {
    expect(buildAvailabilityFields([occurrence], OPTIONS).busyIntervals).toEqual([]);
  });

  test('covers the local day for an all-day event marked busy', () => {
    const occurrence = {allDay: true, isFree: false, start: '2027-03-28', end: '2027-03-29'};

    expect(buildAvailabilityFields([occurrence], OPTIONS).busyIntervals).toEqual([
      {start: '2027-03-27T23:00:00.000Z', end: '2027-03-28T22:00:00.000Z'},
    ]);
  });

  test('clips a long event to the range', () => {
    const {busyIntervals} = buildAvailabilityFields([buildInterval(-500, 500_000)], OPTIONS);

    expect(busyIntervals).toEqual([{start: RANGE_START, end: RANGE_END}]);
  });

  test('ends the range at the first interval over the limit', () => {
    const occurrences = Array.from({length: MAX_BUSY_INTERVALS + 1}, (_, index) =>
      buildInterval(index * 20, index * 20 + 10),
    );

    expect(buildAvailabilityFields(occurrences, OPTIONS)).toMatchObject({
      busyIntervals: occurrences.slice(0, -1),
      rangeEnd: occurrences.at(-1).start,
    });
  });
});

test.each([
  ['no range', {computedAt: null, rangeEnd: null}],
  ['a null interval', {busyIntervals: [null]}],
  ['an interval that is not instants', {busyIntervals: [{start: 'noon', end: 5}]}],
  ['an interval of maps', {busyIntervals: [{start: {toString: 1}, end: {}}]}],
])('a document with %s is unknown', (_, fields) => {
  expect(parseAvailability({...buildAvailabilityFields([], OPTIONS), ...fields})).toBeNull();
});

test.each([
  ['2027-03-08', 'current'],
  ['2027-03-09', 'stale'],
])('on %s, times computed on 1 March are %s', (utcDate, expected) => {
  expect(getAvailabilityStatus({start: RANGE_START, end: RANGE_END}, utcDate)).toBe(expected);
});

test.each([
  ['within the range', 'current', buildInterval(-10, 200), []],
  ['across the end of the range', 'current', buildInterval(-10, 40), [buildInterval(40, 100)]],
  ['before the range', 'current', buildInterval(300, 400), [buildInterval(0, 100)]],
  ['of a stale schedule', 'stale', buildInterval(-10, 200), [buildInterval(0, 100)]],
])('lists the unknown part of bounds %s', (_, status, knownRange, expected) => {
  expect(listUnknownIntervals({status, knownRange}, buildInterval(0, 100))).toEqual(expected);
});
