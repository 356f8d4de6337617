import throttle from 'lodash/throttle.js';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {IMAGE_COLLECTIONS} from '../../../functions/shared/media.js';
import {showErrorToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {getImageCache} from '../../services/imageCache.js';
import {startUploadSender} from '../../services/uploadSender.js';
import {selectRecordGetter} from '../../store/records.js';

const PRUNE_INTERVAL_MS = 1_000;

/** Prunes `imageCache` now and after each change to a record that can hold an image. Returns a function that stops. */
function startPruning(store, imageCache) {
  const schedulePruning = throttle(imageCache.pruneImages, PRUNE_INTERVAL_MS, {leading: false});
  let lastRecordGetters = null;

  function handleStateChange() {
    const recordGetters = IMAGE_COLLECTIONS.map(name => selectRecordGetter(store.getState(), name));
    if (!shallowEqual(recordGetters, lastRecordGetters)) {
      lastRecordGetters = recordGetters;
      schedulePruning();
    }
  }

  handleStateChange();
  const unsubscribe = store.subscribe(handleStateChange);
  return () => {
    unsubscribe();
    schedulePruning.cancel();
  };
}

function showUploadFailure(error) {
  showErrorToast(t(error.statusCode ? 'uploads.storeFailed' : 'uploads.sendFailed'));
}

/** Sends the upload queue and prunes the image cache while the user is signed in. */
export default function MediaSync() {
  const session = useSession();
  const platform = usePlatform();
  useEffect(
    () => startUploadSender(session, platform, {onFailure: showUploadFailure}),
    [platform, session],
  );
  useEffect(
    () => startPruning(session.store, getImageCache(session, platform)),
    [platform, session],
  );
  return null;
}
