import SignedInRoot from '../../src/navigation/SignedInRoot.jsx';
import {selectRecords} from '../../src/store/records.js';
import {listSources} from '../../src/sync/sources.js';
import {screen, waitFor} from './actions.js';

function listStartingSourceKeys(session) {
  function listDocuments(sourceKey) {
    const [collection, field, value] = sourceKey.split('/');
    return selectRecords(session.store.getState(), collection)
      .filter(record => record[field] === value)
      .map(record => ({id: record.id, data: record}));
  }

  return listSources({userId: session.userId, replica: {listDocuments}})
    .filter(({collection, field, value}) => !session.isSourceUpToDate(collection, field, value))
    .map(({key}) => key);
}

/** Waits until every listener of the one running app has started. The emulator can lose a write before that. */
export function waitForListeners() {
  return waitFor(() => {
    const {session} = screen.UNSAFE_getByType(SignedInRoot).props;
    expect(listStartingSourceKeys(session)).toEqual([]);
  });
}
