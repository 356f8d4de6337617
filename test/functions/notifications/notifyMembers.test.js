import {Timestamp} from 'firebase-admin/firestore';
import {seedBlock} from '../../../dev/factories/circles.js';
import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {readNotifications, seedPushRegistration} from '../../../dev/factories/notifications.js';
import {notifyMembers} from '../../../functions/notifications/notifyMembers.js';
import {createFakePushSender} from '../../fakes/pushSender.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';

jest.mock('firebase-functions/logger');

/** Seeds a circle of Maya, Jonas and Priya, and returns it with the activity of a message from Maya. */
async function seedActivity() {
  const people = await seedThreeMemberCircle();
  const {circle, maya} = people;
  const activity = {
    type: 'message',
    key: circle.id,
    createdAt: Timestamp.now(),
    actorId: maya.id,
    circleId: circle.id,
  };
  return {...people, activity};
}

async function readNotifiedUserIds({circleId}) {
  const notifications = await readDocumentsWhere('notifications', 'circleId', circleId);
  return notifications.map(({userId}) => userId).sort();
}

test('notifies every member but the actor, also without a push sender', async () => {
  const {activity, jonas, priya} = await seedActivity();

  await notifyMembers(activity, null);

  expect(await readNotifiedUserIds(activity)).toEqual([jonas.id, priya.id].sort());
});

test('skips a former member who is named as a recipient', async () => {
  const {activity, circle, jonas, priya} = await seedActivity();
  await updateDocument(`memberships/${circle.id}_${jonas.id}`, {status: 'removed'});

  await notifyMembers({...activity, recipientIds: [jonas.id, priya.id]}, null);

  expect(await readNotifiedUserIds(activity)).toEqual([priya.id]);
});

test('skips a member who has blocked the actor', async () => {
  const {activity, maya, jonas, priya} = await seedActivity();
  await seedBlock({blocker: jonas, blocked: maya});

  await notifyMembers(activity, null);

  expect(await readNotifiedUserIds(activity)).toEqual([priya.id]);
});

test('skips a member who has blocked the owner of the target', async () => {
  const {activity, jonas, priya} = await seedActivity();
  await seedBlock({blocker: jonas, blocked: priya});

  await notifyMembers({...activity, ownerId: priya.id}, null);

  expect(await readNotifiedUserIds(activity)).toEqual([priya.id]);
});

test('skips an account that is being deleted', async () => {
  const {activity, jonas, priya} = await seedActivity();
  await updateDocument(`users/${jonas.id}`, {deletionState: 'deleted'});

  await notifyMembers(activity, null);

  expect(await readNotifiedUserIds(activity)).toEqual([priya.id]);
});

test('with the style off, stores the notification and pushes nothing', async () => {
  const {activity, jonas} = await seedActivity();
  await updateDocument(`users/${jonas.id}`, {notifStyle: 'off'});
  await seedPushRegistration(jonas);
  const pushSender = createFakePushSender();

  await notifyMembers(activity, pushSender);

  expect(await readNotifications(jonas)).toHaveLength(1);
  expect(pushSender.messages).toEqual([]);
});

test('pushes once when one activity is delivered three times at once', async () => {
  const {activity, jonas} = await seedActivity();
  await seedPushRegistration(jonas);
  const pushSender = createFakePushSender();

  await Promise.all([1, 2, 3].map(() => notifyMembers(activity, pushSender)));

  expect(pushSender.messages).toHaveLength(1);
});

test('a later activity with the same key replaces the notification and pushes again', async () => {
  const {activity, jonas, priya} = await seedActivity();
  await seedPushRegistration(jonas);
  const pushSender = createFakePushSender();
  await notifyMembers(activity, pushSender);

  await notifyMembers({...activity, actorId: priya.id, createdAt: Timestamp.now()}, pushSender);

  expect(await readNotifications(jonas)).toMatchObject([{actorId: priya.id}]);
  expect(pushSender.messages).toHaveLength(2);
});

test('clears a token that the sender reports as unregistered', async () => {
  const {activity, jonas} = await seedActivity();
  const {id} = await seedPushRegistration(jonas);

  await notifyMembers(
    activity,
    createFakePushSender(() => ({status: 'unregistered'})),
  );

  expect(await readDocument(`pushRegistrations/${id}`)).toMatchObject({token: null});
});

test('a failed push to one phone does not stop the push to another', async () => {
  const {activity, jonas} = await seedActivity();
  const [failing, working] = [await seedPushRegistration(jonas), await seedPushRegistration(jonas)];
  const pushSender = createFakePushSender(({token}) => {
    if (token === failing.token) {
      throw new Error('push vendor is unavailable');
    }
    return {status: 'success'};
  });

  await notifyMembers(activity, pushSender);

  expect(pushSender.messages).toMatchObject([{token: working.token}]);
});
