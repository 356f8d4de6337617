import {selectUnsentCount} from './syncStatus.js';
import {selectUploads} from './uploads.js';

/** The number of changes and images that exist only on this phone. */
export function selectLocalOnlyCount(state) {
  return selectUnsentCount(state) + selectUploads(state).length;
}
