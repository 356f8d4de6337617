import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {listLatestMessages} from '../../domain/chatTimeline.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {loadOlderMessages} from '../../services/messages.js';
import {selectLoadedFromMs, selectMessages} from '../../store/messages.js';
import {selectIsOffline} from '../../store/syncStatus.js';

// Below the size of a server page, so that opening a chat needs no second one.
const MESSAGES_PER_PAGE = 25;

/**
 * Returns the latest `messages`, which are complete from `startMs` on, and `showOlder`, which extends them from the
 * cache or the server. `olderStatus` is none, available, loading, failed or offline.
 */
export function useMessagePages(circleId) {
  const isOffline = useSelector(selectIsOffline);
  const cachedMessages = useSelector(state => selectMessages(state, circleId));
  const loadedFromMs = useSelector(state => selectLoadedFromMs(state, circleId));
  const [limit, setLimit] = useState(MESSAGES_PER_PAGE);
  const {mutate: loadPage, isError} = useServerAction(loadOlderMessages, {onError: undefined});

  const messages = useMemo(
    () => listLatestMessages(cachedMessages, limit),
    [cachedMessages, limit],
  );
  const startMs = messages.length < cachedMessages.length ? messages[0].sentAt : loadedFromMs;
  const needsServerPage = cachedMessages.length < limit && loadedFromMs > 0;

  // It runs again for each new `loadedFromMs`, since a page can hold nothing but a blocked member's messages.
  useEffect(() => {
    if (needsServerPage && !isOffline) {
      loadPage(circleId);
    }
  }, [circleId, isOffline, loadedFromMs, loadPage, needsServerPage]);

  function getOlderStatus() {
    if (!needsServerPage) {
      return startMs > 0 ? 'available' : 'none';
    }
    if (isOffline) {
      return 'offline';
    }
    return isError ? 'failed' : 'loading';
  }

  function showOlder() {
    if (getOlderStatus() === 'available') {
      setLimit(limit + MESSAGES_PER_PAGE);
    }
  }

  return {
    messages,
    startMs,
    olderStatus: getOlderStatus(),
    showOlder,
    retryLoading: () => loadPage(circleId),
  };
}
