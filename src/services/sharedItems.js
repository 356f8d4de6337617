import {deleteAlbum, setAlbumCircle} from './albums.js';
import {deleteEvent, setEventCircle} from './events.js';
import {deleteList, setListCircle} from './lists.js';
import {deleteNote, setNoteCircle} from './notes.js';

const RECORD_SERVICES = {
  albums: {setCircle: setAlbumCircle, deleteRecord: deleteAlbum},
  events: {setCircle: setEventCircle, deleteRecord: deleteEvent},
  lists: {setCircle: setListCircle, deleteRecord: deleteList},
  notes: {setCircle: setNoteCircle, deleteRecord: deleteNote},
};

export function setSharedItemCircle(session, {collection, record}, circleId) {
  RECORD_SERVICES[collection].setCircle(session, record, circleId);
}

/** Returns an undo function. */
export function deleteSharedItem(session, {collection, record, records}) {
  if (record) {
    return RECORD_SERVICES[collection].deleteRecord(session, record);
  }
  const ids = records.map(({id}) => id);
  return session.deleteRecords(collection, ids, {isUndoable: true});
}

/** Resolves to `{isCircleDeleted, listIds, albumIds}`: the circle's parents that hold items of the user's. */
export function findSharedParents(session, circleId) {
  return session.callFunction('findSharedParents', {circleId});
}
