import {seedCircle} from '../../../dev/factories/circles.js';
import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedMessage, seedMessages} from '../../../dev/factories/messages.js';
import {seedUser} from '../../../dev/factories/users.js';
import {WRITE_PAGE_SIZE} from '../../../functions/common/pagedWrites.js';
import {
  callAs,
  getRefusalReason,
  leaveCircle,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';
import {createClient} from '../../helpers/clients.js';

function deleteOwnMessages(user, circle) {
  return callAs(user, 'deleteOwnMessages', {circleId: circle.id});
}

test("leaves only a tombstone of a former member's message", async () => {
  const {circle, jonas} = await seedThreeMemberCircle();
  const {id} = await seedMessage({circle, sender: jonas});
  await leaveCircle(jonas, circle);

  await deleteOwnMessages(jonas, circle);

  expect(await readDocument(`messages/${id}`)).toEqual({
    id,
    circleId: circle.id,
    senderId: jonas.id,
    deleted: true,
    updatedAt: expect.anything(),
  });
});

test('deletes more messages than one transaction holds', async () => {
  const maya = await seedUser();
  const circle = await seedCircle({owner: maya});
  await seedMessages({circle, senders: [maya], count: WRITE_PAGE_SIZE + 1});

  await deleteOwnMessages(maya, circle);

  const messages = await readDocumentsWhere('messages', 'circleId', circle.id);
  expect(messages.filter(message => message.deleted)).toHaveLength(WRITE_PAGE_SIZE + 1);
});

test("keeps other members' messages", async () => {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const {id, text} = await seedMessage({circle, sender: jonas});

  await deleteOwnMessages(maya, circle);

  expect(await readDocument(`messages/${id}`)).toMatchObject({text});
});

test("keeps the caller's messages in other circles", async () => {
  const {circle, maya} = await seedThreeMemberCircle();
  const {id, text} = await seedMessage({circle: await seedCircle({owner: maya}), sender: maya});

  await deleteOwnMessages(maya, circle);

  expect(await readDocument(`messages/${id}`)).toMatchObject({text});
});

test('refuses a signed-out caller', async () => {
  const call = createClient().callFunction('deleteOwnMessages', {circleId: 'circle'});

  expect(await getRefusalReason(call)).toBe('sign-in-required');
});
