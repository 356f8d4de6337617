import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useRegion} from '../../context/clock.jsx';
import {buildChatRows} from '../../domain/chatTimeline.js';
import {selectRecordsWhere} from '../../store/records.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {selectChatUploads} from '../../store/uploads.js';
import {selectUserId} from '../../store/users.js';

/** Merges `messages` with the circle's plan requests and the user's image uploads. See `buildChatRows`. */
export function useChatRows({circleId, messages, startMs, endMs, unreadRange}) {
  const {timeZone, today} = useRegion();
  const userId = useSelector(selectUserId);
  const isOffline = useSelector(selectIsOffline);
  const requests = useSelector(state =>
    selectRecordsWhere(state, 'planRequests', 'circleId', circleId),
  );
  const uploads = useSelector(state => selectChatUploads(state, circleId));

  return useMemo(
    () =>
      buildChatRows({
        messages,
        requests: requests.filter(request => request.createdAt < endMs),
        uploads: uploads.filter(upload => upload.createdAtMs < endMs),
        startMs,
        unreadRange,
        isOffline,
        userId,
        timeZone,
        today,
      }),
    [endMs, isOffline, messages, requests, startMs, timeZone, today, unreadRange, uploads, userId],
  );
}
