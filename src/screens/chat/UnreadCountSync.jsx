import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useSession} from '../../context/session.js';
import {countUnloadedMessages, saveUnloadedUnread} from '../../services/unreadMessages.js';
import {selectCircles} from '../../store/circles.js';
import {selectChatReadUntilMs, selectLoadedFromMs} from '../../store/messages.js';
import {selectBlockedUserIds} from '../../store/records.js';
import {selectIsOffline, selectPartialRange} from '../../store/syncStatus.js';

function CircleUnreadCountSync({circleId}) {
  const session = useSession();
  const isOffline = useSelector(selectIsOffline);
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const afterMs = useSelector(state => selectChatReadUntilMs(state, circleId));
  const beforeMs = useSelector(state => selectLoadedFromMs(state, circleId));
  const newestVersion = useSelector(
    state => selectPartialRange(state, 'messages', 'circleId', circleId)?.newestVersion,
  );
  const filter = {
    circleId,
    afterMs,
    beforeMs,
    excludedSenderIds: [session.userId, ...blockedUserIds],
  };

  const {data: unloadedUnread} = useQuery({
    // A new version can be the tombstone of a counted message.
    queryKey: ['unloadedUnread', filter, newestVersion],
    queryFn: () => countUnloadedMessages(session, filter),
    enabled: !isOffline && afterMs !== null && afterMs < beforeMs,
    retry: true,
    gcTime: 0,
  });

  useEffect(() => {
    if (unloadedUnread) {
      saveUnloadedUnread(session, circleId, unloadedUnread);
    }
  }, [circleId, session, unloadedUnread]);

  return null;
}

/** Keeps unread counts exact on a device that has not loaded every unread message, such as a new one. */
export default function UnreadCountSync() {
  return useSelector(selectCircles).map(({id}) => <CircleUnreadCountSync key={id} circleId={id} />);
}
