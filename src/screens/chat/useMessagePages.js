import sortBy from 'lodash/sortBy.js';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {listLatestMessages, listMessagesAfter} from '../../domain/chatTimeline.js';
import {useRecord} from '../../hooks/useRecord.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {loadPreviousMessagePage} from '../../services/messages.js';
import {selectLoadedFromMs} from '../../store/messages.js';
import {selectMessages} from '../../store/records.js';
import {selectIsOffline} from '../../store/syncStatus.js';

// Below the size of a server page, so that opening a chat needs no second one.
const MESSAGES_PER_PAGE = 25;

/** Returns the exclusive end of the first `count` of `messages` after `afterMs`, or Infinity if no more follow. */
function findEndMs(messages, afterMs, count) {
  return sortBy(listMessagesAfter(messages, afterMs), 'sentAt')[count]?.sentAt ?? Infinity;
}

/**
 * Returns the latest `messages`, which are complete from `startMs` on, and `showOlder`, which extends them from the
 * cache or the server. `olderStatus` is none, available, loading, failed or offline. With `messageId`, they end with
 * that message, before the exclusive `endMs`, until `showNewer` or `showLatest` is called.
 */
export function useMessagePages(circleId, messageId) {
  const isOffline = useSelector(selectIsOffline);
  const cachedMessages = useSelector(state => selectMessages(state, circleId));
  const loadedFromMs = useSelector(state => selectLoadedFromMs(state, circleId));
  const [limit, setLimit] = useState(MESSAGES_PER_PAGE);
  const {mutate: loadPage, isError} = useServerAction(loadPreviousMessagePage, {
    onError: undefined,
  });
  const targetMessage = useRecord('messages', messageId);
  const [endMs, setEndMs] = useState(() =>
    targetMessage ? findEndMs(cachedMessages, targetMessage.sentAt, 0) : Infinity,
  );

  const {messages, hasOlderInCache} = useMemo(() => {
    const messagesBeforeEnd = cachedMessages.filter(({sentAt}) => sentAt < endMs);
    const latestMessages = listLatestMessages(messagesBeforeEnd, limit);
    return {
      messages: latestMessages,
      hasOlderInCache: !messagesBeforeEnd.skip(latestMessages.length).isEmpty(),
    };
  }, [cachedMessages, endMs, limit]);
  const startMs = hasOlderInCache ? messages[0].sentAt : loadedFromMs;
  const needsServerPage = messages.length < limit && loadedFromMs > 0;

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

  function showNewer() {
    setEndMs(findEndMs(cachedMessages, endMs, MESSAGES_PER_PAGE - 1));
    setLimit(limit + MESSAGES_PER_PAGE);
  }

  return {
    messages,
    startMs,
    endMs,
    showNewer,
    showLatest: () => setEndMs(Infinity),
    olderStatus: getOlderStatus(),
    showOlder,
    retryLoading: () => loadPage(circleId),
  };
}
