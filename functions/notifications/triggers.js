import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {DAY_MS} from '../shared/dates.js';
import {notifyMembers} from './notifyMembers.js';
import {listRequestActivities} from './requestActivities.js';

/** Retries end after a day, so an older message comes from an import or a restored backup. */
const MAX_MESSAGE_AGE_MS = DAY_MS;

/** Returns the `key` and `createdAt` of an activity. They are the same each time that one write is delivered. */
function identifyWrite({ref, updateTime}, type) {
  return {key: `${type}/${ref.id}/${updateTime.valueOf()}`, createdAt: updateTime};
}

async function notifyOfMessage(snapshot, pushSender) {
  const message = toRecord(snapshot);
  if (!message || Date.now() - message.sentAt.toMillis() > MAX_MESSAGE_AGE_MS) {
    return;
  }
  const {circleId, senderId, sentAt} = message;
  // All messages of a circle share one key, so a conversation is one entry in Updates.
  const key = `message/${circleId}`;
  await notifyMembers(
    {type: 'message', key, createdAt: sentAt, actorId: senderId, circleId},
    pushSender,
  );
}

async function notifyOfRequestChange({before, after}, pushSender) {
  for (const activity of listRequestActivities(toRecord(before), toRecord(after))) {
    await notifyMembers({...activity, ...identifyWrite(after, activity.type)}, pushSender);
  }
}

async function notifyOfAssignment({before, after}, pushSender) {
  const item = toRecord(after);
  if (
    !item?.assigneeId ||
    item.done ||
    [item.userId, before.get('assigneeId')].includes(item.assigneeId)
  ) {
    return;
  }
  const list = toRecord(await firestore.doc(`lists/${item.listId}`).get());
  if (!list?.circleId) {
    return;
  }
  const type = 'taskAssigned';
  const activity = {
    type,
    // Only an item's author can assign it.
    actorId: item.userId,
    ownerId: list.userId,
    circleId: list.circleId,
    targetId: item.id,
    title: item.text,
    recipientIds: [item.assigneeId],
  };
  await notifyMembers({...activity, ...identifyWrite(after, type)}, pushSender);
}

async function notifyOfNewMember({before, after}, pushSender) {
  if (before.get('state') === 'used' || after.get('state') !== 'used') {
    return;
  }
  const type = 'memberJoined';
  const activity = {type, actorId: after.get('usedBy'), circleId: after.get('circleId')};
  await notifyMembers({...activity, ...identifyWrite(after, type)}, pushSender);
}

/** Returns the triggers that notify members. With a null `pushSender` they only write to Updates. */
export function createNotificationTriggers(pushSender) {
  const getOptions = document => ({document, retry: true, secrets: pushSender?.secrets ?? []});
  return {
    notifyOnMessageCreated: onDocumentCreated(getOptions('messages/{messageId}'), ({data}) =>
      notifyOfMessage(data, pushSender),
    ),
    notifyOnRequestWritten: onDocumentWritten(getOptions('planRequests/{requestId}'), ({data}) =>
      notifyOfRequestChange(data, pushSender),
    ),
    notifyOnListItemWritten: onDocumentWritten(getOptions('listItems/{itemId}'), ({data}) =>
      notifyOfAssignment(data, pushSender),
    ),
    notifyOnInviteUpdated: onDocumentUpdated(getOptions('invites/{inviteId}'), ({data}) =>
      notifyOfNewMember(data, pushSender),
    ),
  };
}
