import {MESSAGE_DELETION_TIMEOUT_SECONDS} from '../../functions/shared/messages.js';
import {selectLastMessage} from '../store/messages.js';
import {selectMessages} from '../store/records.js';
import {selectChatUploads} from '../store/uploads.js';
import {discardUploads} from './uploads.js';

export function sendMessage(session, circleId, text) {
  // The server replaces `sentAt`. Until then it orders the unsent messages, also if the clock is set back.
  const lastSentAt = selectLastMessage(session.store.getState(), circleId)?.sentAt ?? 0;
  return session.createRecord('messages', {
    circleId,
    text,
    sentAt: Math.max(Date.now(), lastSentAt + 1),
  });
}

export function deleteMessage(session, messageId) {
  session.deleteRecord('messages', messageId);
}

/** Deletes all of the user's messages in a present or former circle. It resolves when the server has finished. */
export async function deleteOwnMessages(session, platform, circleId) {
  const unsentIds = selectMessages(session.store.getState(), circleId)
    .filter(message => message.isUnsent)
    .map(message => message.id)
    .toArray();
  session.deleteRecords('messages', unsentIds);
  await discardUploads(session, platform, selectChatUploads(session.store.getState(), circleId));
  await session.callFunction(
    'deleteOwnMessages',
    {circleId},
    {timeoutMs: MESSAGE_DELETION_TIMEOUT_SECONDS * 1000},
  );
}

export function loadPreviousMessagePage(session, circleId) {
  return session.loadOlderRecords('messages', 'circleId', circleId);
}
