import {findResults, parseQuery} from '../../../src/domain/search/matching.js';
import {createStore} from '../../../src/store/createStore.js';
import {recordsChanged} from '../../../src/store/records.js';
import {selectSearchIndex} from '../../../src/store/search.js';

const TODAY = '2027-01-10';

export function storeRecords(store, recordsByCollection) {
  const changes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map(record => ({collection, id: record.id, record})),
  );
  store.dispatch(recordsChanged(changes));
}

export function searchStore(store, query) {
  const results = findResults(selectSearchIndex(store.getState(), TODAY), parseQuery(query));
  return results.flatMap(({entries}) => entries);
}

/** Returns the entries that the user `maya` finds for `query`. */
export function searchRecords(recordsByCollection, query) {
  const store = createStore('maya');
  storeRecords(store, recordsByCollection);
  return searchStore(store, query);
}

export function buildNote(fields) {
  return {id: 'note', userId: 'maya', title: 'Title', body: '', updatedAt: 0, ...fields};
}
