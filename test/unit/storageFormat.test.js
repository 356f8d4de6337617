// The fixture is what a phone stores in format version 1. It must not be edited: a new format adds a new fixture.
import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import mapValues from 'lodash/mapValues.js';
import {randomUUID} from 'node:crypto';
import {selectNoteOverflow} from '../../src/store/notes.js';
import {selectRecord} from '../../src/store/records.js';
import {selectRefusedTexts} from '../../src/store/refusedTexts.js';
import {selectIsSourceLoaded, selectUnsentCount} from '../../src/store/syncStatus.js';
import {openSession} from '../../src/sync/session.js';
import storedValues from './fixtures/storageV1.json';

async function loadStoredState() {
  const storage = createAsyncStorage(randomUUID());
  await storage.setMany(mapValues(storedValues, value => JSON.stringify(value)));
  const session = await openSession({storage, userId: 'maya'});
  await session.closeAndKeepCache();
  return session.store.getState();
}

describe('storage format version 1', () => {
  test.each([
    ['a synced document', 'lists', 'list1', {title: 'Groceries'}],
    ['an unsent edit', 'notes', 'note1', {title: 'Gift ideas', body: 'Scarf and gloves'}],
    ['an unsent create', 'notes', 'note2', {type: 'diary', body: 'First snow'}],
    ['an unsent message', 'messages', 'message1', {text: 'On my way'}],
    ['a queued call', 'listItems', 'item1', {text: 'Milk', done: true}],
  ])('restores %s', async (description, collection, id, expectedFields) => {
    expect(selectRecord(await loadStoredState(), collection, id)).toMatchObject(expectedFields);
  });

  test('restores an unsent delete', async () => {
    expect(selectRecord(await loadStoredState(), 'events', 'event1')).toBeNull();
  });

  test('keeps every outbox entry queued', async () => {
    expect(selectUnsentCount(await loadStoredState())).toBe(5);
  });

  test('restores the cursors', async () => {
    expect(selectIsSourceLoaded(await loadStoredState(), 'notes', 'userId', 'maya')).toBe(true);
  });

  test('restores a note’s overflow', async () => {
    expect(selectNoteOverflow(await loadStoredState(), 'note1', 'title')).toBe('for the winter');
  });

  test('restores refused text', async () => {
    expect(selectRefusedTexts(await loadStoredState())).toMatchObject([{text: 'Oat milk'}]);
  });
});
