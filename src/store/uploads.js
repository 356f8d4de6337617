// An upload is an image that waits on this phone to become a media item (`albumId`) or a message (`circleId`) with the
// same `id`. It also has `files` (by image size), `width`, `height`, `createdAtMs`, `uploadState` and `isCommitStarted`.
import {createSelector} from '@reduxjs/toolkit';
import {selectIsAlbumWritable} from './albums.js';
import {selectCircle} from './circles.js';
import {selectLocalValue} from './localValues.js';
import {selectRecord, selectRecordGetter} from './records.js';
import {selectIsOffline} from './syncStatus.js';

export const UPLOADS_KEY = 'uploads';
export const UPLOAD_FRACTION_KEY = 'uploadFraction';

const NO_UPLOADS = [];

export function getUploadCollection(upload) {
  return upload.albumId ? 'mediaItems' : 'messages';
}

/** The whole queue, oldest first. */
export function selectUploads(state) {
  return selectLocalValue(state, UPLOADS_KEY) ?? NO_UPLOADS;
}

/** How much of `upload` has been sent, from 0 to 1. */
export function selectUploadFraction(state, upload) {
  return upload?.uploadState === 'uploading' ? selectLocalValue(state, UPLOAD_FRACTION_KEY) : 0;
}

/** A record arrives just before its upload leaves the queue, and the image must not show twice meanwhile. */
function createDestinationSelector(collection, field) {
  return createSelector(
    [selectUploads, state => selectRecordGetter(state, collection), (state, id) => id],
    (uploads, getRecord, destinationId) => {
      const matchingUploads = uploads.filter(
        upload => upload[field] === destinationId && !getRecord(upload.id),
      );
      return matchingUploads.length > 0 ? matchingUploads : NO_UPLOADS;
    },
  );
}

export const selectAlbumUploads = createDestinationSelector('mediaItems', 'albumId');
export const selectChatUploads = createDestinationSelector('messages', 'circleId');

/** False once the album or circle of `upload` is deleted, or closed to the user. */
export function selectHasDestination(state, {albumId, circleId}) {
  return albumId ? selectIsAlbumWritable(state, albumId) : Boolean(selectCircle(state, circleId));
}

/** The oldest upload that can be sent now. The rules refuse an image whose album has not reached the server. */
export function selectNextUpload(state) {
  if (selectIsOffline(state)) {
    return undefined;
  }
  return selectUploads(state).find(
    upload =>
      upload.uploadState === 'queued' &&
      selectHasDestination(state, upload) &&
      !selectRecord(state, 'albums', upload.albumId)?.isUnsent &&
      !selectCircle(state, upload.circleId)?.isUnsent,
  );
}
