import {seedCircle} from '../../../dev/factories/circles.js';
import {
  readDocument,
  readDocumentsWhere,
  seedDocument,
  seedDocuments,
} from '../../../dev/factories/documents.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {buildNote} from '../../../dev/factories/notes.js';
import {seedConfirmedPlan} from '../../../dev/factories/requests.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {deleteEmptyCircles} from '../../../functions/circles/deleteCircle.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {WRITE_PAGE_SIZE} from '../../../functions/common/pagedWrites.js';
import {getSharingFields, OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import {callAs, expectIdempotentCall} from '../../helpers/circleCallables.js';
import {MAX_NOTES_PER_COMMIT} from '../productionLimits.js';

async function seedSingleMemberCircle() {
  const [lastMember, formerMember] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: lastMember, members: [formerMember]});
  await endMembership({circleId: circle.id, userId: formerMember.id, status: 'left'});
  const leaveCircle = () => callAs(lastMember, 'leaveCircle', {circleId: circle.id});
  return {circle, lastMember, formerMember, leaveCircle};
}

test('deletes the circle and its invites when the last member leaves', async () => {
  const {circle, leaveCircle} = await seedSingleMemberCircle();
  const invite = await seedInvite({circle});

  await leaveCircle();

  expect(await readDocument(`circles/${circle.id}`)).toBeNull();
  expect(await readDocument(`invites/${invite.id}`)).toBeNull();
});

test('deletes the requests with their proposals and responses', async () => {
  const {circle, lastMember, formerMember, leaveCircle} = await seedSingleMemberCircle();
  const {id} = await seedConfirmedPlan({circle, creator: lastMember, invitees: [formerMember]});

  await leaveCircle();

  for (const path of [
    'planRequests',
    `planRequests/${id}/proposals`,
    `planRequests/${id}/responses`,
  ]) {
    expect(await readDocumentsWhere(path, 'circleId', circle.id)).toEqual([]);
  }
});

test("turns a plan's event into an ordinary private event", async () => {
  const {circle, lastMember, formerMember, leaveCircle} = await seedSingleMemberCircle();
  const plan = await seedConfirmedPlan({circle, creator: lastMember, invitees: [formerMember]});

  await leaveCircle();

  expect(await readDocument(`events/${getPlanEventId(plan.id, lastMember.id)}`)).toMatchObject({
    title: plan.title,
    visibility: 'private',
    sourceRequestId: null,
  });
});

test.each(['events', 'notes', 'lists', 'albums'])(
  "makes a former member's shared %s private",
  async collection => {
    const {circle, formerMember, leaveCircle} = await seedSingleMemberCircle();
    const content = {[OWNER_FIELDS[collection]]: formerMember.id, title: 'Cabin'};
    const {id} = await seedDocument(collection, {...content, ...getSharingFields(circle.id)});

    await leaveCircle();

    expect(await readDocument(`${collection}/${id}`)).toMatchObject({
      ...content,
      visibility: 'private',
      circleId: null,
    });
  },
);

test('splits more notes than one commit can hold in production across commits', async () => {
  const {circle, lastMember, leaveCircle} = await seedSingleMemberCircle();
  const note = buildNote({owner: lastMember, circle});
  await seedDocuments('notes', Array(MAX_NOTES_PER_COMMIT + 1).fill(note));

  await leaveCircle();

  const notes = await readDocumentsWhere('notes', 'userId', lastMember.id);
  expect(notes.filter(({visibility}) => visibility !== 'private')).toEqual([]);
  expect(new Set(notes.map(({updatedAt}) => updatedAt.valueOf())).size).toBeGreaterThan(1);
});

test('tombstones a chat that is longer than one page', async () => {
  const {circle, lastMember, leaveCircle} = await seedSingleMemberCircle();
  const message = {senderId: lastMember.id, circleId: circle.id, text: 'Hello', sentAt: new Date()};
  await seedDocuments('messages', Array(WRITE_PAGE_SIZE + 1).fill(message));

  await leaveCircle();

  const messages = await readDocumentsWhere('messages', 'circleId', circle.id);
  expect(messages.filter(({deleted, text}) => deleted && !text)).toHaveLength(WRITE_PAGE_SIZE + 1);
});

test.each([
  ['readMarkers', 'scope'],
  ['notifications', 'circleId'],
])("tombstones the circle's %s", async (collection, circleField) => {
  const {circle, lastMember, leaveCircle} = await seedSingleMemberCircle();
  const {id} = await seedDocument(collection, {userId: lastMember.id, [circleField]: circle.id});

  await leaveCircle();

  expect(await readDocument(`${collection}/${id}`)).toEqual({
    id,
    userId: lastMember.id,
    deleted: true,
    updatedAt: expect.anything(),
  });
});

test('a replay succeeds after the circle is gone', async () => {
  const {circle, leaveCircle} = await seedSingleMemberCircle();

  await expectIdempotentCall(circle, leaveCircle);
});

test('the scheduled function resumes an interrupted deletion', async () => {
  const circle = await seedDocument('circles', {name: 'Cabin crew', memberCount: 0});
  const note = await seedDocument('notes', {
    userId: 'formerMember',
    ...getSharingFields(circle.id),
  });

  await deleteEmptyCircles();

  expect(await readDocument(`circles/${circle.id}`)).toBeNull();
  expect(await readDocument(`notes/${note.id}`)).toMatchObject({visibility: 'private'});
});

test('the scheduled function keeps a circle that has a member', async () => {
  const {circle} = await seedSingleMemberCircle();

  await deleteEmptyCircles();

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({memberCount: 1});
});
