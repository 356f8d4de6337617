import {
  alignSpanToRepeat,
  buildRrule,
  createRepeatSettings,
  readRepeatSettings,
} from '../../../src/domain/repeatSettings.js';
import {buildSeries, listStarts} from './fixtures.js';

function buildSettings(startDate, fields) {
  return {...createRepeatSettings({startDate, weekStartsOn: 1}), ...fields};
}

function applySettings(span, settings) {
  return {...span, rrule: buildRrule(settings, span)};
}

test.each([
  {freq: 'DAILY', interval: 3, count: 10},
  {freq: 'WEEKLY', weekdays: [1, 3], weekStartsOn: 0, untilDate: '2027-06-30'},
  {freq: 'MONTHLY', monthlyMode: 'weekday'},
  {freq: 'MONTHLY', monthlyMode: 'lastWeekday'},
  {freq: 'MONTHLY', monthlyMode: 'lastDay'},
  {freq: 'YEARLY'},
])('the settings %j are read back from their rule', fields => {
  const span = buildSeries('2027-01-26T04:00:00.000Z', null, {timeZone: 'America/Los_Angeles'});
  const settings = buildSettings('2027-01-25', fields);

  expect(readRepeatSettings(applySettings(span, settings))).toEqual(settings);
});

test.each([
  ['MONTHLY', '2027-01-31', '2027-02-28'],
  ['YEARLY', '2024-02-29', '2027-02-28'],
])('the %s preset from %s includes %s', (freq, start, expected) => {
  const event = applySettings(buildSeries(start), buildSettings(start, {freq}));

  expect(listStarts(event)).toContain(expected);
});

test('a start on Friday moves to the first chosen weekday', () => {
  const settings = buildSettings('2027-01-08', {freq: 'WEEKLY', interval: 2, weekdays: [1, 3]});

  expect(alignSpanToRepeat(buildSeries('2027-01-08T18:00:00.000Z'), settings)).toMatchObject({
    start: '2027-01-11T18:00:00.000Z',
    end: '2027-01-11T19:00:00.000Z',
  });
});
