import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {getImageCache} from '../../services/imageCache.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {getBackoffMs} from '../../utils/timing.js';

/** Loads the image of `record` through the image cache. After a failure it keeps trying while the phone is online. */
export function useStoredImage({collection, record, size}) {
  const session = useSession();
  const platform = usePlatform();
  const isOffline = useSelector(selectIsOffline);
  const {
    data: uri,
    errorUpdateCount,
    refetch,
  } = useQuery({
    queryKey: ['storedImage', collection, record.id, size],
    async queryFn({signal}) {
      const path = await getImageCache(session, platform).loadImage({
        collection,
        record,
        size,
        signal,
      });
      return platform.fileSystem.getImageUri(path);
    },
    refetchInterval: ({state}) =>
      state.status === 'error' && !isOffline && getBackoffMs(state.errorUpdateCount),
    staleTime: Infinity,
    // The cache can evict the file once no screen shows it.
    gcTime: 0,
  });
  return {uri, hasFailed: !uri && errorUpdateCount > 0, isOffline, retryLoad: refetch};
}
