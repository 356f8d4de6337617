import {MESSAGE_DELETION_TIMEOUT_SECONDS} from '../../functions/shared/messages.js';
import {selectRecordsWhere} from '../store/records.js';

/** Deletes all of the user's messages in a present or former circle. It resolves when the server has finished. */
export function deleteOwnMessages(session, circleId) {
  const unsentIds = selectRecordsWhere(session.store.getState(), 'messages', 'circleId', circleId)
    .filter(message => message.isUnsent)
    .map(message => message.id);
  session.deleteRecords('messages', unsentIds);
  return session.callFunction(
    'deleteOwnMessages',
    {circleId},
    {timeoutMs: MESSAGE_DELETION_TIMEOUT_SECONDS * 1000},
  );
}
