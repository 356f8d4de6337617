// A `PushSender` is `{send({token, payload})}`, which resolves `{status}`: `success`, or `unregistered` for a token that
// is no longer valid.
import {error as logError} from 'firebase-functions/logger';
import {firestore} from '../common/admin.js';
import {buildFieldUpdate} from '../common/documents.js';
import {applyNotificationStyle} from '../shared/notifications.js';

function formatBody(type, actorName) {
  return {
    message: `${actorName} sent a message`,
    memberJoined: `${actorName} joined`,
    taskAssigned: 'New task for you',
    requestCreated: 'New request',
    answerConfirmed: `${actorName} confirmed`,
    answerDeclined: `${actorName} declined`,
    counterProposed: `${actorName} proposed a change`,
    responseReminder: 'Waiting for your answer',
    requestDeclined: 'Request declined',
    requestCancelled: 'Request cancelled',
    planConfirmed: 'Plan confirmed',
    planMoved: 'Plan changed',
    planChangeDeclined: 'The plan stays as it was',
    planWithdrawn: `${actorName} isn't going`,
    planCancelled: 'Plan cancelled',
  }[type];
}

async function sendToRegistration(pushSender, snapshot, payload) {
  try {
    const {status} = await pushSender.send({token: snapshot.get('token'), payload});
    if (status === 'unregistered') {
      const precondition = {lastUpdateTime: snapshot.updateTime};
      await snapshot.ref.update(buildFieldUpdate(snapshot, {token: null}), precondition);
    }
  } catch (error) {
    // The notification is already in Updates, and a retry could show it twice.
    logError(`push to registration "${snapshot.id}" failed`, {code: error.code ?? error.name});
  }
}

/** Sends a stored notification to each phone of `user`, in that user's style. */
export async function sendPush(pushSender, user, {notificationId, type, title, actorName}) {
  const content = applyNotificationStyle(user.notifStyle, {
    title,
    body: formatBody(type, actorName),
  });
  if (!content) {
    return;
  }
  const {docs} = await firestore
    .collection('pushRegistrations')
    .where('userId', '==', user.id)
    .get();
  await Promise.all(
    docs
      .filter(snapshot => snapshot.get('token'))
      .map(snapshot => sendToRegistration(pushSender, snapshot, {...content, notificationId})),
  );
}
