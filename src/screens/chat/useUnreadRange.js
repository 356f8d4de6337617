import maxBy from 'lodash/maxBy.js';
import {useLayoutEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectChatReadUntilMs, selectUnreadMessages} from '../../store/messages.js';

/** Returns `{afterMs, untilMs}`, the period that was unread when the chat last became visible, or null. */
export function useUnreadRange(circleId, isVisible) {
  const store = useStore();
  const isMarkerKnown = useSelector(state => selectChatReadUntilMs(state, circleId) !== null);
  const [unreadRange, setUnreadRange] = useState(null);

  // A layout effect runs before the effect that advances the read marker.
  useLayoutEffect(() => {
    if (isVisible && isMarkerKnown) {
      const state = store.getState();
      const newestMessage = maxBy(selectUnreadMessages(state, circleId), 'sentAt');
      setUnreadRange({
        afterMs: selectChatReadUntilMs(state, circleId),
        // After a start or a reconnection, earlier messages can still arrive.
        untilMs: Math.max(Date.now(), newestMessage?.sentAt ?? 0),
      });
    }
  }, [circleId, isMarkerKnown, isVisible, store]);

  return unreadRange;
}
