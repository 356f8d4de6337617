import {listDates} from '../../../functions/shared/dates.js';
import {MAX_SERIES_EXCEPTIONS} from '../../../functions/shared/limits.js';
import {buildSeriesUpdate, createDraft} from '../../../src/domain/eventDrafts.js';
import {hasOccurrences} from '../../../src/domain/recurrence.js';
import {listEditScopes, sliceSeries, truncateSeries} from '../../../src/domain/seriesEdits.js';
import {buildSeries, listOccurrences, listStarts} from './fixtures.js';

function editSeries(event, changes) {
  const initialDraft = createDraft(event);
  return {...event, ...buildSeriesUpdate(event, initialDraft, {...initialDraft, ...changes})};
}

test.each([
  'FREQ=WEEKLY;BYDAY=MO,TH',
  'FREQ=DAILY;INTERVAL=3;COUNT=9',
  'FREQ=WEEKLY;BYDAY=FR;COUNT=6',
  'FREQ=MONTHLY;UNTIL=20271001T000000Z',
])('the two parts of a split %s have the occurrences of the whole', rrule => {
  const series = buildSeries('2027-03-02T02:00:00.000Z', rrule, {timeZone: 'America/New_York'});
  const starts = listStarts(series);
  const event = {
    ...series,
    exceptions: {[starts[1]]: {cancelled: true}, [starts[4]]: {cancelled: true}},
  };

  const parts = [{...event, ...truncateSeries(event, starts[3])}, sliceSeries(event, starts[3])];

  expect(listStarts(parts)).toEqual(listStarts(event));
});

test('a new time of day keeps a deleted date deleted', () => {
  const event = buildSeries('2027-01-04T18:00:00.000Z', 'FREQ=WEEKLY;COUNT=3', {
    exceptions: {'2027-01-11T18:00:00.000Z': {cancelled: true}},
  });

  const edited = editSeries(event, {start: '2027-01-04T07:00:00.000Z'});

  expect(listStarts(edited)).toEqual(['2027-01-04T07:00:00.000Z', '2027-01-18T07:00:00.000Z']);
});

test('a series moved to another weekday takes its exceptions along', () => {
  const event = buildSeries('2027-01-04', 'FREQ=WEEKLY;BYDAY=MO;COUNT=2', {
    exceptions: {'2027-01-11': {title: 'Hot yoga'}},
  });

  const edited = editSeries(event, {start: '2027-01-05', end: '2027-01-06'});

  expect(listOccurrences(edited)[1]).toMatchObject({start: '2027-01-12', title: 'Hot yoga'});
});

test('a series that starts a week later does not inherit the deletion of its old start', () => {
  const event = buildSeries('2027-01-04', 'FREQ=WEEKLY', {
    exceptions: {'2027-01-04': {cancelled: true}},
  });

  expect(listStarts(editSeries(event, {start: '2027-01-11', end: '2027-01-12'}))[0]).toBe(
    '2027-01-11',
  );
});

test('a later time of day keeps the last occurrence before UNTIL', () => {
  const event = buildSeries('2027-01-04T09:00:00.000Z', 'FREQ=DAILY;UNTIL=20270106T090000Z');

  expect(listStarts(editSeries(event, {start: '2027-01-04T09:30:00.000Z'}))).toHaveLength(3);
});

test('an edit keeps a rule that the form cannot express', () => {
  const event = buildSeries('2027-01-29', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1');

  expect(editSeries(event, {end: '2027-01-31'}).rrule).toBe(event.rrule);
});

test('a new title writes no other field', () => {
  const event = buildSeries('2027-01-04', 'FREQ=WEEKLY');
  const draft = createDraft(event);

  expect(buildSeriesUpdate(event, draft, {...draft, title: 'Pilates'})).toEqual({title: 'Pilates'});
});

test('"this and following" is not offered for the first occurrence', () => {
  expect(listEditScopes(buildSeries('2027-01-04', 'FREQ=DAILY'), '2027-01-04')).toEqual([
    'occurrence',
    'series',
  ]);
});

test('a series at the exception limit takes no further exception', () => {
  const exceptions = Object.fromEntries(
    listDates('2027-02-01', MAX_SERIES_EXCEPTIONS).map(date => [date, {cancelled: true}]),
  );

  expect(
    listEditScopes(buildSeries('2027-01-04', 'FREQ=DAILY', {exceptions}), '2027-01-05'),
  ).toEqual(['following', 'series']);
});

test.each([
  [1, false],
  [2, true],
])('with COUNT=%i and the first occurrence cancelled, hasOccurrences is %s', (count, expected) => {
  const event = buildSeries('2027-01-04', `FREQ=YEARLY;INTERVAL=10;COUNT=${count}`, {
    exceptions: {'2027-01-04': {cancelled: true}},
  });

  expect(hasOccurrences(event)).toBe(expected);
});
