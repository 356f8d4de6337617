export {cleanUpAlbumOnAlbumUpdated} from './cleanUpAlbum.js';
export {removeOrphanedUploadsOnSchedule} from './pendingUploads.js';
export {
  removeFilesOnMediaItemUpdated,
  removeFilesOnMessageUpdated,
  removeMedia,
} from './removeMedia.js';
export {signMediaDownloads} from './signMediaDownloads.js';
export {signMediaUploads} from './signMediaUploads.js';
