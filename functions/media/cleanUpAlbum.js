import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {toRecord, writeTombstone} from '../common/documents.js';
import {writeQueryResults} from '../common/pagedWrites.js';
import {reparentOtherMembersChildren} from '../common/reparentChildren.js';

function deleteOwnersImages(album) {
  const query = firestore
    .collection('mediaItems')
    .where('albumId', '==', album.id)
    .where('ownerId', '==', album.ownerId);
  return writeQueryResults(query, writeTombstone);
}

/** Returns other members' images to them when an album leaves its circle, and deletes the owner's with the album. */
export const cleanUpAlbumOnAlbumUpdated = onDocumentUpdated(
  {document: 'albums/{albumId}', retry: true, timeoutSeconds: 540},
  async ({data: {before, after}}) => {
    const album = toRecord(before);
    if (!album) {
      return;
    }
    const isUnshared = album.visibility === 'circle' && after.get('visibility') !== 'circle';
    // An event can arrive late, when the album is already shared again.
    if (isUnshared && (await after.ref.get()).get('visibility') !== 'circle') {
      await reparentOtherMembersChildren('albums', album);
    }
    if (after.get('deleted')) {
      await deleteOwnersImages(album);
    }
  },
);
