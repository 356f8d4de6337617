import {selectReminderEntries} from '../../src/store/alarms.js';
import {createStore} from '../../src/store/createStore.js';
import {recordsChanged} from '../../src/store/records.js';

const TODAY = '2027-03-10';

function buildEvent(date, fields) {
  const end = `${date}T11:00:00.000Z`;
  return {id: 'event', start: `${date}T10:00:00.000Z`, end, lastEnd: end, ...fields};
}

function listTargetIds({events, offsetMinutes = 10, today}) {
  const reminder = {id: 'reminder', targetType: 'event', targetId: 'event', offsetMinutes};
  const store = createStore('maya');
  store.dispatch(
    recordsChanged([
      {collection: 'reminders', id: reminder.id, record: reminder},
      ...events.map(event => ({collection: 'events', id: event.id, record: event})),
    ]),
  );
  return selectReminderEntries(store.getState(), today).map(({target}) => target.id);
}

test('leaves out the relative reminder of a past event', () => {
  expect(listTargetIds({events: [buildEvent('2027-03-01')], today: TODAY})).toEqual([]);
});

test('keeps an event of the previous UTC date, which is today in a zone ahead of UTC', () => {
  expect(listTargetIds({events: [buildEvent('2027-03-09')], today: TODAY})).toEqual(['event']);
});

test('keeps the absolute reminder of a past event', () => {
  const events = [buildEvent('2027-03-01')];

  expect(listTargetIds({events, offsetMinutes: null, today: TODAY})).toEqual(['event']);
});

test('keeps a later part of a series whose first part has ended', () => {
  const events = [buildEvent('2027-03-01'), buildEvent(TODAY, {id: 'part', seriesId: 'event'})];

  expect(listTargetIds({events, today: TODAY})).toContain('part');
});

test('keeps a past event without a date, so that an old notification still opens it', () => {
  expect(listTargetIds({events: [buildEvent('2027-03-01')]})).toEqual(['event']);
});
