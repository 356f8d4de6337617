import chunk from 'lodash/chunk.js';
import {getNextEditTime} from '../../functions/shared/collections.js';
import {ITEM_CONTENT_FIELDS, MAX_ITEM_BATCH_SIZE} from '../../functions/shared/lists.js';
import {computeMovedItems, ORDER_STEP} from '../domain/listOrder.js';
import {selectItemSections, selectListItems, selectSortedItems} from '../store/lists.js';

/** Returns one edit time that wins over `fieldNames` of all `items`, as the user saw them. */
function getBatchEditTime(items, fieldNames) {
  return items.reduce(
    (editTimeMs, item) => getNextEditTime(item, fieldNames, editTimeMs),
    Date.now(),
  );
}

/** Queues the callable `name`, which gives each of `editedItems` the value that it has in `field`. */
function queueFieldEdit(session, list, {name, data, editedItems, field, isUndoable}) {
  const editTimeMs = getBatchEditTime(editedItems, [field]);
  return session.queueCall({
    name,
    data: {listId: list.id, ...data, editTimeMs},
    circleId: list.circleId,
    expectedChanges: editedItems.map(item => ({
      collection: 'listItems',
      id: item.id,
      type: 'update',
      fields: {[field]: item[field]},
      editTimes: {[field]: editTimeMs},
    })),
    isUndoable,
  });
}

/** Appends `items`, each a `{text, done, assigneeId?, dueAt?}`, and returns an undo function. */
export function addListItems(session, listId, items) {
  const lastOrder = selectSortedItems(session.store.getState(), listId).at(-1)?.order ?? 0;
  const itemIds = session.createRecords(
    'listItems',
    items.map((item, index) => ({...item, listId, order: lastOrder + (index + 1) * ORDER_STEP})),
  );
  return () => {
    session.deleteRecords('listItems', itemIds);
  };
}

/** Edits one of the user's own items. */
export function updateListItem(session, item, fields) {
  session.updateRecord('listItems', item.id, fields);
}

export function setListItemDone(session, list, item, done) {
  if (item.userId === session.userId) {
    updateListItem(session, item, {done});
    return;
  }
  queueFieldEdit(session, list, {
    name: 'setListItemDone',
    data: {itemId: item.id, done},
    editedItems: [{...item, done}],
    field: 'done',
  });
}

/** Moves an item to `toIndex` among the list's open items. It does nothing if the item is no longer open. */
export function moveListItem(session, list, itemId, toIndex) {
  const {openItems} = selectItemSections(session.store.getState(), list.id);
  const fromIndex = openItems.findIndex(item => item.id === itemId);
  if (fromIndex === -1) {
    return;
  }
  const movedItems = computeMovedItems(
    openItems,
    fromIndex,
    Math.min(toIndex, openItems.length - 1),
  );
  for (const editedItems of chunk(movedItems, MAX_ITEM_BATCH_SIZE)) {
    queueFieldEdit(session, list, {
      name: 'reorderListItems',
      data: {items: editedItems.map(({id, order}) => ({id, order}))},
      editedItems,
      field: 'order',
    });
  }
}

/** Returns an undo function. */
export function removeListItems(session, list, items) {
  const undoFunctions = chunk(items, MAX_ITEM_BATCH_SIZE).map(batch =>
    session.queueCall({
      name: 'removeListItems',
      data: {
        listId: list.id,
        itemIds: batch.map(({id}) => id),
        editTimeMs: getBatchEditTime(batch, ITEM_CONTENT_FIELDS),
      },
      circleId: list.circleId,
      expectedChanges: batch.map(({id}) => ({collection: 'listItems', id, type: 'delete'})),
      isUndoable: true,
    }),
  );
  return () => undoFunctions.every(undo => undo());
}

/** Unticks every item and returns an undo function. */
export function resetList(session, list) {
  const items = selectListItems(session.store.getState(), list.id);
  return queueFieldEdit(session, list, {
    name: 'resetList',
    editedItems: items.map(item => ({...item, done: false})),
    field: 'done',
    isUndoable: true,
  });
}
