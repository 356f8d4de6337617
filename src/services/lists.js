import {getBoundSharingFields} from '../domain/sharing.js';
import {selectSortedItems} from '../store/lists.js';
import {addListItems} from './listItems.js';

/** Creates a list and returns its ID. */
export function createList(session, {title, type, circleId}) {
  return session.createRecord('lists', {title, type, ...getBoundSharingFields(circleId)});
}

export function renameList(session, list, title) {
  session.updateRecord('lists', list.id, {title});
}

export function setListCircle(session, list, circleId) {
  session.updateRecord('lists', list.id, getBoundSharingFields(circleId));
}

/** Other members' items stay in their circle, so a copy of `list` for any other `circleId` leaves them out. */
export function canCopyItem(session, {list, item, circleId}) {
  return item.userId === session.userId || circleId === list.boundCircleId;
}

/** Copies `list` without its ticks, assignees and due dates, and returns the copy's ID. */
export function duplicateList(session, list, {title, circleId}) {
  const items = selectSortedItems(session.store.getState(), list.id)
    .filter(item => canCopyItem(session, {list, item, circleId}))
    .map(({text}) => ({text, done: false}));
  const listId = createList(session, {title, type: list.type, circleId});
  addListItems(session, listId, items);
  return listId;
}

/** Returns an undo function. The server deletes the items once it receives the list's tombstone. */
export function deleteList(session, list) {
  return session.deleteRecord('lists', list.id, {isUndoable: true});
}
