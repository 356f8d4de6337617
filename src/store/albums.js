import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {sortAlbumItems} from '../domain/albumOrder.js';
import {selectMembership} from './circles.js';
import {selectMessages, selectRecord, selectRecords, selectRecordsWhere} from './records.js';
import {selectIsLoading, selectIsOffline, selectIsSourceLoaded} from './syncStatus.js';

/** The albums and collections of `circleId`, or without it all that the user can see. The last changed is first. */
export const selectAlbums = createSelector(
  [
    (state, circleId) =>
      circleId
        ? selectRecordsWhere(state, 'albums', 'circleId', circleId)
        : selectRecords(state, 'albums'),
  ],
  albums => orderBy(albums, ['updatedAt', 'id'], ['desc', 'asc']),
);

export const selectAlbumItems = createSelector(
  [
    (state, albumId) => selectRecordsWhere(state, 'mediaItems', 'albumId', albumId),
    (state, albumId) => selectRecord(state, 'albums', albumId)?.kind,
  ],
  sortAlbumItems,
);

/** The chosen cover while it is in `album`, else the first image, else null. */
export function selectCoverItem(state, album) {
  const chosenItem = selectRecord(state, 'mediaItems', album.coverItemId);
  return chosenItem?.albumId === album.id
    ? chosenItem
    : (selectAlbumItems(state, album.id)[0] ?? null);
}

/** False for an album that is shared with a circle which the user has left. */
export function selectIsAlbumWritable(state, albumId) {
  const album = selectRecord(state, 'albums', albumId);
  const membership = album?.circleId && selectMembership(state, album.circleId, state.userId);
  return Boolean(album) && (!membership || membership.status === 'active');
}

export function selectAreAlbumItemsLoading(state, album) {
  return album.ownerId === state.userId
    ? selectIsLoading(state, 'mediaItems')
    : !selectIsOffline(state) && !selectIsSourceLoaded(state, 'mediaItems', 'albumId', album.id);
}

const NO_IMAGES = [];

const selectImageMessages = createSelector([selectMessages], messages =>
  messages
    .filter(({mediaKey}) => mediaKey)
    .toArray()
    .reverse(),
);

/** Every image in the album or chat of the record `id`, in display order. It is empty if that record is gone. */
export function selectSiblingImages(state, collection, id) {
  const record = selectRecord(state, collection, id);
  if (!record) {
    return NO_IMAGES;
  }
  return collection === 'messages'
    ? selectImageMessages(state, record.circleId)
    : selectAlbumItems(state, record.albumId);
}

export function selectHasOtherMembersItems(state, albumId) {
  return selectAlbumItems(state, albumId).some(({ownerId}) => ownerId !== state.userId);
}
