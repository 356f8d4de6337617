import {addDays} from '../../../functions/shared/dates.js';
import {createStore} from '../../../src/store/createStore.js';
import {buildNote, searchRecords, searchStore, storeRecords} from './fixtures.js';

const BLOCK = {id: 'block', blockerId: 'maya', blockedId: 'tom', active: true};
const WEEKLY_FIELDS = {rrule: 'FREQ=WEEKLY', lastEnd: '9999-12-31'};

function buildEvent({start = '2027-01-12', ...fields}) {
  const end = addDays(start, 1);
  return {
    id: start,
    ownerId: 'maya',
    title: 'Sauna',
    allDay: true,
    start,
    end,
    lastEnd: end,
    timeZone: 'UTC',
    ...fields,
  };
}

function buildRequest(fields) {
  return {
    id: 'request',
    creatorId: 'jonas',
    title: 'Sauna',
    state: 'confirmed',
    inviteeIds: ['maya', 'tom'],
    attendeeIds: ['jonas', 'maya'],
    currentProposal: {authorId: 'jonas'},
    ...fields,
  };
}

function buildPlanCopy(ownerId) {
  return buildEvent({id: `request_${ownerId}`, ownerId, sourceRequestId: 'request'});
}

function findIds(recordsByCollection, query = 'sauna') {
  return searchRecords(recordsByCollection, query).map(({record}) => record.id);
}

test('finds an event by its place and note', () => {
  const events = [buildEvent({id: 'event', place: 'Elm Street', note: 'Bring towels'})];

  expect(findIds({events}, 'towel elm')).toEqual(['event']);
});

test('lists coming events soonest first, then past ones latest first', () => {
  const starts = ['2027-01-10', '2027-03-01', '2027-01-09', '2020-05-05'];
  const events = starts.toSorted().map(start => buildEvent({start}));

  expect(findIds({events})).toEqual(starts);
});

test('lists a match of the title before a newer match of the body', () => {
  const notes = [
    buildNote({id: 'body', body: 'Sauna', updatedAt: 2}),
    buildNote({id: 'title', title: 'Sauna', updatedAt: 1}),
  ];

  expect(findIds({notes})).toEqual(['title', 'body']);
});

test("finds a confirmed plan once, as the user's own event", () => {
  const records = {events: ['jonas', 'maya'].map(buildPlanCopy), planRequests: [buildRequest()]};

  expect(findIds(records)).toEqual(['request_maya']);
});

test('finds a plan that the user is not going to as its request', () => {
  const records = {
    events: ['jonas', 'tom'].map(buildPlanCopy),
    planRequests: [buildRequest({attendeeIds: ['jonas', 'tom']})],
  };

  expect(findIds(records)).toEqual(['request']);
});

test('finds a series once when an edited occurrence matches too', () => {
  const exceptions = {'2027-01-19': {place: 'Lakeside'}};

  expect(findIds({events: [buildEvent({id: 'series', ...WEEKLY_FIELDS, exceptions})]})).toEqual([
    'series',
  ]);
});

test('finds the occurrence whose own text matches', () => {
  const events = [buildEvent({...WEEKLY_FIELDS, exceptions: {'2027-01-19': {place: 'Lakeside'}}})];

  expect(searchRecords({events}, 'sauna lake')).toMatchObject([{occurrenceStart: '2027-01-19'}]);
});

test('tolerates malformed exceptions', () => {
  const exceptions = {'2027-01-19': {title: 7}, '2027-01-26': null, never: {title: 'Sauna'}};

  expect(findIds({events: [buildEvent({id: 'series', ...WEEKLY_FIELDS, exceptions})]})).toEqual([
    'series',
  ]);
});

test('omits an item whose list is no longer readable', () => {
  const records = {
    lists: [{id: 'readable', userId: 'jonas', title: 'Trip'}],
    listItems: ['readable', 'unshared'].map(listId => ({
      id: `${listId}-item`,
      userId: 'maya',
      listId,
      text: 'Sauna',
    })),
  };

  expect(findIds(records)).toEqual(['readable-item']);
});

test("omits a blocked member's records", () => {
  const records = {
    events: [buildEvent({ownerId: 'tom'})],
    planRequests: [buildRequest({creatorId: 'tom'})],
    notes: [buildNote({userId: 'tom', title: 'Sauna'})],
    lists: [{id: 'list', userId: 'tom', title: 'Sauna'}],
    listItems: [{id: 'item', userId: 'tom', listId: 'list', text: 'Sauna'}],
    albums: [{id: 'album', ownerId: 'tom', title: 'Sauna'}],
    messages: [{id: 'message', senderId: 'tom', text: 'Sauna'}],
  };

  expect(findIds(records)).toHaveLength(7);
  expect(findIds({...records, blocks: [BLOCK]})).toEqual([]);
});

test("omits the note of a blocked member's counter-proposal", () => {
  const planRequests = [buildRequest({currentProposal: {authorId: 'tom', note: 'Call me'}})];

  expect(findIds({planRequests}, 'call')).toEqual(['request']);
  expect(findIds({planRequests, blocks: [BLOCK]}, 'call')).toEqual([]);
});

test('does not find people', () => {
  const records = {
    memberships: [{id: 'circle_jonas', userId: 'jonas', displayName: 'Jonas'}],
    messages: [{id: 'message', senderId: 'jonas', text: 'Hello'}],
  };

  expect(findIds(records, 'jonas')).toEqual([]);
});

test('skips a message that is only an image', () => {
  const messages = [
    {id: 'image', senderId: 'jonas', mediaKey: 'jonas/sauna'},
    {id: 'text', senderId: 'jonas', text: 'Sauna'},
  ];

  expect(findIds({messages})).toEqual(['text']);
});

test('finds the new text of an edited record', () => {
  const store = createStore('maya');
  storeRecords(store, {notes: [buildNote({body: 'Sauna'})]});
  expect(searchStore(store, 'swim')).toHaveLength(0);

  storeRecords(store, {notes: [buildNote({body: 'Swim'})]});

  expect(searchStore(store, 'swim')).toHaveLength(1);
});
