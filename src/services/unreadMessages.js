import {collection, getCount, orderBy, query, Timestamp, where} from 'firebase/firestore/lite';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import {getUnloadedUnreadKey, selectLoadedFromMs, selectUnreadMessages} from '../store/messages.js';
import {applyTimeout} from '../utils/timing.js';
import {markRead} from './readMarkers.js';

const COUNT_TIMEOUT_MS = 20_000;

/** Marks the chat as read up to a message's server time, so that the phone's clock has no effect. */
export function markChatRead(session, circleId) {
  const state = session.store.getState();
  const newestMessage = maxBy(selectUnreadMessages(state, circleId), 'sentAt');
  markRead(session, circleId, newestMessage?.sentAt ?? selectLoadedFromMs(state, circleId));
}

/**
 * Counts the messages between `afterMs` and `beforeMs`, both exclusive, without reading them. Those of
 * `excludedSenderIds` are subtracted, because a `not-in` filter takes only ten values.
 */
export async function countUnloadedMessages(
  {firebase},
  {circleId, afterMs, beforeMs, excludedSenderIds},
) {
  const rangeQuery = query(
    collection(firebase.firestoreLite, 'messages'),
    where('circleId', '==', circleId),
    where('sentAt', '>=', Timestamp.fromMillis(afterMs + 1)),
    where('sentAt', '<', Timestamp.fromMillis(beforeMs)),
    orderBy('sentAt', 'desc'),
  );
  const senderQueries = excludedSenderIds.map(senderId =>
    query(rangeQuery, where('senderId', '==', senderId)),
  );
  const snapshots = await applyTimeout(
    Promise.all([rangeQuery, ...senderQueries].map(countQuery => getCount(countQuery))),
    COUNT_TIMEOUT_MS,
  );
  const [totalCount, ...excludedCounts] = snapshots.map(snapshot => snapshot.data().count);
  return {afterMs, beforeMs, count: totalCount - sum(excludedCounts)};
}

/** Keeps a result of `countUnloadedMessages` for `selectUnreadCount`, also across an offline start. */
export function saveUnloadedUnread(session, circleId, unloadedUnread) {
  session.setLocalValue(getUnloadedUnreadKey(circleId), unloadedUnread);
}
