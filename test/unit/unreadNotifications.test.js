import {createStore} from '../../src/store/createStore.js';
import {selectUnreadNotifications} from '../../src/store/notifications.js';
import {recordsChanged} from '../../src/store/records.js';
import {getSourceKey, sourceLoaded} from '../../src/store/syncStatus.js';

const NOTIFICATION = {id: 'signIn', userId: 'maya', type: 'signIn', createdAt: 1, updatedAt: 1};

function createStoreWithNotification() {
  const store = createStore('maya');
  store.dispatch(
    recordsChanged([
      {collection: 'users', id: 'maya', record: {id: 'maya'}},
      {collection: 'notifications', id: NOTIFICATION.id, record: NOTIFICATION},
    ]),
  );
  return store;
}

test('counts nothing as unread before the read markers have synced', () => {
  const store = createStoreWithNotification();

  expect(selectUnreadNotifications(store.getState())).toEqual([]);
});

test('counts a notification as unread once the server has reported no marker', () => {
  const store = createStoreWithNotification();

  const sourceKey = getSourceKey('readMarkers', 'userId', 'maya');
  store.dispatch(sourceLoaded({sourceKey, partialRange: null}));

  expect(selectUnreadNotifications(store.getState())).toEqual([NOTIFICATION]);
});

test('a counter-proposal is unread, and the request that was answered before it stays read', () => {
  const store = createStore('maya');
  const created = {...NOTIFICATION, id: 'created', type: 'requestCreated', targetId: 'plan'};
  const countered = {...created, id: 'countered', type: 'counterProposed', createdAt: 3};
  const request = {id: 'plan', currentProposal: {authorId: 'jonas'}, answers: {}};
  const response = {id: 'response', requestId: 'plan', userId: 'maya', updatedAt: 2};

  store.dispatch(
    recordsChanged([
      {collection: 'planRequests', id: request.id, record: request},
      {collection: 'responses', id: response.id, record: response},
      {collection: 'notifications', id: created.id, record: created},
      {collection: 'notifications', id: countered.id, record: countered},
    ]),
  );

  expect(selectUnreadNotifications(store.getState(), 0)).toEqual([countered]);
});
