// These tests run the triggers in the emulator, with the development `PushSender`.
import {seedCircle} from '../../../dev/factories/circles.js';
import {updateDocument} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedMessage} from '../../../dev/factories/messages.js';
import {
  readNotifications,
  readPushPayloads,
  seedPushRegistration,
} from '../../../dev/factories/notifications.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser} from '../../../dev/factories/users.js';
import {firestore} from '../../../functions/common/admin.js';
import {createNotificationTriggers} from '../../../functions/notifications/triggers.js';
import {createFakePushSender} from '../../fakes/pushSender.js';
import {callAs} from '../../helpers/circleCallables.js';
import {waitUntil} from '../../helpers/waitUntil.js';

/** Seeds a circle of Jonas and Maya, whose phone receives detailed pushes. */
async function seedCouple() {
  const maya = await seedUser({notifStyle: 'detailed'});
  const jonas = await seedUser({displayName: 'Jonas'});
  const circle = await seedCircle({owner: maya, members: [jonas], name: 'Us two'});
  const {token} = await seedPushRegistration(maya);
  return {maya, jonas, circle, token};
}

function waitForPayload(token, content) {
  return waitUntil(async () =>
    expect(await readPushPayloads(token)).toEqual([
      {...content, notificationId: expect.any(String)},
    ]),
  );
}

test('a detailed message push names the circle and the sender, and never the text', async () => {
  const {jonas, circle, token} = await seedCouple();

  await seedMessage({circle, sender: jonas, text: 'The ring is in the drawer'});

  await waitForPayload(token, {title: 'Us two', body: 'Jonas sent a message'});
});

test('confirming a request notifies its creator', async () => {
  const {maya, jonas, circle, token} = await seedCouple();
  const request = await seedRequest({circle, creator: maya, invitees: [jonas], title: 'Picnic'});

  await callAs(jonas, 'respondToRequest', {
    requestId: request.id,
    proposalId: request.currentProposalId,
    answer: 'confirm',
  });

  await waitForPayload(token, {title: 'Picnic', body: 'Plan confirmed'});
});

test('redeeming an invite notifies the members', async () => {
  const {circle, token} = await seedCouple();
  const {code} = await seedInvite({circle});

  await callAs(await seedUser({displayName: 'Priya'}), 'redeemInvite', {code});

  await waitForPayload(token, {title: 'Us two', body: 'Priya joined'});
});

describe('an assigned task', () => {
  /** Lets Jonas assign a task to Maya, and waits for her push. Returns the write as `{before, after}`. */
  async function assignTask() {
    const {maya, jonas, circle, token} = await seedCouple();
    const {items} = await seedList({
      owner: jonas,
      circle,
      type: 'tasks',
      items: [{text: 'Book the sauna'}],
    });
    const ref = firestore.doc(`listItems/${items[0].id}`);
    const before = await ref.get();
    await updateDocument(ref.path, {assigneeId: maya.id});
    await waitForPayload(token, {title: 'Book the sauna', body: 'New task for you'});
    return {maya, jonas, circle, before, after: await ref.get()};
  }

  test('stores a notification with IDs and no content', async () => {
    const {maya, jonas, circle, after} = await assignTask();

    expect(await readNotifications(maya)).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{32}$/),
        userId: maya.id,
        type: 'taskAssigned',
        actorId: jonas.id,
        circleId: circle.id,
        targetId: after.id,
        createdAt: expect.anything(),
        updatedAt: expect.anything(),
      },
    ]);
  });

  test('does not notify again when its trigger is retried', async () => {
    const {maya, before, after} = await assignTask();
    const pushSender = createFakePushSender();

    await createNotificationTriggers(pushSender).notifyOnListItemWritten.run({
      data: {before, after},
    });

    expect(pushSender.messages).toEqual([]);
    expect(await readNotifications(maya)).toHaveLength(1);
  });

  test('does not notify again when its text is edited', async () => {
    const {maya, after: before} = await assignTask();
    await updateDocument(before.ref.path, {text: 'Book the sauna for six'});
    const after = await before.ref.get();

    await createNotificationTriggers(null).notifyOnListItemWritten.run({data: {before, after}});

    expect(await readNotifications(maya)).toHaveLength(1);
  });
});
