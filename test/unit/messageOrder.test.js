import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import {listLatestMessages, listMessagesAfter} from '../../src/domain/chatTimeline.js';
import {createStore} from '../../src/store/createStore.js';
import {selectLastMessage} from '../../src/store/messages.js';
import {recordsChanged, selectMessages, selectRecords} from '../../src/store/records.js';

const CIRCLE_ID = 'cabin';

/** A null `fields` removes the message. */
function buildChange(id, fields) {
  return {collection: 'messages', id, record: fields && {id, circleId: CIRCLE_ID, ...fields}};
}

function buildState(...batches) {
  const store = createStore('maya');
  batches.forEach(changes => store.dispatch(recordsChanged(changes)));
  return store.getState();
}

const listIds = messages => messages.map(({id}) => id);

test('a chat equals its sorted messages after any batches of additions, changes and removals', () => {
  const fieldsArbitrary = fc.record(
    {
      circleId: fc.constantFrom(CIRCLE_ID, 'choir'),
      sentAt: fc.nat(30),
      isUnsent: fc.constant(true),
    },
    {requiredKeys: ['circleId', 'sentAt']},
  );
  const changeArbitrary = fc
    .tuple(fc.nat(120), fc.option(fieldsArbitrary))
    .map(([index, fields]) => buildChange(`message${index}`, fields));
  const batchArbitrary = fc.uniqueArray(changeArbitrary, {
    selector: ({id}) => id,
    maxLength: 60,
    size: 'max',
  });

  const property = fc.property(fc.array(batchArbitrary), batches => {
    const state = buildState(...batches);
    const messages = selectRecords(state, 'messages').filter(
      ({circleId}) => circleId === CIRCLE_ID,
    );

    expect(selectMessages(state, CIRCLE_ID).toArray().reverse()).toEqual(
      sortBy(messages, [({isUnsent}) => Boolean(isUnsent), 'sentAt', 'id']),
    );
  });
  fc.assert(property, {seed: 1, numRuns: 50});
});

test('showing a new message does not read the start of a long chat', () => {
  const store = createStore('maya');
  const history = Array.from({length: 100}, (_, sentAt) => buildChange(`old${sentAt}`, {sentAt}));
  const readField = jest.fn(Reflect.get);
  history[0].record = new Proxy(history[0].record, {get: readField});
  store.dispatch(recordsChanged(history));
  readField.mockClear();

  store.dispatch(recordsChanged([buildChange('new', {sentAt: 100})]));
  const messages = selectMessages(store.getState(), CIRCLE_ID);
  listLatestMessages(messages, 25);
  listMessagesAfter(messages, 90);

  expect(readField).not.toHaveBeenCalled();
});

describe('with an unsent message from a slow clock', () => {
  const state = buildState([
    buildChange('unsent', {sentAt: 1, isUnsent: true}),
    buildChange('third', {sentAt: 30}),
    buildChange('first', {sentAt: 10}),
    buildChange('second', {sentAt: 20}),
  ]);

  test('the latest messages are the newest sent ones, followed by the unsent one', () => {
    const messages = listLatestMessages(selectMessages(state, CIRCLE_ID), 2);

    expect(listIds(messages)).toEqual(['second', 'third', 'unsent']);
  });

  test('the messages after a time include every later sent one', () => {
    const messages = listMessagesAfter(selectMessages(state, CIRCLE_ID), 10);

    expect(listIds(messages)).toEqual(['second', 'third']);
  });
});

test("the last message is not a blocked member's", () => {
  const state = buildState([
    buildChange('visible', {sentAt: 1, senderId: 'jonas'}),
    buildChange('hidden', {sentAt: 2, senderId: 'priya'}),
    {collection: 'blocks', id: 'block', record: {id: 'block', blockedId: 'priya', active: true}},
  ]);

  expect(selectLastMessage(state, CIRCLE_ID).id).toBe('visible');
});
