import {createStore} from '../../src/store/createStore.js';
import {recordsChanged, selectRecord, selectRecords} from '../../src/store/records.js';

const NOTE = 'Call me';
const BLOCK = {id: 'block', blockerId: 'jonas', blockedId: 'priya', active: true};
const PROPOSAL = {id: 'second', requestId: 'plan', authorId: 'priya', note: NOTE, createdAt: 2};
const REQUEST = {id: 'plan', creatorId: 'maya', currentProposal: PROPOSAL};
const EVENT = {
  id: 'event',
  ownerId: 'maya',
  sourceRequestId: 'plan',
  note: NOTE,
  allDay: true,
  start: '2027-01-10',
  end: '2027-01-11',
  lastEnd: '2027-01-11',
};

function putRecord(store, collection, record) {
  store.dispatch(recordsChanged([{collection, id: record.id, record}]));
}

/** Returns the store of Jonas, who has blocked the author of `PROPOSAL`. */
function createBlockerStore(eventFields) {
  const store = createStore('jonas');
  putRecord(store, 'blocks', BLOCK);
  putRecord(store, 'proposals', PROPOSAL);
  putRecord(store, 'planRequests', REQUEST);
  putRecord(store, 'events', {...EVENT, ...eventFields});
  return store;
}

function getEventNote(store) {
  return selectRecords(store.getState(), 'events')[0].note;
}

test.each([
  ["another attendee's", 'maya'],
  ["the blocker's own", 'jonas'],
])("a blocked member's note is hidden in %s event", (_, ownerId) => {
  expect(getEventNote(createBlockerStore({ownerId}))).toBeNull();
});

test("a blocked member's note is hidden in another member's request", () => {
  const request = selectRecord(createBlockerStore().getState(), 'planRequests', 'plan');

  expect(request.currentProposal.note).toBeNull();
});

test("a blocked member's note is hidden in a later proposal that repeats it", () => {
  const store = createBlockerStore();

  putRecord(store, 'proposals', {...PROPOSAL, id: 'third', authorId: 'maya', createdAt: 3});

  expect(selectRecord(store.getState(), 'proposals', 'third').note).toBeNull();
});

test("a note that the event's owner wrote is shown", () => {
  expect(getEventNote(createBlockerStore({note: 'Buy flowers'}))).toBe('Buy flowers');
});

test('a note that the blocked member only repeated is shown', () => {
  const store = createBlockerStore();

  putRecord(store, 'proposals', {...PROPOSAL, id: 'first', authorId: 'maya', createdAt: 1});

  expect(getEventNote(store)).toBe(NOTE);
});

test('unblocking shows the note again', () => {
  const store = createBlockerStore();

  putRecord(store, 'blocks', {...BLOCK, active: false});

  expect(getEventNote(store)).toBe(NOTE);
});

test("another member's proposal keeps the identity of a list of records", () => {
  const store = createBlockerStore();
  const events = selectRecords(store.getState(), 'events');

  putRecord(store, 'proposals', {...PROPOSAL, id: 'third', authorId: 'maya', note: 'Upstairs'});

  expect(selectRecords(store.getState(), 'events')).toBe(events);
});
