import {getMoveUpdates} from '../domain/albumOrder.js';
import {getBoundSharingFields} from '../domain/sharing.js';
import {selectAlbumItems} from '../store/albums.js';

export function createAlbum(session, {title, kind, circleId = null}) {
  return session.createRecord('albums', {title, kind, ...getBoundSharingFields(circleId)});
}

export function updateAlbum(session, album, fields) {
  session.updateRecord('albums', album.id, fields);
}

/** Shares `album` with `circleId`, or makes it private for null. */
export function setAlbumCircle(session, album, circleId) {
  updateAlbum(session, album, getBoundSharingFields(circleId));
}

/** Returns an undo function. The server then deletes the owner's images and moves other members'. */
export function deleteAlbum(session, album) {
  return session.deleteRecord('albums', album.id, {isUndoable: true});
}

/** Returns an undo function. */
export function deleteMediaItems(session, items) {
  const itemIds = items.map(({id}) => id);
  return session.deleteRecords('mediaItems', itemIds, {isUndoable: true});
}

export function setCaption(session, item, caption) {
  session.updateRecord('mediaItems', item.id, {caption});
}

/** Moves `item` to the position that `targetItem` has in their collection. */
export function moveMediaItem(session, item, targetItem) {
  const items = selectAlbumItems(session.store.getState(), item.albumId);
  const findIndex = ({id}) => items.findIndex(other => other.id === id);
  session.updateRecords(
    'mediaItems',
    getMoveUpdates(items, findIndex(item), findIndex(targetItem)),
  );
}
