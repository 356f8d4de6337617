import {createSelector} from '@reduxjs/toolkit';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import {sortItems} from '../domain/listOrder.js';
import {selectRecord, selectRecords, selectRecordsWhere} from './records.js';
import {selectIsLoading, selectIsOffline, selectIsSourceLoaded} from './syncStatus.js';

function sortLists(lists) {
  return sortBy(lists, [list => list.title.toLowerCase(), 'id']);
}

export const selectLists = createSelector([state => selectRecords(state, 'lists')], sortLists);

export const selectCircleLists = createSelector(
  [(state, circleId) => selectRecordsWhere(state, 'lists', 'circleId', circleId)],
  sortLists,
);

/** The items of `listId`, unordered. */
export function selectListItems(state, listId) {
  return selectRecordsWhere(state, 'listItems', 'listId', listId);
}

/** The item, or null if it or its list is unavailable. Its author keeps an item after losing access to its list. */
export function selectListItem(state, itemId) {
  const item = selectRecord(state, 'listItems', itemId);
  return item && selectRecord(state, 'lists', item.listId) ? item : null;
}

export const selectSortedItems = createSelector([selectListItems], sortItems);

export const selectItemSections = createSelector([selectSortedItems], items => {
  const [doneItems, openItems] = partition(items, 'done');
  return {openItems, doneItems};
});

export const selectListProgress = createSelector([selectListItems], items => ({
  doneCount: items.filter(item => item.done).length,
  itemCount: items.length,
}));

export function selectAreItemsLoading(state, list) {
  if (list.userId === state.userId) {
    return selectIsLoading(state, 'listItems');
  }
  return !selectIsOffline(state) && !selectIsSourceLoaded(state, 'listItems', 'listId', list.id);
}

const selectOpenDatedItems = createSelector([selectListItems], items =>
  items.filter(item => item.dueAt && !item.done),
);

function getResponsibleUserId(list, task) {
  return list.circleId ? (task.assigneeId ?? task.userId) : list.userId;
}

/** The user's open tasks that are due by `lastDate`, earliest first. The array is new on each call. */
export function selectDueTasks(state, lastDate) {
  const tasks = selectRecords(state, 'lists')
    .filter(list => list.type === 'tasks')
    .flatMap(list =>
      selectOpenDatedItems(state, list.id).filter(
        task => task.dueAt <= lastDate && getResponsibleUserId(list, task) === state.userId,
      ),
    );
  return sortBy(tasks, ['dueAt', 'order', 'id']);
}
