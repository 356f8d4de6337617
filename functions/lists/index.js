export {deleteItemsOnListUpdated} from './deleteListItems.js';
export {removeListItems} from './removeListItems.js';
export {reorderListItems} from './reorderListItems.js';
export {resetList} from './resetList.js';
export {setListItemDone} from './setListItemDone.js';
