import {createStore} from '../../src/store/createStore.js';
import {selectDueTasks} from '../../src/store/lists.js';
import {recordsChanged} from '../../src/store/records.js';

const SHARED_LIST = {id: 'list', type: 'tasks', userId: 'jonas', circleId: 'circle'};
const PRIVATE_LIST = {...SHARED_LIST, userId: 'maya', circleId: null};

function countDueTasks(list, taskFields) {
  const task = {id: 'task', listId: 'list', userId: 'maya', dueAt: '2027-01-10', ...taskFields};
  const store = createStore('maya');
  store.dispatch(
    recordsChanged([
      {collection: 'lists', id: 'list', record: list},
      {collection: 'listItems', id: 'task', record: task},
    ]),
  );
  return selectDueTasks(store.getState(), '2027-01-10').length;
}

test.each([
  ['assigned to the user', SHARED_LIST, {userId: 'jonas', assigneeId: 'maya'}],
  ['added by the user and unassigned', SHARED_LIST, {}],
  ['overdue', SHARED_LIST, {dueAt: '2025-01-01'}],
  ['in a list that the user made private', PRIVATE_LIST, {userId: 'jonas', assigneeId: 'jonas'}],
])('includes a task that is %s', (_, list, taskFields) => {
  expect(countDueTasks(list, taskFields)).toBe(1);
});

test.each([
  ['assigned to another member', SHARED_LIST, {assigneeId: 'jonas'}],
  ['added by another member and unassigned', SHARED_LIST, {userId: 'jonas'}],
  ['done', SHARED_LIST, {done: true}],
  ['due after the last date', SHARED_LIST, {dueAt: '2027-01-11'}],
  ['undated', SHARED_LIST, {dueAt: null}],
  ['in a list that was deleted or un-shared', null, {assigneeId: 'maya'}],
])('omits a task that is %s', (_, list, taskFields) => {
  expect(countDueTasks(list, taskFields)).toBe(0);
});
